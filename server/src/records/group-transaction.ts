import {
  DomainError,
  type MutationContext,
  type MutationOrigin,
  type RecordStore,
} from '@windrow/domain';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';

import type { QueryExecutor } from '../database/database.service';
import { groupVersions } from '../database/schema';
import { PostgisGeometryEngine } from './postgis-geometry-engine';
import { PostgresRecordStore } from './postgres-record-store';

/** A database transaction that holds the write lock of one group. */
export class GroupTransaction {
  readonly databaseStore: PostgresRecordStore;
  /** The store that handlers use. */
  readonly store: RecordStore;
  isGroupDeleted = false;

  constructor(
    readonly executor: QueryExecutor,
    readonly groupId: string,
    /** The last allocated version. */
    public version: number,
  ) {
    this.databaseStore = new PostgresRecordStore(executor, groupId);
    this.store = this.databaseStore;
  }

  /**
   * Allocates the next version for a write by the member `memberId`, who may be removed. Without
   * `origin`, the write occurs now and is based on the current version.
   */
  async createContext(memberId: string, origin?: MutationOrigin): Promise<MutationContext> {
    const group = await this.store.getRecord('groups', this.groupId);
    const member = await this.store.getRecord('members', memberId);
    if (!group || !member) {
      throw new DomainError('not_a_member', `member ${memberId} is not in group ${this.groupId}`);
    }

    const baseVersion = this.version;
    this.version += 1;
    return {
      store: this.store,
      geometryEngine: new PostgisGeometryEngine(this.executor),
      group,
      member,
      version: this.version,
      ...(origin ?? {
        mutationId: randomUUID(),
        clientId: memberId,
        occurredAt: new Date().toISOString(),
        baseVersion,
      }),
    };
  }

  /** Deletes the group's counter, which cascades to every row of the group. */
  async deleteGroup(): Promise<void> {
    await this.executor.delete(groupVersions).where(eq(groupVersions.groupId, this.groupId));
    this.isGroupDeleted = true;
  }

  /** Rolls back the writes of `performWrites` when it throws, and keeps the transaction open. */
  runInSavepoint(performWrites: () => Promise<void>): Promise<void> {
    return this.executor.transaction(performWrites);
  }
}
