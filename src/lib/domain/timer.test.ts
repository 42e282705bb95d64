import { buildRoutine } from '@dev/builders';
import { createDomainDriver } from '@test/domain-driver';

import { deleteRoutine, pauseRoutines } from './routine-changes';
import { findRunningRecord } from './timer';

const TODAY = '2026-03-10';

type Driver = ReturnType<typeof createDomainDriver>;

function startTimerAt(dateTime: string, targetMinutes = 30): Driver {
  const routines = ['routine', 'other'].map((id) =>
    buildRoutine({ id, trackingType: 'duration', targetMinutes }),
  );
  const app = createDomainDriver({ routines });
  app.run(dateTime, { type: 'startTimer' });
  return app;
}

test('a timer paused after its target is completed at the instant of the target', () => {
  const app = startTimerAt('2026-03-10T10:00');

  app.run('2026-03-10T10:50', { type: 'pauseTimer' });

  expect(app.getOccurrenceOn(TODAY).record).toMatchObject({
    state: 'done',
    progressMinutes: 50,
    completedAt: '2026-03-10T10:30:00.000Z',
  });
});

test('time after midnight belongs to the day on which the timer started', () => {
  const app = startTimerAt('2026-03-10T23:50', 60);

  app.run('2026-03-11T00:20', { type: 'pauseTimer' }, { date: TODAY });

  expect(app.getOccurrenceOn(TODAY).record?.progressMinutes).toBe(30);
  expect(app.getOccurrenceOn('2026-03-11').record).toBeUndefined();
});

test('a clock moved back never lowers the stored progress', () => {
  const app = startTimerAt('2026-03-10T10:00');
  app.run('2026-03-10T10:10', { type: 'pauseTimer' });
  app.run('2026-03-10T11:00', { type: 'startTimer' });

  app.run('2026-03-10T09:00', { type: 'pauseTimer' });

  expect(app.getOccurrenceOn(TODAY).record?.progressMinutes).toBe(10);
});

test('three runs of 40 seconds make 2 minutes', () => {
  const app = startTimerAt('2026-03-10T10:00:00');

  app.run('2026-03-10T10:00:40', { type: 'pauseTimer' });
  for (const minute of ['10:05', '10:09']) {
    app.run(`2026-03-10T${minute}:00`, { type: 'startTimer' });
    app.run(`2026-03-10T${minute}:40`, { type: 'pauseTimer' });
  }

  expect(app.getOccurrenceOn(TODAY).record?.progressMinutes).toBe(2);
});

test.each<[string, (app: Driver, now: string) => void]>([
  ['skipping', (app, now) => app.run(now, { type: 'skip' })],
  ['archiving', (app, now) => app.setArchived(now, true)],
  [
    'pausing',
    (app, now) =>
      app.apply(now, (data, context) =>
        pauseRoutines(data, ['routine'], { startDate: TODAY }, context),
      ),
  ],
  [
    'deleting',
    (app, now) =>
      app.apply(now, (data, context) =>
        deleteRoutine(data, 'routine', { keepRecords: true }, context),
      ),
  ],
])('%s stops a running timer and keeps its time', (_name, runAction) => {
  const app = startTimerAt('2026-03-10T10:00');

  runAction(app, '2026-03-10T10:10');

  expect(app.getOccurrenceOn(TODAY).record).toMatchObject({
    timerStartedAt: undefined,
    progressMinutes: 10,
  });
});

test('starting a second timer pauses the first, which keeps its time', () => {
  const app = startTimerAt('2026-03-10T10:00');

  app.run('2026-03-10T10:12', { type: 'startTimer' }, { routineId: 'other' });

  expect(findRunningRecord(app.getData().records)?.routineId).toBe('other');
  expect(app.getOccurrenceOn(TODAY).record?.progressMinutes).toBe(12);
});

test('a new target keeps the timer running with its time', () => {
  const app = startTimerAt('2026-03-10T10:00');

  app.edit('2026-03-10T10:10', { targetMinutes: 45 });
  app.run('2026-03-10T10:15', { type: 'pauseTimer' });

  expect(app.getOccurrenceOn(TODAY).record?.progressMinutes).toBe(15);
});

test('a past day starts no timer', () => {
  const app = startTimerAt('2026-03-10T10:00');

  app.run('2026-03-10T10:05', { type: 'startTimer' }, { routineId: 'other', date: '2026-03-09' });

  expect(app.getOccurrenceOn('2026-03-09', 'other').record).toBeUndefined();
});
