import type { MonthTodos, TodosByMonth } from './app-data';
import { memoizeByReference } from './memoize';
import { listMonthsLatestFirst, sortLatestDateFirst } from './todo-lists';
import type { Todo } from './todo-schema';

const HIRAGANA_PATTERN = /[ぁ-ゖゝゞ]/g;
/** The distance between a hiragana code point and its katakana. */
const KATAKANA_OFFSET = 0x60;

function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(HIRAGANA_PATTERN, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_OFFSET));
}

// A query is a single line, so it cannot match across a line break.
function joinTitleAndNote({ title, note = '' }: Todo): string {
  return `${title}\n${note}`;
}

const getTodoText = memoizeByReference((todo: Todo) => normalizeText(joinTitleAndNote(todo)));

/** One string for each month lets a single native `includes` rule out all of its todos. */
const getMonthText = memoizeByReference((monthTodos: MonthTodos) =>
  normalizeText(Object.values(monthTodos).map(joinTitleAndNote).join('\n')),
);

/** Fills the caches of `searchTodos`, so that the first keystroke costs no more than the next. */
export function buildSearchIndex(todos: TodosByMonth) {
  Object.values(todos).forEach(getMonthText);
}

/** Returns up to `maxCount` todos whose title or note contains `query`, the latest date first. */
export function searchTodos(todos: TodosByMonth, query: string, maxCount: number): Todo[] {
  const searchText = normalizeText(query).trim();
  if (searchText === '') return [];

  let matches: Todo[] = [];
  for (const monthTodos of listMonthsLatestFirst(todos)) {
    if (matches.length >= maxCount) break;
    if (!getMonthText(monthTodos).includes(searchText)) continue;
    const monthMatches = Object.values(monthTodos).filter((todo) =>
      getTodoText(todo).includes(searchText),
    );
    matches = matches.concat(sortLatestDateFirst(monthMatches));
  }
  return matches.slice(0, maxCount);
}
