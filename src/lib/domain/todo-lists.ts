import type { MonthTodos, TodosByMonth } from './app-data';
import { compareTimes, getMonthKey, type LocalDate } from './dates';
import { memoizeByReference } from './memoize';
import type { Todo } from './todo-schema';

const NO_TODOS: Todo[] = [];

/** Open before done, then timed by time, then untimed in the user's order. */
function compareWithinDay(first: Todo, second: Todo): number {
  return (
    Number(first.done) - Number(second.done) ||
    compareTimes(first.time, second.time) ||
    first.sortIndex - second.sortIndex ||
    // A save changes the key order of its month, so a tie needs a stable criterion.
    (first.id < second.id ? -1 : 1)
  );
}

export function sortLatestDateFirst(todos: Todo[]): Todo[] {
  return [...todos].sort((first, second) => {
    if (first.date === second.date) return compareWithinDay(first, second);
    return first.date < second.date ? 1 : -1;
  });
}

export const listMonthsLatestFirst = memoizeByReference((todos: TodosByMonth): MonthTodos[] =>
  Object.entries(todos)
    .sort(([firstMonth], [secondMonth]) => (firstMonth < secondMonth ? 1 : -1))
    .map(([, monthTodos]) => monthTodos),
);

const groupByDate = memoizeByReference((monthTodos: MonthTodos) => {
  const todosByDate: Record<LocalDate, Todo[]> = {};
  for (const todo of Object.values(monthTodos).sort(compareWithinDay)) {
    (todosByDate[todo.date] ??= []).push(todo);
  }
  return todosByDate;
});

const listOpenTodos = memoizeByReference((monthTodos: MonthTodos) =>
  sortLatestDateFirst(Object.values(monthTodos).filter((todo) => !todo.done)),
);

/** In display order. The array keeps its reference until the month of `date` changes. */
export function listDayTodos(todos: TodosByMonth, date: LocalDate): Todo[] {
  const monthTodos = todos[getMonthKey(date)];
  return (monthTodos && groupByDate(monthTodos)[date]) ?? NO_TODOS;
}

export function isTodoOverdue(todo: Todo, today: LocalDate): boolean {
  return !todo.done && todo.date < today;
}

/** The latest date comes first. */
export function listOverdueTodos(todos: TodosByMonth, today: LocalDate): Todo[] {
  return listMonthsLatestFirst(todos)
    .flatMap(listOpenTodos)
    .filter((todo) => isTodoOverdue(todo, today));
}

/** Timed and done todos have a fixed position, so only the others can be dragged. */
export function isTodoReorderable(todo: Todo): boolean {
  return !todo.done && todo.time === undefined;
}
