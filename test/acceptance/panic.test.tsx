import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createJob } from '../support/builders';
import { createCrew, createCrewPhone, createPanic } from '../support/crew-fixtures';
import { renderApp } from '../support/render-app';
import { pressControl, pressControls } from '../support/screen-actions';
import { TestDevice } from '../support/test-device';

async function holdPanicButton(duration: number) {
  await userEvent.longPress(await screen.findByRole('button', { name: 'Panic button' }), {
    duration,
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
  expect(screen.queryByText('Okan Operator needs help')).toBeNull();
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

it('opens the record of the notification that launched the app and marks it read', async () => {
  const { owner, operator } = await createCrew();
  await createJob(owner, { operatorIds: [operator.member.id] });
  const [{ id }] = await operator.listRecords('notifications');
  const device = new TestDevice();
  device.notifier.tapNotification(id);

  const app = await renderApp({ user: operator, device });
  await screen.findByText('Start job');
  await app.runSync();

  expect((await operator.getRecord('notifications', id)).readAt).not.toBeNull();
});

it('counts unread notifications and marks all of them read', async () => {
  const { owner } = await createCrew();
  await renderApp({ user: owner });

  await pressControls('Notifications: 1 unread', 'Mark all read');

  await screen.findByText('Okan Operator joined the group');
  await waitFor(() => expect(screen.queryByText('New')).toBeNull());
});
