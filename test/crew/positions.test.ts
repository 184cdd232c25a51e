import { expect, it, onTestFinished, vi } from 'vitest';

import { isFixStale } from '@/services/location/position-rules';

import { listPositions, removeMember } from '../support/api-requests';
import { createCrewPhone, createPanic, createSharingCrew } from '../support/crew-fixtures';

/** Returns the growing list of the times, in seconds on the fake clock, of requests to `urls`. */
function recordRequestTimes({ device }, ...urls) {
  const times = [];
  device.network.interceptRequest = ({ url }, sendRequest) => {
    if (urls.includes(url)) times.push(device.clockOffsetMs / 1_000);
    return sendRequest();
  };
  return times;
}

it('sends a fix every 15 s while moving', async () => {
  const { phone } = await createSharingCrew();
  const times = recordRequestTimes(phone, '/positions');

  for (const lat of [41, 41.0003, 41.0006]) await phone.emitNextFix({ lat });

  expect(times).toEqual([15, 30, 45]);
});

it('sends a fix every 2 minutes while still for 12 minutes', async () => {
  const { phone } = await createSharingCrew();
  const times = recordRequestTimes(phone, '/positions');

  for (let index = 0; index < 48; index += 1) {
    await phone.emitNextFix({ lat: 41 + (index % 2) * 0.00003 });
  }

  expect(times).toEqual([15, 135, 255, 375, 495, 615]);
});

it('checks for events at least every 45 s while still', async () => {
  const { phone } = await createSharingCrew();
  const times = recordRequestTimes(phone, '/positions', '/sync');

  for (let index = 0; index < 20; index += 1) await phone.emitNextFix();

  const intervals = [...times, 300].map((time, index) => time - (times[index - 1] ?? 0));
  expect(Math.max(...intervals)).toBeLessThanOrEqual(45);
});

it('keeps the still interval across headless starts', async () => {
  const { phone } = await createSharingCrew();
  const times = recordRequestTimes(phone, '/positions');

  for (let index = 0; index < 9; index += 1) {
    await phone.startProcess();
    await phone.emitNextFix();
  }

  expect(times).toEqual([15, 135]);
});

it.each([
  ['2027-06-01T10:10:00Z', false],
  ['2027-06-01T10:10:01Z', true],
])('at %s, reports a fix from 10:00 as stale: %s', (now, expected) => {
  expect(isFixStale({ at: '2027-06-01T10:00:00Z' }, new Date(now))).toBe(expected);
});

it('polls positions every 15 s without a socket', async () => {
  const { owner, operator, phone } = await createSharingCrew();
  const { crewPositions } = (await createCrewPhone(owner)).session;
  const getLatitude = () => crewPositions.store.getState()[operator.member.id]?.lat;
  await phone.emitNextFix({ lat: 41 });
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const waitForUpdate = () => new Promise((resolve) => crewPositions.store.subscribe(resolve));
  crewPositions.startPolling(owner.member.groupId);
  await waitForUpdate();
  await phone.emitNextFix({ lat: 41.001 });

  vi.advanceTimersByTime(15_000);
  await waitForUpdate();

  expect(getLatitude()).toBe(41.001);
});

it('sends no fix that arrives after sharing is switched off', async () => {
  const { phone } = await createSharingCrew();
  const times = recordRequestTimes(phone, '/positions');
  await phone.submitMutation('updateProfile', { sharingLocation: false });

  await phone.device.location.runLocationTask([{ lat: 41, lng: 29, at: new Date().toISOString() }]);

  expect(times).toEqual([]);
  expect(phone.device.location.isTracking).toBe(false);
});

it('hides the member when the permission is withdrawn', async () => {
  const { owner, phone } = await createSharingCrew();
  await phone.emitNextFix();
  expect(await listPositions(owner)).toHaveLength(1);
  phone.device.location.access = 'denied';

  await phone.runtime.backgroundTasks.runPeriodicTask();

  expect(await listPositions(owner)).toEqual([]);
});

it('stops tracking and the periodic task on sign-out', async () => {
  const { phone } = await createSharingCrew();
  expect(phone.device.isPeriodicTaskEnabled).toBe(true);

  await phone.account.signOut();

  await expect.poll(() => phone.device.location.isTracking).toBe(false);
  expect(phone.device.isPeriodicTaskEnabled).toBe(false);
});

it('stops tracking and raises no notification after removal', async () => {
  const { owner, operator, phone } = await createSharingCrew();
  await removeMember(operator, owner);
  await createPanic(owner);

  await phone.emitNextFix();

  expect(phone.device.location.isTracking).toBe(false);
  expect(phone.listNotificationTitles()).toEqual([]);
});

it('keeps tracking while the keychain is unreadable', async () => {
  const { owner, phone } = await createSharingCrew();
  await phone.startProcess();
  vi.spyOn(phone.device.services.tokenStorage, 'loadTokens').mockRejectedValueOnce(
    new Error('locked'),
  );

  await phone.emitNextFix();
  await phone.emitNextFix();

  expect(await listPositions(owner)).toHaveLength(1);
});
