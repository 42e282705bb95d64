import type { NotificationAction, NotificationOwner } from '@/lib/domain/reminder-state';

/** `undetermined` means that the system prompt can still be shown. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The texts that the operating system shows besides a notification's title and body. */
export type NotifierLabels = { channelName: string; actions: Record<NotificationAction, string> };

export type NotificationRequest = {
  /** A request replaces the pending notification that has the same `id`. */
  id: string;
  owner?: NotificationOwner;
  /** Epoch milliseconds. */
  fireAt: number;
  title: string;
  body: string;
  /** In button order: `complete` or `increment`, then `snooze`, then `skip`. */
  actions: NotificationAction[];
};

export type NotificationResponse = {
  /** Equal for two deliveries of the same press. */
  id: string;
  /** `open` is a tap on the body. */
  action: NotificationAction | 'open';
  owner?: NotificationOwner;
};

export type Notifier = {
  /** The number of notifications that may be pending at once. */
  maxPendingCount: number;
  /** Registers the channel and the action buttons. Call it before any prompt or request. */
  configure(labels: NotifierLabels): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Resolves to the `osNotificationId`, or to undefined while permission is not granted. */
  schedule(request: NotificationRequest): Promise<string | undefined>;
  cancel(osNotificationId: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** `listener` first receives the response that launched the app. Returns the unsubscriber. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
  /** Defined only where on-time delivery needs a permission of its own: Android 12 and later. */
  openAlarmPermissionPage?: () => Promise<void>;
};
