import type { Clock } from '@/lib/services/clock';
import type { CalendarReader } from '@/lib/services/calendar-reader';

export function createPreviewCalendarReader(_clock: Clock): CalendarReader {
  return { isSupported: true };
}
