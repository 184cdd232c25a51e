import { z } from 'zod';

import {
  hasPermission,
  requireAccess,
  type AccessRule,
  type MemberAccess,
} from '../access/permissions';
import { calculateWeighedQty } from '../calculations/shipment-calculations';
import { createFieldError, DomainError } from '../errors';
import type { ShipmentState } from '../records/enums';
import type { Shipment } from '../records/record-types';
import {
  idInputSchema,
  idSchema,
  optionalNoteSchema,
  optionalTextSchema,
  quantitySchema,
  signedQuantitySchema,
} from '../validation/field-schemas';
import {
  hasConcurrentEdit,
  omitSupersededChanges,
  shouldTransition,
  type StateTransition,
} from './core/conflicts';
import { defineMutation, type MutationContext } from './core/mutation-definition';
import { notifyManagers } from './core/notify-members';
import { requireRecord } from './core/record-operations';
import { requireNotVoid, saveShipmentChanges } from './shipment-rules';

const access: AccessRule = ['manage_shipments', 'drive_shipments'];

const TRANSITIONS: Record<'start' | 'deliver', StateTransition<ShipmentState>> = {
  start: { sourceStates: ['loaded'], reachedStates: ['in_transit', 'delivered'] },
  deliver: { sourceStates: ['in_transit'], reachedStates: ['delivered'] },
};

export const weighingFieldsSchema = z.strictObject({
  grossKg: quantitySchema,
  tareKg: signedQuantitySchema.nonnegative('must_be_positive'),
  ticketNo: optionalTextSchema,
});

/** Reports whether `member` may start, weigh and deliver `shipment`. */
export function canDriveShipment(member: MemberAccess, shipment: Shipment): boolean {
  if (hasPermission(member, 'manage_shipments')) return true;
  return hasPermission(member, 'drive_shipments') && shipment.driverId === member.id;
}

async function requireDrivableShipment(context: MutationContext, id: string): Promise<Shipment> {
  const shipment = await requireRecord(context, 'shipments', id);
  if (!canDriveShipment(context.member, shipment)) {
    throw new DomainError(
      'permission_denied',
      `member ${context.member.id} is not the driver of shipment ${id}`,
    );
  }
  return shipment;
}

function notifyConflict(context: MutationContext, shipmentId: string): Promise<void> {
  return notifyManagers(context, 'shipment_conflict_detected', shipmentId, 'manage_shipments');
}

/** A rejected delivery or weighing describes goods that moved, so managers must learn of it. */
async function notifyRejectedDriverReport(
  context: MutationContext,
  { id }: { id: string },
): Promise<void> {
  const shipment = await context.store.getRecord('shipments', id);
  if (!shipment) return;
  if (shipment.driverId === context.member.id || hasConcurrentEdit(context, shipment, 'driverId')) {
    await notifyConflict(context, id);
  }
}

export const shipmentDrivingMutations = {
  startShipment: defineMutation({
    access,
    inputSchema: idInputSchema,
    async handleInput(context, { id }) {
      const shipment = await requireDrivableShipment(context, id);
      if (!shouldTransition(context, shipment, TRANSITIONS.start)) return;
      requireNotVoid(shipment);
      await saveShipmentChanges(context, shipment, {
        state: 'in_transit',
        startedAt: context.occurredAt,
      });
    },
  }),

  deliverShipment: defineMutation({
    access,
    inputSchema: idInputSchema,
    async handleInput(context, { id }) {
      const shipment = await requireDrivableShipment(context, id);
      if (!shouldTransition(context, shipment, TRANSITIONS.deliver)) return;
      requireNotVoid(shipment);
      await saveShipmentChanges(context, shipment, {
        state: 'delivered',
        deliveredAt: context.occurredAt,
      });
      await notifyManagers(context, 'shipment_delivered', id, 'manage_shipments');
      // The driver had not seen the redirection, so the goods may be at the previous destination.
      if (hasConcurrentEdit(context, shipment, 'destId')) await notifyConflict(context, id);
    },
    handleRejection: notifyRejectedDriverReport,
  }),

  weighShipment: defineMutation({
    access,
    inputSchema: weighingFieldsSchema.extend({ id: idSchema, reason: optionalNoteSchema }),
    async handleInput(context, { id, grossKg, tareKg, ticketNo = null, reason = null }) {
      const shipment = await requireDrivableShipment(context, id);
      requireNotVoid(shipment);
      const netTonnes = calculateWeighedQty(grossKg, tareKg);
      if (netTonnes <= 0) throw createFieldError('tareKg', 'tare_not_below_gross');
      // A reason marks a correction, which only a manager may make and which may follow delivery.
      if (reason) {
        requireAccess(context.member, ['manage_shipments']);
      } else if (shipment.state === 'delivered') {
        if (!hasConcurrentEdit(context, shipment, 'state')) {
          throw new DomainError('invalid_state', `shipment ${id} is already delivered`);
        }
        await notifyConflict(context, id);
      }

      const product = await requireRecord(context, 'products', shipment.productId);
      const qty = product.unit === 'tonne' ? netTonnes : undefined;
      const changes = omitSupersededChanges(context, shipment, { grossKg, tareKg, ticketNo, qty });
      await saveShipmentChanges(context, shipment, changes, reason);
    },
    handleRejection: notifyRejectedDriverReport,
  }),
};
