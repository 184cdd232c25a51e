import { act, screen, waitFor } from '@testing-library/react-native';

import { createJob, createParcel, createStartedJob } from '../support/builders';
import { createCrew } from '../support/crew-fixtures';
import { renderApp } from '../support/render-app';
import { pressBackButton, pressControls } from '../support/screen-actions';
import { TestDevice } from '../support/test-device';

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

it('keeps an unlogged count when a notification opens another job', async () => {
  const { owner, operator } = await createCrew();
  const operatorIds = [operator.member.id];
  await createStartedJob(owner, { operatorIds });
  const { id: parcelId } = await createParcel(owner, { name: 'South field' });
  const otherJob = await createJob(owner, { operatorIds, parcelId });
  const { id } = (await operator.listRecords('notifications')).find(
    ({ refId }) => refId === otherJob.id,
  );
  const { device } = await renderApp({ user: operator });
  await pressControls('My Jobs', /North field/, '+50');

  act(() => device.notifier.tapNotification(id));
  await screen.findByText('Start job');
  pressBackButton();

  expect(await screen.findByText('Log 50 bales')).toBeOnTheScreen();
});

it('counts unread notifications and marks all of them read', async () => {
  const { owner } = await createCrew();
  await renderApp({ user: owner });

  await pressControls('Notifications: 1 unread', 'Mark all read');

  await screen.findByText('Okan Operator joined the group');
  await waitFor(() => expect(screen.queryByText('New')).toBeNull());
});
