import { i18n } from '@/i18n';
import { describeBackupProblem } from '@/i18n/describe-backup-problem';
import { findById, findRecord, findTodo } from '@/lib/domain/app-data';
import { parseBackupData, readFixture } from '@test/backup-files';
import { VERSION_1_DATA } from '@test/version-1-data';

import { BackupError } from './backup-error';

const FULL_TEXT = readFixture('version-1.routy');
const MINIMAL_TEXT = readFixture('version-1-minimal.routy');

function getRefusalCause(content: string | Uint8Array): string {
  try {
    parseBackupData(content);
  } catch (error) {
    if (error instanceof BackupError) return describeBackupProblem(error.problem, i18n.t);
    throw error;
  }
  throw new Error('The content was expected to be refused.');
}

/** Returns the full fixture with the value at the dotted `path` replaced. */
function replaceValue(path: string, value: unknown): string {
  const file = JSON.parse(FULL_TEXT);
  const keys = path.split('.');
  const lastKey = keys.pop()!;
  keys.reduce((parent, key) => parent[key], file)[lastKey] = value;
  return JSON.stringify(file);
}

describe('a file with only the required fields', () => {
  const data = parseBackupData(MINIMAL_TEXT, 'Asia/Seoul');

  test('gets the default icon and appearance', () => {
    expect(data.goals[0]?.icon).toBe('leaf');
    expect(data.settings).toEqual({ language: 'system', appearance: 'system', weekStart: 0 });
  });

  test('treats null as a missing field', () => {
    expect(findById(data.routines, 'walk')).not.toHaveProperty('endDate');
  });

  test('derives the local date of a deletion', () => {
    expect(findById(data.routines, 'stretch')?.deletedOn).toBe('2026-03-02');
  });

  test('derives the local date on which a todo was completed', () => {
    expect(findTodo(data.todos, 'bank')?.completedOn).toBe('2026-03-06');
  });

  test('archives a routine from the local date of its goal’s last update', () => {
    expect(findById(data.routines, 'words')?.inactiveRanges).toEqual([
      { reason: 'archived', startDate: '2026-02-20' },
    ]);
  });

  test('keeps the todos in file order', () => {
    expect(['bank', 'milk'].map((id) => findTodo(data.todos, id)?.sortIndex)).toEqual([0, 1]);
  });

  test('orders a checklist by sortIndex', () => {
    const checklist = findById(data.routines, 'walk')?.checklist;

    expect(checklist?.map((item) => item.text)).toEqual(['Shoes', 'Keys']);
  });

  test('drops a blank waiting record', () => {
    expect(findRecord(data.records, { routineId: 'walk', date: '2026-03-09' })).toBeUndefined();
  });

  test('pauses a running timer at the time of the export', () => {
    const record = findRecord(data.records, { routineId: 'walk', date: '2026-03-10' });

    expect(record).toMatchObject({ progressMinutes: 15, timerStartedAt: undefined });
  });
});

test.each([
  ['a byte order mark', `\uFEFF${FULL_TEXT}`],
  ['CRLF line ends', FULL_TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(JSON.parse(FULL_TEXT), null, '\t')],
  ['an unknown top-level field', replaceValue('device', { reminders: 1 })],
  ['an unknown field in an entity', replaceValue('goals.0.emoji', '🌱')],
  ['a null in a revision', replaceValue('routines.0.revisions.0.endDate', null)],
  ['a timer on a count routine', replaceValue('records.2.timerStartedAt', '2026-03-09T08:00:00Z')],
  [
    'a completion time on an open todo',
    replaceValue('todos.1.completedAt', '2026-03-09T08:00:00Z'),
  ],
])('a file with %s restores the same data', (_description, text) => {
  expect(parseBackupData(text)).toEqual(VERSION_1_DATA);
});

test.each([
  ['an empty file', '', 'The file is empty.'],
  ['a truncated file', FULL_TEXT.slice(0, 900), 'The file is incomplete or damaged.'],
  ['a renamed text file', 'Buy milk', 'It isn’t a Dayleaf backup.'],
  ['another app’s JSON', '{"habits":[]}', 'It isn’t a Dayleaf backup.'],
  ['a JSON null', 'null', 'It isn’t a Dayleaf backup.'],
  ['a UTF-16 file', Buffer.from(`\uFEFF${FULL_TEXT}`, 'utf16le'), 'other than UTF-8'],
  ['a newer version', '{"format":"routy","schemaVersion":2}', 'made by a newer version'],
])('%s is refused with its cause', (_description, content, expectedCause) => {
  expect(getRefusalCause(content)).toContain(expectedCause);
});

test.each([
  ['todos', undefined, 'The file has no “todos”.'],
  ['settings.language', 'fr', 'The file has a problem in “settings.language”.'],
  ['goals.1', 7, 'Goal 2 has no “title”.'],
  ['goals.1.id', 'health', 'Goal 2 has the same ID as an earlier one.'],
  ['goals.0.note', 'a'.repeat(10_001), 'It must have 10,000 characters or fewer.'],
  ['routines.0.targetMinutes', 1441, 'It must be a whole number from 1 to 1,440.'],
  ['routines.0.targetMinutes', null, 'Routine 1 has no “targetMinutes”.'],
  ['routines.0.goalId', 'gone', 'Routine 1 belongs to a goal that isn’t in the file.'],
  ['checklistItems.1.id', 'shoes', 'Checklist item 2 has the same ID as an earlier one.'],
  ['checklistItems.2.parentId', 'walk', 'Checklist item 3 belongs to a todo that isn’t'],
  ['records.0.routineId', 'gone', 'Record 1 belongs to a routine that isn’t in the file.'],
  ['records.0.date', '2026-02-30', 'Record 1 has a problem in “date”.'],
  ['todos.0.date', '10/03/2026', 'It must be a valid value such as 2026-03-10.'],
  ['exportedAt', '2026-03-10 10:00:00Z', 'such as 2026-03-10T09:30:00Z.'],
  ['todos.0.date', '1999-12-31', 'Use a date from 2000 to 2100.'],
])('invalid value %# at %s is refused with its cause', (path, value, expectedCause) => {
  expect(getRefusalCause(replaceValue(path, value))).toContain(expectedCause);
});

test('a second record for one routine and date is refused', () => {
  const [firstRecord] = JSON.parse(FULL_TEXT).records;

  const text = replaceValue('records.1', { ...firstRecord, id: 'another' });

  expect(getRefusalCause(text)).toBe('Record 2 is a second record for the same routine and day.');
});
