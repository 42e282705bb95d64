import { EMPTY_BACKUP_STATE, type BackupState } from './backup-state';
import { getMonthKey, type LocalDate, type MonthKey, type WeekStart } from './dates';
import type { Goal } from './goal-schema';
import type { RecordKey, RoutineRecord } from './record-schema';
import { EMPTY_REMINDER_STATE, type ReminderState } from './reminder-state';
import type { Routine } from './routine-schema';
import type { Settings } from './settings-schema';
import type { Todo } from './todo-schema';

export const SCHEMA_VERSION = 1;

/** One day's records, by routine id. */
export type DayRecords = Record<string, RoutineRecord>;
export type MonthRecords = Record<LocalDate, DayRecords>;
export type RecordsByMonth = Record<MonthKey, MonthRecords>;

/** One month's todos, by id. */
export type MonthTodos = Record<string, Todo>;
export type TodosByMonth = Record<MonthKey, MonthTodos>;

export type DeviceState = { reminders: ReminderState; backups: BackupState };

/**
 * Everything that the app stores. It is immutable: a change replaces only the months and days
 * that it touches, so storage and caches detect changes by reference. No month or day is empty.
 */
export type AppData = {
  goals: Goal[];
  routines: Routine[];
  records: RecordsByMonth;
  todos: TodosByMonth;
  settings: Settings;
  device: DeviceState;
};

export function createEmptyData(weekStart: WeekStart): AppData {
  return {
    goals: [],
    routines: [],
    records: {},
    todos: {},
    settings: { language: 'system', appearance: 'system', weekStart },
    device: { reminders: EMPTY_REMINDER_STATE, backups: EMPTY_BACKUP_STATE },
  };
}

export function findById<Entity extends { id: string }>(
  entities: Entity[],
  id: string | undefined,
): Entity | undefined {
  return entities.find((entity) => entity.id === id);
}

function findDayRecords(records: RecordsByMonth, date: LocalDate): DayRecords | undefined {
  return records[getMonthKey(date)]?.[date];
}

export function findRecord(records: RecordsByMonth, key: RecordKey): RoutineRecord | undefined {
  return findDayRecords(records, key.date)?.[key.routineId];
}

export function listMonthRecords(monthRecords: MonthRecords): RoutineRecord[] {
  return Object.values(monthRecords).flatMap((dayRecords) => Object.values(dayRecords));
}

/** Lists one routine's records from `startDate` on, in no particular order. */
export function listRoutineRecords(
  records: RecordsByMonth,
  routineId: string,
  startDate: LocalDate = '',
): RoutineRecord[] {
  return Object.entries(records)
    .filter(([month]) => month >= getMonthKey(startDate))
    .flatMap(([, monthRecords]) => Object.values(monthRecords))
    .flatMap((dayRecords) => dayRecords[routineId] ?? [])
    .filter((record) => record.date >= startDate);
}

export function listAllTodos(todos: TodosByMonth): Todo[] {
  return Object.values(todos).flatMap((monthTodos) => Object.values(monthTodos));
}

export function findTodo(todos: TodosByMonth, id: string): Todo | undefined {
  return Object.values(todos).find((monthTodos) => Object.hasOwn(monthTodos, id))?.[id];
}
