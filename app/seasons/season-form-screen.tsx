import { seasonFieldsSchema } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/design-system';
import { DateField, FormScreen, RecordPickerField, TextField } from '@/components/forms';
import { FormRecordLoader, type RecordFormProps } from '@/components/records/form-record-loader';
import { RemoveRecordButton } from '@/components/records/remove-record-button';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useMutationAction } from '@/hooks/use-mutations';
import { useSaveRecord } from '@/hooks/use-save-record';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useToday } from '@/hooks/use-today';
import { getCalendarYearSeason } from '@/lib/seasons';

function SeasonForm({
  id,
  record,
  productId,
}: RecordFormProps<'seasons'> & { productId?: string }): ReactElement {
  const { t } = useTranslation();
  const runMutation = useMutationAction();
  const today = useToday();
  const { name, start, end } = record ?? getCalendarYearSeason(today);
  const { control, submission } = useSchemaForm({
    schema: seasonFieldsSchema,
    defaultValues: { productId: record?.productId ?? productId, name, start, end },
    onSubmit: useSaveRecord('Season', id, record),
  });
  return (
    <FormScreen submission={submission}>
      <RecordPickerField
        control={control}
        name="productId"
        collection="products"
        label={t('fields.productId')}
        isRequired
      />
      <TextField
        control={control}
        name="name"
        label={t('fields.name')}
        hint={t('seasons.nameHint')}
        isRequired
      />
      <DateField control={control} name="start" label={t('fields.start')} isRequired />
      <DateField control={control} name="end" label={t('fields.end')} isRequired />
      {record?.active && <Notice tone="success" text={t('seasons.isActive')} />}
      {record?.status === 'active' && !record.active && (
        <Button
          kind="tinted"
          label={t('seasons.activate')}
          onPress={() => runMutation('activateSeason', { id })}
        />
      )}
      {record && <RemoveRecordButton collection="seasons" record={record} />}
    </FormScreen>
  );
}

export function SeasonFormScreen({ route: { params } }: ScreenProps<'SeasonForm'>): ReactElement {
  return (
    <FormRecordLoader collection="seasons" params={params}>
      {(props) => <SeasonForm {...props} productId={params?.productId} />}
    </FormRecordLoader>
  );
}
