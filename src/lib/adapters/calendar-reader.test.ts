import { isRunningInExpoGo } from 'expo';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import { createDeviceCalendarReader } from './calendar-reader';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event', REMINDER: 'reminder' },
  EventStatus: { CANCELED: 'canceled' },
  ReminderStatus: { INCOMPLETE: 'incomplete' },
  getCalendars: jest.fn(),
  listEvents: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

const isIos = Platform.OS === 'ios';
const range = { startDate: '2026-03-10', endDate: '2026-03-17' };

type NativeEvent = { startDate: string; endDate: string } & Record<string, unknown>;

/** Both native modules return UTC strings and nulls, and only the events that overlap the query. */
function readEvents(events: NativeEvent[], timeZone = 'UTC') {
  const nativeEvents = events.map((event) => ({
    id: '7',
    title: null,
    notes: null,
    allDay: false,
    ...(isIos && { originalStartDate: event.startDate }),
    ...event,
  }));
  (Calendar.getCalendars as jest.Mock).mockResolvedValue([{ id: '1' }]);
  (Calendar.listEvents as jest.Mock).mockImplementation(async (_calendars, start, end) =>
    nativeEvents.filter(
      (event) => new Date(event.startDate) <= end && new Date(event.endDate) >= start,
    ),
  );
  return createDeviceCalendarReader().listEntries('calendar', range, timeZone);
}

/** `utcOffset` is the device's. iOS ends the event at 23:59:59 local time. */
function buildAllDayEvent(utcOffset: string): NativeEvent {
  const [start, end] = isIos
    ? [`2026-03-10T00:00:00${utcOffset}`, `2026-03-10T23:59:59${utcOffset}`]
    : ['2026-03-10T00:00:00Z', '2026-03-11T00:00:00Z'];
  return {
    allDay: true,
    startDate: new Date(start).toISOString(),
    endDate: new Date(end).toISOString(),
  };
}

const MEETING = { startDate: '2026-03-10T23:30:00.000Z', endDate: '2026-03-11T00:30:00.000Z' };

test.each([
  ['Asia/Seoul', '+09:00'],
  ['America/Los_Angeles', '-07:00'],
])('an all-day event keeps its date and sourceId in %s', async (timeZone, utcOffset) => {
  expect(await readEvents([buildAllDayEvent(utcOffset)], timeZone)).toEqual([
    { source: 'calendar', sourceId: '7@2026-03-10', date: '2026-03-10', lastDate: '2026-03-10' },
  ]);
});

test('a timed event gets the local date and time', async () => {
  const entries = await readEvents([MEETING], 'Asia/Seoul');

  expect(entries).toMatchObject([{ date: '2026-03-11', time: '08:30' }]);
});

test('an event that ends at midnight does not cover the next date', async () => {
  const entries = await readEvents([{ ...MEETING, endDate: '2026-03-11T00:00:00.000Z' }]);

  expect(entries).toMatchObject([{ lastDate: '2026-03-10' }]);
});

test('instances that share one id get distinct sourceIds', async () => {
  const nextWeek = { startDate: '2026-03-17T23:30:00.000Z', endDate: '2026-03-18T00:30:00.000Z' };

  const entries = await readEvents([MEETING, nextWeek]);

  expect(new Set(entries.map((entry) => entry.sourceId)).size).toBe(2);
});

test('attendees and the location of an event are not kept', async () => {
  const details = {
    location: 'Room 2',
    organizerEmail: 'organizer@example.com',
    attendees: ['Attendee'],
  };

  const entries = await readEvents([{ ...MEETING, ...details, title: 'Call', notes: 'Agenda' }]);

  expect(entries).toEqual([
    {
      source: 'calendar',
      sourceId: expect.stringMatching(/^7@/),
      title: 'Call',
      notes: 'Agenda',
      date: '2026-03-10',
      lastDate: '2026-03-11',
      time: '23:30',
    },
  ]);
});

test('a cancelled event is left out', async () => {
  expect(await readEvents([{ ...MEETING, status: 'canceled' }])).toEqual([]);
});

test('reading events names the entity type, so it needs no Reminders permission', async () => {
  await readEvents([]);

  expect(Calendar.getCalendars).toHaveBeenLastCalledWith('event');
});

test('a refused prompt resolves to false', async () => {
  const response = { status: 'denied', granted: false, canAskAgain: false, expires: 'never' };
  (Calendar.requestCalendarPermissions as jest.Mock).mockResolvedValue(response);

  expect(await createDeviceCalendarReader().requestPermission('calendar')).toBe(false);
});

test('only iOS offers reminders', () => {
  expect(createDeviceCalendarReader().sources.includes('reminders')).toBe(isIos);
});

test('Expo Go is not supported', () => {
  jest.mocked(isRunningInExpoGo).mockReturnValueOnce(true);

  expect(createDeviceCalendarReader().isSupported).toBe(false);
});

describe('a reminder in Seoul', () => {
  function readReminder(fields: Record<string, unknown>) {
    const reminder = { id: 'r', title: null, notes: null, recurrenceRule: null, ...fields };
    const listReminders = async (start: Date | null, end: Date | null, status: string) =>
      start === null && end === null && status === 'incomplete' ? [reminder] : [];
    (Calendar.getCalendars as jest.Mock).mockResolvedValue([{ id: '2', listReminders }]);
    return createDeviceCalendarReader().listEntries('reminders', range, 'Asia/Seoul');
  }

  test.each([
    [null, {}],
    ['2026-03-10T15:00:00.000Z', { date: '2026-03-11' }],
    ['2026-03-11T00:30:00.000Z', { date: '2026-03-11', time: '09:30' }],
  ])('with the due date %s has the fields %j', async (dueDate, expectedFields) => {
    expect(await readReminder({ dueDate })).toEqual([
      { source: 'reminders', sourceId: 'r', ...expectedFields },
    ]);
  });

  test('that recurs has its due date in its sourceId', async () => {
    const fields = { dueDate: '2026-03-11T00:30:00.000Z', recurrenceRule: { frequency: 'weekly' } };

    expect(await readReminder(fields)).toMatchObject([{ sourceId: 'r@2026-03-11' }]);
  });
});
