import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { POINTER_KEY } from '@/lib/storage/stored-format';
import { buildData, buildRecord, buildRoutine, buildTodo } from '@dev/builders';

import { chooseBackupFile } from '../choose-backup-file';
import {
  expect,
  getControl,
  getText,
  openApp,
  test,
  TODAY,
  writeStorageEntries,
} from '../fixtures';

const data = buildData({
  routines: [buildRoutine({ id: 'water', title: '물 마시기 💧' }), buildRoutine({ id: 'stretch' })],
  records: [buildRecord({ routineId: 'water', date: TODAY })],
  todos: ['Buy milk', 'Call bank', 'Pay rent'].map((title) => buildTodo({ title, date: TODAY })),
});

/** Leaves out `exportedAt`, so that two exports of the same data are equal. */
async function exportBackup(page: Page) {
  const downloadEvent = page.waitForEvent('download');
  await getControl(page, 'Export backup').click();
  const text = await readFile(await (await downloadEvent).path(), 'utf8');
  return { text, content: { ...JSON.parse(text), exportedAt: undefined } };
}

test('an export returns all data after a reset', async ({ page }) => {
  await openApp(page, { data, path: '/settings' });
  const { text, content } = await exportBackup(page);

  await getControl(page, 'Reset all data').click();
  await getControl(page, 'Type RESET to confirm').fill('RESET');
  await getControl(page, 'Delete everything').click();
  await chooseBackupFile(getControl(page, 'Import backup'), text);
  await expect(getControl(page, 'Todos: 0 now, 3 in the backup')).toBeVisible();
  await getControl(page, 'Replace').click();
  await expect(getText(page, 'Backup restored')).toBeVisible();
  await page.reload();

  expect((await exportBackup(page)).content).toEqual(content);
});

test('a renamed text file is refused and changes nothing', async ({ page }) => {
  await openApp(page, { data, path: '/settings' });
  const { content } = await exportBackup(page);

  await chooseBackupFile(getControl(page, 'Import backup'), 'Shopping list');
  await expect(getText(page, "This backup can't be read")).toBeVisible();
  await page.reload();

  expect((await exportBackup(page)).content).toEqual(content);
});

test('damaged storage is recovered from the daily snapshot', async ({ page }) => {
  await openApp(page, { data, path: '/settings' });
  const { content } = await exportBackup(page);
  await page.clock.fastForward(5000);
  await expect(getControl(page, 'Automatic backups, Today')).toBeVisible();
  await writeStorageEntries(page, [[POINTER_KEY, '{']]);

  await page.goto('/settings');
  await getControl(page, /^Today, .*3\stodos$/).click();
  await getControl(page, 'Replace').click();

  expect((await exportBackup(page)).content).toEqual(content);
});
