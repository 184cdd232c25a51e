import {
  calculateWeighedQty,
  noteSchema,
  optionalNoteSchema,
  weighingFieldsSchema,
} from '@windrow/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ComputedValue } from '@/components/design-system';
import { FormScreen, NumberField, TextField } from '@/components/forms';
import { FreshQueryView } from '@/components/forms/fresh-query-view';
import { ChargePreview } from '@/components/shipments/charge-preview';
import { ShipmentHeading } from '@/components/shipments/shipment-heading';
import { useFormatter } from '@/contexts/session-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useMutationQueue } from '@/hooks/use-mutations';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useLastTare, useShipmentDetail } from '@/hooks/use-shipments';
import { calculateNetKg } from '@/lib/shipment-figures';
import type { ShipmentItem } from '@/services/database/queries/shipment-queries';

function WeighingPreview({
  shipment,
  grossKg,
  tareKg,
}: {
  shipment: ShipmentItem;
  grossKg: number;
  tareKg: number;
}): ReactElement {
  const { t } = useTranslation();
  const { unit } = shipment.product;
  const qty = unit === 'tonne' ? calculateWeighedQty(grossKg, tareKg) : shipment.qty;
  const value = useFormatter().formatNumber(calculateNetKg(grossKg, tareKg));
  return (
    <>
      <ComputedValue
        label={t('shipments.weighing.net')}
        value={t('shipments.weighing.kilograms', { value })}
      />
      <ChargePreview
        unit={unit}
        shipment={shipment}
        terms={{ ...shipment, qty, grossKg, tareKg }}
      />
    </>
  );
}

function WeighingForm({
  shipment,
  lastTareKg,
}: {
  shipment: ShipmentItem;
  lastTareKg: number | null;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const queue = useMutationQueue();
  const isCorrection = shipment.state === 'delivered';
  const { control, submission } = useSchemaForm({
    schema: weighingFieldsSchema.extend({ reason: isCorrection ? noteSchema : optionalNoteSchema }),
    defaultValues: {
      grossKg: shipment.grossKg ?? undefined,
      tareKg: shipment.tareKg ?? lastTareKg ?? undefined,
      ticketNo: shipment.ticketNo,
      reason: '',
    },
    onSubmit: (values) => queue.submitMutation('weighShipment', { id: shipment.id, ...values }),
  });
  const [grossKg, tareKg] = useWatch({ control, name: ['grossKg', 'tareKg'] });
  const hasNetWeight = Number.isFinite(grossKg) && Number.isFinite(tareKg) && grossKg > tareKg;
  const tareHint =
    lastTareKg === null
      ? undefined
      : t('shipments.weighing.lastTare', {
          plate: shipment.plate,
          value: formatter.formatNumber(lastTareKg),
        });
  return (
    <FormScreen submission={submission}>
      <ShipmentHeading shipment={shipment} />
      <NumberField
        control={control}
        name="grossKg"
        kind="quantity"
        label={t('fields.grossKg')}
        isRequired
      />
      <NumberField
        control={control}
        name="tareKg"
        kind="quantity"
        label={t('fields.tareKg')}
        hint={tareHint}
        isRequired
      />
      {hasNetWeight && <WeighingPreview shipment={shipment} grossKg={grossKg} tareKg={tareKg} />}
      <TextField control={control} name="ticketNo" label={t('fields.ticketNo')} preset="code" />
      {isCorrection && (
        <TextField control={control} name="reason" label={t('fields.reason')} isRequired />
      )}
    </FormScreen>
  );
}

function LastTareLoader({ shipment }: { shipment: ShipmentItem }): ReactElement {
  return (
    <FreshQueryView result={useLastTare(shipment.plate)}>
      {({ tareKg }) => <WeighingForm shipment={shipment} lastTareKg={tareKg} />}
    </FreshQueryView>
  );
}

export function WeighingFormScreen({ route }: ScreenProps<'WeighingForm'>): ReactElement {
  return (
    <FreshQueryView result={useShipmentDetail(route.params.id)}>
      {(shipment) => <LastTareLoader shipment={shipment} />}
    </FreshQueryView>
  );
}
