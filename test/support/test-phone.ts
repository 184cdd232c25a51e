import type { Collection, Credentials } from '@windrow/domain';
import { eq } from 'drizzle-orm';
import { readdirSync } from 'node:fs';

import { AccountManager } from '@/services/account/account-manager';
import { findRecords, getRecord } from '@/services/database/record-rows';
import { outbox, type OutboxStatus } from '@/services/database/schema';

import { registerCleanup } from './cleanup';
import { TestDevice } from './test-device';

/** The app's services on a test device, without screens. It syncs only when a test calls `runSync`. */
export class TestPhone {
  account: AccountManager;

  constructor(readonly device: TestDevice) {
    this.account = new AccountManager(device.services);
    registerCleanup(() => this.session?.close());
  }

  /** Undefined while signed out. */
  get session() {
    return this.account.store.getState().session!;
  }

  get status() {
    return this.account.store.getState().status;
  }

  signIn(user: { credentials: Credentials }) {
    return this.account.authenticateUser('signin', user.credentials);
  }

  listDatabaseFiles() {
    return readdirSync(this.device.directory).filter((fileName) => fileName.endsWith('.db'));
  }

  async restartApp() {
    await this.session?.close();
    this.account = new AccountManager(this.device.services);
    await this.account.restoreState();
  }

  runSync() {
    return this.session.syncEngine.runSync();
  }

  submitMutation(name, input) {
    return this.session.mutationQueue.submitMutation(name, input);
  }

  getRecord<C extends Collection>(collection: C, id: string) {
    return this.session.database.runRead((orm) => getRecord(orm, collection, id));
  }

  listRecords<C extends Collection>(collection: C) {
    return this.session.database.runRead((orm) => findRecords(orm, collection, {}));
  }

  listOutboxEntries(status: OutboxStatus) {
    return this.session.database.runRead((orm) =>
      orm.select().from(outbox).where(eq(outbox.status, status)).orderBy(outbox.sequence),
    );
  }
}

/** Signs `user` in on `device` and completes the first sync. */
export async function createTestPhone(
  user: { credentials: Credentials },
  device = new TestDevice(),
) {
  const phone = new TestPhone(device);
  await phone.signIn(user);
  await phone.runSync();
  return phone;
}

/** Uploads in the given order, then lets every phone receive what the others sent. */
export async function syncPhones(...phones: TestPhone[]) {
  for (const phone of [...phones, ...phones]) await phone.runSync();
}
