import { deriveRecordId } from '../mutations/core/derived-id';
import type { MutationContext } from '../mutations/core/mutation-definition';
import type { CalendarDate, Instant, LedgerEntry, Shipment } from '../records/record-types';
import { getCalendarDate } from '../values/calendar-dates';
import { getMoneySign, negateMoney, sumMoney, sumQuantities } from '../values/decimals';
import { appendLedgerEntry, type PostingSource } from './ledger-postings';
import { appendStockMovements, buildShipmentMovement } from './stock-postings';

type DatePredicate = (date: CalendarDate) => boolean;

async function moveStockMovements(
  context: MutationContext,
  stackId: string,
  source: PostingSource,
  shouldMoveDate: DatePredicate,
): Promise<void> {
  const getDate = (instant: Instant): CalendarDate =>
    getCalendarDate(instant, context.group.timeZone);
  const movements = await context.store.findRecords('stockMovements', {
    refId: source.refId,
    stackId,
  });
  // Sorting makes each date map to its last instant, whatever order the store returns.
  const instants = movements.map(({ at }) => at).sort();
  for (const [date, postedAt] of new Map(instants.map((at) => [getDate(at), at]))) {
    const qty = sumQuantities(
      movements.filter(({ at }) => getDate(at) === date).map(({ qtyDelta }) => qtyDelta),
    );
    if (!shouldMoveDate(date) || qty === 0) continue;
    await appendStockMovements(context, stackId, [
      buildShipmentMovement(context, { ...source, postedAt }, -qty, `${date}:reversal`),
      buildShipmentMovement(context, source, qty, `${date}:replacement`),
    ]);
  }
}

/** Returns the non-zero total of each date, in ascending date order. */
function sumEntriesByDate(entries: LedgerEntry[]): Pick<LedgerEntry, 'date' | 'amount'>[] {
  return [...new Set(entries.map(({ date }) => date))]
    .sort()
    .map((date) => ({
      date,
      amount: sumMoney(entries.filter((entry) => entry.date === date).map(({ amount }) => amount)),
    }))
    .filter(({ amount }) => getMoneySign(amount) !== 0);
}

async function moveCharges(
  context: MutationContext,
  partyId: string,
  { refId, postedAt, note }: PostingSource,
  shouldMoveDate: DatePredicate,
): Promise<void> {
  const charge = { kind: 'shipment_charge', partyType: 'customer', partyId, refId } as const;
  const entries = await context.store.findRecords('ledgerEntries', { kind: charge.kind, refId });
  const newDate = getCalendarDate(postedAt, context.group.timeZone);
  // The first charge is the delivery's, even if it was dated in an earlier time zone.
  const firstChargeDate = sumEntriesByDate(entries)[0]?.date;
  const partyEntries = entries.filter((entry) => entry.partyId === partyId);
  for (const { date, amount } of sumEntriesByDate(partyEntries)) {
    const isDeliveryCharge = date === firstChargeDate && date !== newDate;
    if (!isDeliveryCharge && !shouldMoveDate(date)) continue;
    await appendLedgerEntry(context, {
      ...charge,
      id: deriveRecordId(context, 'ledgerEntries', `${date}:reversal`),
      amount: negateMoney(amount),
      date,
      note,
    });
    await appendLedgerEntry(context, {
      ...charge,
      id: deriveRecordId(context, 'ledgerEntries', `${date}:replacement`),
      amount,
      date: newDate,
      note,
    });
  }
}

/**
 * Moves what the destination of `shipment` received on the date of `previousDeliveredAt` to the date
 * of `deliveredAt`, with an opposite posting on the previous date and a posting on the new date.
 * Corrections dated before the new date move too, so that none precedes what it corrects.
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
  const previousDate = getCalendarDate(previousDeliveredAt, context.group.timeZone);
  const newDate = getCalendarDate(deliveredAt, context.group.timeZone);
  if (previousDate === newDate) return;

  const movePostings = shipment.destType === 'stack' ? moveStockMovements : moveCharges;
  const source = { refId: shipment.id, postedAt: deliveredAt, note };
  await movePostings(
    context,
    shipment.destId,
    source,
    (date) => date === previousDate || date < newDate,
  );
}
