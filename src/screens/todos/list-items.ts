import { isTodoReorderable } from '@/lib/domain/todo-lists';
import type { Todo } from '@/lib/domain/todo-schema';

/** Older overdue todos are collapsed, so that they do not push the selected day off the screen. */
const RECENT_OVERDUE_COUNT = 3;

type Segment = { isFirst: boolean; isLast: boolean };

export type TodoListItem = { key: string } & (
  | { kind: 'overdueHeader' | 'dayHeader' }
  | ({ kind: 'overdueTodo'; todo: Todo } & Segment)
  | ({ kind: 'overdueToggle'; olderCount: number } & Segment)
  | ({ kind: 'dayTodo'; todo: Todo; reorderIndex: number; reorderableCount: number } & Segment)
);

/** The toggle precedes the older todos, so that it stays in place when they are shown. */
export function listOverdueItems(todos: Todo[], showsOlder: boolean): TodoListItem[] {
  if (todos.length === 0) return [];
  const olderCount = todos.length - RECENT_OVERDUE_COUNT;
  const visibleTodos = showsOlder ? todos : todos.slice(0, RECENT_OVERDUE_COUNT);
  const rows = visibleTodos.map((todo, index): TodoListItem => ({
    key: `overdue:${todo.id}`,
    kind: 'overdueTodo',
    todo,
    isFirst: index === 0,
    isLast: index === todos.length - 1,
  }));
  if (olderCount > 0) {
    const kind = 'overdueToggle';
    const segment = { isFirst: false, isLast: !showsOlder };
    rows.splice(RECENT_OVERDUE_COUNT, 0, { key: kind, kind, olderCount, ...segment });
  }
  return [{ key: 'overdueHeader', kind: 'overdueHeader' }, ...rows];
}

export function listDayItems(todos: Todo[]): TodoListItem[] {
  if (todos.length === 0) return [];
  // The reorderable todos are adjacent: they follow the timed ones and precede the done ones.
  const firstReorderableIndex = todos.findIndex(isTodoReorderable);
  const reorderableCount = todos.filter(isTodoReorderable).length;
  const rows = todos.map((todo, index): TodoListItem => ({
    key: `day:${todo.id}`,
    kind: 'dayTodo',
    todo,
    reorderIndex: index - firstReorderableIndex,
    reorderableCount,
    isFirst: index === 0,
    isLast: index === todos.length - 1,
  }));
  return [{ key: 'dayHeader', kind: 'dayHeader' }, ...rows];
}
