import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createJob } from '../support/builders';
import {
  createCrew,
  createCrewPhone,
  createPanic,
  createSharingCrew,
} from '../support/crew-fixtures';
import { renderApp } from '../support/render-app';
import { pressControl, pressControls } from '../support/screen-actions';
import { TestDevice } from '../support/test-device';

async function holdPanicButton(duration: number) {
  await userEvent.longPress(await screen.findByRole('button', { name: 'Panic button' }), {
    duration,
  });
}

/** The device answers a request for a fix, and has no last known one. */
function stubCurrentFix(device: TestDevice) {
  device.location.getCurrentFix = async () => ({
    lat: 37.601,
    lng: 32.813,
    heading: null,
    speed: null,
    accuracyM: 5,
    at: new Date().toISOString(),
  });
}

it('acceptance check 10: offers the call offline and alerts the crew after reconnecting', async () => {
  const { owner, operator } = await createCrew();
  const ownerPhone = await createCrewPhone(owner);
  ownerPhone.session.startAutoSync();
  const app = await renderApp({ user: operator, serviceOverrides: { MapComponent: null } });
  await app.setConnected(false);

  await holdPanicButton(3_500);
  await pressControl('Call 112');
  expect(app.device.openedUrls).toEqual(['tel:112']);
  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
  await app.setConnected(true);

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  await waitFor(() =>
    expect(ownerPhone.listNotificationTitles()).toEqual(['Okan Operator needs help']),
  );
});

it('opens the Panic screen and raises nothing after a hold of under 3 s', async () => {
  const { owner, operator } = await createCrew();
  const app = await renderApp({ user: operator });

  await holdPanicButton(600);
  await screen.findByText('Hold SOS for 3 seconds');
  await app.runSync();

  expect(await owner.listRecords('panicEvents')).toEqual([]);
});

it('raises a panic with a screen reader and prepares an SMS with the coordinates', async () => {
  const { owner, operator } = await createCrew();
  await owner.submitMutation('updateProfile', { phone: '+90 532 000 00 01' });
  const { device } = await renderApp({ user: operator });
  await pressControl('Panic button');
  await device.location.emitFix({ lat: 37.601, lng: 32.813 });

  fireEvent(await screen.findByRole('button', { name: 'Alert the crew' }), 'accessibilityAction');
  await pressControls('Send alert', 'Text Olivia Owner');

  expect(screen.getByText('37.601000, 32.813000')).toBeOnTheScreen();
  expect(device.openedUrls.map(decodeURIComponent)).toEqual([
    `sms:+905320000001${Platform.OS === 'ios' ? '&' : '?'}body=SOS! Okan Operator needs help. Position: 37.601000, 32.813000`,
  ]);
});

it('leads a recipient from the banner to the call, directions and resolution', async () => {
  const { owner, operator } = await createCrew();
  await operator.submitMutation('updateProfile', { phone: '0532 000 00 02' });
  const panic = await createPanic(operator, { lat: 37.601, lng: 32.813 });
  const app = await renderApp({ user: owner });

  await pressControls(
    'Jobs',
    /Okan Operator needs help/,
    'Call Okan Operator',
    'Directions',
    'Mark as resolved',
  );
  await screen.findByText('Is everyone safe?');
  await pressControl('Mark as resolved');
  await screen.findByText('Resolved');
  await app.runSync();

  expect(app.device.openedUrls).toEqual([
    'tel:05320000002',
    expect.stringContaining('37.601,32.813'),
  ]);
  expect(screen.queryByLabelText(/^Okan Operator needs help/)).toBeNull();
  expect(await operator.getRecord('panicEvents', panic.id)).toMatchObject({
    acknowledgedMemberIds: [owner.member.id],
  });
});

it('shows the sender who has seen the panic', async () => {
  const { owner, operator } = await createCrew();
  const { id } = await createPanic(operator);
  await renderApp({ user: operator });
  await pressControl(/You asked for help/);
  await screen.findByText('Nobody yet');

  await owner.submitMutation('acknowledgePanic', { id });

  expect(await screen.findByText('Olivia Owner')).toBeOnTheScreen();
});

it('raises a panic from Job Detail with a fix acquired during the hold', async () => {
  const { owner, operator } = await createCrew();
  await createJob(owner, { operatorIds: [operator.member.id] });
  const device = new TestDevice();
  device.location.access = 'precise';
  stubCurrentFix(device);
  const app = await renderApp({ user: operator, device });
  await pressControl(/Your job: North field/);
  await screen.findByText('Start job');

  await holdPanicButton(3_500);
  await screen.findByText('Call 112');
  await app.runSync();

  expect(await owner.listRecords('panicEvents')).toMatchObject([{ lat: 37.601, lng: 32.813 }]);
});

it('shows the coordinates after Find my position and the permission prompt', async () => {
  const { device } = await renderApp({ user: (await createCrew()).operator });
  stubCurrentFix(device);

  await pressControls('Panic button', 'Find my position', 'Continue');

  expect(await screen.findByText('37.601000, 32.813000')).toBeOnTheScreen();
});

it('shows an error when Find my position gets no fix', async () => {
  await renderApp({ user: (await createCrew()).operator });

  await pressControls('Panic button', 'Find my position', 'Continue');

  expect(await screen.findByText(/Your position could not be found/)).toBeOnTheScreen();
});

it('starts location sharing from a panic without coordinates', async () => {
  const { operator } = await createCrew();
  await createPanic(operator);
  const { device } = await renderApp({ user: operator });

  await pressControls(/You asked for help/, 'Show the crew where I am', 'Continue');

  await waitFor(() => expect(device.location.isTracking).toBe(true));
});

it("shows a recipient the sender's shared position for a panic without coordinates", async () => {
  const { owner, operator, phone } = await createSharingCrew();
  await createPanic(operator);
  await phone.emitNextFix({ lat: 37.601, lng: 32.813 });
  await renderApp({ user: owner });

  await pressControl(/Okan Operator needs help/);

  expect(await screen.findByText('37.601000, 32.813000')).toBeOnTheScreen();
});
