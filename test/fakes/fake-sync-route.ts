import {
  applyMutationBatch,
  getCollectionReadRule,
  getReadAccessKey,
  hasAccess,
  isCursorObsolete,
  LIMITS,
  redactRecord,
  requireRequestMember,
  syncRequestSchema,
  type Member,
  type SyncReply,
} from '@windrow/domain';

import type { FakeRequest, FakeRoute } from './fake-route';
import type { StoreEntry } from './in-memory-record-store';

function groupReadableEntries(entries: StoreEntry[], member: Member) {
  const changes = {};
  const deletions = {};
  for (const { collection, id, record } of entries) {
    const readableRecord = record && redactRecord(collection, record, member);
    if (readableRecord) (changes[collection] ??= []).push(readableRecord);
    if (!record && hasAccess(member, getCollectionReadRule(collection))) {
      (deletions[collection] ??= []).push(id);
    }
  }
  return { changes, deletions };
}

function applyMutations({ database, member, body }: FakeRequest) {
  return applyMutationBatch(body, {
    memberId: member.id,
    receivedAt: new Date(),
    errorByMutationId: database.errorByMutationId,
    attemptMutation: (origin, name, input) =>
      database.attemptMutation(member.id, name, input, origin),
  });
}

async function syncGroup(request: FakeRequest): Promise<SyncReply> {
  const { database, member, body } = request;
  const { cursor, deferOnReset, pageSize = LIMITS.defaultPageSize } = body;
  requireRequestMember(body, member.id);
  const accessScope = getReadAccessKey(member);
  const isReset = isCursorObsolete(cursor, { version: database.version, accessScope });
  const results = isReset && deferOnReset ? [] : await applyMutations(request);

  const entries = database.store.listEntriesAfter(cursor && !isReset ? cursor.version : 0);
  // The page extends to the end of its last version, so that it never splits one.
  const lastVersion = entries[pageSize - 1]?.version ?? database.version;
  const pageEntries = entries.filter(({ version }) => version <= lastVersion);
  return {
    results,
    ...groupReadableEntries(pageEntries, member),
    cursor: { version: lastVersion, accessScope },
    hasMore: lastVersion < database.version,
    isReset,
    latestVersion: database.version,
  };
}

export const SYNC_ROUTE: FakeRoute = {
  pattern: 'POST /sync',
  access: 'member',
  bodySchema: syncRequestSchema,
  handleRequest: syncGroup,
};
