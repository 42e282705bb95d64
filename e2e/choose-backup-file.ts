import type { Locator } from '@playwright/test';

/** Clicks `control`, and answers its file chooser with a `.routy` file that holds `text`. */
export async function chooseBackupFile(control: Locator, text: string) {
  const chooserEvent = control.page().waitForEvent('filechooser');
  await control.click();
  const file = { name: 'backup.routy', mimeType: 'application/octet-stream' };
  await (await chooserEvent).setFiles({ ...file, buffer: Buffer.from(text) });
}
