import type { AppData, MonthTodos, TodosByMonth } from './app-data';
import type { ChangeContext, ChangeSet } from './change-set';
import {
  compareTimes,
  getLaterDate,
  type LocalDate,
  type LocalTime,
  type DateRange,
} from './dates';
import { MAX_LENGTH } from './limits';
import { memoizeByReference } from './memoize';
import { trimOptionalText, truncateText } from './text';
import { createTodo } from './todo-changes';
import type { Todo } from './todo-schema';

export type ImportSource = Exclude<Todo['source'], 'manual'>;

/** An event or a reminder of the device, in local dates. */
export type CalendarEntry = {
  source: ImportSource;
  /** Distinct for each instance of a recurring entry. */
  sourceId: string;
  title?: string;
  notes?: string;
  /** Undefined for a reminder without a due date. */
  date?: LocalDate;
  /** The last date that an event covers. The default is `date`. */
  lastDate?: LocalDate;
  time?: LocalTime;
};

/** The fields of the todo that an entry becomes. They are within the limits of the todo schema. */
export type ImportCandidate = Pick<Todo, 'title' | 'date' | 'time' | 'note'> &
  Pick<CalendarEntry, 'source' | 'sourceId'>;

type CandidateOptions = { range: DateRange; today: LocalDate; fallbackTitle: string };

function isEntryInRange({ date, lastDate }: CalendarEntry, range: DateRange): boolean {
  return date === undefined || (date <= range.endDate && (lastDate ?? date) >= range.startDate);
}

function createCandidate(entry: CalendarEntry, options: CandidateOptions): ImportCandidate {
  const fullTitle = trimOptionalText(entry.title?.replace(/\s*[\r\n]\s*/g, ' '));
  const title = truncateText(fullTitle ?? options.fallbackTitle, MAX_LENGTH.todoTitle);
  const noteParts = [title === fullTitle ? undefined : fullTitle, entry.notes?.trim()];
  const note = truncateText(noteParts.filter(Boolean).join('\n\n'), MAX_LENGTH.note);
  const date = entry.date ? getLaterDate(entry.date, options.range.startDate) : options.today;
  return {
    source: entry.source,
    sourceId: entry.sourceId,
    title,
    date,
    // The start time of an event that began before the range belongs to another date.
    time: date === entry.date ? entry.time : undefined,
    note: trimOptionalText(note),
  };
}

/** Lists the entries that overlap `options.range` or have no date, by date and time. */
export function listImportCandidates(
  entries: CalendarEntry[],
  options: CandidateOptions,
): ImportCandidate[] {
  return entries
    .filter((entry) => isEntryInRange(entry, options.range))
    .map((entry) => createCandidate(entry, options))
    .sort((first, second) => {
      if (first.date === second.date) return compareTimes(first.time, second.time);
      return first.date < second.date ? -1 : 1;
    });
}

const listSourceIds = memoizeByReference((monthTodos: MonthTodos) =>
  Object.values(monthTodos).flatMap((todo) => todo.sourceId ?? []),
);

export const getImportedSourceIds = memoizeByReference(
  (todos: TodosByMonth): ReadonlySet<string> =>
    new Set(Object.values(todos).flatMap(listSourceIds)),
);

/** Creates a todo for each candidate whose `sourceId` no todo has yet. */
export function importCandidates(
  data: AppData,
  candidates: ImportCandidate[],
  context: ChangeContext,
): ChangeSet {
  const importedIds = getImportedSourceIds(data.todos);
  const todos = candidates
    .filter((candidate) => !importedIds.has(candidate.sourceId))
    .map((candidate, index) => {
      const fields = { ...candidate, reminderEnabled: false, checklist: [] };
      const todo = createTodo(data, fields, context);
      // The offset keeps the order of `candidates` among the new todos of one date.
      return { ...todo, sortIndex: todo.sortIndex + index };
    });
  return { todos };
}
