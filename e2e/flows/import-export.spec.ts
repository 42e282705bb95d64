import { readFile } from 'node:fs/promises';

import { buildData, buildTodo } from '@dev/builders';
import { readLoopFixture } from '@test/loop-archives';

import { chooseLoopFile } from '../choose-loop-file';
import { expect, getControl, getText, openApp, test, TODAY } from '../fixtures';

test('habits imported from Loop are on Today after a restart', async ({ page }) => {
  await openApp(page, { path: '/loop-import' });

  await chooseLoopFile(page, 'Choose file', readLoopFixture('2.3.1'));
  await getControl(page, 'Import').click();
  await getControl(page, 'Go to Today').click();
  await expect(page).toHaveURL('/');
  await page.reload();

  await expect(getText(page, '물 마시기')).toBeVisible();
});

test('the exported todos are UTF-8 with a byte order mark', async ({ page }) => {
  const data = buildData({ todos: [buildTodo({ title: '우유 사기', date: TODAY })] });
  await openApp(page, { data, path: '/csv-export' });

  const download = page.waitForEvent('download');
  await getControl(page, 'Export todos').click();

  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toMatch(/^\uFEFFDate,.*\r\n2027-01-14,,우유 사기,Open/);
});
