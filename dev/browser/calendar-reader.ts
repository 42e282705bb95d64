import type { CalendarEntry } from '@/lib/domain/calendar-import';
import { shiftDate, type LocalDate } from '@/lib/domain/dates';
import { getLocalDate } from '@/lib/domain/time-zone';
import type { CalendarReader } from '@/lib/services/calendar-reader';
import type { Clock } from '@/lib/services/clock';
import { createFakeCalendarReader } from '@dev/fakes/calendar-reader';

function createSampleEntries(today: LocalDate): CalendarEntry[] {
  const createEvent = (title: string, dayOffset: number, time?: string): CalendarEntry => {
    const date = shiftDate(today, dayOffset);
    return { source: 'calendar', sourceId: `${title}@${date}`, title, date, time };
  };
  return [
    // The sample data holds this event as a todo, so it shows there as already imported.
    { ...createEvent('Dentist', 0, '14:30'), sourceId: 'sample-dentist' },
    { ...createEvent('Team lunch', 1, '12:30'), notes: 'The noodle place by the station' },
    createEvent('Birthday dinner', 3),
    createEvent('Piano lesson', 4, '18:00'),
    createEvent('Piano lesson', 11, '18:00'),
    { source: 'reminders', sourceId: 'library', title: 'Return the library books' },
  ];
}

/** The query `?calendar=` selects a state: `denied`, `reminders-denied`, `empty` or `failing`. */
export function createPreviewCalendarReader(clock: Clock): CalendarReader {
  const scenario = new URLSearchParams(location.search).get('calendar');
  const reader = createFakeCalendarReader();
  const { state } = reader;

  if (scenario !== 'empty') {
    state.entries = createSampleEntries(getLocalDate(clock.getInstant(), clock.getTimeZone()));
  }
  if (scenario === 'denied') state.permissions = { calendar: 'denied', reminders: 'denied' };
  if (scenario === 'reminders-denied') state.permissions.reminders = 'denied';
  state.isFailing = scenario === 'failing';
  return reader;
}
