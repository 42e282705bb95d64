import { findTodo, type AppData } from './app-data';
import type { ChangeContext, ChangeSet } from './change-set';
import type { LocalDate } from './dates';
import { toIsoString } from './time-zone';
import { isTodoReorderable, listDayTodos, listOverdueTodos } from './todo-lists';
import type { Todo, TodoDraft } from './todo-schema';

export type TodoEdit = TodoDraft & Pick<Todo, 'done'>;
type NewTodoFields = TodoDraft & Pick<Todo, 'source' | 'sourceId'>;

function getNextSortIndex(data: AppData, date: LocalDate): number {
  return listDayTodos(data.todos, date).reduce(
    (nextIndex, todo) => Math.max(nextIndex, todo.sortIndex + 1),
    0,
  );
}

function applyCompletion(todo: Todo, done: boolean, context: ChangeContext): Todo {
  if (todo.done === done) return todo;
  const updatedAt = toIsoString(context.now);
  const completedAt = done ? updatedAt : undefined;
  const completedOn = done ? context.today : undefined;
  return { ...todo, done, completedAt, completedOn, updatedAt };
}

/** Creates an open todo that sorts after the stored todos of its date. */
export function createTodo(data: AppData, fields: NewTodoFields, context: ChangeContext): Todo {
  const createdAt = toIsoString(context.now);
  const sortIndex = getNextSortIndex(data, fields.date);
  const id = context.createId();
  return { ...fields, id, done: false, sortIndex, createdAt, updatedAt: createdAt };
}

function updateTodo(data: AppData, todo: Todo, draft: TodoDraft, context: ChangeContext): Todo {
  return {
    ...todo,
    ...draft,
    // An optional field that is missing from `draft` was cleared.
    time: draft.time,
    reminderOffsetMin: draft.reminderOffsetMin,
    note: draft.note,
    sortIndex: draft.date === todo.date ? todo.sortIndex : getNextSortIndex(data, draft.date),
    updatedAt: toIsoString(context.now),
  };
}

/** Updates the todo with the id `todoId`, or adds one when there is no such todo. */
export function saveTodo(
  data: AppData,
  todoId: string | undefined,
  { done, ...draft }: TodoEdit,
  context: ChangeContext,
): ChangeSet {
  const previous = todoId === undefined ? undefined : findTodo(data.todos, todoId);
  const todo = previous
    ? updateTodo(data, previous, draft, context)
    : createTodo(data, { ...draft, source: 'manual' }, context);
  return { todos: [applyCompletion(todo, done, context)] };
}

/** Returns no changes for an unknown `todoId`, or when the todo is already in that state. */
export function setTodoDone(
  data: AppData,
  todoId: string,
  done: boolean,
  context: ChangeContext,
): ChangeSet {
  const todo = findTodo(data.todos, todoId);
  if (!todo || todo.done === done) return {};
  return { todos: [applyCompletion(todo, done, context)] };
}

function appendToDate(data: AppData, todos: Todo[], date: LocalDate, now: number): ChangeSet {
  const firstIndex = getNextSortIndex(data, date);
  const updatedAt = toIsoString(now);
  return {
    todos: todos.map((todo, index) => ({
      ...todo,
      date,
      sortIndex: firstIndex + index,
      updatedAt,
    })),
  };
}

export function moveTodo(
  data: AppData,
  todoId: string,
  date: LocalDate,
  context: ChangeContext,
): ChangeSet {
  const todo = findTodo(data.todos, todoId);
  return todo ? appendToDate(data, [todo], date, context.now) : {};
}

export function moveOverdueTodosToToday(data: AppData, { today, now }: ChangeContext): ChangeSet {
  return appendToDate(data, listOverdueTodos(data.todos, today), today, now);
}

/** Moves a todo by `offset` positions among the reorderable todos of its date, up to either end. */
export function reorderTodo(data: AppData, todoId: string, offset: number): ChangeSet {
  const todo = findTodo(data.todos, todoId);
  if (!todo || !isTodoReorderable(todo)) return {};

  const orderedTodos = listDayTodos(data.todos, todo.date).filter(isTodoReorderable);
  const index = orderedTodos.indexOf(todo);
  orderedTodos.splice(index, 1);
  orderedTodos.splice(Math.max(index + offset, 0), 0, todo);
  return { todos: orderedTodos.map((item, sortIndex) => ({ ...item, sortIndex })) };
}
