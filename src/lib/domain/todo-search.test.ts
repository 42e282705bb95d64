import { buildData, buildTodo } from '@dev/builders';

import type { Todo } from './todo-schema';
import { searchTodos } from './todo-search';

const date = '2026-03-10';

function searchTitles(todos: Todo[], query: string, maxCount = 10): string[] {
  return searchTodos(buildData({ todos }).todos, query, maxCount).map((todo) => todo.title);
}

test.each([
  ['ｍｉｌｋ', 'Buy MILK'],
  ['молоко', 'Молоко'],
  ['c++ (', 'Learn C++ (basics)'],
  ['우유', '우유 사기'],
  ['ぱすぽーと', 'パスポートの更新'],
  ['ﾊﾟｽﾎﾟｰﾄ', 'パスポートの更新'],
  ['k', 'Buy MILK'],
])('the query %s finds only %s', (query, expectedTitle) => {
  const titles = ['Buy MILK', 'Молоко', 'Learn C++ (basics)', '우유 사기', 'パスポートの更新'];
  const todos = titles.map((title) => buildTodo({ title, date }));

  expect(searchTitles(todos, query)).toEqual([expectedTitle]);
});

test('a query matches the note', () => {
  const todos = [buildTodo({ title: 'Shopping', note: 'Eggs\nOat milk', date })];

  expect(searchTitles(todos, 'oat')).toEqual(['Shopping']);
});

test('a query does not match across the title and the note', () => {
  const todos = [buildTodo({ title: 'Buy', note: 'milk', date })];

  expect(searchTitles(todos, 'buy milk')).toEqual([]);
});

test.each(['.*', ' ', ''])('the query "%s" matches nothing', (query) => {
  expect(searchTitles([buildTodo({ title: 'Buy milk', date })], query)).toEqual([]);
});

test('a limited search returns the matches with the latest dates', () => {
  const todos = [
    buildTodo({ title: 'Milk 1', date: '2020-01-01' }),
    buildTodo({ title: 'Milk 2', date: '2026-03-01' }),
    buildTodo({ title: 'Milk 4', date: '2026-04-01' }),
    buildTodo({ title: 'Milk 3', date: '2026-03-20' }),
  ];

  expect(searchTitles(todos, 'milk', 2)).toEqual(['Milk 4', 'Milk 3']);
});
