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

it('check 10: offers the call offline and alerts the crew after reconnecting', async () => {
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

it('gives no success haptic when the hold is released early', async () => {
  const triggerHaptic = jest.fn();
  await renderApp({ user: (await createCrew()).operator, serviceOverrides: { triggerHaptic } });

  await pressControls('Panic button', 'Alert the crew');

  await screen.findByText('Keep holding for 3 seconds to send the alert.');
  expect(triggerHaptic).not.toHaveBeenCalledWith('success');
});

it('raises a panic with the activate action of a screen reader', async () => {
  const { owner, operator } = await createCrew();
  const app = await renderApp({ user: operator });
  await pressControl('Panic button');
  await app.device.location.emitFix({ lat: 37.601, lng: 32.813 });

  fireEvent(await screen.findByRole('button', { name: 'Alert the crew' }), 'accessibilityAction');
  await pressControl('Send alert');

  await screen.findByText('Sent');
  expect(await owner.listRecords('panicEvents')).toMatchObject([{ lat: 37.601, lng: 32.813 }]);
});

it("prepares an SMS to the owner with the sender's coordinates", async () => {
  const { owner, operator } = await createCrew();
  await owner.submitMutation('updateProfile', { phone: '+90 532 000 00 01' });
  await createPanic(operator, { lat: 37.601, lng: 32.813 });
  const { device } = await renderApp({ user: operator });

  await pressControls(/You asked for help/, 'Text Olivia Owner');

  expect(screen.getByText('37.601000, 32.813000')).toBeOnTheScreen();
  expect(device.openedUrls.map(decodeURIComponent)).toEqual([
    `sms:+905320000001${Platform.OS === 'ios' ? '&' : '?'}body=SOS! Okan Operator needs help. Position: 37.601000, 32.813000`,
  ]);
});

describe("a recipient's panic screen", () => {
  async function openPanicFromBanner() {
    const { owner, operator } = await createCrew();
    await operator.submitMutation('updateProfile', { phone: '0532 000 00 02' });
    const { id } = await createPanic(operator, { lat: 37.601, lng: 32.813 });
    const app = await renderApp({ user: owner });
    await pressControls('Jobs', /Okan Operator needs help/);
    return { app, owner, fetchPanic: () => operator.getRecord('panicEvents', id) };
  }

  it.each([
    ['Call Okan Operator', 'tel:05320000002'],
    ['Directions', expect.stringContaining('37.601,32.813')],
  ])('opens an external app for %s', async (controlName, expectedUrl) => {
    const { app } = await openPanicFromBanner();

    await pressControl(controlName);

    expect(app.device.openedUrls).toEqual([expectedUrl]);
  });

  it('acknowledges the panic', async () => {
    const { app, owner, fetchPanic } = await openPanicFromBanner();

    await screen.findByText('Olivia Owner');
    await app.runSync();

    expect(await fetchPanic()).toMatchObject({ acknowledgedMemberIds: [owner.member.id] });
  });

  it('resolves the panic after a confirmation and removes its banner', async () => {
    await openPanicFromBanner();

    await pressControl('Mark as resolved');
    await screen.findByText('Is everyone safe?');
    await pressControl('Mark as resolved');

    await screen.findByText('Resolved');
    await waitFor(() =>
      expect(screen.queryAllByLabelText(/^Okan Operator needs help/).length).toBe(0),
    );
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

it('adds a later fix to a panic without coordinates', async () => {
  const { owner, operator } = await createCrew();
  const { id } = await createPanic(operator);
  const app = await renderApp({ user: operator });
  stubCurrentFix(app.device);

  await pressControls(/You asked for help/, 'Find my position', 'Continue');
  await waitFor(() => expect(screen.queryByText(/Your alert has no position/)).toBeNull());
  await app.runSync();

  expect(await owner.getRecord('panicEvents', id)).toMatchObject({ lat: 37.601, lng: 32.813 });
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
