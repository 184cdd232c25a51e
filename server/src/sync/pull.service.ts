import { Injectable } from '@nestjs/common';
import {
  COLLECTIONS,
  DomainError,
  getCollectionReadRule,
  getReadAccessKey,
  hasAccess,
  isCursorObsolete,
  LIMITS,
  redactRecord,
  type BaseRecord,
  type Collection,
  type Member,
  type RecordChanges,
  type RecordDeletions,
  type SyncCursor,
  type SyncPage,
  type SyncRequest,
} from '@windrow/domain';
import { and, between, eq, sql, type SQL } from 'drizzle-orm';

import { DatabaseService, type QueryExecutor } from '../database/database.service';
import { groupVersions, members, restoreEpochs, tombstones } from '../database/schema';
import { getRecordTable, selectRecords } from '../records/record-tables';

interface FeedHead {
  member: Member;
  cursor: SyncCursor;
}

/** An inclusive range of versions, with the collections that have records in it. */
interface PageRange {
  firstVersion: number;
  lastVersion: number;
  collections: Collection[];
}

async function readFeedHead(executor: QueryExecutor, { id, groupId }: Member): Promise<FeedHead> {
  const [row] = await executor
    .select({ member: members, version: groupVersions.version, epoch: restoreEpochs.epoch })
    .from(members)
    .innerJoin(groupVersions, eq(groupVersions.groupId, members.groupId))
    .crossJoin(restoreEpochs)
    .where(and(eq(members.groupId, groupId), eq(members.id, id), eq(members.status, 'active')));
  if (!row) throw new DomainError('not_a_member', `member ${id} is removed`);
  const { member, version, epoch } = row;
  return { member, cursor: { version, accessScope: `${epoch}:${getReadAccessKey(member)}` } };
}

/** Finds the range that holds `pageSize` changes, extended so that it never splits a version. */
async function findPageRange(
  executor: QueryExecutor,
  { member, cursor }: FeedHead,
  firstVersion: number,
  pageSize: number,
): Promise<PageRange> {
  const readableCollections = COLLECTIONS.filter((collection) =>
    hasAccess(member, getCollectionReadRule(collection)),
  );
  const buildBranch = (source: Collection | 'tombstones'): SQL => sql`(
    SELECT ${source}::text AS source, version
    FROM ${source === 'tombstones' ? tombstones : getRecordTable(source)}
    WHERE group_id = ${member.groupId} AND version >= ${firstVersion}
    ORDER BY version LIMIT ${pageSize})`;

  const { rows } = await executor.execute<{ version: string; sources: string[] }>(sql`
    WITH changes AS (${sql.join([...readableCollections, 'tombstones' as const].map(buildBranch), sql` UNION ALL `)})
    SELECT page.version, ARRAY(SELECT DISTINCT source FROM changes WHERE version <= page.version) AS sources
    FROM coalesce(
      (SELECT version FROM changes ORDER BY version OFFSET ${pageSize - 1} LIMIT 1),
      ${cursor.version}
    ) AS page(version)`);
  const [{ version, sources }] = rows;
  return {
    firstVersion,
    lastVersion: Number(version),
    collections: readableCollections.filter((collection) => sources.includes(collection)),
  };
}

async function readChanges(
  executor: QueryExecutor,
  member: Member,
  range: PageRange,
): Promise<RecordChanges> {
  const changes: Partial<Record<Collection, BaseRecord[]>> = {};
  for (const collection of range.collections) {
    const { version } = getRecordTable(collection);
    const records = await selectRecords(executor, member.groupId, collection, {
      condition: between(version, range.firstVersion, range.lastVersion),
      orderColumn: version,
    });
    const readableRecords = records.flatMap(
      (record) => redactRecord(collection, record, member) ?? [],
    );
    if (readableRecords.length > 0) changes[collection] = readableRecords;
  }
  return changes as RecordChanges;
}

async function readDeletions(
  executor: QueryExecutor,
  member: Member,
  range: PageRange,
  changes: RecordChanges,
): Promise<RecordDeletions> {
  const rows = await executor
    .select()
    .from(tombstones)
    .where(
      and(
        eq(tombstones.groupId, member.groupId),
        between(tombstones.version, range.firstVersion, range.lastVersion),
      ),
    );
  const deletions: RecordDeletions = {};
  for (const { collection, id } of rows) {
    const isRecreated = changes[collection]?.some((record) => record.id === id);
    if (!isRecreated && hasAccess(member, getCollectionReadRule(collection))) {
      (deletions[collection] ??= []).push(id);
    }
  }
  return deletions;
}

async function readPage(
  executor: QueryExecutor,
  caller: Member,
  { cursor, pageSize = LIMITS.defaultPageSize }: SyncRequest,
): Promise<SyncPage> {
  const head = await readFeedHead(executor, caller);
  const isReset = isCursorObsolete(cursor, head.cursor);
  const firstVersion = cursor && !isReset ? cursor.version + 1 : 0;
  const range = await findPageRange(executor, head, firstVersion, pageSize);
  const changes = await readChanges(executor, head.member, range);
  return {
    changes,
    deletions: await readDeletions(executor, head.member, range, changes),
    cursor: { ...head.cursor, version: range.lastVersion },
    hasMore: range.lastVersion < head.cursor.version,
    isReset,
    latestVersion: head.cursor.version,
  };
}

/** Reads a group's change feed. */
@Injectable()
export class PullService {
  constructor(private readonly database: DatabaseService) {}

  async getLatestCursor(member: Member): Promise<SyncCursor> {
    return (await readFeedHead(this.database.orm, member)).cursor;
  }

  pullPage(member: Member, request: SyncRequest): Promise<SyncPage> {
    return this.database.orm.transaction((snapshot) => readPage(snapshot, member, request), {
      isolationLevel: 'repeatable read',
      accessMode: 'read only',
    });
  }
}
