import type { Page } from '@playwright/test';

import { shiftDate } from '@/lib/domain/dates';
import { POINTER_KEY } from '@/lib/storage/stored-format';
import { buildData, buildRoutine } from '@dev/builders';
import { createSampleData } from '@dev/sample-data';
import { createBackupText } from '@test/backup-files';

import { chooseBackupFile } from '../choose-backup-file';
import { getControl, TODAY, writeStorageEntries } from '../fixtures';
import { defineScene } from './scene';

const BACKUP_TEXT = createBackupText(
  createSampleData(shiftDate(TODAY, -9), 'en'),
  `${shiftDate(TODAY, -9)}T21:15:00Z`,
);
const INVALID_TEXT = createBackupText(
  buildData({ routines: [buildRoutine({ trackingType: 'duration', targetMinutes: 2000 })] }),
);

/** Lets the app make its daily snapshot on three days in a row. */
async function makeDailySnapshots(page: Page) {
  for (const dayCount of [0, 1, 2]) {
    await page.clock.setSystemTime(`${shiftDate(TODAY, dayCount)}T09:41:00Z`);
    await page.goto('/automatic-backups');
    await page.getByRole('button').first().waitFor();
    await page.clock.fastForward(5000);
    await getControl(page, / · /).nth(dayCount).waitFor();
  }
}

async function reloadWithPointer(page: Page, pointer: string) {
  await writeStorageEntries(page, [[POINTER_KEY, pointer]]);
  await page.goto('/');
  await page.getByRole('button').first().waitFor();
}

defineScene('settings', { path: '/settings', height: 1100 });
defineScene('settings-language', {
  path: '/settings',
  prepare: ({ page, t }) => getControl(page, new RegExp(`^${t('settings.language')}, `)).click(),
});
defineScene('restore-checking', {
  path: '/settings',
  async prepare({ page, t }) {
    // A read that never finishes holds the sheet in its first step.
    await page.evaluate(() => void (File.prototype.arrayBuffer = () => new Promise(() => {})));
    await chooseBackupFile(getControl(page, t('backup.restore.title')), BACKUP_TEXT);
  },
});
defineScene('restore-preview', {
  path: '/settings',
  prepare: ({ page, t }) =>
    chooseBackupFile(getControl(page, t('backup.restore.title')), BACKUP_TEXT),
});
defineScene('restore-refused', {
  path: '/settings',
  prepare: ({ page, t }) =>
    chooseBackupFile(getControl(page, t('backup.restore.title')), INVALID_TEXT),
});
defineScene('automatic-backups', { prepare: ({ page }) => makeDailySnapshots(page) });
defineScene('automatic-backups-empty', { path: '/automatic-backups', createData: () => undefined });
defineScene('reset', { path: '/reset' });
defineScene('about', { path: '/about' });
defineScene('licenses', { path: '/licenses' });
defineScene('license-text', {
  path: '/licenses',
  prepare: ({ page }) => getControl(page, '@expo/vector-icons, MIT').click(),
});
defineScene('recovery', {
  async prepare({ page }) {
    await makeDailySnapshots(page);
    await reloadWithPointer(page, '{');
  },
});
defineScene('recovery-newer-version', {
  prepare: ({ page }) => reloadWithPointer(page, '{"schemaVersion":2}'),
});
