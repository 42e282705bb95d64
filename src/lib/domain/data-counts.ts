import { listMonthRecords, type AppData, type MonthRecords, type MonthTodos } from './app-data';
import { memoizeByReference } from './memoize';

export const COUNTED_ENTITIES = ['goals', 'routines', 'records', 'todos'] as const;

export type DataCounts = Record<(typeof COUNTED_ENTITIES)[number], number>;

const countMonthRecords = memoizeByReference(
  (monthRecords: MonthRecords) => listMonthRecords(monthRecords).length,
);
const countMonthTodos = memoizeByReference(
  (monthTodos: MonthTodos) => Object.keys(monthTodos).length,
);

function sumCounts(counts: number[]): number {
  return counts.reduce((total, count) => total + count, 0);
}

/** A deleted routine is not counted, but the records that it kept are. */
export const countEntities = memoizeByReference((data: AppData): DataCounts => ({
  goals: data.goals.length,
  routines: data.routines.filter((routine) => routine.deletedAt === undefined).length,
  records: sumCounts(Object.values(data.records).map(countMonthRecords)),
  todos: sumCounts(Object.values(data.todos).map(countMonthTodos)),
}));

/** Every routine and record belongs to a goal, so goals and todos decide. */
export function isDataEmpty(data: AppData): boolean {
  return data.goals.length === 0 && Object.keys(data.todos).length === 0;
}
