import { findTodo } from '@/lib/domain/app-data';
import type { Todo } from '@/lib/domain/todo-schema';
import { buildData, buildTodo } from '@dev/builders';
import { launchStore, TODAY } from '@test/launch-store';

import { undoLastChange } from './save';
import {
  addTodo,
  deleteTodo,
  moveOverdueTodosToToday,
  moveTodoToTomorrow,
  reorderTodo,
  saveTodo,
  selectDayTodos,
  selectOverdueTodos,
  setTodoDone,
} from './todos';

async function launchWithTodos(todos: Todo[]) {
  const { store } = await launchStore({ data: buildData({ todos }) });
  return {
    store,
    listTitles: (date = TODAY) => selectDayTodos(store.getState(), date).map(({ title }) => title),
    getTodo: (id: string) => findTodo(store.getState().data.todos, id),
  };
}

test('a day lists timed todos by time, then untimed ones in order, then done ones', async () => {
  const { listTitles } = await launchWithTodos([
    buildTodo({ title: 'Done', date: TODAY, time: '06:00', done: true }),
    buildTodo({ title: 'A', date: TODAY, sortIndex: 2 }),
    buildTodo({ title: 'B', date: TODAY, sortIndex: 1 }),
    buildTodo({ title: 'Evening', date: TODAY, time: '18:00' }),
    buildTodo({ title: 'Morning', date: TODAY, time: '08:00', sortIndex: 9 }),
  ]);

  expect(listTitles()).toEqual(['Morning', 'Evening', 'B', 'A', 'Done']);
});

test('only open todos before today are overdue, the latest first', async () => {
  const { store } = await launchWithTodos([
    buildTodo({ title: 'Last year', date: '2025-06-01' }),
    buildTodo({ title: 'Yesterday', date: '2026-03-09' }),
    buildTodo({ title: 'Done', date: '2026-03-09', done: true }),
    buildTodo({ title: 'Today', date: TODAY, time: '00:01' }),
  ]);

  const titles = selectOverdueTodos(store.getState()).map(({ title }) => title);

  expect(titles).toEqual(['Yesterday', 'Last year']);
});

test('a new todo follows the untimed todos of its date', async () => {
  const { store, listTitles } = await launchWithTodos([
    buildTodo({ title: 'Existing', date: TODAY, sortIndex: 7 }),
  ]);

  await store.dispatch(addTodo({ title: 'New', date: TODAY }));

  expect(listTitles()).toEqual(['Existing', 'New']);
});

test('a future todo that is completed early counts for today', async () => {
  const todo = buildTodo({ date: '2026-04-01' });
  const { store, getTodo } = await launchWithTodos([todo]);

  await store.dispatch(setTodoDone(todo, true));

  expect(getTodo(todo.id)).toMatchObject({ done: true, date: '2026-04-01', completedOn: TODAY });
});

test('an edit keeps the source and the completion date', async () => {
  const todo = buildTodo({ date: '2026-03-01', done: true, source: 'calendar', sourceId: 'event' });
  const { store, getTodo } = await launchWithTodos([todo]);
  const edit = { title: 'Renamed', date: TODAY, done: true, reminderEnabled: false, checklist: [] };

  await store.dispatch(saveTodo(todo.id, edit));

  expect(getTodo(todo.id)).toMatchObject({ sourceId: 'event', completedOn: '2026-03-01' });
});

test('an edit without a time clears the time', async () => {
  const todo = buildTodo({ date: TODAY, time: '08:00' });
  const { store, getTodo } = await launchWithTodos([todo]);
  const edit = { title: 'Milk', date: TODAY, done: false, reminderEnabled: false, checklist: [] };

  await store.dispatch(saveTodo(todo.id, edit));

  expect(getTodo(todo.id)?.time).toBeUndefined();
});

test('an overdue todo that is moved to tomorrow gets the day after today', async () => {
  const todo = buildTodo({ date: '2026-02-01' });
  const { store, getTodo } = await launchWithTodos([todo]);

  await store.dispatch(moveTodoToTomorrow(todo));

  expect(getTodo(todo.id)?.date).toBe('2026-03-11');
});

test('overdue todos that are moved to today follow the todos of today', async () => {
  const { store, listTitles } = await launchWithTodos([
    buildTodo({ title: 'Overdue', date: '2026-02-01' }),
    buildTodo({ title: 'Planned', date: TODAY, sortIndex: 3 }),
  ]);

  await store.dispatch(moveOverdueTodosToToday());

  expect(listTitles()).toEqual(['Planned', 'Overdue']);
});

test('Undo returns moved todos to their own dates', async () => {
  const todos = [buildTodo({ date: '2026-02-01' }), buildTodo({ date: '2025-12-31' })];
  const { store } = await launchWithTodos(todos);
  await store.dispatch(moveOverdueTodosToToday());

  await store.dispatch(undoLastChange());

  expect(selectOverdueTodos(store.getState())).toEqual(todos);
});

test('Undo restores a deleted todo with its checklist', async () => {
  const todo = buildTodo({ date: TODAY, checklist: [{ id: 'item', text: 'Oat', done: true }] });
  const { store, getTodo } = await launchWithTodos([todo]);
  await store.dispatch(deleteTodo(todo));

  await store.dispatch(undoLastChange());

  expect(getTodo(todo.id)).toEqual(todo);
});

test.each([
  [1, ['Timed', 'A', 'C', 'B', 'Done']],
  [-1, ['Timed', 'B', 'A', 'C', 'Done']],
  [-2, ['Timed', 'B', 'A', 'C', 'Done']],
  [5, ['Timed', 'A', 'C', 'B', 'Done']],
])('a todo dragged by %i rows stays among the open untimed ones', async (offset, expected) => {
  const { store, listTitles } = await launchWithTodos([
    buildTodo({ title: 'Timed', date: TODAY, time: '08:00' }),
    ...['A', 'B', 'C'].map((id, sortIndex) => buildTodo({ id, title: id, date: TODAY, sortIndex })),
    buildTodo({ title: 'Done', date: TODAY, done: true }),
  ]);

  await store.dispatch(reorderTodo('B', offset));

  expect(listTitles()).toEqual(expected);
});
