import type { CalendarEntry, ImportSource } from '@/lib/domain/calendar-import';
import type { CalendarReader } from '@/lib/services/calendar-reader';

type Permission = 'undetermined' | 'granted' | 'denied';

type FakeCalendarState = {
  entries: CalendarEntry[];
  /** A prompt grants an `undetermined` permission. */
  permissions: Record<ImportSource, Permission>;
  /** While true, `listEntries` rejects. */
  isFailing: boolean;
};

export function createFakeCalendarReader(): CalendarReader & { state: FakeCalendarState } {
  const state: FakeCalendarState = {
    entries: [],
    permissions: { calendar: 'undetermined', reminders: 'undetermined' },
    isFailing: false,
  };
  const hasPermission = async (source: ImportSource) => state.permissions[source] === 'granted';

  return {
    state,
    isSupported: true,
    sources: ['calendar', 'reminders'],
    hasPermission,

    requestPermission(source) {
      if (state.permissions[source] === 'undetermined') state.permissions[source] = 'granted';
      return hasPermission(source);
    },

    async listEntries(source) {
      if (!(await hasPermission(source))) throw new Error(`No permission for source "${source}".`);
      if (state.isFailing) throw new Error(`Simulated read failure for source "${source}".`);
      return state.entries.filter((entry) => entry.source === source);
    },
  };
}
