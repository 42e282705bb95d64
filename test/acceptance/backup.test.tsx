import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import fc from 'fast-check';

import { redirectSystemPath } from '@/app/+native-intent';
import { i18n } from '@/i18n';
import { POINTER_KEY } from '@/lib/storage/stored-format';
import { SYNC_DELAY_MS } from '@/store/notification-watcher';
import { buildData, buildGoal, buildRecord, buildRoutine, buildTodo } from '@dev/builders';
import { createFakeServices, type FakeServices } from '@dev/fakes';
import { createBackupText } from '@test/backup-files';
import { combineAcceptedMutations, mutationArbitrary } from '@test/backup-mutations';
import {
  advanceTime,
  launchApp,
  press,
  pressAlertButton,
  relaunchApp,
  returnToAppAt,
  typeText,
} from '@test/launch-app';
import { readStoredData } from '@test/stored-data';

const SNAPSHOT_DELAY_MS = 5000;

const data = buildData({
  routines: [buildRoutine({ id: 'water', title: '물 마시기 💧' }), buildRoutine({ id: 'stretch' })],
  records: [buildRecord({ routineId: 'water', date: '2026-03-09' })],
  todos: ['Buy milk', 'Call bank', 'Pay rent'].map((title) =>
    buildTodo({ title, date: '2026-03-10' }),
  ),
});
const otherData = buildData({ goals: [buildGoal({ title: 'Other' })] });
const reminderData = buildData({
  todos: [buildTodo({ date: '2026-03-11', reminderEnabled: true })],
});

function launchSettings() {
  return launchApp({ data, path: '/settings' });
}

async function expectStoredEntities({ storage }: FakeServices, expected: typeof data) {
  const storedData = await readStoredData(storage);
  expect(storedData).toEqual({ ...expected, device: storedData?.device });
}

async function importText({ files }: FakeServices, text: string, name = 'backup.routy') {
  files.setPickedFile(name, text);
  await press('Import backup');
}

/** The permission prompt of one sync starts a second one. */
function waitForNotificationSync() {
  return advanceTime(2 * SYNC_DELAY_MS);
}

async function resetAllData() {
  await press('Reset all data');
  await typeText('Type RESET to confirm', 'RESET');
  await press('Delete everything');
}

