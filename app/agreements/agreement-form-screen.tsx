import {
  AREA_UNITS,
  calculateChargeDifference,
  createFieldError,
  getMoneySign,
  PAYMENT_DIRECTIONS,
  type AreaUnit,
  type Season,
} from '@windrow/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AgreementPreview } from '@/components/agreements/agreement-preview';
import { ChipGroup, QueryView } from '@/components/design-system';
import {
  ChoiceField,
  FieldFrame,
  FormScreen,
  NumberField,
  RecordPickerField,
  TextField,
} from '@/components/forms';
import { PartyHeading } from '@/components/ledger/party-heading';
import { FormRecordLoader, type RecordFormProps } from '@/components/records/form-record-loader';
import { SeasonPickerField } from '@/components/seasons/season-picker-field';
import { useFormatter } from '@/contexts/session-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useParty } from '@/hooks/use-ledger';
import { useMutationQueue } from '@/hooks/use-mutations';
import { useFarmerLand } from '@/hooks/use-parcels';
import { useAllRecords } from '@/hooks/use-records';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useSetting } from '@/hooks/use-settings';
import {
  convertArea,
  convertRate,
  createAgreementFormSchema,
  createAreaSchema,
  createRateSchema,
  getChangedTerms,
} from '@/lib/agreement-form';
import { getDefaultSeasonId } from '@/lib/seasons';

interface AgreementFormProps extends RecordFormProps<'agreements'> {
  farmerId: string;
  parcelId?: string;
  seasons: Season[];
}

function AgreementForm({
  id,
  record,
  farmerId,
  parcelId,
  seasons,
}: AgreementFormProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const queue = useMutationQueue();
  const { data: farmer } = useParty({ partyType: 'farmer', partyId: farmerId });
  const { data: land } = useFarmerLand(farmerId);
  const [lastDirection, setLastDirection] = useSetting('lastPaymentDirection');
  const [unit, setUnit] = useSetting('agreementAreaUnit');
  // A sync can change `record` while the form is open. Only the user's own edits are sent.
  const [initialRecord] = useState(record);
  const { control, setValue, submission } = useSchemaForm({
    schema: createAgreementFormSchema(unit),
    defaultValues: {
      farmerId,
      seasonId: record?.seasonId ?? getDefaultSeasonId(seasons),
      parcelIds: record?.parcelIds ?? (parcelId ? [parcelId] : []),
      paymentDirection: record?.paymentDirection ?? lastDirection,
      contractedM2: record && convertArea(record.contractedM2, 'm2', unit),
      pricePerM2: record?.pricePerM2 && convertRate(record.pricePerM2, 'm2', unit),
      notes: record?.notes,
      reason: '',
    },
    async onSubmit({ reason, ...terms }) {
      if (!initialRecord) {
        await queue.submitMutation('createAgreement', { id, ...terms });
        setLastDirection(terms.paymentDirection);
        return;
      }
      const changes = getChangedTerms(initialRecord, terms);
      if (Object.keys(changes).length === 0) return;
      const changesBalance = getMoneySign(calculateChargeDifference(initialRecord, terms)) !== 0;
      if (changesBalance && !reason) throw createFieldError('reason', 'required');
      await queue.submitMutation('updateAgreement', { id, reason, ...changes });
    },
  });
  const draft = useWatch({ control });
  const selectedAreaM2 = (land?.parcels ?? [])
    .filter((parcel) => draft.parcelIds?.includes(parcel.id))
    .reduce((total, { areaM2 }) => total + areaM2, 0);

  function changeUnit(nextUnit: AreaUnit): void {
    const { contractedM2: area, pricePerM2: rate } = draft;
    if (area) setValue('contractedM2', convertArea(area, unit, nextUnit));
    if (rate) setValue('pricePerM2', convertRate(rate, unit, nextUnit));
    setUnit(nextUnit);
  }

  return (
    <FormScreen submission={submission}>
      {farmer && <PartyHeading party={farmer} />}
      <SeasonPickerField control={control} name="seasonId" />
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
      <FieldFrame field={{ name: 'areaUnit', label: t('agreements.areaUnit') }} error={undefined}>
        <ChipGroup
          choices={AREA_UNITS.map((value) => ({
            value,
            label: t(`agreements.areaUnits.${value}`),
          }))}
          value={unit}
          onChange={changeUnit}
        />
      </FieldFrame>
      {/* In m² the rate needs 6 decimal places. In a larger unit the area needs them instead. */}
      <NumberField
        control={control}
        name="contractedM2"
        kind={unit === 'm2' ? 'quantity' : 'areaRate'}
        label={t('agreements.contractedM2')}
        hint={
          selectedAreaM2 > 0
            ? t('agreements.areaHint', { area: formatter.formatArea(selectedAreaM2) })
            : undefined
        }
        unit={t(`common.areaSymbol.${unit}`)}
        isRequired
      />
      <NumberField
        control={control}
        name="pricePerM2"
        kind={unit === 'm2' ? 'areaRate' : 'money'}
        label={t(`agreements.rateLabels.${unit}`)}
        unit={formatter.currencySymbol}
        isRequired
      />
      <AgreementPreview
        id={id}
        draft={{
          ...draft,
          contractedM2: createAreaSchema(unit).safeParse(draft.contractedM2).data,
          pricePerM2: createRateSchema(unit).safeParse(draft.pricePerM2).data,
        }}
      />
      {record && (
        <TextField
          control={control}
          name="reason"
          label={t('fields.reason')}
          hint={t('agreements.reasonHint')}
        />
      )}
      <TextField control={control} name="notes" label={t('fields.notes')} preset="note" />
    </FormScreen>
  );
}

export function AgreementFormScreen({ route }: ScreenProps<'AgreementForm'>): ReactElement {
  return (
    <QueryView result={useAllRecords('seasons')}>
      {(seasons) => (
        <FormRecordLoader collection="agreements" params={route.params}>
          {(props) => <AgreementForm {...route.params} {...props} seasons={seasons} />}
        </FormRecordLoader>
      )}
    </QueryView>
  );
}
