import { findRecord, findTodo } from '@/lib/domain/app-data';
import type { ChangeSet } from '@/lib/domain/change-set';
import type { NotificationAction } from '@/lib/domain/reminder-state';
import { deleteRoutine } from '@/lib/domain/routine-changes';
import { buildRoutine, buildTodo } from '@dev/builders';
import {
  enterForeground,
  launchNotifications,
  listPendingTimes,
  runCommand,
  waitForSync,
} from '@test/launch-notifications';

import type { AppStore } from '.';
import { saveChanges, undoLastChange } from './save';

const stretch = buildRoutine({ reminderEnabled: true, startTime: '20:00' });
const water = buildRoutine({ ...stretch, trackingType: 'count', targetCount: 8 });
const milk = buildTodo({ id: 'milk', date: '2026-03-10', time: '20:00', reminderEnabled: true });

/** Lets the 20:00 reminder of March 10 fire, and opens the app at `now`. */
async function receiveReminder(entities: ChangeSet, now = '2026-03-10T20:01:00Z') {
  const app = await launchNotifications(entities);
  await enterForeground(app.store, now);
  const [reminder] = app.notifier.listFired();

  async function pressAction(action: NotificationAction) {
    app.notifier.respond(reminder!, action);
    await waitForSync();
  }
  return { ...app, pressAction };
}

function getRecord(store: AppStore, date = '2026-03-10') {
  return findRecord(store.getState().data.records, { routineId: 'routine', date });
}

test('Done pressed on the next day completes the day of the reminder', async () => {
  const { store, pressAction } = await receiveReminder(
    { routines: [stretch] },
    '2026-03-11T08:00:00Z',
  );

  await pressAction('complete');

  expect(getRecord(store, '2026-03-10')?.state).toBe('done');
  expect(getRecord(store, '2026-03-11')).toBeUndefined();
});

test('Done completes a todo', async () => {
  const { store, pressAction } = await receiveReminder({ todos: [milk] });

  await pressAction('complete');

  expect(findTodo(store.getState().data.todos, 'milk')?.done).toBe(true);
});

test('Skip skips the occurrence', async () => {
  const { store, pressAction } = await receiveReminder({ routines: [stretch] });

  await pressAction('skip');

  expect(getRecord(store)?.state).toBe('skipped');
});

test('an action can still be undone after the sync that follows it', async () => {
  const { store, pressAction } = await receiveReminder({ routines: [stretch] });
  await pressAction('complete');

  await store.dispatch(undoLastChange());

  expect(getRecord(store)).toBeUndefined();
});

test('a +1 that is delivered twice counts once', async () => {
  const { store, pressAction } = await receiveReminder({ routines: [water] });

  await pressAction('increment');
  await pressAction('increment');

  expect(getRecord(store)?.progressCount).toBe(1);
});

test('a +1 that is delivered again at the next launch counts once', async () => {
  const { services, watcher, pressAction } = await receiveReminder({ routines: [water] });
  await pressAction('increment');
  watcher.stop();
  const { store } = await launchNotifications(undefined, { services, now: '2026-03-10T21:00:00Z' });

  await pressAction('increment');

  expect(getRecord(store)?.progressCount).toBe(1);
});

test('a +1 whose commit failed counts when it is delivered again', async () => {
  const { store, services, pressAction } = await receiveReminder({ routines: [water] });
  services.storage.setFault({ callIndex: 0, kind: 'reject' });
  await pressAction('increment');

  await pressAction('increment');

  expect(getRecord(store)?.progressCount).toBe(1);
});

test.each([true, false])(
  'an action for a routine deleted with keepRecords %s is ignored',
  async (keepRecords) => {
    const { store, pressAction } = await receiveReminder({ routines: [stretch] });
    await store.dispatch(
      saveChanges((data, context) => deleteRoutine(data, 'routine', { keepRecords }, context)),
    );

    await pressAction('complete');

    expect(getRecord(store)).toBeUndefined();
    expect(store.getState().toast).toBeNull();
  },
);

describe('a snooze', () => {
  test('reminds again after 10 minutes, with the same text and buttons', async () => {
    const { notifier, pressAction } = await receiveReminder({ todos: [milk] });

    await pressAction('snooze');

    expect(listPendingTimes(notifier)).toEqual(['03-10 20:11']);
    expect(notifier.listPending()).toMatchObject([
      { title: 'Buy milk', body: '8:00 PM', actions: ['complete', 'snooze'] },
    ]);
  });

  test('survives a restart', async () => {
    const { services, notifier, watcher, pressAction } = await receiveReminder({ todos: [milk] });
    await pressAction('snooze');
    watcher.stop();

    await launchNotifications(undefined, { services, now: '2026-03-10T20:05:00Z' });

    expect(listPendingTimes(notifier)).toEqual(['03-10 20:11']);
  });

  test('runs past midnight for the occurrence of the day before', async () => {
    const { store, notifier, pressAction } = await receiveReminder(
      { routines: [stretch] },
      '2026-03-10T23:55:00Z',
    );
    await pressAction('snooze');

    await enterForeground(store, '2026-03-11T00:01:00Z');

    expect(listPendingTimes(notifier)[0]).toBe('03-11 00:05');
    expect(notifier.listPending()[0]?.owner?.date).toBe('2026-03-10');
  });

  test('is cancelled when its occurrence is completed', async () => {
    const { store, notifier, pressAction } = await receiveReminder({ routines: [stretch] });
    await pressAction('snooze');

    await runCommand(store, 'complete');

    expect(listPendingTimes(notifier)[0]).toBe('03-11 20:00');
  });

  test('is cancelled when its todo moves to another day', async () => {
    const { store, notifier, pressAction } = await receiveReminder({ todos: [milk] });
    await pressAction('snooze');

    await store.dispatch(saveChanges(() => ({ todos: [{ ...milk, date: '2026-03-12' }] })));
    await waitForSync();

    expect(listPendingTimes(notifier)).toEqual(['03-12 20:00']);
  });
});
