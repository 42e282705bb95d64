import type { Page } from '@playwright/test';

import { zipContents, type ArchiveContents } from '@test/loop-archives';

import { getControl } from './fixtures';

export async function chooseLoopFile(page: Page, buttonLabel: string, contents: ArchiveContents) {
  const fileChooser = page.waitForEvent('filechooser');
  await getControl(page, buttonLabel).click();
  const buffer = Buffer.from(zipContents(contents));
  const file = { name: 'Loop Habits CSV 2027-01-14.zip', mimeType: 'application/zip', buffer };
  await (await fileChooser).setFiles(file);
}
