import { calculateShipmentCharge, shipmentFieldsSchema } from '@windrow/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ComputedValue, QueryView } from '@/components/design-system';
import {
  FormScreen,
  MemberPickerField,
  NumberField,
  PickerField,
  RecordPickerField,
  TextField,
} from '@/components/forms';
import { useFormatter } from '@/contexts/session-context';
import { useAppNavigation, type ScreenProps } from '@/hooks/use-app-navigation';
import { useSourceJobs } from '@/hooks/use-jobs';
import { useMutationQueue } from '@/hooks/use-mutations';
import { useRecordId } from '@/hooks/use-record-id';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { joinDetails } from '@/lib/formatter';
import type { JobItem } from '@/services/database/queries/job-queries';

function ShipmentForm({
  jobs,
  defaultJobId,
}: {
  jobs: JobItem[];
  defaultJobId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const queue = useMutationQueue();
  const id = useRecordId();
  const findJob = (jobId?: string): JobItem | undefined => jobs.find((job) => job.id === jobId);
  const { control, setValue, submission } = useSchemaForm({
    schema: shipmentFieldsSchema,
    defaultValues: {
      sourceType: 'job',
      sourceId: defaultJobId,
      productId: findJob(defaultJobId)?.productId,
      destType: 'customer',
      plate: '',
      unitPrice: null,
    },
    onSubmit: (values) => queue.submitMutation('createShipment', { id, ...values }),
  });
  const { sourceId, qty, unitPrice } = useWatch({ control });
  const unit = findJob(sourceId)?.product.unit ?? 'bale';
  const charge =
    qty &&
    calculateShipmentCharge({ qty, unitPrice, priceUnit: unit, grossKg: null, tareKg: null }, unit);

  return (
    <FormScreen
      submission={submission}
      onSaved={() => navigation.replace('ShipmentDetail', { id })}
    >
      <PickerField
        control={control}
        name="sourceId"
        label={t('fields.sourceId')}
        hint={jobs.length === 0 ? t('shipments.noSourceJobs') : undefined}
        isRequired
        options={jobs.map((job) => ({
          id: job.id,
          label: job.parcelName,
          detail: joinDetails(job.farmerName, job.product.name, job.seasonName),
        }))}
        onSelectionChange={([jobId]) => setValue('productId', findJob(jobId)?.productId ?? '')}
      />
      <RecordPickerField
        control={control}
        name="destId"
        collection="customers"
        label={t('fields.customerId')}
        isRequired
      />
      <NumberField
        control={control}
        name="qty"
        kind="quantity"
        label={t('fields.qty')}
        unit={t(`common.units.${unit}`)}
        isRequired
      />
      <NumberField
        control={control}
        name="unitPrice"
        kind="money"
        label={t(`shipments.pricePer.${unit}`)}
        unit={formatter.currencySymbol}
        isRequired
      />
      {charge ? (
        <ComputedValue label={t('shipments.total')} value={formatter.formatMoney(charge)} />
      ) : null}
      <TextField
        control={control}
        name="plate"
        label={t('fields.plate')}
        preset="code"
        isRequired
      />
      <MemberPickerField control={control} name="driverId" label={t('shipments.driver')} />
    </FormScreen>
  );
}

export function ShipmentFormScreen({ route }: ScreenProps<'ShipmentForm'>): ReactElement {
  return (
    <QueryView result={useSourceJobs()}>
      {(jobs) => <ShipmentForm jobs={jobs} defaultJobId={route.params?.sourceId} />}
    </QueryView>
  );
}
