import { buildGoal, buildRecord, buildRoutine } from '@dev/builders';
import { createDomainDriver } from '@test/domain-driver';

import { listDates } from './dates';
import { deleteGoal, reorderGoals, sortGoals } from './goal-changes';
import { deleteRoutine, discardsProgress, pauseRoutines, resumeRoutines } from './routine-changes';

describe('editing', () => {
  test('two Monday and Wednesday weeks keep their due days after a change to daily', () => {
    const app = createDomainDriver({
      routines: [buildRoutine({ repeatType: 'weekdays', weekdays: [1, 3] })],
    });

    app.edit('2026-03-16T10:00', { repeatType: 'daily' });

    expect(app.listDueDates('2026-03-02', '2026-03-17')).toEqual([
      ...['2026-03-02', '2026-03-04', '2026-03-09', '2026-03-11'],
      ...['2026-03-16', '2026-03-17'],
    ]);
  });

  test('a raised target leaves yesterday done at its own target', () => {
    const app = createDomainDriver({
      routines: [buildRoutine({ trackingType: 'count', targetCount: 3 })],
      records: [buildRecord({ date: '2026-03-09', progressCount: 3 })],
    });

    app.edit('2026-03-10T10:00', { targetCount: 10 });

    expect(app.getOccurrenceOn('2026-03-09')).toMatchObject({
      state: 'done',
      schedule: { targetCount: 3 },
    });
  });

  describe('with 5 of 8 today', () => {
    const entities = {
      routines: [buildRoutine({ trackingType: 'count', targetCount: 8 })],
      records: [buildRecord({ date: '2026-03-10', state: 'in_progress', progressCount: 5 })],
    };

    test('a target lowered to 4 makes today done', () => {
      const app = createDomainDriver(entities);

      app.edit('2026-03-10T10:00', { targetCount: 4 });

      expect(app.getOccurrenceOn('2026-03-10').record).toMatchObject({
        state: 'done',
        progressCount: 5,
      });
    });

    test('a target raised to 8 again puts today back in progress', () => {
      const app = createDomainDriver(entities);

      app.edit('2026-03-10T10:00', { targetCount: 4 });
      app.edit('2026-03-10T11:00', { targetCount: 8 });

      expect(app.getOccurrenceOn('2026-03-10').record).toMatchObject({
        state: 'in_progress',
        completedAt: undefined,
      });
    });
  });

  test('a renamed interval routine keeps its rhythm', () => {
    const app = createDomainDriver({
      routines: [
        buildRoutine({ repeatType: 'interval', intervalDays: 3, startDate: '2026-03-01' }),
      ],
    });

    app.edit('2026-03-05T10:00', { title: 'Renamed' });

    expect(app.listDueDates('2026-03-05', '2026-03-09')).toEqual(['2026-03-07']);
  });

  test('a new tracking type stops the timer and restarts today', () => {
    const app = createDomainDriver({
      routines: [buildRoutine({ trackingType: 'duration', targetMinutes: 30 })],
    });
    app.run('2026-03-10T10:00', { type: 'startTimer' });

    app.edit('2026-03-10T10:10', { trackingType: 'count', targetCount: 8 });

    expect(app.getOccurrenceOn('2026-03-10')).toMatchObject({
      state: 'waiting',
      record: undefined,
    });
  });

  test('a new tracking type needs a confirmation for a day that was done before a flight west', () => {
    const app = createDomainDriver({
      routines: [buildRoutine()],
      records: [buildRecord({ date: '2026-03-10' })],
    });

    expect(discardsProgress(app.getData(), app.getRoutine(), 'count', '2026-03-09')).toBe(true);
  });

  test('a later end date leaves the gap since the old end empty', () => {
    const app = createDomainDriver({ routines: [buildRoutine({ endDate: '2026-01-31' })] });

    app.edit('2026-03-10T10:00', { endDate: '2026-12-31' });

    expect(app.listDueDates('2026-01-31', '2026-03-10')).toEqual(['2026-01-31', '2026-03-10']);
  });

  test('an edit in Seoul on March 10 and one in Los Angeles on March 9 leave one revision', () => {
    const app = createDomainDriver({
      routines: [buildRoutine({ trackingType: 'count', targetCount: 3 })],
    });

    app.edit('2026-03-10T09:00', { targetCount: 4 });
    app.edit('2026-03-09T20:00', { targetCount: 5 });

    expect(app.getRoutine().revisions).toMatchObject([
      { targetCount: 3, replacedOn: '2026-03-10' },
    ]);
  });

  test('an edit removes the future skips of the days that it unschedules', () => {
    const app = createDomainDriver({
      routines: [buildRoutine()],
      records: ['2026-03-11', '2026-03-12'].map((date) => buildRecord({ date, state: 'skipped' })),
    });

    app.edit('2026-03-10T10:00', { repeatType: 'weekdays', weekdays: [3] });

    expect(Object.keys(app.getData().records['2026-03']!)).toEqual(['2026-03-11']);
  });
});

