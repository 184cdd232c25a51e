import { expect, it } from 'vitest';

import { updateMemberAccess } from '../support/api-requests';
import { createJob } from '../support/builders';
import {
  createCrew,
  createCrewPhone,
  createPanic,
  createSharingCrew,
} from '../support/crew-fixtures';

it('raises no local notification for the events of the first sync', async () => {
  const { owner, operator } = await createCrew();
  await createJob(owner, { operatorIds: [operator.member.id] });

  const phone = await createCrewPhone(operator);

  expect(await phone.listRecords('notifications')).toHaveLength(1);
  expect(phone.listNotificationTitles()).toEqual([]);
});

it('raises one local notification across a restart and a reset', async () => {
  const { owner, operator, phone } = await createSharingCrew();
  await createJob(owner, { operatorIds: [operator.member.id] });
  await phone.runtime.backgroundTasks.runPeriodicTask();

  await updateMemberAccess(owner, operator, { role: 'manager' });
  await phone.startProcess();
  await phone.runtime.backgroundTasks.runPeriodicTask();

  expect(phone.device.notifier.shownNotifications).toMatchObject([
    {
      channel: 'work',
      title: 'Olivia Owner assigned you a job',
      body: expect.stringContaining('North field'),
    },
  ]);
});

it('uses the stored language after a headless start', async () => {
  const { owner, phone } = await createSharingCrew();
  phone.runtime.settingsStore.setState({ language: 'tr' });
  await phone.startProcess();
  await createPanic(owner);

  await phone.runtime.backgroundTasks.runPeriodicTask();

  expect(phone.listNotificationTitles()).toEqual(['Olivia Owner yardım istiyor']);
});

it('raises no local notification on the phone of the author', async () => {
  const { phone } = await createSharingCrew();
  await createPanic(phone);

  await phone.runtime.backgroundTasks.runPeriodicTask();

  expect(phone.listNotificationTitles()).toEqual([]);
});

it('dismisses notifications on sign-out', async () => {
  const { owner, phone } = await createSharingCrew();
  await createPanic(owner);
  await phone.runtime.backgroundTasks.runPeriodicTask();

  await phone.account.signOut();

  await expect.poll(() => phone.listNotificationTitles()).toEqual([]);
});
