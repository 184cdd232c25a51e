import {
  DomainError,
  getCollectionReadRule,
  getCrudMutationName,
  isMutationName,
  parseCollectionPath,
  parseInput,
  recordPageQuerySchema,
  redactRecord,
  requireAccess,
  type CrudOperation,
  type RecordPage,
} from '@windrow/domain';
import { randomUUID } from 'node:crypto';

import type { FakeRequest, FakeRoute } from './fake-route';

function requireReadableCollection({ member, params }: FakeRequest) {
  const collection = parseCollectionPath(params.collection);
  requireAccess(member, getCollectionReadRule(collection));
  return collection;
}

async function readRedactedRecord({ database, member, params }: FakeRequest, id: string) {
  const collection = parseCollectionPath(params.collection);
  const record = await database.store.getRecord(collection, id.toLowerCase());
  return record && redactRecord(collection, record, member);
}

async function listRecords(request: FakeRequest): Promise<RecordPage> {
  const collection = requireReadableCollection(request);
  const { limit, cursor = '' } = parseInput(recordPageQuerySchema, request.query);
  const records = (await request.database.store.findRecords(collection, {}))
    .flatMap((record) => redactRecord(collection, record, request.member) ?? [])
    .filter(({ id }) => id > cursor)
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  return {
    items: records.slice(0, limit),
    nextCursor: records.length > limit ? records[limit - 1].id : null,
  };
}

async function getRecord(request: FakeRequest) {
  const collection = requireReadableCollection(request);
  const record = await readRedactedRecord(request, request.params.recordId);
  if (!record) throw new DomainError('not_found', `recordId does not exist in ${collection}`);
  return record;
}

/** Returns the written record; for a deletion, its last state. */
async function writeRecord(request: FakeRequest, operation: CrudOperation, input: { id: string }) {
  const name = getCrudMutationName(parseCollectionPath(request.params.collection), operation);
  const deletedRecord = operation === 'delete' ? await readRedactedRecord(request, input.id) : null;
  await request.database.runMutation(request.member.id, name, input);
  return deletedRecord ?? readRedactedRecord(request, input.id);
}

async function runMutation({ database, member, params, body }: FakeRequest) {
  if (!isMutationName(params.name)) {
    throw new DomainError('not_found', `mutation ${params.name} does not exist`);
  }
  await database.runMutation(member.id, params.name, body);
  return { version: database.version };
}

export const RECORD_ROUTES: FakeRoute[] = [
  {
    pattern: 'POST /groups/:groupId/mutations/:name',
    access: 'member',
    handleRequest: runMutation,
  },
  { pattern: 'GET /groups/:groupId/:collection', access: 'member', handleRequest: listRecords },
  {
    pattern: 'GET /groups/:groupId/:collection/:recordId',
    access: 'member',
    handleRequest: getRecord,
  },
  {
    pattern: 'POST /groups/:groupId/:collection',
    access: 'member',
    status: 201,
    handleRequest: (request) =>
      writeRecord(request, 'create', { id: randomUUID(), ...request.body }),
  },
  {
    pattern: 'PATCH /groups/:groupId/:collection/:recordId',
    access: 'member',
    handleRequest: (request) =>
      writeRecord(request, 'update', { ...request.body, id: request.params.recordId }),
  },
  {
    pattern: 'DELETE /groups/:groupId/:collection/:recordId',
    access: 'member',
    handleRequest: (request) => writeRecord(request, 'delete', { id: request.params.recordId }),
  },
];
