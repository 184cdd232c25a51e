import {
  LIMITS,
  type Mutation,
  type MutationInput,
  type MutationName,
  type SyncReply,
} from '@windrow/domain';
import { isAxiosError, type AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';

import { ApiUser } from '../api-user';
import { CREW, type DemoMember } from './demo-catalog';
import { TEST_PASSWORD } from './test-logins';

/** Resolves with null when the account does not exist or has another password. */
export async function signInMember(
  httpClient: AxiosInstance,
  { email }: DemoMember,
): Promise<ApiUser | null> {
  try {
    return await ApiUser.signIn(httpClient, { email, password: TEST_PASSWORD });
  } catch (error) {
    if (isAxiosError(error) && error.status === 401) return null;
    throw error;
  }
}

/** The owner is deleted last, which also deletes the group. */
export async function deleteDemoAccounts(httpClient: AxiosInstance): Promise<void> {
  for (const member of Object.values(CREW).reverse()) {
    const user = await signInMember(httpClient, member);
    await user?.requestBody('DELETE', '/me');
  }
}

/** The signed-in crew, with an outbox of backdated mutations for each member. */
export class DemoGroup {
  private readonly outboxByEmail = new Map<string, Omit<Mutation, 'baseVersion'>[]>();
  private latestVersion = 0;

  private constructor(
    readonly owner: ApiUser,
    readonly users: ApiUser[],
  ) {}

  static async create(httpClient: AxiosInstance): Promise<DemoGroup> {
    const members = Object.values(CREW);
    const users = await Promise.all(
      members.map(({ email }) => ApiUser.signUp(httpClient, { email, password: TEST_PASSWORD })),
    );
    const [owner, manager] = users;
    const { group } = await owner.enterGroup('/groups', {
      name: 'Çumra Balya ve Silaj',
      displayName: CREW.owner.displayName,
    });
    for (const [index, user] of users.entries()) {
      if (user === owner) continue;
      const { displayName } = members[index];
      await user.enterGroup('/groups/join', { inviteCode: group.inviteCode, displayName });
    }
    await owner.requestBody('PATCH', `${owner.groupPath}/members/${manager.member.id}`, {
      role: 'manager',
    });
    return new DemoGroup(owner, users);
  }

  getMemberId({ email }: DemoMember): string {
    const user = this.users.find(({ credentials }) => credentials.email === email);
    if (!user) throw new Error(`email ${email} is not in CREW`);
    return user.member.id;
  }

  queueMutation<Name extends MutationName>(
    { email }: DemoMember,
    time: Date,
    name: Name,
    input: MutationInput<Name>,
  ): void {
    const outbox = this.outboxByEmail.get(email) ?? [];
    outbox.push({ id: randomUUID(), name, input, createdAt: time.toISOString() });
    this.outboxByEmail.set(email, outbox);
  }

  /** Sends the outboxes in the order of `CREW`. Throws if a mutation is rejected. */
  async flushOutboxes(): Promise<void> {
    for (const user of this.users) {
      const outbox = this.outboxByEmail.get(user.credentials.email) ?? [];
      while (outbox.length > 0) {
        const mutations = outbox
          .splice(0, LIMITS.mutationsPerSync)
          .map((mutation) => ({ ...mutation, baseVersion: this.latestVersion }));
        await this.sendBatch(user, mutations);
      }
    }
  }

  private async sendBatch(user: ApiUser, mutations: Mutation[]): Promise<void> {
    const { results, latestVersion } = await user.requestBody<SyncReply>('POST', '/sync', {
      cursor: null,
      pageSize: 1,
      sentAt: new Date().toISOString(),
      mutations,
    });
    this.latestVersion = latestVersion;
    for (const [index, result] of results.entries()) {
      if (result.status === 'applied') continue;
      throw new Error(
        `demo mutation ${JSON.stringify(mutations[index])} was rejected: ${JSON.stringify(result.error)}`,
      );
    }
  }
}
