import { buildData, buildRecord, buildRoutine, buildTodo } from '@dev/builders';

import type { ChangeSet } from './change-set';
import { planNotifications, type PlannedNotification } from './notification-plan';
import type { Routine } from './routine-schema';
import { getLocalDate, toIsoString } from './time-zone';

type PlanOptions = { now?: string; timeZone?: string; maxPendingCount?: number };

/** The default instant is 10:00 UTC on Tuesday, 2026-03-10. */
function createPlan(entities: ChangeSet, options: PlanOptions = {}) {
  const { timeZone = 'UTC', maxPendingCount = 64 } = options;
  const now = Date.parse(options.now ?? '2026-03-10T10:00Z');
  jest.useFakeTimers({ now });
  const today = getLocalDate(now, timeZone);
  return planNotifications(buildData(entities), { now, today, timeZone, maxPendingCount });
}

function buildRemindedRoutine(fields: Partial<Routine> = {}) {
  return buildRoutine({ reminderEnabled: true, startTime: '20:00', ...fields });
}

/** Returns UTC times such as `03-10 20:00`. */
function listTimes(plan: PlannedNotification[]) {
  return plan.map(({ fireAt }) => toIsoString(fireAt).slice(5, 16).replace('T', ' '));
}

function listTimesFor(date: string, plan: PlannedNotification[]) {
  return listTimes(plan.filter(({ owner }) => owner?.date === date));
}

describe('a routine', () => {
  test('has reminders for its next 14 due occurrences', () => {
    const routine = buildRemindedRoutine({ repeatType: 'weekdays', weekdays: [1, 3] });

    const times = listTimes(createPlan({ routines: [routine] }).filter(({ owner }) => owner));

    expect(times).toHaveLength(14);
    expect(times.slice(0, 3)).toEqual(['03-11 20:00', '03-16 20:00', '03-18 20:00']);
  });

  test('with its reminder off has none', () => {
    expect(createPlan({ routines: [buildRoutine({ startTime: '20:00' })] })).toEqual([]);
  });

  test('without a start time reminds at 09:00', () => {
    const plan = createPlan({ routines: [buildRemindedRoutine({ startTime: undefined })] });

    expect(listTimes(plan)[0]).toBe('03-11 09:00');
  });

  test.each(['done', 'skipped'] as const)('that is %s today next reminds tomorrow', (state) => {
    const records = [buildRecord({ date: '2026-03-10', state })];

    const plan = createPlan({ routines: [buildRemindedRoutine()], records });

    expect(listTimes(plan)[0]).toBe('03-11 20:00');
  });

  test('keeps the reminder of today when an earlier day is completed', () => {
    const records = [buildRecord({ date: '2026-03-08', completedAt: '2026-03-10T09:00:00Z' })];

    const plan = createPlan({ routines: [buildRemindedRoutine()], records });

    expect(listTimes(plan)[0]).toBe('03-10 20:00');
  });

  test('that is paused reminds again after the pause', () => {
    const routine = buildRemindedRoutine({
      inactiveRanges: [{ reason: 'paused', startDate: '2026-03-11', endDate: '2026-03-20' }],
    });

    const times = listTimes(createPlan({ routines: [routine] }));

    expect(times.slice(0, 2)).toEqual(['03-10 20:00', '03-21 20:00']);
  });

  test.each<[string, Partial<Routine>]>([
    ['paused until resumed', { inactiveRanges: [{ reason: 'paused', startDate: '2026-03-10' }] }],
    ['archived', { inactiveRanges: [{ reason: 'archived', startDate: '2026-03-10' }] }],
    ['deleted', { deletedAt: '2026-03-10T09:00:00Z', deletedOn: '2026-03-10' }],
    ['ended', { endDate: '2026-03-09' }],
  ])('that is %s has no reminders', (_description, fields) => {
    expect(createPlan({ routines: [buildRemindedRoutine(fields)] })).toEqual([]);
  });

  test('at 00:10 with an offset of 30 reminds at 23:40 the day before, without Done', () => {
    const routine = buildRemindedRoutine({ startTime: '00:10', reminderOffsetMin: 30 });

    expect(createPlan({ routines: [routine] })[0]).toMatchObject({
      fireAt: Date.parse('2026-03-10T23:40Z'),
      owner: { date: '2026-03-11' },
      actions: ['snooze', 'skip'],
    });
  });
});

describe('a weekly quota', () => {
  const routines = [
    buildRemindedRoutine({ repeatType: 'weekly_quota', timesPerWeek: 2, weekStart: 1 }),
  ];

  test('reminds on each day until it is met', () => {
    const plan = createPlan({ routines, records: [buildRecord({ date: '2026-03-09' })] });

    expect(listTimes(plan).slice(0, 2)).toEqual(['03-10 20:00', '03-11 20:00']);
  });

  test('that is met next reminds in the following week', () => {
    const records = [buildRecord({ date: '2026-03-09' }), buildRecord({ date: '2026-03-10' })];

    expect(listTimes(createPlan({ routines, records }))[0]).toBe('03-16 20:00');
  });

  test('offers Skip only on required days', () => {
    const week = createPlan({ routines }).slice(0, 6);

    const skippable = week.filter(({ actions }) => actions.includes('skip'));

    expect(listTimes(skippable)).toEqual(['03-14 20:00', '03-15 20:00']);
  });
});

