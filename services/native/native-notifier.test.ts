import * as Notifications from 'expo-notifications';

import { createNativeNotifier } from './native-notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, MAX: 7 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn().mockResolvedValue([]),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TEXT = { title: 'Title', body: 'Body' };

beforeEach(() => void jest.clearAllMocks());

it('shows a banner with sound in the foreground', async () => {
  createNativeNotifier();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

it('creates the panic channel with maximum importance', async () => {
  await createNativeNotifier().configureChannels({ panic: 'Help', work: 'Work' });

  expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject([
    ['panic', { name: 'Help', importance: Notifications.AndroidImportance.MAX }],
    ['work', { name: 'Work', importance: Notifications.AndroidImportance.DEFAULT }],
  ]);
});

it.each([
  ['panic', 'timeSensitive'],
  ['work', 'active'],
])('raises a %s notification on its channel as %s', async (channel, interruptionLevel) => {
  await createNativeNotifier().showNotification({ id: 'id', channel, ...TEXT });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id',
    content: { ...TEXT, sound: true, interruptionLevel },
    trigger: { channelId: channel },
  });
  expect(Notifications.dismissAllNotificationsAsync).not.toHaveBeenCalled();
});

it('dismisses 25 presented notifications before a panic', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValueOnce(Array(25).fill({}));

  await createNativeNotifier().showNotification({ id: 'id', channel: 'panic', ...TEXT });

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

it.each([
  [{ granted: true }, 'granted'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'denied'],
])('maps permission %j to %s', async (permission, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await createNativeNotifier().getPermission()).toBe(expected);
});

it('reports and clears the launching tap and later taps', () => {
  const buildResponse = (identifier) => ({ notification: { request: { identifier } } });
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse('launch'));

  createNativeNotifier().subscribeToTaps(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](buildResponse('later'));

  expect(listener.mock.calls).toEqual([['launch'], ['later']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
});
