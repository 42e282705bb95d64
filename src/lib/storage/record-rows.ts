import type { DayRecords, MonthRecords } from '@/lib/domain/app-data';
import type { LocalDate } from '@/lib/domain/dates';
import { memoizeByReference } from '@/lib/domain/memoize';
import type { RecordState, RoutineRecord } from '@/lib/domain/record-schema';

// Records are nearly all of the stored data, and a launch reads every one. As rows without field
// names they take half the bytes of plain JSON objects, and parse faster.

type RecordRow = [
  id: string,
  routineId: string,
  state: RecordState,
  progressMinutes: number,
  progressCount: number,
  updatedAt: string,
  completedAt: string | null,
  /** Every other field, such as the note. Most records have none. */
  otherFields?: Partial<RoutineRecord>,
];

type DayRows = [date: LocalDate, rows: RecordRow[]];

function toRow(record: RoutineRecord): RecordRow {
  const {
    id,
    routineId,
    date,
    state,
    progressMinutes,
    progressCount,
    updatedAt,
    completedAt,
    ...otherFields
  } = record;
  const row: RecordRow = [
    id,
    routineId,
    state,
    progressMinutes,
    progressCount,
    updatedAt,
    completedAt ?? null,
  ];
  if (Object.values(otherFields).some((value) => value !== undefined)) row.push(otherFields);
  return row;
}

function fromRow(row: RecordRow, date: LocalDate): RoutineRecord {
  const record = {
    id: row[0],
    routineId: row[1],
    date,
    state: row[2],
    progressMinutes: row[3],
    progressCount: row[4],
    updatedAt: row[5],
    completedAt: row[6] ?? undefined,
  };
  return row[7] ? { ...record, ...row[7] } : record;
}

/** A tap changes one day, so the month's other days reuse their text. */
const serializeDay = memoizeByReference((dayRecords: DayRecords) =>
  JSON.stringify(Object.values(dayRecords).map(toRow)),
);

export function serializeMonthRecords(monthRecords: MonthRecords): string {
  const days = Object.entries(monthRecords).map(
    ([date, dayRecords]) => `["${date}",${serializeDay(dayRecords)}]`,
  );
  return `[${days.join(',')}]`;
}

export function parseMonthRecords(text: string): MonthRecords {
  const monthRecords: MonthRecords = {};
  for (const [date, rows] of JSON.parse(text) as DayRows[]) {
    const dayRecords: DayRecords = {};
    for (const row of rows) dayRecords[row[1]] = fromRow(row, date);
    monthRecords[date] = dayRecords;
  }
  return monthRecords;
}
