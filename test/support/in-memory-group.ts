import {
  sumMoney,
  updateMemberAccess,
  type Collection,
  type ErrorCode,
  type FieldErrors,
  type MutationOrigin,
  type NotificationType,
  type Permission,
  type RecordFilter,
} from '@windrow/domain';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

import { FakeGroupDatabase } from '../fakes/fake-group-database';
import type { MutationAuthor } from './builders';

/** Runs mutation handlers directly. By default a mutation occurs now and has seen every write. */
class InMemoryMember implements MutationAuthor {
  constructor(
    private readonly database: FakeGroupDatabase,
    readonly id: string,
    private readonly origin: Partial<MutationOrigin> = {},
  ) {}

  submitMutation(name, input) {
    return this.database.runMutation(this.id, name, input, this.origin);
  }

  /** Returns this member with a fixed `occurredAt`, `baseVersion`, `clientId` or `mutationId`. */
  overrideOrigin(origin: Partial<MutationOrigin>) {
    return new InMemoryMember(this.database, this.id, { ...this.origin, ...origin });
  }

  /** Returns this member on another client, with which every later write is concurrent. */
  createOfflineClient(origin: Partial<MutationOrigin> = {}) {
    return this.overrideOrigin({
      clientId: randomUUID(),
      baseVersion: this.database.version,
      ...origin,
    });
  }
}

/** Creates a group with an owner. Its reads are not redacted, and lists are in insertion order. */
export async function createInMemoryGroup() {
  const database = new FakeGroupDatabase();
  const { store, groupId } = database;
  const { group } = await database.createGroup(randomUUID(), {
    name: 'Test Baling',
    displayName: 'Olivia Owner',
  });

  return {
    id: groupId,
    database,
    owner: new InMemoryMember(database, group.ownerId),

    async addMember(
      role: 'manager' | 'operator',
      { permissions }: { permissions?: Permission[] } = {},
    ) {
      const { member } = await database.joinGroup(randomUUID(), `Test ${role}`);
      await updateMemberAccess(await database.createContext(group.ownerId), member.id, {
        role,
        permissions,
      });
      return new InMemoryMember(database, member.id);
    },

    getRecord: <C extends Collection>(collection: C, id: string) => store.getRecord(collection, id),

    listRecords: <C extends Collection>(collection: C, filter: RecordFilter<C> = {}) =>
      store.findRecords(collection, filter),

    async getBalance(partyId: string) {
      const entries = await store.findRecords('ledgerEntries', { partyId });
      return sumMoney(entries.map(({ amount }) => amount));
    },

    getStackQty: async (stackId: string) => (await store.getRecord('stacks', stackId)).qty,

    async listNotifiedMemberIds(type: NotificationType) {
      return (await store.findRecords('notifications', { type })).map(({ memberId }) => memberId);
    },
  };
}

export function expectRejection(
  promise: Promise<unknown>,
  code: ErrorCode,
  fieldErrors?: FieldErrors,
) {
  return expect(promise).rejects.toMatchObject(fieldErrors ? { code, fieldErrors } : { code });
}
