import type { DateRange } from '@/lib/domain/dates';
import type { CalendarEntry, ImportSource } from '@/lib/domain/calendar-import';

/** Read-only access to the device's calendars and reminder lists. */
export type CalendarReader = {
  isSupported: boolean;
  /** Only iOS has `reminders`. */
  sources: ImportSource[];
  /** Resolves to whether access is granted. It never shows a prompt. */
  hasPermission(source: ImportSource): Promise<boolean>;
  /** Shows the system prompt if the system still allows one, and resolves like `hasPermission`. */
  requestPermission(source: ImportSource): Promise<boolean>;
  /** Rejects without permission. The result may also hold entries outside `range`. */
  listEntries(source: ImportSource, range: DateRange, timeZone: string): Promise<CalendarEntry[]>;
};