describe('a count routine', () => {
  const water = buildRemindedRoutine({
    trackingType: 'count',
    targetCount: 8,
    startTime: '15:00',
    extraReminderTimes: ['19:00', '12:00', '15:00'],
    reminderOffsetMin: 5,
  });
  const records = [buildRecord({ date: '2026-03-10', state: 'in_progress', progressCount: 2 })];

  test('reminds once at each of its times, less the offset', () => {
    const times = listTimesFor('2026-03-10', createPlan({ routines: [water] }));

    expect(times).toEqual(['03-10 11:55', '03-10 14:55', '03-10 18:55']);
  });

  test('loses its first two reminders at a count of 2', () => {
    const plan = createPlan({ routines: [water], records });

    expect(listTimesFor('2026-03-10', plan)).toEqual(['03-10 18:55']);
  });

  test('with one time keeps its reminder until the target is reached', () => {
    const plan = createPlan({ routines: [{ ...water, extraReminderTimes: [] }], records });

    expect(listTimesFor('2026-03-10', plan)).toEqual(['03-10 14:55']);
  });

  test('offers +1 in place of Done', () => {
    expect(createPlan({ routines: [water] })[0]?.actions).toEqual(['increment', 'snooze', 'skip']);
  });
});

describe('a todo', () => {
  const todo = buildTodo({ date: '2026-03-11', reminderEnabled: true, reminderOffsetMin: 15 });

  test('without a time reminds at 09:00, whatever its offset', () => {
    expect(listTimes(createPlan({ todos: [todo] }))).toEqual(['03-11 09:00']);
  });

  test('with a time reminds its offset earlier', () => {
    expect(listTimes(createPlan({ todos: [{ ...todo, time: '14:00' }] }))).toEqual(['03-11 13:45']);
  });

  test('that is done has no reminder', () => {
    expect(createPlan({ todos: [{ ...todo, done: true }] })).toEqual([]);
  });

  test('whose time has passed has no reminder', () => {
    expect(createPlan({ todos: [{ ...todo, date: '2026-03-10' }] })).toEqual([]);
  });
});

describe('daylight saving in New York', () => {
  const timeZone = 'America/New_York';

  test('gives a skipped 02:30 one reminder, at 03:30', () => {
    const routines = [buildRemindedRoutine({ startTime: '02:30' })];

    const plan = createPlan({ routines }, { now: '2026-03-07T12:00Z', timeZone });

    expect(listTimesFor('2026-03-08', plan)).toEqual(['03-08 07:30']);
  });

  test('gives a repeated 01:30 one reminder, the first', () => {
    const routines = [buildRemindedRoutine({ startTime: '01:30' })];

    const plan = createPlan({ routines }, { now: '2026-10-31T12:00Z', timeZone });

    expect(listTimesFor('2026-11-01', plan)).toEqual(['11-01 05:30']);
  });

  test('gives a repeated 01:30 no second reminder when the app starts between the two', () => {
    const routines = [buildRemindedRoutine({ startTime: '01:30' })];

    const plan = createPlan({ routines }, { now: '2027-11-07T06:10Z', timeZone });

    expect(listTimesFor('2027-11-07', plan)).toEqual([]);
  });
});

describe('the renewal notification', () => {
  const listRenewalTimes = (plan: PlannedNotification[]) =>
    listTimes(plan.filter(({ content }) => content.kind === 'renewal'));

  test('takes the time of the 15th reminder of the routine that runs out first', () => {
    const monthly = buildRemindedRoutine({ id: 'rent', repeatType: 'monthly', monthDay: 1 });

    const plan = createPlan({ routines: [monthly, buildRemindedRoutine()] });

    expect(listRenewalTimes(plan)).toEqual(['03-24 20:00']);
  });

  test('is left out when every remaining reminder is planned', () => {
    const plan = createPlan({ routines: [buildRemindedRoutine({ endDate: '2026-03-23' })] });

    expect(listRenewalTimes(plan)).toEqual([]);
  });

  test('follows the soonest 63 reminders of 20 daily routines when the limit is 64', () => {
    const routines = Array.from({ length: 20 }, (_, index) =>
      buildRemindedRoutine({ id: `routine-${index}`, startTime: `09:${index + 10}` }),
    );

    const plan = createPlan({ routines }, { maxPendingCount: 64 });

    expect(plan).toHaveLength(64);
    expect(listTimes(plan)[0]).toBe('03-11 09:10');
    expect(listTimes(plan)[62]).toBe('03-14 09:12');
    expect(listRenewalTimes(plan)).toEqual(['03-14 09:13']);
  });
});

test('earlier weeks do not change the plan', () => {
  const routines = [buildRemindedRoutine()];
  const records = [buildRecord({ date: '2026-02-10' }), buildRecord({ date: '2026-03-01' })];
  const todos = [buildTodo({ date: '2026-02-10', reminderEnabled: true })];

  expect(createPlan({ routines, records, todos })).toEqual(createPlan({ routines }));
});
