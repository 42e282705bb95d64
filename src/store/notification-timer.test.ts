import type { AppData } from '@/lib/domain/app-data';
import type { ChangeContext, ChangeSet } from '@/lib/domain/change-set';
import { saveGoal } from '@/lib/domain/goal-changes';
import { runOccurrenceCommand } from '@/lib/domain/occurrence-commands';
import { deleteRoutine, pauseRoutines } from '@/lib/domain/routine-changes';
import { buildGoal, buildRecord, buildRoutine } from '@dev/builders';
import {
  enterForeground,
  launchNotifications,
  listPendingTimes,
  runCommand,
  waitForSync,
} from '@test/launch-notifications';
import { TODAY } from '@test/launch-store';

import { saveChanges } from './save';

const walk = buildRoutine({ title: 'Walk', trackingType: 'duration', targetMinutes: 30 });
const key = { routineId: 'routine', date: TODAY };

test('a timer notifies at its target while the app is closed', async () => {
  const { store, notifier, watcher } = await launchNotifications({ routines: [walk] });
  await runCommand(store, 'startTimer');

  watcher.stop();
  jest.setSystemTime(new Date('2026-03-10T10:30:01Z'));

  expect(notifier.listFired()).toMatchObject([
    { title: 'Walk', body: 'You reached 30 min. The timer runs on until you pause it.' },
  ]);
});

test('a resumed timer notifies after the remaining time', async () => {
  const records = [buildRecord({ date: TODAY, state: 'in_progress', progressMinutes: 20 })];
  const { store, notifier } = await launchNotifications({ routines: [walk], records });

  await runCommand(store, 'startTimer');

  expect(listPendingTimes(notifier)).toEqual(['03-10 10:10']);
});

test('a timer that runs past midnight keeps its notification and its occurrence', async () => {
  const { store, notifier } = await launchNotifications(
    { routines: [walk] },
    { now: '2026-03-10T23:50:00Z' },
  );
  await runCommand(store, 'startTimer');

  await enterForeground(store, '2026-03-11T00:05:00Z');

  expect(notifier.listPending()).toMatchObject([{ id: 'timer', owner: { date: '2026-03-10' } }]);
});

test('a timer that is started beyond its target does not notify', async () => {
  const records = [buildRecord({ date: TODAY, progressMinutes: 35 })];
  const { store, notifier } = await launchNotifications({ routines: [walk], records });

  await runCommand(store, 'startTimer');

  expect(notifier.listPending()).toEqual([]);
});

test('a running timer suppresses the reminder of its occurrence', async () => {
  const routines = [{ ...walk, reminderEnabled: true, startTime: '10:15' }];
  const { store, notifier } = await launchNotifications({ routines });

  await runCommand(store, 'startTimer');

  expect(listPendingTimes(notifier).slice(0, 2)).toEqual(['03-10 10:30', '03-11 10:15']);
});

test('a second timer replaces the notification of the first', async () => {
  const routines = [walk, { ...walk, id: 'read', title: 'Read' }];
  const { store, notifier } = await launchNotifications({ routines });
  await runCommand(store, 'startTimer');

  await runCommand(store, 'startTimer', 'read');

  expect(notifier.listPending()).toMatchObject([{ title: 'Read' }]);
});

test.each<[string, (data: AppData, context: ChangeContext) => ChangeSet]>([
  [
    'pausing the timer',
    (data, context) => runOccurrenceCommand(data, key, { type: 'pauseTimer' }, context),
  ],
  ['skipping', (data, context) => runOccurrenceCommand(data, key, { type: 'skip' }, context)],
  [
    'archiving the goal',
    (data, context) => saveGoal(data, 'goal', buildGoal({ archived: true }), context),
  ],
  [
    'pausing the routine',
    (data, context) => pauseRoutines(data, ['routine'], { startDate: TODAY }, context),
  ],
  [
    'deleting the routine',
    (data, context) => deleteRoutine(data, 'routine', { keepRecords: true }, context),
  ],
])('%s cancels the notification of a running timer', async (_description, createChanges) => {
  const { store, notifier } = await launchNotifications({ routines: [walk] });
  await runCommand(store, 'startTimer');

  await store.dispatch(saveChanges(createChanges));
  await waitForSync();

  expect(notifier.calls).toContainEqual({ method: 'cancel', id: 'timer' });
  expect(notifier.listPending()).toEqual([]);
});
