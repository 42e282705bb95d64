import { findTodo, type AppData } from './app-data';
import type { ChangeContext, ChangeSet } from './change-set';
import { toIsoString } from './time-zone';

/** Returns no changes for an unknown `todoId`, or when the todo is already in that state. */
export function setTodoDone(
  data: AppData,
  todoId: string,
  done: boolean,
  context: ChangeContext,
): ChangeSet {
  const todo = findTodo(data.todos, todoId);
  if (!todo || todo.done === done) return {};
  const updatedAt = toIsoString(context.now);
  const completedAt = done ? updatedAt : undefined;
  const completedOn = done ? context.today : undefined;
  return { todos: [{ ...todo, done, completedAt, completedOn, updatedAt }] };
}
