import { getCalendarDate, type MutationInput, type ProductUnit } from '@windrow/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, FormScreen, NumberField, TextField } from '@/components/forms';
import { FreshQueryView } from '@/components/forms/fresh-query-view';
import { HeaderTitle } from '@/components/navigation/header-title';
import { PriceFields } from '@/components/shipments/price-fields';
import { ReadOnlyField } from '@/components/shipments/read-only-field';
import { RouteFields } from '@/components/shipments/route-fields';
import {
  resolvePriceUnit,
  shipmentFormSchema,
  type ShipmentFormValues,
} from '@/components/shipments/shipment-form-values';
import { VehicleFields } from '@/components/shipments/vehicle-fields';
import { useMembership } from '@/contexts/session-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useMutationQueue } from '@/hooks/use-mutations';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useShipmentDetail } from '@/hooks/use-shipments';
import { moveInstantToDate } from '@/lib/day-bounds';
import type { ShipmentItem } from '@/services/database/queries/shipment-queries';

type ShipmentChanges = Omit<MutationInput<'updateShipment'>, 'id'>;

function buildFormValues(shipment: ShipmentItem, timeZone: string): ShipmentFormValues {
  const {
    sourceType,
    sourceId,
    productId,
    destType,
    destId,
    qty,
    priceUnit,
    plate,
    driverId,
    deliveredAt,
  } = shipment;
  return {
    sourceType,
    sourceId,
    productId,
    destType,
    destId,
    qty,
    priceUnit,
    plate,
    driverId,
    unitPrice: shipment.unitPrice ?? null,
    deliveryDate: deliveredAt ? getCalendarDate(deliveredAt, timeZone) : undefined,
    reason: null,
  };
}

/** Returns the edited fields. The destination and the price are each sent as a pair. */
function getChanges(
  initialValues: ShipmentFormValues,
  values: ShipmentFormValues,
  unit: ProductUnit,
): ShipmentChanges {
  const isChanged = (field: keyof ShipmentFormValues): boolean =>
    values[field] !== initialValues[field];
  const { plate, driverId, qty, destType, destId, unitPrice, priceUnit } = values;
  const isRepriced = destType === 'customer' && (isChanged('unitPrice') || isChanged('priceUnit'));
  return {
    ...(isChanged('plate') && { plate }),
    ...(isChanged('driverId') && { driverId }),
    ...(isChanged('qty') && { qty }),
    ...(isChanged('destId') && { destType, destId }),
    ...(isRepriced && { unitPrice, priceUnit: resolvePriceUnit(priceUnit, unit) }),
  };
}

function EditShipmentForm({ shipment }: { shipment: ShipmentItem }): ReactElement {
  const { t } = useTranslation();
  const queue = useMutationQueue();
  const { timeZone } = useMembership().group;
  const [initialValues] = useState(() => buildFormValues(shipment, timeZone));
  const { id, state, deliveredAt, sourceName, product } = shipment;
  const { unit } = product;

  async function saveChanges(values: ShipmentFormValues): Promise<void> {
    const { deliveryDate, reason } = values;
    const changes = getChanges(initialValues, values, unit);
    if (deliveredAt && deliveryDate && deliveryDate !== initialValues.deliveryDate) {
      changes.deliveredAt = moveInstantToDate(deliveredAt, deliveryDate, timeZone);
    }
    if (Object.keys(changes).length === 0) return;
    await queue.submitMutation('updateShipment', { id, reason, ...changes });
  }

  const form = useSchemaForm({
    schema: shipmentFormSchema,
    defaultValues: initialValues,
    onSubmit: saveChanges,
  });
  const { control } = form;
  return (
    <FormScreen submission={form.submission}>
      {state !== 'cancelled' && <HeaderTitle title={t(`shipments.edit.${state}`)} />}
      <RouteFields
        form={form}
        shipment={shipment}
        product={product}
        sourceField={<ReadOnlyField label={t('fields.sourceId')} value={sourceName} />}
      />
      <NumberField
        control={control}
        name="qty"
        kind="quantity"
        label={t('fields.qty')}
        unit={t(`common.units.${unit}`)}
        isRequired
      />
      <PriceFields form={form} unit={unit} shipment={shipment} />
      {deliveredAt && (
        <TextField control={control} name="reason" label={t('fields.reason')} isRequired />
      )}
      {initialValues.deliveryDate && (
        <DateField
          control={control}
          name="deliveryDate"
          label={t('shipments.deliveryDate')}
          isRequired
        />
      )}
      <VehicleFields form={form} />
    </FormScreen>
  );
}

export function EditShipmentScreen({ route }: ScreenProps<'EditShipment'>): ReactElement {
  return (
    <FreshQueryView result={useShipmentDetail(route.params.id)}>
      {(shipment) => <EditShipmentForm shipment={shipment} />}
    </FreshQueryView>
  );
}
