import { z } from 'zod';

import type { AccessRule } from '../access/permissions';
import {
  calculateAgreementAmount,
  calculateAreaVariances,
  getAgreementCharge,
  getSettlementBlocker,
} from '../calculations/agreement-calculations';
import { createFieldError, DomainError } from '../errors';
import { reconcileLedger, requireMoneyWithinLimit, type Charge } from '../postings/ledger-postings';
import { PAYMENT_DIRECTIONS } from '../records/enums';
import type { Agreement, Money } from '../records/record-types';
import {
  areaRateSchema,
  idInputSchema,
  idListSchema,
  idSchema,
  optionalNoteSchema,
  quantitySchema,
} from '../validation/field-schemas';
import { hasConcurrentEdit, omitSupersededChanges } from './core/conflicts';
import { defineMutation, type MutationContext } from './core/mutation-definition';
import { insertRecord, requireRecord, writeFields } from './core/record-operations';
import { requireCurrentParcel } from './parcel-mutations';

const access: AccessRule = ['manage_finance'];

export const agreementFieldsSchema = z.strictObject({
  farmerId: idSchema,
  seasonId: idSchema,
  parcelIds: idListSchema.min(1, 'required'),
  contractedM2: quantitySchema,
  pricePerM2: areaRateSchema,
  paymentDirection: z.enum(PAYMENT_DIRECTIONS).optional(),
  notes: optionalNoteSchema,
});

type AgreementTerms = Pick<
  Agreement,
  'farmerId' | 'seasonId' | 'parcelIds' | 'contractedM2' | 'pricePerM2'
>;

/** Validates the references of `terms` and returns the fields derived from them. */
async function resolveTerms(
  context: MutationContext,
  terms: AgreementTerms,
): Promise<{ parcelIds: string[]; amount: Money }> {
  await requireRecord(context, 'farmers', terms.farmerId, 'farmerId');
  await requireRecord(context, 'seasons', terms.seasonId, 'seasonId');
  const parcelIds = new Set<string>();
  for (const parcelId of terms.parcelIds) {
    const parcel = await requireCurrentParcel(context, parcelId, 'parcelIds');
    if (parcel.farmerId !== terms.farmerId) throw createFieldError('parcelIds', 'farmer_mismatch');
    parcelIds.add(parcel.id);
  }

  if (!terms.pricePerM2) throw createFieldError('pricePerM2', 'required');
  const amount = calculateAgreementAmount(terms.contractedM2, terms.pricePerM2);
  requireMoneyWithinLimit(amount, 'pricePerM2');
  return { parcelIds: [...parcelIds], amount };
}

function getExpectedCharge({
  farmerId,
  amount,
  paymentDirection,
  cancelledAt,
}: Agreement): Charge | null {
  if (cancelledAt || !amount) return null;
  return {
    partyType: 'farmer',
    partyId: farmerId,
    amount: getAgreementCharge(amount, paymentDirection),
  };
}

function reconcileAgreementPostings(
  context: MutationContext,
  agreement: Agreement,
  reason: string | null = null,
): Promise<void> {
  const source = { refId: agreement.id, postedAt: context.occurredAt, note: reason };
  return reconcileLedger(context, 'agreement_charge', source, getExpectedCharge(agreement));
}

function requireNotCancelled({ id, cancelledAt }: Agreement): void {
  if (cancelledAt) throw new DomainError('invalid_state', `agreement ${id} is cancelled`);
}

async function requireNoSharedParcel(
  context: MutationContext,
  { id, farmerId, seasonId }: Agreement,
): Promise<void> {
  const agreements = await context.store.findRecords('agreements', { farmerId, seasonId });
  // Parcel areas do not affect which agreements are compared together.
  const variance = calculateAreaVariances(agreements, new Map()).get(id);
  if (variance && getSettlementBlocker(variance) === 'shared_parcel') {
    throw new DomainError('invalid_state', `agreement ${id} shares a parcel and cannot be settled`);
  }
}

export const agreementMutations = {
  createAgreement: defineMutation({
    access,
    inputSchema: agreementFieldsSchema.extend({ id: idSchema }),
    async handleInput(context, input) {
      const agreement = await insertRecord(context, 'agreements', {
        ...input,
        ...(await resolveTerms(context, input)),
        paymentDirection: input.paymentDirection ?? 'farmer_pays',
        notes: input.notes ?? null,
        currency: context.group.currency,
        createdAt: context.occurredAt,
        cancelledAt: null,
      });
      await reconcileAgreementPostings(context, agreement);
    },
  }),

  updateAgreement: defineMutation({
    access,
    inputSchema: agreementFieldsSchema.partial().extend({
      id: idSchema,
      reason: optionalNoteSchema,
      /** True when `contractedM2` is the marked area that the author saw. */
      isSettlement: z.boolean().optional(),
    }),
    async handleInput(context, { id, reason, isSettlement, ...input }) {
      const agreement = await requireRecord(context, 'agreements', id);
      requireNotCancelled(agreement);
      if (isSettlement) await requireNoSharedParcel(context, agreement);
      const changes = omitSupersededChanges(context, agreement, input);
      const { parcelIds, amount } = await resolveTerms(context, { ...agreement, ...changes });
      const updatedAgreement = await writeFields(context, 'agreements', agreement, {
        ...changes,
        parcelIds: changes.parcelIds && parcelIds,
        amount,
      });
      await reconcileAgreementPostings(context, updatedAgreement, reason);
    },
  }),

  cancelAgreement: defineMutation({
    access,
    inputSchema: idInputSchema.extend({ reason: optionalNoteSchema }),
    async handleInput(context, { id, reason }) {
      const agreement = await requireRecord(context, 'agreements', id);
      if (hasConcurrentEdit(context, agreement, 'cancelledAt')) return;
      requireNotCancelled(agreement);
      const cancelledAgreement = await writeFields(context, 'agreements', agreement, {
        cancelledAt: context.occurredAt,
      });
      await reconcileAgreementPostings(context, cancelledAgreement, reason);
    },
  }),
};
