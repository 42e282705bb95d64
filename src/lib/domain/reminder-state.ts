/** Reminder bookkeeping for this device. It is stored, and left out of backups. */
export type ReminderState = Record<string, never>;

export const EMPTY_REMINDER_STATE: ReminderState = {};
