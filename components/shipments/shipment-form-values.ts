import {
  calendarDateSchema,
  optionalNoteSchema,
  PRODUCT_UNITS,
  shipmentFieldsSchema,
  type ProductUnit,
} from '@windrow/domain';
import { z } from 'zod';

import type { SchemaForm } from '@/hooks/use-schema-form';
import { formatPlate } from '@/lib/plates';

/** The fields of the forms that create and edit a shipment. The last two apply once it is delivered. */
export const shipmentFormSchema = shipmentFieldsSchema.extend({
  plate: shipmentFieldsSchema.shape.plate.overwrite(formatPlate),
  priceUnit: z.enum(PRODUCT_UNITS),
  deliveryDate: calendarDateSchema.optional(),
  reason: optionalNoteSchema,
});

export type ShipmentFormValues = z.output<typeof shipmentFormSchema>;
export type ShipmentForm = SchemaForm<z.input<typeof shipmentFormSchema>, ShipmentFormValues>;

/** Only bales have a choice of price unit. */
export function resolvePriceUnit(
  selectedPriceUnit: ProductUnit,
  productUnit: ProductUnit | undefined,
): ProductUnit {
  return productUnit === 'tonne' ? productUnit : selectedPriceUnit;
}
