import { agreementFieldsSchema, PAYMENT_DIRECTIONS, type Season } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AgreementPreview } from '@/components/agreements/agreement-preview';
import { QueryView } from '@/components/design-system';
import {
  ChoiceField,
  FormScreen,
  NumberField,
  RecordPickerField,
  TextField,
} from '@/components/forms';
import { useFormatter } from '@/contexts/session-context';
import type { RouteParams, ScreenProps } from '@/hooks/use-app-navigation';
import { useMutationQueue } from '@/hooks/use-mutations';
import { useRecordId } from '@/hooks/use-record-id';
import { useAllRecords } from '@/hooks/use-records';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSetting } from '@/hooks/use-settings';
import { getDefaultSeasonId } from '@/lib/seasons';

function AgreementForm({
  farmerId,
  parcelId,
  seasons,
}: RouteParams['AgreementForm'] & { seasons: Season[] }): ReactElement {
  const { t } = useTranslation();
  const { currencySymbol } = useFormatter();
  const queue = useMutationQueue();
  const id = useRecordId();
  const [lastDirection, setLastDirection] = useSetting('lastPaymentDirection');
  const { control, submission } = useSchemaForm({
    schema: agreementFieldsSchema,
    defaultValues: {
      farmerId,
      seasonId: getDefaultSeasonId(seasons),
      parcelIds: parcelId ? [parcelId] : [],
      paymentDirection: lastDirection,
    },
    async onSubmit(values) {
      await queue.submitMutation('createAgreement', { id, ...values });
      setLastDirection(values.paymentDirection ?? lastDirection);
    },
  });
  const draft = useWatch({ control });

  return (
    <FormScreen submission={submission}>
      <RecordPickerField
        control={control}
        name="seasonId"
        collection="seasons"
        label={t('fields.seasonId')}
        isRequired
      />
      <RecordPickerField
        control={control}
        name="parcelIds"
        collection="parcels"
        filter={{ farmerId }}
        label={t('parcels.title')}
        isMultiple
        isRequired
      />
      <ChoiceField
        control={control}
        name="paymentDirection"
        label={t('agreements.direction')}
        hint={t(`agreements.directionHints.${draft.paymentDirection ?? lastDirection}`)}
        choices={PAYMENT_DIRECTIONS.map((value) => ({
          value,
          label: t(`agreements.directions.${value}`),
        }))}
      />
      <NumberField
        control={control}
        name="contractedM2"
        kind="quantity"
        label={t('agreements.contractedM2')}
        unit="m²"
        isRequired
      />
      <NumberField
        control={control}
        name="pricePerM2"
        kind="areaRate"
        label={t('fields.pricePerM2')}
        unit={currencySymbol}
        isRequired
      />
      <AgreementPreview id={id} draft={draft} />
      <TextField control={control} name="notes" label={t('fields.notes')} preset="note" />
    </FormScreen>
  );
}

export function AgreementFormScreen({ route }: ScreenProps<'AgreementForm'>): ReactElement {
  return (
    <QueryView result={useAllRecords('seasons')}>
      {(seasons) => <AgreementForm {...route.params} seasons={seasons} />}
    </QueryView>
  );
}
