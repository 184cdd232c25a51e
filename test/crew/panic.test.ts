import { expect, it } from 'vitest';

import { raisePanic } from '@/services/location/raise-panic';

import { createCrewPhone, createSharingCrew } from '../support/crew-fixtures';
import { buildProxyResponse, interceptSync } from '../support/sync-interception';

it('retries a queued panic in the background after a 503 and alerts each member once within a minute', async () => {
  const { owner, addMember, phone } = await createSharingCrew();
  const recipients = [
    await createCrewPhone(await addMember('manager')),
    await createCrewPhone(owner),
  ];
  for (const recipient of recipients) await recipient.startSharing();
  phone.device.network.setConnected(false);
  await raisePanic(phone.runtime, phone.session);
  await phone.startProcess();
  interceptSync(phone, ({ sendRequest }) =>
    phone.device.clockOffsetMs <= 15_000 ? buildProxyResponse(503) : sendRequest(),
  );

  phone.device.network.setConnected(true);
  for (let index = 0; index < 4; index += 1) {
    for (const crewPhone of [phone, ...recipients]) await crewPhone.emitNextFix();
  }

  for (const recipient of recipients) {
    expect(recipient.device.notifier.shownNotifications).toMatchObject([
      { channel: 'panic', title: 'Okan Operator needs help' },
    ]);
  }
});

it.each([
  [60_000, 41],
  [3_600_000, null],
])('with a fix that is %d ms old, queues a panic whose lat is %s', async (ageMs, expectedLat) => {
  const { phone } = await createSharingCrew();
  await phone.emitNextFix({ lat: 41 });
  phone.device.clockOffsetMs += ageMs;

  const id = await raisePanic(phone.runtime, phone.session);

  expect(await phone.getRecord('panicEvents', id)).toMatchObject({ lat: expectedLat });
});

it.each([
  ['never answers', () => new Promise(() => {})],
  ['rejects', () => Promise.reject(new Error('permission denied'))],
])('queues a panic when the location provider %s', async (_, getLastKnownFix) => {
  const { phone } = await createSharingCrew();
  phone.device.location.getLastKnownFix = getLastKnownFix;

  await raisePanic(phone.runtime, phone.session);

  expect(await phone.listOutboxEntries('pending')).toMatchObject([{ name: 'raisePanic' }]);
});
