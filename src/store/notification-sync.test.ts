import { createEmptyData } from '@/lib/domain/app-data';
import { buildData, buildRoutine, buildTodo } from '@dev/builders';
import { createFakeServices } from '@dev/fakes';
import { createFakeNotifier } from '@dev/fakes/notifier';
import {
  enterForeground,
  launchNotifications,
  listPendingTimes,
  runCommand,
  waitForSync,
} from '@test/launch-notifications';
import { readStoredData } from '@test/stored-data';

import { openAlarmPermissionPage } from './notification-permission';
import { replaceData, saveChanges } from './save';
import { saveSettings } from './settings';

const stretch = buildRoutine({ reminderEnabled: true, startTime: '20:00' });
const milk = buildTodo({ id: 'milk', date: '2026-03-11', reminderEnabled: true });

describe('a change', () => {
  test('to done cancels the reminder of today and keeps the one of tomorrow', async () => {
    const { store, notifier } = await launchNotifications({ routines: [stretch] });

    await runCommand(store, 'complete');

    expect(listPendingTimes(notifier)[0]).toBe('03-11 20:00');
  });

  test('by Reset brings the reminder of today back', async () => {
    const { store, notifier } = await launchNotifications({ routines: [stretch] });
    await runCommand(store, 'complete');

    await runCommand(store, 'reset');

    expect(listPendingTimes(notifier)[0]).toBe('03-10 20:00');
  });

  test('to a record makes only the notifier calls that differ', async () => {
    const routines = [stretch, { ...stretch, id: 'read', title: 'Read' }];
    const { store, notifier } = await launchNotifications({ routines, todos: [milk] });
    notifier.calls.length = 0;

    await runCommand(store, 'complete');

    expect(notifier.calls).toEqual([
      { method: 'cancel', id: 'routine/routine/2026-03-10/0' },
      { method: 'schedule', id: 'routine/routine/2026-03-24/0' },
    ]);
  });

  test('is committed before the notifier is called', async () => {
    const { store, notifier } = await launchNotifications({});
    notifier.calls.length = 0;

    await store.dispatch(saveChanges(() => ({ todos: [milk] })));

    expect(notifier.calls).toEqual([]);
  });

  test('of title replaces the pending notification', async () => {
    const { store, notifier } = await launchNotifications({ todos: [milk] });

    await store.dispatch(saveChanges(() => ({ todos: [{ ...milk, title: 'Buy oat milk' }] })));
    await waitForSync();

    expect(notifier.listPending()).toMatchObject([{ title: 'Buy oat milk' }]);
  });

  test('during a slow sync is applied after it', async () => {
    const { store, notifier } = await launchNotifications({ todos: [milk] });
    const { schedule } = notifier;
    notifier.schedule = (request) =>
      new Promise((resolve) => setTimeout(() => resolve(schedule(request)), 5000));
    await store.dispatch(saveChanges(() => ({ todos: [{ ...milk, time: '12:00' }] })));
    await waitForSync();

    await store.dispatch(saveChanges(() => ({ removedTodoIds: ['milk'] })));
    await jest.advanceTimersByTimeAsync(10_000);

    expect(notifier.listPending()).toEqual([]);
  });

  test('of language rewrites the texts and the buttons', async () => {
    const { store, notifier } = await launchNotifications({ routines: [stretch] });

    await store.dispatch(saveSettings({ language: 'ko' }));
    await waitForSync();

    expect(notifier.listPending()[0]?.body).toBe('오후 8:00');
    expect(notifier.system.labels?.actions.complete).toBe('완료');
  });
});

describe('a foreground', () => {
  test('in London moves a 15:00 reminder that was set in Seoul to 15:00 in London', async () => {
    const routines = [{ ...stretch, startTime: '15:00' }];
    const { store, services, notifier } = await launchNotifications(
      { routines },
      { timeZone: 'Asia/Seoul' },
    );
    services.clock.setTimeZone('Europe/London');

    await enterForeground(store);

    expect(listPendingTimes(notifier).slice(0, 2)).toEqual(['03-10 15:00', '03-11 15:00']);
  });

  test('without a change calls no scheduling method and writes nothing', async () => {
    const { store, services, notifier } = await launchNotifications({ routines: [stretch] });
    notifier.calls.length = 0;
    services.storage.writtenKeys.length = 0;

    await enterForeground(store);

    expect(notifier.calls).toEqual([{ method: 'getPermission' }]);
    expect(services.storage.writtenKeys).toEqual([]);
  });

  test('does not cancel a notification that Android may still deliver late', async () => {
    const { store, notifier } = await launchNotifications({ routines: [stretch] });

    await enterForeground(store, '2026-03-10T20:05:00Z');

    expect(notifier.calls.map(({ method }) => method)).not.toContain('cancel');
  });

  test('after the exact alarm settings sets every alarm again', async () => {
    const { store, notifier } = await launchNotifications({ todos: [milk] });
    await store.dispatch(openAlarmPermissionPage());
    notifier.calls.length = 0;

    await enterForeground(store);

    expect(notifier.calls).toContainEqual({ method: 'schedule', id: 'todo/milk/2026-03-11/0' });
  });
});

