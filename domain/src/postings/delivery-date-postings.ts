import { deriveRecordId } from '../mutations/core/derived-id';
import type { MutationContext } from '../mutations/core/mutation-definition';
import type { CalendarDate, Instant, Shipment } from '../records/record-types';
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

async function moveCharges(
  context: MutationContext,
  partyId: string,
  { refId, postedAt, note }: PostingSource,
  shouldMoveDate: DatePredicate,
): Promise<void> {
  const charge = { kind: 'shipment_charge', partyType: 'customer', partyId, refId } as const;
  const entries = await context.store.findRecords('ledgerEntries', charge);
  for (const date of new Set(entries.map((entry) => entry.date))) {
    const amount = sumMoney(
      entries.filter((entry) => entry.date === date).map((entry) => entry.amount),
    );
    if (!shouldMoveDate(date) || getMoneySign(amount) === 0) continue;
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
      date: getCalendarDate(postedAt, context.group.timeZone),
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
