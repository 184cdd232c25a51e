import type {
  LocalNotification,
  LocalNotifier,
  NotificationPermission,
} from '@/services/notifications/local-notifier';

export class FakeLocalNotifier implements LocalNotifier {
  permission: NotificationPermission = 'granted';
  /** Has one entry per call, so that a test sees duplicates. */
  shownNotifications: LocalNotification[] = [];
  private listener: ((notificationId: string) => void) | null = null;
  private launchNotificationId: string | null = null;

  /** While the app is closed, the tap is delivered at its next start. */
  tapNotification(notificationId: string) {
    if (this.listener) this.listener(notificationId);
    else this.launchNotificationId = notificationId;
  }

  async configureChannels() {}

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission;
  }

  async showNotification(notification: LocalNotification) {
    this.shownNotifications.push(notification);
  }

  async dismissNotifications() {
    this.shownNotifications = [];
  }

  subscribeToTaps(listener: (notificationId: string) => void) {
    this.listener = listener;
    if (this.launchNotificationId) listener(this.launchNotificationId);
    this.launchNotificationId = null;
    return () => void (this.listener = null);
  }
}
