import { MUTATIONS } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { DetailHeading, Notice } from '@/components/design-system';
import {
  DateField,
  FormScreen,
  NumberField,
  RecordPickerField,
  TextField,
  type TextPreset,
} from '@/components/forms';
import {
  listEditableFieldNames,
  listInputFields,
  listReferenceFields,
  type InputField,
} from '@/components/sync/input-fields';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useMutationQueue } from '@/hooks/use-mutations';
import { useSchemaForm } from '@/hooks/use-schema-form';
import type { OutboxEntry } from '@/services/database/schema';

type Input = OutboxEntry['input'];

const TEXT_PRESETS: Partial<Record<InputField['name'], TextPreset>> = {
  name: 'name',
  displayName: 'ownName',
  plate: 'code',
  phone: 'phone',
  taxNo: 'code',
  chequeNo: 'code',
  ticketNo: 'code',
  note: 'note',
  notes: 'note',
};

/** Edits the input of a rejected mutation of any kind, and retries it. */
export function MutationEditorScreen({
  route: { params },
}: ScreenProps<'MutationEditor'>): ReactElement {
  const { t } = useTranslation();
  const queue = useMutationQueue();
  const schema = MUTATIONS[params.name].inputSchema as z.ZodType<Input, Input>;
  const { control, submission } = useSchemaForm({
    schema,
    defaultValues: params.input as object,
    visibleFields: listEditableFieldNames(params.input),
    onSubmit: (input) => queue.retryMutation(params.id, input),
  });

  function isFieldRequired(name: string): boolean {
    return !schema.safeParse({ ...params.input, [name]: null }).success;
  }

  function renderField({ name, kind }: InputField): ReactElement {
    const props = { control, name, label: t(`fields.${name}`), isRequired: isFieldRequired(name) };
    if (kind === 'text') return <TextField key={name} preset={TEXT_PRESETS[name]} {...props} />;
    if (kind === 'date') return <DateField key={name} {...props} />;
    const isSigned = name === 'qtyDelta' || params.name === 'recordAdjustment';
    return <NumberField key={name} kind={kind} isSigned={isSigned} {...props} />;
  }

  return (
    <FormScreen submission={submission} submitLabel={t('sync.saveAndRetry')}>
      <DetailHeading title={t(`mutations.${params.name}`)} />
      <Notice tone="warning" text={params.reasonText} />
      {listReferenceFields(params.input).map(([name, collection]) => (
        <RecordPickerField
          key={name}
          control={control}
          name={name}
          collection={collection}
          label={t(`fields.${name}`)}
          isRequired={isFieldRequired(name)}
        />
      ))}
      {listInputFields(params.input).map(renderField)}
    </FormScreen>
  );
}
