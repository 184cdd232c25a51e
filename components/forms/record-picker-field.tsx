import { ARCHIVABLE_ENTITY_NAMES, type ArchivableCollection } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLinks, type RouteName } from '@/hooks/use-app-navigation';
import { useMemberNames, useMembers } from '@/hooks/use-members';
import { useRecordOptions } from '@/hooks/use-records';

import { PickerField, type PickerFieldProps } from './picker-field';

type SourcedPickerProps<Values extends FieldValues, Output> = Omit<
  PickerFieldProps<Values, Output>,
  'options' | 'creation'
>;

interface RecordPickerFieldProps<Values extends FieldValues, Output> extends SourcedPickerProps<
  Values,
  Output
> {
  collection: ArchivableCollection;
  /** Field values that every option has. A record created from the picker starts with them. */
  filter?: Record<string, string | undefined>;
}

function useSelectedIds<Values extends FieldValues, Output>({
  control,
  name,
}: SourcedPickerProps<Values, Output>): string[] {
  return [useWatch({ control, name }) ?? []].flat();
}

/** Picks active records of `collection`, and offers its `<Entity>Form` route to create a missing one. */
export function RecordPickerField<Values extends FieldValues, Output>({
  collection,
  filter = {},
  ...props
}: RecordPickerFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const getLink = useLinks();
  const selectedIds = useSelectedIds(props);
  const { data: records = [] } = useRecordOptions(collection, filter);
  const formRoute = `${ARCHIVABLE_ENTITY_NAMES[collection]}Form` as RouteName;
  return (
    <PickerField
      {...props}
      options={records.filter(({ id, status }) => status === 'active' || selectedIds.includes(id))}
      creation={
        getLink(formRoute) && {
          label: t(`records.add.${collection}`),
          openForm: (newId) => getLink(formRoute, { ...filter, newId })?.(),
        }
      }
    />
  );
}

export function MemberPickerField<Values extends FieldValues, Output>(
  props: SourcedPickerProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const getMemberName = useMemberNames();
  const selectedIds = useSelectedIds(props);
  const options = useMembers()
    .filter(({ id, status }) => status === 'active' || selectedIds.includes(id))
    .map(({ id, role }) => ({ id, label: getMemberName(id), detail: t(`common.roles.${role}`) }));
  return <PickerField {...props} options={options} />;
}
