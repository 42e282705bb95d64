import type { CalendarReader } from '@/lib/services/calendar-reader';

export function createFakeCalendarReader(): CalendarReader {
  return { isSupported: true };
}
