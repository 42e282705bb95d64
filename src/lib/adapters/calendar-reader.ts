import { isRunningInExpoGo } from 'expo';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import type { CalendarEntry } from '@/lib/domain/calendar-import';
import { shiftDate, type DateRange } from '@/lib/domain/dates';
import { getInstant, getLocalDate, getLocalTime } from '@/lib/domain/time-zone';
import type { CalendarReader } from '@/lib/services/calendar-reader';

const MIDNIGHT = '00:00';

function parseInstant(date: string | Date): number {
  return new Date(date).getTime();
}

function convertEvent(event: Calendar.ExpoCalendarEvent, timeZone: string): CalendarEntry {
  // An all-day event starts at UTC midnight on Android, and at local midnight on iOS.
  const eventTimeZone = event.allDay && Platform.OS === 'android' ? 'UTC' : timeZone;
  const start = parseInstant(event.startDate);
  // `endDate` is exclusive, and equals `startDate` for an event without a duration.
  const lastInstant = Math.max(start, parseInstant(event.endDate) - 1);
  // Instances of a recurring event share one `id`. Only iOS reports `originalStartDate`, and its
  // all-day instants move with the time zone, so an all-day instance is identified by its date.
  const originalStart = parseInstant(event.originalStartDate ?? event.startDate);
  const instanceKey = event.allDay ? getLocalDate(originalStart, eventTimeZone) : originalStart;
  return {
    source: 'calendar',
    sourceId: `${event.id}@${instanceKey}`,
    title: event.title ?? undefined,
    notes: event.notes ?? undefined,
    date: getLocalDate(start, eventTimeZone),
    lastDate: getLocalDate(lastInstant, eventTimeZone),
    time: event.allDay ? undefined : getLocalTime(start, timeZone),
  };
}

function convertReminder(reminder: Calendar.ExpoCalendarReminder, timeZone: string): CalendarEntry {
  const due = reminder.dueDate ? parseInstant(reminder.dueDate) : undefined;
  const date = due === undefined ? undefined : getLocalDate(due, timeZone);
  const time = due === undefined ? undefined : getLocalTime(due, timeZone);
  return {
    source: 'reminders',
    // A recurring reminder keeps its `id` and advances its due date on each completion.
    sourceId: reminder.recurrenceRule ? `${reminder.id}@${date}` : `${reminder.id}`,
    title: reminder.title ?? undefined,
    notes: reminder.notes ?? undefined,
    date,
    // A due date without a time arrives as local midnight.
    time: time === MIDNIGHT ? undefined : time,
  };
}

async function listEvents(range: DateRange, timeZone: string): Promise<CalendarEntry[]> {
  // Without an entity type, iOS requires both permissions.
  const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
  // One extra day on each side covers all-day events that are stored in UTC.
  const events = await Calendar.listEvents(
    calendars,
    new Date(getInstant(shiftDate(range.startDate, -1), MIDNIGHT, timeZone)),
    new Date(getInstant(shiftDate(range.endDate, 2), MIDNIGHT, timeZone)),
  );
  return events
    .filter((event) => event.status !== Calendar.EventStatus.CANCELED)
    .map((event) => convertEvent(event, timeZone));
}

async function listReminders(timeZone: string): Promise<CalendarEntry[]> {
  const lists = await Calendar.getCalendars(Calendar.EntityTypes.REMINDER);
  // A query with dates would leave out the reminders that have no due date.
  const reminders = await Promise.all(
    lists.map((list) => list.listReminders(null, null, Calendar.ReminderStatus.INCOMPLETE)),
  );
  return reminders.flat().map((reminder) => convertReminder(reminder, timeZone));
}

export function createDeviceCalendarReader(): CalendarReader {
  return {
    // Expo Go lacks the native module behind `getCalendars` and `listEvents`.
    isSupported: !isRunningInExpoGo(),
    sources: Platform.OS === 'ios' ? ['calendar', 'reminders'] : ['calendar'],

    async hasPermission(source) {
      const response = await (source === 'calendar'
        ? Calendar.getCalendarPermissions()
        : Calendar.getRemindersPermissions());
      return response.granted;
    },

    async requestPermission(source) {
      const response = await (source === 'calendar'
        ? Calendar.requestCalendarPermissions()
        : Calendar.requestRemindersPermissions());
      return response.granted;
    },

    listEntries: (source, range, timeZone) =>
      source === 'calendar' ? listEvents(range, timeZone) : listReminders(timeZone),
  };
}
