import { z } from 'zod';

import { DomainError } from '../errors';
import { LIMITS } from '../limits';
import { isMutationName, type MutationName } from '../mutations/apply-mutation';
import { idSchema } from '../validation/field-schemas';
import { ARCHIVABLE_ENTITY_NAMES, COLLECTIONS, type Collection } from './collections';
import type { BaseRecord } from './record-types';

export type CrudOperation = 'create' | 'update' | 'delete';

export const recordPageQuerySchema = z.object({
  limit: z.coerce.number().int().positive().max(LIMITS.maxPageSize).default(LIMITS.defaultPageSize),
  cursor: idSchema.optional(),
});
export type RecordPageQuery = z.output<typeof recordPageQuerySchema>;

export interface RecordPage {
  items: BaseRecord[];
  nextCursor: string | null;
}

const ENTITY_NAMES: Partial<Record<Collection, string>> = {
  ...ARCHIVABLE_ENTITY_NAMES,
  agreements: 'Agreement',
  jobs: 'Job',
  shipments: 'Shipment',
  expenses: 'Expense',
};

/** Create mutations whose names do not follow the `createX` pattern. */
const CREATE_MUTATION_NAMES: Partial<Record<Collection, MutationName>> = {
  productionLogs: 'logProduction',
  stockMovements: 'adjustStock',
  ledgerEntries: 'recordPayment',
  panicEvents: 'raisePanic',
};

export function getCollectionPath(collection: Collection): string {
  return collection.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** Returns the collection of a kebab-case URL segment, or throws `not_found`. */
export function parseCollectionPath(path: string): Collection {
  const collection = COLLECTIONS.find((candidate) => getCollectionPath(candidate) === path);
  if (!collection) throw new DomainError('not_found', `collection ${path} does not exist`);
  return collection;
}

/** Returns the mutation behind a REST write, or throws `not_found`. */
export function getCrudMutationName(
  collection: Collection,
  operation: CrudOperation,
): MutationName {
  const irregularName = operation === 'create' ? CREATE_MUTATION_NAMES[collection] : undefined;
  const name = irregularName ?? `${operation}${ENTITY_NAMES[collection]}`;
  if (isMutationName(name)) return name;
  throw new DomainError('not_found', `collection ${collection} has no ${operation} operation`);
}
