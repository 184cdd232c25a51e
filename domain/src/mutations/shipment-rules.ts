// Invariants that every write of a shipment must keep.
import {
  calculateShipmentCharge,
  getBillableQty,
  isShipmentVoid,
} from '../calculations/shipment-calculations';
import { createFieldError, DomainError } from '../errors';
import { requireMoneyWithinLimit } from '../postings/ledger-postings';
import { reconcileShipmentPostings } from '../postings/shipment-postings';
import type { FieldsOf } from '../records/collections';
import type { Shipment } from '../records/record-types';
import type { MutationContext } from './core/mutation-definition';
import { requireRecord, writeFields } from './core/record-operations';

type ShipmentFields = FieldsOf<'shipments'>;

export function requireNotVoid(shipment: Shipment): void {
  if (isShipmentVoid(shipment)) {
    throw new DomainError('invalid_state', `shipment ${shipment.id} is cancelled or reversed`);
  }
}

export async function requireValidDestination(
  context: MutationContext,
  shipment: ShipmentFields,
): Promise<void> {
  if (shipment.destType === 'customer') {
    await requireRecord(context, 'customers', shipment.destId, 'destId');
    return;
  }
  if (shipment.destId === shipment.sourceId) throw createFieldError('destId', 'same_as_source');
  const stack = await requireRecord(context, 'stacks', shipment.destId, 'destId');
  if (stack.productId !== shipment.productId) throw createFieldError('destId', 'product_mismatch');
}

export async function requireValidPricing(
  context: MutationContext,
  shipment: ShipmentFields,
): Promise<void> {
  const { unit } = await requireRecord(context, 'products', shipment.productId, 'productId');
  if (unit === 'tonne' && shipment.priceUnit === 'bale') {
    throw createFieldError('priceUnit', 'invalid_value');
  }
  if (shipment.destType !== 'customer') return;

  // A redacted unitPrice is undefined and passes, because only the server can check it.
  if (shipment.unitPrice === null) throw createFieldError('unitPrice', 'required');
  if (shipment.state === 'delivered' && !getBillableQty(shipment, unit)) {
    throw new DomainError('invalid_state', 'priceUnit tonne requires grossKg before delivery', {
      grossKg: 'weighing_required',
    });
  }
  requireMoneyWithinLimit(calculateShipmentCharge(shipment, unit) ?? '0', 'unitPrice');
}

/** Validates and writes `changes`, then appends the postings that the new state implies. */
export async function saveShipmentChanges(
  context: MutationContext,
  shipment: Shipment,
  changes: Partial<ShipmentFields>,
  reason: string | null = null,
): Promise<void> {
  await requireValidPricing(context, { ...shipment, ...changes });
  const corrections = reason
    ? [
        ...(shipment.corrections ?? []),
        { at: context.occurredAt, memberId: context.member.id, reason },
      ]
    : undefined;
  const updatedShipment = await writeFields(context, 'shipments', shipment, {
    ...changes,
    corrections,
  });
  await reconcileShipmentPostings(context, updatedShipment, reason);
}
