import { createSelector } from '@reduxjs/toolkit';

import { i18n } from '@/i18n';
import { shiftDate, type LocalDate } from '@/lib/domain/dates';
import * as todoChanges from '@/lib/domain/todo-changes';
import { listDayTodos, listOverdueTodos } from '@/lib/domain/todo-lists';
import type { Todo } from '@/lib/domain/todo-schema';

import type { RootState } from '.';
import { saveChanges, type SaveThunk } from './save';
import { selectToday, selectTodos } from './selectors';

export const selectDayTodos = (state: RootState, date: LocalDate) =>
  listDayTodos(selectTodos(state), date);

export const selectOverdueTodos = createSelector([selectTodos, selectToday], listOverdueTodos);

/** A toast confirms a new todo, whose row may be on another date or behind the keyboard. */
export function saveTodo(todoId: string | undefined, edit: todoChanges.TodoEdit): SaveThunk {
  return saveChanges(
    (data, context) => todoChanges.saveTodo(data, todoId, edit, context),
    todoId ? undefined : i18n.t('todos.toast.added', { title: edit.title }),
  );
}

export function addTodo(fields: Pick<Todo, 'title' | 'date' | 'time'>): SaveThunk {
  return saveTodo(undefined, { ...fields, done: false, reminderEnabled: false, checklist: [] });
}

export function setTodoDone({ id, title }: Todo, done: boolean): SaveThunk {
  return saveChanges(
    (data, context) => todoChanges.setTodoDone(data, id, done, context),
    done ? i18n.t('todos.toast.completed', { title }) : undefined,
  );
}

export function deleteTodo({ id, title }: Todo): SaveThunk {
  return saveChanges(() => ({ removedTodoIds: [id] }), i18n.t('todos.toast.deleted', { title }));
}

export function moveTodoToTomorrow({ id, title }: Todo): SaveThunk {
  return saveChanges(
    (data, context) => todoChanges.moveTodo(data, id, shiftDate(context.today, 1), context),
    i18n.t('todos.toast.movedToTomorrow', { title }),
  );
}

export function moveOverdueTodosToToday(): SaveThunk {
  return (dispatch, getState) => {
    const count = selectOverdueTodos(getState()).length;
    const message = i18n.t('todos.toast.movedToToday', { count });
    return dispatch(saveChanges(todoChanges.moveOverdueTodosToToday, message));
  };
}

export function reorderTodo(todoId: string, offset: number): SaveThunk {
  return saveChanges((data) => todoChanges.reorderTodo(data, todoId, offset));
}
