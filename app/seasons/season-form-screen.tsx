import { seasonFieldsSchema } from '@windrow/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Notice, RowGroup, SwitchRow } from '@/components/design-system';
import { DateField, FormScreen, RecordPickerField, TextField } from '@/components/forms';
import { FormRecordLoader, type RecordFormProps } from '@/components/records/form-record-loader';
import { RemoveRecordButton } from '@/components/records/remove-record-button';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useMutationAction, useMutationQueue } from '@/hooks/use-mutations';
import { useAllRecords } from '@/hooks/use-records';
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
  const queue = useMutationQueue();
  const saveSeason = useSaveRecord('Season', id, record);
  const { data: seasons } = useAllRecords('seasons');
  const [shouldActivate, setShouldActivate] = useState(false);
  const today = useToday();
  const { name, start, end } = record ?? getCalendarYearSeason(today);
  const { control, submission } = useSchemaForm({
    schema: seasonFieldsSchema,
    defaultValues: { productId: record?.productId ?? productId, name, start, end },
    onSubmit: (values, changedValues) =>
      shouldActivate
        ? queue.submitMutations([
            { name: 'createSeason', input: { id, ...values } },
            { name: 'activateSeason', input: { id } },
          ])
        : saveSeason(values, changedValues),
  });
  const selectedProductId = useWatch({ control, name: 'productId' });
  // `createSeason` activates a season only when its product has no active one.
  const activeSeason = seasons?.find(
    (season) => season.active && season.productId === selectedProductId,
  );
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
      {!record && activeSeason && (
        <RowGroup>
          <SwitchRow
            title={t('seasons.activate')}
            description={t('seasons.currentlyActive', { name: activeSeason.name })}
            isOn={shouldActivate}
            onChange={setShouldActivate}
          />
        </RowGroup>
      )}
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
