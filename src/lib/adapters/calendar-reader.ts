import type { CalendarReader } from '@/lib/services/calendar-reader';

export function createDeviceCalendarReader(): CalendarReader {
  return { isSupported: true };
}
