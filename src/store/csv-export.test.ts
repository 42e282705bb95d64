import Papa from 'papaparse';

import { i18n } from '@/i18n';
import type { ChangeSet } from '@/lib/domain/change-set';
import { buildData, buildRecord, buildRoutine, buildTodo } from '@dev/builders';
import { launchStore, TODAY } from '@test/launch-store';

import { shareCsv, type CsvKind } from './csv-export';

async function exportFile(kind: CsvKind, entities: ChangeSet) {
  const { store, services } = await launchStore({ data: buildData(entities) });
  await store.dispatch(shareCsv(kind));
  return services.files.sharedFiles[0]!;
}

async function exportRows(kind: CsvKind, entities: ChangeSet) {
  const { text } = await exportFile(kind, entities);
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

afterEach(() => i18n.changeLanguage('en'));

describe('routine history', () => {
  test('has a row for each due day up to today, missed days included', async () => {
    const rows = await exportRows('history', {
      routines: [buildRoutine({ startDate: '2026-03-07' })],
      records: [
        buildRecord({ date: '2026-03-07' }),
        buildRecord({ date: '2026-03-09', state: 'skipped' }),
      ],
    });

    expect(rows.map((row) => `${row.Date} ${row.Status}`)).toEqual([
      '2026-03-07 Done',
      '2026-03-08 Missed',
      '2026-03-09 Skipped',
      '2026-03-10 Waiting',
    ]);
  });

  test('has the goal, progress, ticked items and note of a day', async () => {
    const checklist = ['Morning', 'Evening'].map((text) => ({ id: text, text, done: false }));
    const count = { trackingType: 'count', targetCount: 8, unit: 'glasses' } as const;
    const progress = { progressCount: 9, checkedItemIds: ['Evening'], note: 'Hot, "very"\nhot' };

    const rows = await exportRows('history', {
      routines: [buildRoutine({ title: 'Water', startDate: TODAY, checklist, ...count })],
      records: [buildRecord({ date: TODAY, ...progress })],
    });

    expect(rows).toEqual([
      {
        Date: TODAY,
        Goal: 'Health',
        Routine: 'Water',
        Status: 'Done',
        Progress: '9',
        Target: '8',
        Unit: 'glasses',
        Checklist: '[x] Evening',
        Note: 'Hot, "very"\nhot',
      },
    ]);
  });

  test('gives each day the target that applied on it', async () => {
    const earlier = buildRoutine({
      trackingType: 'count',
      targetCount: 3,
      startDate: '2026-03-09',
    });
    const revisions = [{ ...earlier, replacedOn: TODAY }];

    const rows = await exportRows('history', {
      routines: [{ ...earlier, targetCount: 10, revisions }],
    });

    expect(rows.map((row) => row.Target)).toEqual(['3', '10']);
  });

  test('counts the time of a running timer', async () => {
    const timer = { state: 'in_progress', timerStartedAt: `${TODAY}T09:47:30.000Z` } as const;

    const rows = await exportRows('history', {
      routines: [buildRoutine({ trackingType: 'duration', targetMinutes: 30, startDate: TODAY })],
      records: [buildRecord({ date: TODAY, ...timer })],
    });

    expect(rows).toMatchObject([{ Status: 'In progress', Progress: '12.5', Unit: 'min' }]);
  });

  test('has the records of days outside the schedule', async () => {
    const rows = await exportRows('history', {
      routines: [buildRoutine({ startDate: '2026-03-11' })],
      records: [
        buildRecord({ date: '2026-03-20', state: 'skipped' }),
        buildRecord({ date: '2025-06-01', state: 'waiting', note: 'Rest day' }),
      ],
    });

    expect(rows.map((row) => `${row.Date} ${row.Status}`)).toEqual([
      '2025-06-01 Not due',
      '2026-03-20 Skipped',
    ]);
  });
});

describe('todos', () => {
  test('are listed by date and time', async () => {
    const { text } = await exportFile('todos', {
      todos: [
        buildTodo({ title: 'Buy milk', date: TODAY, note: 'Oat' }),
        buildTodo({ title: 'Dentist', date: TODAY, time: '14:30' }),
        buildTodo({
          title: 'Passport',
          date: '2026-02-01',
          done: true,
          checklist: [{ id: 'photo', text: 'Photo', done: false }],
        }),
      ],
    });

    expect(text.split('\r\n').slice(1)).toEqual([
      '2026-02-01,,Passport,Done,2026-02-01,[ ] Photo,',
      '2026-03-10,14:30,Dentist,Open,,,',
      '2026-03-10,,Buy milk,Open,,,Oat',
      '',
    ]);
  });

  test.each(['=1+1', '+82 10', '-5 kg', '@home', '＝SUM(A1)', '=1+1\nsecond line'])(
    'keep the note %j as text in a spreadsheet',
    async (note) => {
      const rows = await exportRows('todos', { todos: [buildTodo({ date: TODAY, note })] });

      expect(rows).toMatchObject([{ Note: `'${note}` }]);
    },
  );
});

test('a Korean file starts with the byte order mark that Excel needs', async () => {
  await i18n.changeLanguage('ko');

  const { text } = await exportFile('todos', {});

  expect(text).toBe('\uFEFF날짜,시간,할 일,상태,완료일,체크리스트,메모\r\n');
});

test('a failed share shows an error', async () => {
  const { store, services } = await launchStore();
  services.files.failingCalls.add('share');

  await store.dispatch(shareCsv('history'));

  expect(store.getState().toast).toMatchObject({ isError: true });
});
