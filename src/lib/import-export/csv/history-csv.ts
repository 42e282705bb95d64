import { findById, type AppData } from '@/lib/domain/app-data';
import type { ChangeContext } from '@/lib/domain/change-set';
import { getEarlierDate, listDates, type LocalDate } from '@/lib/domain/dates';
import { sortGoals } from '@/lib/domain/goal-changes';
import { getEarliestStartDate } from '@/lib/domain/history';
import { getOccurrence, type Occurrence } from '@/lib/domain/occurrences';
import type { RecordState } from '@/lib/domain/record-schema';
import { getProgress, getTarget } from '@/lib/domain/records';
import { pauseTimer } from '@/lib/domain/timer';

import { formatChecklist, serializeCsv, type Cell } from './serialize-csv';

const COLUMNS = [
  'date',
  'goal',
  'routine',
  'status',
  'progress',
  'target',
  'unit',
  'checklist',
  'note',
] as const;

type Column = (typeof COLUMNS)[number];
type Status = RecordState | 'missed' | 'notDue';

type HistoryLabels = {
  columns: Record<Column, string>;
  statuses: Record<Status, string>;
  minutesUnit: string;
};

function getStatus({ state, isDue, date }: Occurrence, today: LocalDate): Status {
  if (state === 'done' || state === 'skipped') return state;
  if (!isDue) return 'notDue';
  return date < today ? 'missed' : state;
}

/** Lists every date from the first start to `today`, and every other date that has a record. */
function listHistoryDates(data: AppData, today: LocalDate): LocalDate[] {
  const firstDate = getEarlierDate(getEarliestStartDate(data.routines), today);
  const recordDates = Object.values(data.records).flatMap((month) => Object.keys(month));
  return [...new Set([...listDates(firstDate, today), ...recordDates])].sort();
}

function describeAmounts({ record, schedule }: Occurrence, minutesUnit: string, now: number) {
  if (schedule.trackingType === 'fixed_time') return {};
  const progress = getProgress(record && pauseTimer(record, schedule, now), schedule);
  return {
    // Rounded down, so that a duration short of its target never reads as the target.
    progress: Math.floor(progress * 10) / 10,
    target: getTarget(schedule),
    unit: schedule.trackingType === 'duration' ? minutesUnit : schedule.unit,
  };
}

/** One row for each occurrence that was due up to today or that has a record, oldest first. */
export function createHistoryCsv(
  data: AppData,
  labels: HistoryLabels,
  { now, today }: Pick<ChangeContext, 'now' | 'today'>,
): string {
  const routines = sortGoals(data.goals).flatMap((goal) =>
    data.routines.filter((routine) => routine.goalId === goal.id),
  );

  function createRow(occurrence: Occurrence): Cell[] {
    const { routine, record } = occurrence;
    const checkedItems = routine.checklist.filter(({ id }) => record?.checkedItemIds?.includes(id));
    const cells: Partial<Record<Column, Cell>> = {
      date: occurrence.date,
      goal: findById(data.goals, routine.goalId)?.title,
      routine: routine.title,
      status: labels.statuses[getStatus(occurrence, today)],
      ...describeAmounts(occurrence, labels.minutesUnit, now),
      // The checklist is not revised, so an item that was not ticked may not have existed that day.
      checklist: formatChecklist(checkedItems.map(({ text }) => ({ text, done: true }))),
      note: record?.note,
    };
    return COLUMNS.map((column) => cells[column]);
  }

  const rows = listHistoryDates(data, today).flatMap((date) =>
    routines
      .map((routine) => getOccurrence(routine, date, data.records))
      .filter(({ record, isDue }) => record !== undefined || (isDue && date <= today))
      .map(createRow),
  );
  return serializeCsv([COLUMNS.map((column) => labels.columns[column]), ...rows]);
}
