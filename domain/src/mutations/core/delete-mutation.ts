import type { AccessRule } from '../../access/permissions';
import { DomainError } from '../../errors';
import type { ArchivableCollection, Collection, RecordOf } from '../../records/collections';
import { idInputSchema } from '../../validation/field-schemas';
import {
  defineMutation,
  type MutationContext,
  type MutationDefinition,
} from './mutation-definition';
import { hasRecord, requireRecord } from './record-operations';

type DeletableCollection = ArchivableCollection | 'expenses';
type Reference = { [C in Collection]: [C, keyof RecordOf<C>] }[Collection];

/** For each deletable collection, the fields that can hold the id of one of its records. */
const REFERENCES: Record<DeletableCollection, Reference[]> = {
  products: [
    ['seasons', 'productId'],
    ['stacks', 'productId'],
    ['shipments', 'productId'],
  ],
  seasons: [
    ['agreements', 'seasonId'],
    ['jobs', 'seasonId'],
    ['shipments', 'seasonId'],
    ['expenses', 'seasonId'],
  ],
  farmers: [
    ['parcels', 'farmerId'],
    ['agreements', 'farmerId'],
    ['ledgerEntries', 'partyId'],
  ],
  parcels: [
    ['jobs', 'parcelId'],
    ['agreements', 'parcelIds'],
    ['parcels', 'mergedFrom'],
  ],
  machines: [
    ['jobs', 'machineIds'],
    ['productionLogs', 'machineId'],
    ['expenses', 'machineId'],
    ['members', 'machineId'],
  ],
  warehouses: [['stacks', 'warehouseId']],
  stacks: [
    ['stockMovements', 'stackId'],
    ['shipments', 'destId'],
  ],
  customers: [
    ['shipments', 'destId'],
    ['ledgerEntries', 'partyId'],
  ],
  expenses: [],
};

/** Throws `has_linked_records` when a record references `id`. `lockedField` names the refused edit. */
export async function requireNoLinkedRecords(
  context: MutationContext,
  collection: DeletableCollection,
  id: string,
  lockedField?: string,
): Promise<void> {
  for (const [linkedCollection, field] of REFERENCES[collection]) {
    if (await hasRecord(context, linkedCollection, { [field]: id })) {
      throw new DomainError(
        'has_linked_records',
        `${linkedCollection}.${field} references ${collection} record ${id}`,
        lockedField ? { [lockedField]: 'locked' } : undefined,
      );
    }
  }
}

export function defineDeleteMutation(
  collection: DeletableCollection,
  access: AccessRule,
): MutationDefinition<typeof idInputSchema> {
  return defineMutation({
    access,
    inputSchema: idInputSchema,
    async handleInput(context, { id }) {
      await requireRecord(context, collection, id);
      await requireNoLinkedRecords(context, collection, id);
      await context.store.deleteRecord(collection, id, context.version);
    },
  });
}
