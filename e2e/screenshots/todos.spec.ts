import { applyChangeSet } from '@/lib/domain/change-set';
import { shiftDate } from '@/lib/domain/dates';
import { buildData, buildTodo } from '@dev/builders';
import { getSampleText } from '@dev/sample-texts';

import { getControl, TODAY } from '../fixtures';
import { defineScene } from './scene';

const LONGEST_TITLE = 'Collect the signed copies of the lease from the agency. '
  .repeat(3)
  .slice(0, 120);

defineScene('todos', { path: '/todos' });

defineScene('todos-empty', { path: '/todos', createData: () => buildData() });

defineScene('todos-full', {
  path: '/todos',
  createData(sampleData) {
    const overdueTodos = Array.from({ length: 1000 }, (_, index) =>
      buildTodo({ date: shiftDate(TODAY, -3 - index) }),
    );
    const longTodo = buildTodo({
      title: LONGEST_TITLE,
      date: TODAY,
      time: '11:00',
      reminderEnabled: true,
      note: LONGEST_TITLE,
    });
    return applyChangeSet(sampleData, { todos: [...overdueTodos, longTodo] });
  },
});

defineScene('todos-quick-entry', {
  path: '/todos?add=1',
  async prepare({ page, t, language }) {
    const field = getControl(page, t('todos.quickEntry.label'));
    await field.fill(getSampleText('bank', language));
    await field.press('Enter');
    await field.fill(getSampleText('gift', language));
    await getControl(page, t('todos.editor.time')).click();
    await getControl(page, t('common.done')).click();
  },
});

defineScene('todos-search', {
  path: '/todos',
  prepare: ({ page, t, language }) =>
    getControl(page, t('todos.search.label')).fill(getSampleText('milk', language)),
});

defineScene('todos-search-empty', {
  path: '/todos',
  prepare: ({ page, t }) => getControl(page, t('todos.search.label')).fill('xyz'),
});

defineScene('todos-month', {
  path: '/todos',
  prepare: ({ page, t }) => getControl(page, t('todos.chooseDate')).click(),
});

defineScene('todos-on-today', {
  prepare: ({ page, t }) =>
    getControl(page, t('todos.overdue.link', { count: 1 })).scrollIntoViewIfNeeded(),
});

defineScene('todo-editor-new', { path: '/todo-editor' });

defineScene('todo-editor-overdue-reminder', {
  path: '/todo-editor?id=passport-2',
  height: 1000,
  prepare: ({ page, t }) => getControl(page, t('todos.editor.reminder')).click(),
});

defineScene('todo-editor-imported', {
  path: '/todo-editor?id=dentist0',
  prepare: ({ page, t }) => getControl(page, t('todos.editor.reminder')).click(),
});

defineScene('calendar-import', { path: '/calendar-import' });

for (const scenario of ['denied', 'reminders-denied', 'empty', 'failing']) {
  defineScene(`calendar-import-${scenario}`, { path: `/calendar-import?calendar=${scenario}` });
}