describe('the stored list', () => {
  test('names the owner and the id at the operating system', async () => {
    const { services } = await launchNotifications({ todos: [milk] });

    const storedData = await readStoredData(services.storage);

    expect(storedData?.device.reminders.scheduled).toMatchObject([
      {
        ownerType: 'todo',
        ownerId: 'milk',
        fireAt: '2026-03-11T09:00:00.000Z',
        osNotificationId: 'todo/milk/2026-03-11/0',
      },
    ]);
  });

  test('is not trusted at launch, when the system may have dropped the alarms', async () => {
    const { services, notifier, watcher } = await launchNotifications({ todos: [milk] });
    watcher.stop();
    await notifier.cancelAll();

    await launchNotifications(undefined, { services });

    expect(listPendingTimes(notifier)).toEqual(['03-11 09:00']);
  });

  test('being emptied by a reset leaves nothing pending', async () => {
    const { store, notifier } = await launchNotifications({ routines: [stretch], todos: [milk] });

    await store.dispatch(replaceData(createEmptyData(1)));
    await waitForSync();

    expect(notifier.listPending()).toEqual([]);
  });

  test('being replaced by a restore leaves only the restored reminders', async () => {
    const { store, notifier } = await launchNotifications({ routines: [stretch] });

    await store.dispatch(replaceData(buildData({ todos: [milk] })));
    await waitForSync();

    expect(notifier.listPending()).toMatchObject([{ title: 'Buy milk' }]);
  });

  test('failing to commit is not written again until something changes', async () => {
    const { store, services } = await launchNotifications({ routines: [stretch] });
    services.storage.setFault({ callIndex: 0, kind: 'reject', isPermanent: true });

    await enterForeground(store, '2026-03-11T10:00:00Z');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(services.storage.getCallCount()).toBe(1);
  });

  test('failing to commit leaves no notification behind for a deleted todo', async () => {
    const { store, services, notifier } = await launchNotifications({ routines: [stretch] });
    await store.dispatch(saveChanges(() => ({ todos: [milk] })));
    services.storage.setFault({ callIndex: 0, kind: 'reject' });
    await waitForSync();

    await store.dispatch(saveChanges(() => ({ removedTodoIds: ['milk'] })));
    await waitForSync();

    expect(notifier.listPending().map(({ title }) => title)).not.toContain('Buy milk');
  });
});

describe('a notifier that throws', () => {
  test('does not block a save', async () => {
    const { store, notifier } = await launchNotifications({ routines: [stretch] });
    notifier.system.failingMethods = ['schedule', 'cancel'];

    expect(await runCommand(store, 'complete')).toBe(true);
  });

  test.each(['getPermission', 'configure', 'cancelAll', 'schedule'] as const)(
    'in %s is retried by the next sync',
    async (method) => {
      const services = createFakeServices();
      services.notifier.system.failingMethods = [method];
      const { store, notifier } = await launchNotifications({ todos: [milk] }, { services });
      notifier.system.failingMethods = [];

      await enterForeground(store);

      expect(listPendingTimes(notifier)).toEqual(['03-11 09:00']);
    },
  );

  test('in cancel is retried by the next sync', async () => {
    const { store, notifier } = await launchNotifications({ routines: [stretch] });
    notifier.system.failingMethods = ['cancel'];
    await runCommand(store, 'complete');
    notifier.system.failingMethods = [];

    await enterForeground(store);

    expect(listPendingTimes(notifier)[0]).toBe('03-11 20:00');
  });
});

describe('the permission', () => {
  const walk = buildRoutine({ trackingType: 'duration', targetMinutes: 30 });

  test('is not requested while nothing needs it', async () => {
    const { notifier } = await launchNotifications({ routines: [walk] });

    expect(notifier.system.permission).toBe('undetermined');
  });

  test('is requested when a timer starts', async () => {
    const { store, notifier } = await launchNotifications({ routines: [walk] });

    await runCommand(store, 'startTimer');

    expect(notifier.system.permission).toBe('granted');
  });

  test('is requested when data with reminders is restored', async () => {
    const { store, notifier } = await launchNotifications({});

    await store.dispatch(replaceData(buildData({ todos: [milk] })));
    await waitForSync();

    expect(listPendingTimes(notifier)).toEqual(['03-11 09:00']);
  });

  test('is not requested again when Android stays undetermined after a refusal', async () => {
    const services = createFakeServices();
    services.notifier.system.promptAnswer = 'denied';
    const { store, notifier } = await launchNotifications({ todos: [milk] }, { services });
    notifier.system.permission = 'undetermined';

    await enterForeground(store);

    expect(notifier.calls.filter(({ method }) => method === 'requestPermission')).toHaveLength(1);
  });

  test('granted later in the system settings schedules the reminders', async () => {
    const services = createFakeServices();
    services.notifier.system.permission = 'denied';
    const { store, notifier } = await launchNotifications({ todos: [milk] }, { services });
    notifier.system.permission = 'granted';

    await enterForeground(store);

    expect(listPendingTimes(notifier)).toEqual(['03-11 09:00']);
  });
});

test.each([
  ['ios', 64],
  ['android', 450],
] as const)('40 daily routines on %s fill its %d slots', async (platform, expectedCount) => {
  const services = createFakeServices();
  services.notifier = createFakeNotifier(services.clock, platform);
  const routines = Array.from({ length: 40 }, (_, index) => ({
    ...stretch,
    id: `routine-${index}`,
  }));

  const { notifier } = await launchNotifications({ routines }, { services });

  expect(notifier.listPending()).toHaveLength(expectedCount);
  expect(notifier.listPending().at(-1)?.title).toBe('Keep your reminders coming');
});
