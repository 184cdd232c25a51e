export type NotificationPermission = 'granted' | 'undetermined' | 'denied';
export type NotificationChannel = 'panic' | 'work';

export interface LocalNotification {
  /** The id of the notification record. Showing an id again replaces the earlier notification. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
}

export interface LocalNotifier {
  /** Creates or renames the Android channels. It must precede the other calls. */
  configureChannels(names: Record<NotificationChannel, string>): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  showNotification(notification: LocalNotification): Promise<void>;
  dismissNotifications(): Promise<void>;
  /** Reports each tap once, including one that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (notificationId: string) => void): () => void;
}