describe('a goal archived from March 2 to March 8', () => {
  function createArchiveDriver() {
    const app = createDomainDriver({
      goals: [buildGoal(), buildGoal({ id: 'other' })],
      routines: [buildRoutine()],
    });
    app.setArchived('2026-03-02T10:00', true);
    app.setArchived('2026-03-09T10:00', false);
    return app;
  }

  test('has nothing due in that week', () => {
    expect(createArchiveDriver().listDueDates('2026-03-01', '2026-03-09')).toEqual([
      '2026-03-01',
      '2026-03-09',
    ]);
  });

  test('still has nothing due in that week after its routine moves to another goal', () => {
    const app = createArchiveDriver();

    app.edit('2026-03-10T10:00', { goalId: 'other' });

    expect(app.listDueDates('2026-03-02', '2026-03-08')).toEqual([]);
  });
});

test('archiving and unarchiving on one day leave no range', () => {
  const app = createDomainDriver({ routines: [buildRoutine()] });

  app.setArchived('2026-03-10T10:00', true);
  app.setArchived('2026-03-10T11:00', false);

  expect(app.getRoutine().inactiveRanges).toEqual([]);
});

describe('pausing', () => {
  test('nothing is due from the first to the last day of a pause', () => {
    const app = createDomainDriver({ routines: [buildRoutine()] });
    const period = { startDate: '2026-03-12', endDate: '2026-03-14' };

    app.apply('2026-03-10T10:00', (data, context) =>
      pauseRoutines(data, ['routine'], period, context),
    );

    expect(app.listDueDates('2026-03-11', '2026-03-15')).toEqual(['2026-03-11', '2026-03-15']);
  });

  test('resuming makes today due and leaves the paused days empty', () => {
    const inactiveRanges = [{ reason: 'paused' as const, startDate: '2026-03-05' }];
    const app = createDomainDriver({ routines: [buildRoutine({ inactiveRanges })] });

    app.apply('2026-03-10T10:00', (data, context) => resumeRoutines(data, ['routine'], context));

    expect(app.listDueDates('2026-03-04', '2026-03-10')).toEqual(['2026-03-04', '2026-03-10']);
  });

  test('unarchiving the goal does not end a pause', () => {
    const inactiveRanges = [{ reason: 'paused' as const, startDate: '2026-03-05' }];
    const app = createDomainDriver({ routines: [buildRoutine({ inactiveRanges })] });

    app.setArchived('2026-03-06T10:00', true);
    app.setArchived('2026-03-08T10:00', false);

    expect(app.listDueDates('2026-03-05', '2026-03-10')).toEqual([]);
  });
});

describe('deleting', () => {
  const entities = { routines: [buildRoutine()], records: [buildRecord({ date: '2026-03-08' })] };

  test('a routine whose records are kept stays due until yesterday', () => {
    const app = createDomainDriver(entities);

    app.apply('2026-03-10T10:00', (data, context) =>
      deleteRoutine(data, 'routine', { keepRecords: true }, context),
    );

    expect(app.listDueDates('2026-03-07', '2026-03-12')).toEqual(
      listDates('2026-03-07', '2026-03-09'),
    );
  });

  test('a routine without its records leaves nothing of either', () => {
    const app = createDomainDriver(entities);

    app.apply('2026-03-10T10:00', (data, context) =>
      deleteRoutine(data, 'routine', { keepRecords: false }, context),
    );

    expect([app.getData().routines, app.getData().records]).toEqual([[], {}]);
  });

  test('a goal removes its routines and their history', () => {
    const app = createDomainDriver(entities);

    app.apply('2026-03-10T10:00', (data) => deleteGoal(data, 'goal'));

    const { goals, routines, records } = app.getData();
    expect([goals, routines, records]).toEqual([[], [], {}]);
  });
});

test('reordered goals come before the goals that the list did not show', () => {
  const goals = ['archived', 'a', 'b'].map((id, sortIndex) => buildGoal({ id, sortIndex }));
  const app = createDomainDriver({ goals });

  app.apply('2026-03-10T10:00', (data) => reorderGoals(data, ['b', 'a']));

  expect(sortGoals(app.getData().goals).map((goal) => goal.id)).toEqual(['b', 'a', 'archived']);
});
