import { z } from 'zod';

import type { AccessRule } from '../access/permissions';
import { DomainError } from '../errors';
import { appendLedgerEntry } from '../postings/ledger-postings';
import { COLLECTION_BY_PARTY_TYPE } from '../records/collections';
import { PARTY_TYPES, PAYMENT_METHODS } from '../records/enums';
import type { LedgerEntry } from '../records/record-types';
import {
  calendarDateSchema,
  idInputSchema,
  idSchema,
  noteSchema,
  optionalNoteSchema,
  optionalTextSchema,
  positiveMoneySchema,
  signedMoneySchema,
} from '../validation/field-schemas';
import { getCalendarDate, getLatestTime } from '../values/calendar-dates';
import { negateMoney } from '../values/decimals';
import { deriveRecordId } from './core/derived-id';
import { defineMutation, type MutationContext } from './core/mutation-definition';
import { hasRecord, requireRecord } from './core/record-operations';

const access: AccessRule = ['manage_finance'];

const partyEntryShape = { id: idSchema, partyType: z.enum(PARTY_TYPES), partyId: idSchema };

export const paymentFieldsSchema = z.strictObject({
  amount: positiveMoneySchema,
  date: calendarDateSchema,
  method: z.enum(PAYMENT_METHODS),
  note: optionalNoteSchema,
  chequeNo: optionalTextSchema,
  dueDate: calendarDateSchema.nullish(),
});

export const adjustmentFieldsSchema = z.strictObject({
  amount: signedMoneySchema,
  date: calendarDateSchema,
  note: noteSchema,
});

/** Charges follow their shipment or agreement, and a reversal is final. */
export function isReversibleEntry({ kind, reversedEntryId }: LedgerEntry): boolean {
  return kind !== 'shipment_charge' && kind !== 'agreement_charge' && reversedEntryId === null;
}

async function requireParty(
  context: MutationContext,
  { partyType, partyId }: Pick<LedgerEntry, 'partyType' | 'partyId'>,
): Promise<void> {
  await requireRecord(context, COLLECTION_BY_PARTY_TYPE[partyType], partyId, 'partyId');
}

export const ledgerMutations = {
  recordPayment: defineMutation({
    access,
    inputSchema: paymentFieldsSchema.extend(partyEntryShape),
    async handleInput(context, input) {
      await requireParty(context, input);
      await appendLedgerEntry(context, {
        ...input,
        kind: 'payment',
        amount: negateMoney(input.amount),
      });
    },
  }),

  recordFarmerPayment: defineMutation({
    access,
    inputSchema: paymentFieldsSchema.extend({ id: idSchema, farmerId: idSchema }),
    async handleInput(context, { farmerId, ...input }) {
      await requireRecord(context, 'farmers', farmerId, 'farmerId');
      await appendLedgerEntry(context, {
        ...input,
        kind: 'payment_to_farmer',
        partyType: 'farmer',
        partyId: farmerId,
      });
    },
  }),

  recordAdjustment: defineMutation({
    access,
    inputSchema: adjustmentFieldsSchema.extend(partyEntryShape),
    async handleInput(context, input) {
      await requireParty(context, input);
      await appendLedgerEntry(context, { ...input, kind: 'adjustment' });
    },
  }),

  reverseLedgerEntry: defineMutation({
    access,
    inputSchema: idInputSchema.extend({ reason: noteSchema }),
    async handleInput(context, { id, reason }) {
      const entry = await requireRecord(context, 'ledgerEntries', id);
      if (!isReversibleEntry(entry)) {
        throw new DomainError('invalid_state', `ledger entry ${id} is a charge or a reversal`);
      }
      if (await hasRecord(context, 'ledgerEntries', { reversedEntryId: id })) {
        throw new DomainError('invalid_state', `ledger entry ${id} is already reversed`);
      }
      await appendLedgerEntry(context, {
        id: deriveRecordId(context, 'ledgerEntries', entry.partyId),
        partyType: entry.partyType,
        partyId: entry.partyId,
        kind: entry.kind,
        amount: negateMoney(entry.amount),
        // A reversal dated before a post-dated entry would falsify the balances between the two.
        date: getLatestTime([
          getCalendarDate(context.occurredAt, context.group.timeZone),
          entry.date,
        ]),
        note: reason,
        reversedEntryId: id,
      });
    },
  }),
};
