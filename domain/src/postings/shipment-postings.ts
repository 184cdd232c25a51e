import { calculateShipmentCharge, isShipmentVoid } from '../calculations/shipment-calculations';
import type { MutationContext } from '../mutations/core/mutation-definition';
import { requireRecord } from '../mutations/core/record-operations';
import type { Shipment } from '../records/record-types';
import { reconcileLedger, type Charge } from './ledger-postings';
import { reconcileStock, type StockChange } from './stock-postings';

function getExpectedStockChanges(shipment: Shipment): StockChange[] {
  if (isShipmentVoid(shipment)) return [];
  const changes: StockChange[] = [];
  if (shipment.sourceType === 'stack') {
    changes.push({ stackId: shipment.sourceId, qtyDelta: -shipment.qty });
  }
  if (shipment.destType === 'stack' && shipment.state === 'delivered') {
    changes.push({ stackId: shipment.destId, qtyDelta: shipment.qty });
  }
  return changes;
}

async function getExpectedCharge(
  context: MutationContext,
  shipment: Shipment,
): Promise<Charge | null> {
  if (isShipmentVoid(shipment) || shipment.destType !== 'customer') return null;
  const product = await requireRecord(context, 'products', shipment.productId);
  const amount = calculateShipmentCharge(shipment, product.unit);
  return amount === null ? null : { partyType: 'customer', partyId: shipment.destId, amount };
}

/** Appends the stock movements and ledger entries that the state of `shipment` implies but lacks. */
export async function reconcileShipmentPostings(
  context: MutationContext,
  shipment: Shipment,
  reason: string | null,
): Promise<void> {
  // An offline correction can precede a concurrent delivery, but must not be dated before it.
  const { occurredAt } = context;
  const { deliveredAt } = shipment;
  const postedAt = deliveredAt && deliveredAt > occurredAt ? deliveredAt : occurredAt;
  const source = { refId: shipment.id, postedAt, note: reason };
  await reconcileStock(context, source, getExpectedStockChanges(shipment));

  // A phone without view_finance has neither the price nor the ledger. The server posts the charge.
  if (shipment.state !== 'delivered' || shipment.unitPrice === undefined) return;
  await reconcileLedger(
    context,
    'shipment_charge',
    source,
    await getExpectedCharge(context, shipment),
  );
}
