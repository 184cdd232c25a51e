import type { LatLng, PanicEvent } from '@windrow/domain';
import { desc, eq, isNull, sql, type SQL } from 'drizzle-orm';

import type { LocalOrm } from '../local-database';
import type { LocalQuery } from '../local-query';
import { panicEvents } from '../schema';

export interface PanicItem extends PanicEvent {
  coordinate: LatLng | null;
  /** Whether the server has accepted the event. */
  isSent: boolean;
}

async function selectItems(orm: LocalOrm, condition: SQL): Promise<PanicItem[]> {
  const rows = await orm
    .select({
      data: panicEvents.data,
      isSent: sql`NOT EXISTS (
        SELECT 1 FROM outbox
        WHERE (status = 'pending' OR (status = 'acknowledged' AND error IS NOT NULL))
          AND name = 'raisePanic' AND input ->> 'id' = panic_events.id)`.mapWith(Boolean),
    })
    .from(panicEvents)
    .where(condition)
    .orderBy(desc(panicEvents.at));
  return rows.map(({ data, isSent }) => {
    const { lat, lng } = data;
    return { ...data, isSent, coordinate: lat === null || lng === null ? null : { lat, lng } };
  });
}

export const openPanicsQuery: LocalQuery<null, PanicItem[]> = {
  name: 'openPanics',
  tables: ['panicEvents', 'outbox'],
  readResult: (orm) => selectItems(orm, isNull(panicEvents.resolvedAt)),
};

export const panicDetailQuery: LocalQuery<string, PanicItem | null> = {
  name: 'panicDetail',
  tables: ['panicEvents', 'outbox'],
  readResult: async (orm, id) => (await selectItems(orm, eq(panicEvents.id, id))).at(0) ?? null,
};
