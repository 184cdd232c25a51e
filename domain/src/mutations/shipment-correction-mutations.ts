import type { z } from 'zod';

import type { AccessRule } from '../access/permissions';
import { requireWritableFields } from '../access/redaction';
import { createFieldError, DomainError } from '../errors';
import { moveDeliveryPostings } from '../postings/delivery-date-postings';
import type { ShipmentState } from '../records/enums';
import type { Shipment } from '../records/record-types';
import {
  idInputSchema,
  idSchema,
  instantSchema,
  noteSchema,
  optionalNoteSchema,
} from '../validation/field-schemas';
import { getCalendarDate } from '../values/calendar-dates';
import {
  hasConcurrentEdit,
  omitSupersededChanges,
  shouldTransition,
  type StateTransition,
} from './core/conflicts';
import { defineMutation, type MutationContext } from './core/mutation-definition';
import { requireRecord } from './core/record-operations';
import { assignDriver, shipmentFieldsSchema } from './shipment-loading-mutations';
import { requireNotVoid, requireValidDestination, saveShipmentChanges } from './shipment-rules';

const access: AccessRule = ['manage_shipments'];

const CANCEL_TRANSITION: StateTransition<ShipmentState> = {
  sourceStates: ['loaded'],
  reachedStates: ['cancelled'],
};

const shipmentChangesSchema = shipmentFieldsSchema
  .omit({ sourceType: true, sourceId: true, productId: true })
  .extend({ deliveredAt: instantSchema })
  .partial();
type ShipmentChanges = z.output<typeof shipmentChangesSchema>;

/** Completes the field pairs of `input`, which must win or lose a conflict together. */
async function completeFieldPairs(
  context: MutationContext,
  shipment: Shipment,
  input: ShipmentChanges,
): Promise<Partial<Shipment>> {
  const { priceUnit, ...changes } = input;
  if (changes.destType && !changes.destId) throw createFieldError('destId', 'required');
  if (changes.destId && !changes.destType) throw createFieldError('destType', 'required');
  if (changes.unitPrice === undefined) {
    if (priceUnit) throw createFieldError('unitPrice', 'required');
    return changes;
  }

  // An omitted priceUnit means the product's unit, which must not silently replace a per-tonne price.
  const { unit } = await requireRecord(context, 'products', shipment.productId);
  if (changes.unitPrice && !priceUnit && shipment.priceUnit !== unit) {
    throw createFieldError('priceUnit', 'required');
  }
  return { ...changes, priceUnit: priceUnit ?? unit };
}

async function changeDeliveryTime(
  context: MutationContext,
  shipment: Shipment,
  deliveredAt: string,
  note: string | null,
): Promise<void> {
  if (!shipment.deliveredAt) {
    throw new DomainError('invalid_state', `shipment ${shipment.id} is not delivered`);
  }
  const { timeZone } = context.group;
  if (getCalendarDate(deliveredAt, timeZone) > getCalendarDate(context.occurredAt, timeZone)) {
    throw createFieldError('deliveredAt', 'in_future');
  }
  await moveDeliveryPostings(context, shipment, {
    previousDeliveredAt: shipment.deliveredAt,
    deliveredAt,
    note,
  });
}

export const shipmentCorrectionMutations = {
  updateShipment: defineMutation({
    access,
    inputSchema: shipmentChangesSchema.extend({ id: idSchema, reason: optionalNoteSchema }),
    async handleInput(context, { id, reason = null, ...input }) {
      requireWritableFields(context.member, 'shipments', input);
      const shipment = await requireRecord(context, 'shipments', id);
      requireNotVoid(shipment);
      if (
        shipment.state === 'delivered' &&
        !reason &&
        !hasConcurrentEdit(context, shipment, 'state')
      ) {
        throw createFieldError('reason', 'required');
      }

      const changes = omitSupersededChanges(
        context,
        shipment,
        await completeFieldPairs(context, shipment, input),
      );
      const { destId, driverId, deliveredAt } = changes;
      if (destId) await requireValidDestination(context, { ...shipment, ...changes });
      if (driverId && driverId !== shipment.driverId) await assignDriver(context, id, driverId);
      if (deliveredAt) await changeDeliveryTime(context, shipment, deliveredAt, reason);
      await saveShipmentChanges(context, shipment, changes, reason);
    },
  }),

  cancelShipment: defineMutation({
    access,
    inputSchema: idInputSchema,
    async handleInput(context, { id }) {
      const shipment = await requireRecord(context, 'shipments', id);
      if (!shouldTransition(context, shipment, CANCEL_TRANSITION)) return;
      await saveShipmentChanges(context, shipment, { state: 'cancelled' });
    },
  }),

  reverseShipment: defineMutation({
    access,
    inputSchema: idInputSchema.extend({ reason: noteSchema }),
    async handleInput(context, { id, reason }) {
      const shipment = await requireRecord(context, 'shipments', id);
      if (hasConcurrentEdit(context, shipment, 'reversedAt')) return;
      requireNotVoid(shipment);
      if (shipment.state === 'loaded') {
        throw new DomainError(
          'invalid_state',
          `shipment ${id} is in state loaded; use cancelShipment`,
        );
      }
      await saveShipmentChanges(context, shipment, { reversedAt: context.occurredAt }, reason);
    },
  }),
};
