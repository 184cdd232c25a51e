import { calculateShipmentCharge, isShipmentVoid } from '../calculations/shipment-calculations';
import { deriveRecordId } from '../mutations/core/derived-id';
import type { MutationContext } from '../mutations/core/mutation-definition';
import { requireRecord } from '../mutations/core/record-operations';
import type { Instant, Shipment } from '../records/record-types';
import { getCalendarDate } from '../values/calendar-dates';
import { getMoneySign, negateMoney, sumMoney, sumQuantities } from '../values/decimals';
import { appendLedgerEntry, reconcileLedger, type Charge } from './ledger-postings';
import {
  appendStockMovements,
  buildShipmentMovement,
  reconcileStock,
  type StockChange,
} from './stock-postings';

function getExpectedStockChanges(shipment: Shipment): StockChange[] {
  if (isShipmentVoid(shipment)) return [];
  const changes: StockChange[] = [];
  if (shipment.sourceType === 'stack')
    changes.push({ stackId: shipment.sourceId, qtyDelta: -shipment.qty });
  if (shipment.destType === 'stack' && shipment.state === 'delivered')
    changes.push({ stackId: shipment.destId, qtyDelta: shipment.qty });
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
  const source = { refId: shipment.id, postedAt: context.occurredAt, note: reason };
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

/**
 * Moves what the destination of `shipment` received on the date of `previousDeliveredAt` to the date
 * of `deliveredAt`, with one opposite posting on the previous date and one posting on the new date.
 */
export async function moveDeliveryPostings(
  context: MutationContext,
  shipment: Shipment,
  {
    previousDeliveredAt,
    deliveredAt,
    note,
  }: { previousDeliveredAt: Instant; deliveredAt: Instant; note: string | null },
): Promise<void> {
  const { id: refId, destId } = shipment;
  const getDate = (instant: Instant): string => getCalendarDate(instant, context.group.timeZone);
  const previousDate = getDate(previousDeliveredAt);
  if (previousDate === getDate(deliveredAt)) return;

  if (shipment.destType === 'stack') {
    const movements = await context.store.findRecords('stockMovements', { refId, stackId: destId });
    const qty = sumQuantities(
      movements.filter(({ at }) => getDate(at) === previousDate).map(({ qtyDelta }) => qtyDelta),
    );
    if (qty === 0) return;
    return appendStockMovements(context, destId, [
      buildShipmentMovement(
        context,
        { refId, note, postedAt: previousDeliveredAt },
        -qty,
        'previous-date',
      ),
      buildShipmentMovement(context, { refId, note, postedAt: deliveredAt }, qty, 'new-date'),
    ]);
  }

  const entry = { kind: 'shipment_charge', partyType: 'customer', partyId: destId, refId } as const;
  const postedEntries = await context.store.findRecords('ledgerEntries', {
    ...entry,
    date: previousDate,
  });
  const amount = sumMoney(postedEntries.map((postedEntry) => postedEntry.amount));
  if (getMoneySign(amount) === 0) return;
  await appendLedgerEntry(context, {
    ...entry,
    id: deriveRecordId(context, 'ledgerEntries', 'previous-date'),
    amount: negateMoney(amount),
    date: previousDate,
    note,
  });
  await appendLedgerEntry(context, {
    ...entry,
    id: deriveRecordId(context, 'ledgerEntries', 'new-date'),
    amount,
    date: getDate(deliveredAt),
    note,
  });
}
