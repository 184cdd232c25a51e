import * as Notifications from 'expo-notifications';

import type { LocalNotifier, NotificationPermission } from '../notifications/local-notifier';

const PANIC_VIBRATION_PATTERN_MS = [0, 800, 200, 800, 200, 800];
/** Android drops new notifications while an app shows 25 to 50, depending on the vendor. */
const MAX_PRESENTED_COUNT = 20;

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  // `status` is not used, because Android 13 can report denied before the first prompt.
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Call it at startup, because a notification in the foreground needs the handler. */
export function createNativeNotifier(): LocalNotifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner without sound.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async configureChannels(names) {
      await Notifications.setNotificationChannelAsync('panic', {
        name: names.panic,
        importance: Notifications.AndroidImportance.MAX,
        enableVibrate: true,
        vibrationPattern: PANIC_VIBRATION_PATTERN_MS,
      });
      await Notifications.setNotificationChannelAsync('work', {
        name: names.work,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    },

    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () =>
      (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied',

    async showNotification({ id, channel, title, body }) {
      const isPanic = channel === 'panic';
      if (isPanic) {
        const presented = await Notifications.getPresentedNotificationsAsync();
        if (presented.length >= MAX_PRESENTED_COUNT) {
          await Notifications.dismissAllNotificationsAsync();
        }
      }
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          interruptionLevel: isPanic ? 'timeSensitive' : 'active',
        },
        trigger: { channelId: channel },
      });
    },

    dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
