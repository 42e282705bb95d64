import type { LocalDate } from './dates';

/** The occurrence or the todo that a notification is about. */
export type NotificationOwner = {
  ownerType: 'routine' | 'todo';
  ownerId: string;
  /** The date of the occurrence or the todo, which may be later than the notification's. */
  date: LocalDate;
  /** The index among a count routine's reminder times. Undefined when there is only one time. */
  timeIndex?: number;
};

export type NotificationAction = 'complete' | 'increment' | 'snooze' | 'skip';

/** A notification that the operating system holds. The renewal notification has no owner. */
export type ScheduledNotification = Partial<Pick<NotificationOwner, 'ownerType' | 'ownerId'>> & {
  id: string;
  fireAt: string;
  osNotificationId: string;
  /** Differs whenever the notification's text or actions differ. */
  fingerprint: string;
};

export type Snooze = { owner: NotificationOwner; fireAt: string };

/** Reminder bookkeeping for this device. It is stored, and left out of backups. */
export type ReminderState = {
  scheduled: ScheduledNotification[];
  snoozes: Snooze[];
  /** The latest responses, because the operating system can deliver one response twice. */
  handledResponseIds: string[];
};

export const EMPTY_REMINDER_STATE: ReminderState = {
  scheduled: [],
  snoozes: [],
  handledResponseIds: [],
};