describe('general settings', () => {
  test.each([
    ['Language, System', '日本語', { language: 'ja' }],
    ['Appearance, System', 'Dark', { appearance: 'dark' }],
    ['Week starts on, Monday', 'Sunday', { weekStart: 0 }],
  ])('the row "%s" stores the option "%s"', async (rowLabel, optionLabel, expected) => {
    const { storage } = await launchSettings();

    await press(rowLabel);
    await press(optionLabel);

    expect((await readStoredData(storage))?.settings).toMatchObject(expected);
  });

  test('the calendar import is hidden on an unsupported device', async () => {
    const services = createFakeServices();
    services.calendar.isSupported = false;

    await launchApp({ services, path: '/settings' });

    expect(screen.queryByText('Import from Calendar')).not.toBeOnTheScreen();
  });

  test('About leads to the licence of a bundled library', async () => {
    await launchSettings();

    await press('About Dayleaf');
    await press('Open-source licenses');
    await press('@expo/vector-icons, MIT');

    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('shares a dated file and claims no saved copy', async () => {
    const services = await launchSettings();

    await press('Export backup');
    await pressAlertButton(services, 'Share');

    expect(services.files.sharedFiles).toMatchObject([{ name: 'dayleaf-2026-03-10.routy' }]);
    expect(screen.queryByText(/saved/i)).not.toBeOnTheScreen();
  });

  test('opens the share sheet at once on a device without external storage', async () => {
    const services = createFakeServices();
    services.files.externalStorage = undefined;
    await launchApp({ services, data, path: '/settings' });

    await press('Export backup');

    expect(services.files.sharedFiles).toHaveLength(1);
  });

  test('saves to a picked directory', async () => {
    const services = await launchSettings();
    services.files.setPickedDirectory({ uri: 'content://backups', name: 'Backups' });

    await press('Export backup');
    await pressAlertButton(services, 'Save to a folder');

    expect(screen.getByText('Saved to “Backups”')).toBeOnTheScreen();
    expect([...services.files.externalTexts.values()]).toEqual([createBackupText(data)]);
  });

  test('is no longer suggested once it was made', async () => {
    const services = await launchSettings();

    await press('Export now');
    await pressAlertButton(services, 'Share');

    expect(screen.queryByLabelText('Export now')).not.toBeOnTheScreen();
  });

  test('says so when it fails', async () => {
    const services = await launchSettings();
    services.files.failingCalls.add('share');

    await press('Export backup');
    await pressAlertButton(services, 'Share');

    expect(screen.getByText(/Couldn’t export the backup/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  test('returns all data after an export and a reset', async () => {
    const services = await launchSettings();
    await press('Export backup');
    await pressAlertButton(services, 'Share');
    await resetAllData();
    await expectStoredEntities(services, buildData());

    await importText(services, services.files.sharedFiles[0]!.text);
    await press('Replace');

    await expectStoredEntities(services, data);
  });

  test('previews the counts of a renamed file beside the current ones', async () => {
    const services = await launchSettings();

    await importText(services, createBackupText(otherData), 'backup.json');

    expect(screen.getByLabelText('Todos: 3 now, 0 in the backup')).toBeOnTheScreen();
  });

  test('changes nothing when it is cancelled', async () => {
    const services = await launchSettings();

    await importText(services, createBackupText(otherData));
    await press('Cancel');

    await expectStoredEntities(services, data);
  });

  test('refuses a renamed text file and changes nothing', async () => {
    const services = await launchSettings();

    await importText(services, 'Shopping list');

    expect(screen.getByText("This backup can't be read")).toBeOnTheScreen();
    await expectStoredEntities(services, data);
  });

  test('names a file that cannot be opened', async () => {
    const services = await launchSettings();
    services.files.failingCalls.add('read');

    await importText(services, createBackupText(otherData));

    expect(screen.getByText(/The file couldn’t be opened/)).toBeOnTheScreen();
  });

  test('shows a failed write in the preview', async () => {
    const services = await launchSettings();
    await importText(services, createBackupText(otherData));
    services.storage.setFault({ callIndex: 0, kind: 'reject' });

    await press('Replace');

    expect(screen.getByText(/Couldn’t save, so nothing was changed/)).toBeOnTheScreen();
  });

  test('switches to the language of the backup', async () => {
    const services = await launchSettings();
    const settings = { ...data.settings, language: 'ko' } as const;

    await importText(services, createBackupText({ ...data, settings }));
    await press('Replace');

    expect(screen.getByLabelText('백업 가져오기')).toBeOnTheScreen();
  });

  test('asks for permission and schedules the reminders of the backup', async () => {
    const services = await launchSettings();

    await importText(services, createBackupText(reminderData));
    await press('Replace');
    await waitForNotificationSync();

    expect(services.notifier.listPending()).toMatchObject([{ owner: { date: '2026-03-11' } }]);
  });

  test('restores a file that another app opened', async () => {
    const services = createFakeServices();
    const uri = 'content://documents/primary%3ADownload%2Fbackup.routy';
    services.files.externalTexts.set(uri, createBackupText(otherData));
    await launchApp({ services, data, path: redirectSystemPath({ path: uri }) });

    await press('Replace');

    expect(screen).toHavePathname('/');
    await expectStoredEntities(services, otherData);
  });
});

describe('automatic backups', () => {
  test('undo a wrong Replace', async () => {
    const services = await launchSettings();
    await importText(services, createBackupText(otherData));
    await press('Replace');

    await press('Automatic backups, Today');
    await press(/^Today, 10:00 AM, 1\sgoal · 2\sroutines · 1\srecord · 3\stodos$/);
    await press('Replace');

    await expectStoredEntities(services, data);
  });

  test('wait until after the launch', async () => {
    const { files } = await launchSettings();
    expect(files.snapshotTexts.size).toBe(0);

    await advanceTime(SNAPSHOT_DELAY_MS);

    expect(screen.getByLabelText('Automatic backups, Today')).toBeOnTheScreen();
  });

  test('are made again when the app returns on the next day', async () => {
    const { files } = await launchSettings();
    await advanceTime(SNAPSHOT_DELAY_MS);

    await returnToAppAt('2026-03-11T08:00:00Z');
    await advanceTime(SNAPSHOT_DELAY_MS);

    expect(files.snapshotTexts.size).toBe(2);
  });

  test('ask for another directory when the daily copy fails', async () => {
    const { files } = await launchApp({ data, path: '/automatic-backups' });
    files.setPickedDirectory({ uri: 'content://backups', name: 'Backups' });
    files.failingCalls.add('writeExternal');

    await press('Daily copy to a folder');

    expect(screen.getByLabelText('Choose a folder')).toBeOnTheScreen();
  });
});

test('a reset stays disabled until RESET is typed', async () => {
  await launchApp({ data, path: '/reset' });

  await typeText('Type RESET to confirm', 'RESE');

  expect(screen.getByLabelText('Delete everything')).toBeDisabled();
});

test('a reset cancels the pending notifications', async () => {
  const services = createFakeServices();
  services.notifier.system.permission = 'granted';
  await launchApp({ services, data: reminderData, path: '/settings' });
  await waitForNotificationSync();
  expect(services.notifier.listPending()).toHaveLength(1);

  await resetAllData();
  await waitForNotificationSync();

  expect(services.notifier.listPending()).toEqual([]);
});

describe('recovery', () => {
  async function relaunchWithPointer(pointer: string) {
    const services = await launchSettings();
    await advanceTime(SNAPSHOT_DELAY_MS);
    const validPointer = services.storage.values.get(POINTER_KEY)!;
    services.storage.values.set(POINTER_KEY, pointer);
    services.storage.setFault(undefined);
    await relaunchApp(services);
    return { services, validPointer };
  }

  test('opens for unreadable data and writes nothing', async () => {
    const { services } = await relaunchWithPointer('{');

    await advanceTime(SNAPSHOT_DELAY_MS);

    expect(screen.getByText('Your data can’t be opened')).toBeOnTheScreen();
    expect(services.storage.getCallCount()).toBe(0);
  });

  test('asks for an update when a newer version wrote the data', async () => {
    await relaunchWithPointer('{"schemaVersion":2}');

    expect(screen.getByText('Dayleaf needs an update')).toBeOnTheScreen();
  });

  test('ends when another try can read the data', async () => {
    const { services, validPointer } = await relaunchWithPointer('{');
    services.storage.values.set(POINTER_KEY, validPointer);

    await press('Try again');

    expect(screen.getByLabelText('Settings')).toBeOnTheScreen();
  });

  test('restores an automatic backup', async () => {
    const { services } = await relaunchWithPointer('{');

    await press(/^Today, 10:00 AM/);
    await press('Replace');

    expect(screen.getByLabelText('Settings')).toBeOnTheScreen();
    await expectStoredEntities(services, data);
  });

  test('starts empty after a confirmation', async () => {
    const { services } = await relaunchWithPointer('{');

    await press('Start empty');
    await pressAlertButton(services, 'Start empty');

    await expectStoredEntities(services, buildData());
  });
});

test.each([1, 2, 3])('every screen renders a file with the mutations of seed %i', async (seed) => {
  const mutatedData = combineAcceptedMutations(
    fc.sample(mutationArbitrary, { seed, numRuns: 400 }),
  );
  await launchApp({ data: mutatedData });
  const paths = [
    ...['/goals', '/todos', '/stats', '/settings'],
    ...mutatedData.goals.map(({ id }) => `/goal/${id}`),
    ...mutatedData.routines.map(({ id }) => `/routine/${id}`),
    '/occurrence?routineId=walk&date=2026-03-10',
    '/routine-editor?id=walk',
    '/goal-editor?id=health',
    '/todo-editor?id=dentist',
  ];

  for (const path of paths) {
    act(() => router.replace(path));
    await advanceTime(0);

    // A render error replaces the navigator with the crash screen.
    expect(screen.queryByText(i18n.t('common.crash.title'))).not.toBeOnTheScreen();
  }
});
