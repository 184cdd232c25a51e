import { COLLECTIONS, type Instant } from '@windrow/domain';
import { eq, inArray, isNotNull, or } from 'drizzle-orm';

import { getSyncState } from '../../sync/sync-state';
import type { LocalOrm } from '../local-database';
import type { LocalListQuery, LocalQuery } from '../local-query';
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
}

const OUTBOX_CONDITIONS = {
  pending: inArray(outbox.status, ['pending', 'acknowledged']),
  rejected: eq(outbox.status, 'rejected'),
  unsaved: or(eq(outbox.status, 'pending'), isNotNull(outbox.error)),
};
export type OutboxSubset = keyof typeof OUTBOX_CONDITIONS;

async function listRecordLabels(orm: LocalOrm, input: OutboxEntry['input']): Promise<string[]> {
  const labels = new Set<string>();
  for (const [field, value] of Object.entries(input)) {
    const isReference = (field === 'id' || field.endsWith('Id')) && typeof value === 'string';
    const label = isReference && (await findRecordLabel(orm, value));
    if (label) labels.add(label);
  }
  return [...labels];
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
    for (const entry of entries) {
      items.push({ ...entry, recordLabels: await listRecordLabels(orm, entry.input) });
    }
    return items;
  },
};
