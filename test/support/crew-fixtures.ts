import { AppRuntime } from '@/services/app-runtime';

import { submitWithId } from './builders';
import { TestDevice } from './test-device';
import { createTestGroup } from './test-group';
import { TestPhone } from './test-phone';

/** A `TestPhone` that also tracks its location and raises local notifications. */
class CrewPhone extends TestPhone {
  runtime: AppRuntime;

  /** Replaces the process with one that has restored nothing, as a headless start does. */
  async startProcess() {
    await this.session?.close();
    this.runtime = new AppRuntime(this.device.services);
    this.account = this.runtime.account;
    this.device.location.runLocationTask = (fixes) =>
      this.runtime.backgroundTasks.runLocationTask(fixes);
  }

  async startSharing() {
    this.device.location.access = 'precise';
    await this.submitMutation('updateProfile', { sharingLocation: true });
    await this.runSync();
    await this.runtime.setForeground(true);
  }

  /** Advances the clock by 15 s and delivers a fix. */
  emitNextFix(fields = {}) {
    this.device.clockOffsetMs += 15_000;
    return this.device.location.emitFix(fields);
  }

  listNotificationTitles() {
    return this.device.notifier.shownNotifications.map(({ title }) => title);
  }
}

export async function createCrewPhone(user) {
  const phone = new CrewPhone(new TestDevice());
  await phone.startProcess();
  await phone.signIn(user);
  await phone.runSync();
  await phone.runtime.applyLocalChanges();
  return phone;
}

export async function createCrew() {
  const testGroup = await createTestGroup();
  return { ...testGroup, operator: await testGroup.addMember('operator') };
}

/** Creates a crew whose operator has a phone with sharing on. */
export async function createSharingCrew() {
  const crew = await createCrew();
  const phone = await createCrewPhone(crew.operator);
  await phone.startSharing();
  return { ...crew, phone };
}

export function createPanic(author, fields = {}) {
  return submitWithId(author, 'raisePanic', fields);
}
