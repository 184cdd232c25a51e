import { COLLECTIONS, type Instant, type ProductUnit } from '@windrow/domain';
import { and, eq, isNotNull, or } from 'drizzle-orm';

import { getSyncState } from '../../sync/sync-state';
import type { LocalOrm } from '../local-database';
import type { LocalListQuery, LocalQuery } from '../local-query';
import { getRecord } from '../record-rows';
import { outbox, type OutboxEntry } from '../schema';
import { findRecordLabel } from './record-labels';

export interface SyncSummary {
  pendingMutationCount: number;
  rejectedMutationCount: number;
  lastSyncedAt: Instant | null;
}

export interface OutboxItem extends OutboxEntry {
  /** The labels of the records that `input` references. */
  recordLabels: string[];
  /** Whether `input` references a record whose creation was rejected. */
  hasRejectedDependency: boolean;
  /** The current state of the stack that `error` names. */
  stack: { name: string; qty: number; unit: ProductUnit } | null;
}

const OUTBOX_CONDITIONS = {
  // An applied mutation leaves the count at once, so that a long upload shows its progress. A
  // rejected one stays until the pull that moves it to Needs attention.
  pending: or(
    eq(outbox.status, 'pending'),
    and(eq(outbox.status, 'acknowledged'), isNotNull(outbox.error)),
  ),
  rejected: eq(outbox.status, 'rejected'),
  unsaved: or(eq(outbox.status, 'pending'), isNotNull(outbox.error)),
};
export type OutboxSubset = keyof typeof OUTBOX_CONDITIONS;

/** Matches the mutations whose `input.id` is the id of a new record. */
const CREATION_NAME_PATTERN = /^(create|log|merge|record|repeat)/;

type Input = OutboxEntry['input'];
/** The labels of each rejected creation, by record id. */
type RejectedCreations = Map<unknown, string[]>;

function listReferencedIds(input: Input): string[] {
  return Object.entries(input).flatMap(([field, value]) =>
    (field === 'id' || field.endsWith('Id')) && typeof value === 'string' ? value : [],
  );
}

async function listRecordLabels(
  orm: LocalOrm,
  input: Input,
  rejectedCreations: RejectedCreations,
): Promise<string[]> {
  const labels: string[] = [];
  for (const id of listReferencedIds(input)) {
    const label = await findRecordLabel(orm, id);
    labels.push(...(label ? [label] : (rejectedCreations.get(id) ?? [])));
  }
  return [...new Set(labels)];
}

async function findStack(orm: LocalOrm, stackId?: string): Promise<OutboxItem['stack']> {
  const stack = stackId ? await getRecord(orm, 'stacks', stackId) : null;
  const product = stack && (await getRecord(orm, 'products', stack.productId));
  return product && { name: stack.name, qty: stack.qty, unit: product.unit };
}

export const syncSummaryQuery: LocalQuery<null, SyncSummary> = {
  name: 'syncSummary',
  tables: ['outbox', 'syncState'],
  readResult: async (orm) => ({
    pendingMutationCount: await orm.$count(outbox, OUTBOX_CONDITIONS.pending),
    rejectedMutationCount: await orm.$count(outbox, OUTBOX_CONDITIONS.rejected),
    lastSyncedAt: (await getSyncState(orm)).lastSyncedAt,
  }),
};

/** Lists mutations in the order in which the user made them. */
export const outboxListQuery: LocalListQuery<{ subset: OutboxSubset }, OutboxItem> = {
  name: 'outboxList',
  tables: ['outbox', ...COLLECTIONS],
  async readResult(orm, { subset, limit }) {
    const entries = await orm
      .select()
      .from(outbox)
      .where(OUTBOX_CONDITIONS[subset])
      .orderBy(outbox.createdAt, outbox.sequence)
      .limit(limit);
    const items: OutboxItem[] = [];
    const rejectedCreations: RejectedCreations = new Map();
    for (const entry of entries) {
      const { name, input, error } = entry;
      const recordLabels = await listRecordLabels(orm, input, rejectedCreations);
      items.push({
        ...entry,
        recordLabels,
        hasRejectedDependency: listReferencedIds(input).some((id) => rejectedCreations.has(id)),
        stack: await findStack(orm, error?.details?.stackId),
      });
      if (error && CREATION_NAME_PATTERN.test(name)) {
        const ownLabel = input.name ?? input.plate;
        rejectedCreations.set(input.id, typeof ownLabel === 'string' ? [ownLabel] : recordLabels);
      }
    }
    return items;
  },
};
