import type { z } from 'zod';

import { hasAccess, requireAccess } from '../access/permissions';
import { createFieldError } from '../errors';
import { parseInput } from '../validation/parse-input';
import { agreementMutations } from './agreement-mutations';
import type { MutationContext, MutationDefinition } from './core/mutation-definition';
import { expenseMutations } from './expense-mutations';
import { groupMutations } from './group-mutations';
import { jobMutations } from './job-mutations';
import { ledgerMutations } from './ledger-mutations';
import { machineMutations } from './machine-mutations';
import { mergeMutations } from './merge-mutations';
import { panicMutations } from './panic-mutations';
import { parcelMutations } from './parcel-mutations';
import { partyMutations } from './party-mutations';
import { productionMutations } from './production-mutations';
import { seasonMutations } from './season-mutations';
import { shipmentCorrectionMutations } from './shipment-correction-mutations';
import { shipmentDrivingMutations } from './shipment-driving-mutations';
import { shipmentLoadingMutations } from './shipment-loading-mutations';
import { stockMutations } from './stock-mutations';

export const MUTATIONS = {
  ...groupMutations,
  ...seasonMutations,
  ...partyMutations,
  ...parcelMutations,
  ...mergeMutations,
  ...agreementMutations,
  ...machineMutations,
  ...jobMutations,
  ...productionMutations,
  ...stockMutations,
  ...shipmentLoadingMutations,
  ...shipmentDrivingMutations,
  ...shipmentCorrectionMutations,
  ...ledgerMutations,
  ...expenseMutations,
  ...panicMutations,
};

export type MutationName = keyof typeof MUTATIONS;
export type MutationInput<Name extends MutationName> = z.input<
  (typeof MUTATIONS)[Name]['inputSchema']
>;
/** A mutation name with its input, as a discriminated union. */
export type MutationRequest = {
  [Name in MutationName]: { name: Name; input: MutationInput<Name> };
}[MutationName];

export function isMutationName(name: string): name is MutationName {
  return Object.hasOwn(MUTATIONS, name);
}

/** Checks access, validates `input` and runs the handler. The caller rolls back when it throws. */
export async function applyMutation(
  context: MutationContext,
  name: string,
  input: unknown,
): Promise<void> {
  if (!isMutationName(name)) throw createFieldError('name', 'invalid_value');
  const definition: MutationDefinition = MUTATIONS[name];
  requireAccess(context.member, definition.access);
  await definition.handleInput(context, parseInput(definition.inputSchema, input));
}

/** Runs the rejection handler of a mutation whose writes the server has rolled back. */
export async function applyRejection(
  context: MutationContext,
  name: string,
  input: unknown,
): Promise<void> {
  if (!isMutationName(name)) return;
  const definition: MutationDefinition = MUTATIONS[name];
  if (!definition.handleRejection || !hasAccess(context.member, definition.access)) return;
  const parsedInput = definition.inputSchema.safeParse(input);
  if (parsedInput.success) await definition.handleRejection(context, parsedInput.data);
}
