import type { CalendarEntry } from '@/lib/domain/calendar-import';
import { buildData } from '@dev/builders';
import { createBackupText, parseBackupData } from '@test/backup-files';
import { launchStore, TODAY } from '@test/launch-store';

import { importTodos, readCalendar } from './calendar-import';

const range = { startDate: TODAY, endDate: '2026-03-17' };

function buildEntry(fields: Partial<CalendarEntry>): CalendarEntry {
  return { source: 'calendar', sourceId: 'entry', title: 'Meeting', date: TODAY, ...fields };
}

/** Imports all of `entries` `importCount` times, and returns the todos in the store. */
async function importEntries(entries: CalendarEntry[], importCount = 1) {
  const { store, services } = await launchStore();
  services.calendar.state.entries = entries;
  for (let index = 0; index < importCount; index += 1) {
    const { candidates } = await store.dispatch(readCalendar({ range, requestsPermission: true }));
    await store.dispatch(importTodos(candidates));
  }
  return Object.values(store.getState().data.todos).flatMap((month) => Object.values(month));
}

test('an event becomes a todo with its title, date, time, notes and source', async () => {
  const todos = await importEntries([buildEntry({ time: '14:30', notes: 'Room 2' })]);

  expect(todos).toMatchObject([
    { title: 'Meeting', date: TODAY, time: '14:30', note: 'Room 2', source: 'calendar' },
  ]);
});

test('two instances of a weekly meeting stay two todos after a second import', async () => {
  const instances = [
    buildEntry({ sourceId: 'weekly@1', date: '2026-03-10' }),
    buildEntry({ sourceId: 'weekly@2', date: '2026-03-17' }),
  ];

  const todos = await importEntries(instances, 2);

  expect(todos.map((todo) => todo.date)).toEqual(['2026-03-10', '2026-03-17']);
});

test('an event that began before the range is dated on its first day, without a time', async () => {
  const event = buildEntry({ date: '2026-03-08', time: '16:00', lastDate: '2026-03-12' });

  expect(await importEntries([event])).toMatchObject([{ date: TODAY, time: undefined }]);
});

test.each(['2026-03-09', '2026-03-18'])('an event on %s is outside the range', async (date) => {
  expect(await importEntries([buildEntry({ date })])).toEqual([]);
});

test.each([undefined, '', ' \n '])('an event with the title %j becomes Untitled', async (title) => {
  expect(await importEntries([buildEntry({ title })])).toMatchObject([{ title: 'Untitled' }]);
});

test('a 300-character title is cut to 120, with the full title in the note', async () => {
  const title = '💧'.repeat(300);

  const todos = await importEntries([buildEntry({ title, notes: 'Room 2' })]);

  expect(todos).toMatchObject([{ title: '💧'.repeat(120), note: `${title}\n\nRoom 2` }]);
});

test('events with no title or with overlong texts survive a backup', async () => {
  const todos = await importEntries([
    buildEntry({ sourceId: 'untitled', title: undefined }),
    buildEntry({ sourceId: 'overlong', title: 'a '.repeat(9000), notes: 'b'.repeat(20_000) }),
  ]);
  const data = buildData({ todos });

  const restoredData = parseBackupData(createBackupText(data));

  expect(todos).toHaveLength(2);
  expect(restoredData.todos).toEqual(data.todos);
});

test('a reminder without a due date is dated today', async () => {
  const todos = await importEntries([buildEntry({ source: 'reminders', date: undefined })]);

  expect(todos).toMatchObject([{ date: TODAY, source: 'reminders' }]);
});

test('a refresh shows no permission prompt', async () => {
  const { store, services } = await launchStore();

  await store.dispatch(readCalendar({ range, requestsPermission: false }));

  expect(services.calendar.state.permissions.calendar).toBe('undetermined');
});
