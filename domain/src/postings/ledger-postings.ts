import Big from 'big.js';

import { createFieldError } from '../errors';
import { LIMITS } from '../limits';
import { deriveRecordId } from '../mutations/core/derived-id';
import type { MutationContext } from '../mutations/core/mutation-definition';
import { insertDerivedRecord, insertRecord } from '../mutations/core/record-operations';
import type { FieldsOf } from '../records/collections';
import type { Instant, LedgerEntry, Money } from '../records/record-types';
import { getCalendarDate, getLatestTime } from '../values/calendar-dates';
import { getMoneySign, negateMoney, sumMoney } from '../values/decimals';

export type Charge = Pick<LedgerEntry, 'partyType' | 'partyId' | 'amount'>;

type LedgerEntryInput = Charge &
  Pick<LedgerEntry, 'id' | 'kind' | 'date'> &
  Partial<FieldsOf<'ledgerEntries'>>;

/** The record that causes postings, with the time and note of those that a mutation appends. */
export interface PostingSource {
  refId: string;
  postedAt: Instant;
  note: string | null;
}

/** Throws when the computed `amount` exceeds the money limit. `inputField` names the cause. */
export function requireMoneyWithinLimit(amount: Money, inputField: string): void {
  if (new Big(amount).abs().gte(LIMITS.money)) throw createFieldError(inputField, 'too_large');
}

function buildEntryFields(
  context: MutationContext,
  input: LedgerEntryInput,
): FieldsOf<'ledgerEntries'> & { id: string } {
  return {
    ...input,
    refId: input.refId ?? null,
    note: input.note ?? null,
    method: input.method ?? null,
    chequeNo: input.chequeNo ?? null,
    dueDate: input.dueDate ?? null,
    reversedEntryId: input.reversedEntryId ?? null,
    createdBy: context.member.id,
    createdAt: context.occurredAt,
  };
}

export async function appendLedgerEntry(
  context: MutationContext,
  input: LedgerEntryInput,
): Promise<void> {
  await insertRecord(context, 'ledgerEntries', buildEntryFields(context, input));
}

/** Appends, for each party, the difference between `expectedCharge` and the entries of `refId`. */
export async function reconcileLedger(
  context: MutationContext,
  kind: 'shipment_charge' | 'agreement_charge',
  { refId, postedAt, note }: PostingSource,
  expectedCharge: Charge | null,
): Promise<void> {
  const differenceByPartyId = new Map<string, Charge>();
  if (expectedCharge) differenceByPartyId.set(expectedCharge.partyId, expectedCharge);
  const postedEntries = await context.store.findRecords('ledgerEntries', { refId, kind });
  for (const { partyType, partyId, amount } of postedEntries) {
    const difference = sumMoney([
      differenceByPartyId.get(partyId)?.amount ?? '0',
      negateMoney(amount),
    ]);
    differenceByPartyId.set(partyId, { partyType, partyId, amount: difference });
  }

  for (const difference of differenceByPartyId.values()) {
    if (getMoneySign(difference.amount) === 0) continue;
    const id = deriveRecordId(context, 'ledgerEntries', difference.partyId);
    // An offline correction can predate the concurrent entries that it corrects.
    const date = getLatestTime([
      getCalendarDate(postedAt, context.group.timeZone),
      ...postedEntries.map((entry) => entry.date),
    ]);
    const fields = buildEntryFields(context, { ...difference, id, kind, refId, date, note });
    await insertDerivedRecord(context, 'ledgerEntries', fields);
  }
}
