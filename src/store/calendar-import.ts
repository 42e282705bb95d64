import { i18n } from '@/i18n';
import type { DateRange } from '@/lib/domain/dates';
import {
  importCandidates,
  listImportCandidates,
  type CalendarEntry,
  type ImportCandidate,
  type ImportSource,
} from '@/lib/domain/calendar-import';

import type { AppThunk } from '.';
import { saveChanges, type SaveThunk } from './save';

export type CalendarQuery = { range: DateRange; requestsPermission: boolean };
export type CalendarContent = { candidates: ImportCandidate[]; deniedSources: ImportSource[] };

/** Reads every source that the user allows. It rejects when the device fails to read one. */
export function readCalendar(query: CalendarQuery): AppThunk<Promise<CalendarContent>> {
  return async (_dispatch, getState, { services: { calendar } }) => {
    const { range } = query;
    const { today, timeZone } = getState().session;
    const deniedSources: ImportSource[] = [];
    let entries: CalendarEntry[] = [];

    // Sequential, because the system shows one permission prompt at a time.
    for (const source of calendar.sources) {
      const isGranted = await (query.requestsPermission
        ? calendar.requestPermission(source)
        : calendar.hasPermission(source));
      if (isGranted) entries = entries.concat(await calendar.listEntries(source, range, timeZone));
      else deniedSources.push(source);
    }

    const fallbackTitle = i18n.t('calendar.untitled');
    const candidates = listImportCandidates(entries, { range, today, fallbackTitle });
    return { candidates, deniedSources };
  };
}

export function importTodos(candidates: ImportCandidate[]): SaveThunk {
  return saveChanges(
    (data, context) => importCandidates(data, candidates, context),
    i18n.t('calendar.importedCount', { count: candidates.length }),
  );
}
