import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { SYNC_DELAY_MS } from '@/store/notification-watcher';
import { buildData, buildRoutine, buildTodo } from '@dev/builders';
import { createFakeServices, type FakeServices } from '@dev/fakes';
import { createFakeNotifier } from '@dev/fakes/notifier';
import { advanceTime, launchApp, press, returnToAppAt } from '@test/launch-app';

const BANNER = 'Notifications are off, so reminders won’t arrive.';
const stretch = buildRoutine({ reminderEnabled: true, startTime: '20:00' });
const routineData = buildData({ routines: [stretch] });

function waitForSync() {
  return advanceTime(2 * SYNC_DELAY_MS);
}

function createDeniedServices() {
  const services = createFakeServices();
  services.notifier.system.permission = 'denied';
  return services;
}

async function tapNextNotification({ notifier }: FakeServices) {
  await waitForSync();
  act(() => notifier.respond(notifier.listPending()[0]!, 'open'));
  await advanceTime(0);
}

describe('reminders', () => {
  test('number 14 again when the app stays open across midnight', async () => {
    const { notifier } = await launchApp({ data: routineData, now: '2026-03-10T19:59:00Z' });
    await waitForSync();

    await advanceTime(4.5 * 60 * 60_000);

    expect(notifier.listFired()).toHaveLength(1);
    expect(notifier.listPending().filter(({ owner }) => owner)).toHaveLength(14);
  });

  test('are scheduled at once when the app leaves the foreground', async () => {
    const services = createFakeServices();
    services.notifier.system.permission = 'granted';
    await launchApp({ services, data: routineData });

    await returnToAppAt('2026-03-10T10:00:00Z');

    expect(services.notifier.listPending()[0]?.title).toBe('Stretch');
  });
});

describe('a tap on a notification', () => {
  test('opens its occurrence', async () => {
    await tapNextNotification(await launchApp({ data: routineData }));

    expect(screen).toHavePathnameWithParams('/occurrence?routineId=routine&date=2026-03-10');
  });

  test('opens its todo', async () => {
    const todos = [buildTodo({ id: 'milk', date: '2026-03-11', reminderEnabled: true })];

    await tapNextNotification(await launchApp({ data: buildData({ todos }) }));

    expect(screen).toHavePathnameWithParams('/todo-editor?id=milk');
  });

  test('that launches the app opens its occurrence', async () => {
    const services = await launchApp({ data: routineData });
    await waitForSync();
    screen.unmount();
    services.notifier.respond(services.notifier.listPending()[0]!, 'open');

    await launchApp({ services });

    expect(screen).toHavePathname('/occurrence');
  });
});

test('Done on a notification shows a toast with Undo', async () => {
  const { notifier } = await launchApp({ data: routineData });
  await waitForSync();

  act(() => notifier.respond(notifier.listPending()[0]!, 'complete'));
  await waitForSync();

  expect(screen.getByText('Done: Stretch')).toBeOnTheScreen();
  expect(screen.getByLabelText('Undo')).toBeOnTheScreen();
});

describe('with notifications denied', () => {
  test('Today links to the system settings while a reminder is on', async () => {
    const services = await launchApp({ services: createDeniedServices(), data: routineData });

    await press('Open settings');

    expect(services.device.calls.openSettingsCount).toBe(1);
  });

  test('Today shows no banner while no reminder is on', async () => {
    const data = buildData({ routines: [buildRoutine()] });

    await launchApp({ services: createDeniedServices(), data });

    expect(screen.queryByText(BANNER)).toBeNull();
  });

  test('the banner goes once they are allowed in the system settings', async () => {
    const services = await launchApp({ services: createDeniedServices(), data: routineData });
    expect(screen.getByText(BANNER)).toBeOnTheScreen();
    services.notifier.system.permission = 'granted';

    await returnToAppAt('2026-03-10T10:01:00Z');

    expect(screen.queryByText(BANNER)).toBeNull();
  });

  test.each(['/routine-editor?id=routine', '/todo-editor?id=milk'])(
    '%s shows the banner while its reminder is on',
    async (path) => {
      const todos = [buildTodo({ id: 'milk', date: '2026-03-11', reminderEnabled: true })];
      const data = buildData({ routines: [stretch], todos });

      await launchApp({ services: createDeniedServices(), data, path });

      expect(screen.getByText(BANNER)).toBeOnTheScreen();
    },
  );

  test('Settings shows the banner and the status', async () => {
    await launchApp({ services: createDeniedServices(), path: '/settings' });

    expect(screen.getByText(BANNER)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notifications, Off')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('asks for the permission', async () => {
    await launchApp({ path: '/settings' });
    await press('Notifications, Not set');

    await press('Allow notifications');

    expect(
      screen.getByLabelText('Notifications, Allowed', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test('links to the exact alarm page on Android', async () => {
    const services = createFakeServices();
    services.notifier = createFakeNotifier(services.clock, 'android');
    services.notifier.system.permission = 'granted';
    await launchApp({ services, path: '/settings' });
    await press('Notifications, Allowed');

    await press(/^On-time reminders/);

    expect(services.notifier.system.exactAlarmSettingsOpenCount).toBe(1);
  });
});

describe('launcher shortcuts', () => {
  test('are in the language of the app', async () => {
    const { shortcuts } = await launchApp({ locale: { languageCodes: ['ja'] } });

    expect(shortcuts.listShortcuts().map(({ title }) => title)).toEqual([
      'ToDoを追加',
      '今日',
      '統計',
    ]);
  });

  test.each([
    ['addTodo', '/todos'],
    ['today', '/'],
    ['stats', '/stats'],
  ] as const)('%s opens %s', async (id, expectedPathname) => {
    const { shortcuts } = await launchApp({ path: '/goals' });

    act(() => shortcuts.selectShortcut(id));
    await advanceTime(0);

    expect(screen).toHavePathname(expectedPathname);
  });

  test('open their tab when they launch the app', async () => {
    const services = createFakeServices();
    services.shortcuts.selectShortcut('stats');

    await launchApp({ services });

    expect(screen).toHavePathname('/stats');
  });

  test('close the pages above the tabs', async () => {
    const { shortcuts } = await launchApp({ data: routineData });
    act(() => router.push('/goal/goal'));

    act(() => shortcuts.selectShortcut('stats'));
    await advanceTime(0);

    expect(screen).toHavePathname('/stats');
    expect(router.canDismiss()).toBe(false);
  });
});
