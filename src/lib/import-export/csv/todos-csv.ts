import { listAllTodos, type TodosByMonth } from '@/lib/domain/app-data';
import { compareTimes } from '@/lib/domain/dates';
import type { Todo } from '@/lib/domain/todo-schema';

import { formatChecklist, serializeCsv, type Cell } from './serialize-csv';

const COLUMNS = ['date', 'time', 'title', 'status', 'completedOn', 'checklist', 'note'] as const;

type Column = (typeof COLUMNS)[number];

type TodoLabels = {
  columns: Record<Column, string>;
  statuses: Record<'done' | 'open', string>;
};

function compareTodos(first: Todo, second: Todo): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return compareTimes(first.time, second.time) || first.sortIndex - second.sortIndex;
}

/** One row for each todo, oldest first. */
export function createTodosCsv(todos: TodosByMonth, labels: TodoLabels): string {
  function createRow(todo: Todo): Cell[] {
    const cells: Record<Column, Cell> = {
      date: todo.date,
      time: todo.time,
      title: todo.title,
      status: labels.statuses[todo.done ? 'done' : 'open'],
      completedOn: todo.completedOn,
      checklist: formatChecklist(todo.checklist),
      note: todo.note,
    };
    return COLUMNS.map((column) => cells[column]);
  }

  const rows = listAllTodos(todos).sort(compareTodos).map(createRow);
  return serializeCsv([COLUMNS.map((column) => labels.columns[column]), ...rows]);
}
