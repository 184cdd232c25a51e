import {
  addOperator,
  anonymizeMember,
  applyMutation,
  applyRejection,
  buildOwnerMembership,
  DomainError,
  generateInviteCode,
  INITIAL_GROUP_VERSION,
  removeMember,
  turfGeometryEngine,
  type CreateGroupInput,
  type ErrorBody,
  type MutationContext,
  type MutationOrigin,
  type Position,
} from '@windrow/domain';
import { randomInt, randomUUID } from 'node:crypto';

import { InMemoryRecordStore } from './in-memory-record-store';

/** The server's state for one group: its records, positions, version counter and mutation results. */
export class FakeGroupDatabase {
  readonly groupId = randomUUID();
  readonly store = new InMemoryRecordStore();
  readonly errorByMutationId = new Map<string, ErrorBody | null>();
  readonly positionByMemberId = new Map<string, Position>();
  version = INITIAL_GROUP_VERSION;

  async createGroup(userId: string, input: CreateGroupInput) {
    const membership = buildOwnerMembership(input, {
      userId,
      groupId: this.groupId,
      memberId: randomUUID(),
      inviteCode: generateInviteCode(randomInt),
      createdAt: new Date().toISOString(),
    });
    await this.store.saveRecord('groups', membership.group);
    await this.store.saveRecord('members', membership.member);
    return membership;
  }

  async joinGroup(userId: string, displayName: string) {
    const { ownerId } = await this.getGroup();
    return addOperator(await this.createContext(ownerId), {
      memberId: randomUUID(),
      userId,
      displayName,
    });
  }

  async eraseMember(memberId: string) {
    const context = await this.createContext(memberId);
    const member =
      context.member.status === 'active'
        ? await removeMember(context, memberId, generateInviteCode(randomInt))
        : context.member;
    await anonymizeMember({ ...context, member });
    this.positionByMemberId.delete(memberId);
  }

  getGroup() {
    return this.store.getRecord('groups', this.groupId);
  }

  /** Allocates the next version. By default the write occurs now and has seen every earlier one. */
  async createContext(
    memberId: string,
    origin: Partial<MutationOrigin> = {},
  ): Promise<MutationContext> {
    const baseVersion = this.version;
    this.version += 1;
    return {
      mutationId: randomUUID(),
      clientId: memberId,
      occurredAt: new Date().toISOString(),
      baseVersion,
      ...origin,
      version: this.version,
      store: this.store,
      geometryEngine: turfGeometryEngine,
      group: await this.getGroup(),
      member: await this.store.getRecord('members', memberId),
    };
  }

  /** Returns the rejection, or null when applied. A handler bug throws, so that it fails the test. */
  async attemptMutation(
    memberId: string,
    name: string,
    input: unknown,
    origin?: Partial<MutationOrigin>,
  ) {
    const context = await this.createContext(memberId, origin);
    try {
      await this.store.runInSavepoint(() => applyMutation(context, name, input));
      const { sharingLocation } = await this.store.getRecord('members', memberId);
      if (!sharingLocation) this.positionByMemberId.delete(memberId);
      return null;
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      await applyRejection(context, name, input);
      return error;
    }
  }

  /** Like `attemptMutation`, and throws the rejection. */
  async runMutation(...parameters: Parameters<FakeGroupDatabase['attemptMutation']>) {
    const rejection = await this.attemptMutation(...parameters);
    if (rejection) throw rejection;
  }
}
