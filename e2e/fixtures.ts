import { test as base, expect, type Locator, type Page } from '@playwright/test';

import type { AppData } from '@/lib/domain/app-data';
import { createFakeStorage } from '@dev/fakes/storage';
import { writeStoredData } from '@test/stored-data';

export { expect };

/** A Thursday. */
export const TODAY = '2027-01-14';

/** Every browser test fails on an uncaught error or on a request that leaves the preview server. */
export const test = base.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        problems.push(`Outside request: ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Writes raw keys into the preview's IndexedDB store, before the app starts. */
export async function writeStorageEntries(page: Page, entries: [string, string][]) {
  // Any static file gives the page the preview's origin without starting the app.
  await page.goto('/metadata.json');
  await page.evaluate(async (serializedEntries) => {
    const request = indexedDB.open('keyval-store');
    request.onupgradeneeded = () => request.result.createObjectStore('keyval');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction('keyval', 'readwrite');
    for (const [key, value] of JSON.parse(serializedEntries)) {
      transaction.objectStore('keyval').put(value, key);
    }
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, JSON.stringify(entries));
}

export async function storeData(page: Page, data: AppData) {
  const storage = createFakeStorage();
  await writeStoredData(storage, data);
  await writeStorageEntries(page, [...storage.values]);
}

type OpenOptions = { data?: AppData; path?: string; now?: string };

/** Opens the preview with a clock that runs on from `now`. */
export async function openApp(page: Page, options: OpenOptions = {}) {
  await page.clock.install({ time: new Date(options.now ?? `${TODAY}T09:41:00Z`) });
  if (options.data) await storeData(page, options.data);
  await page.goto(options.path ?? '/');
}

/** Leaves out the pages behind the current one. */
function keepReachable(page: Page, locator: Locator): Locator {
  return locator.and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
}

export function getControl(page: Page, label: string | RegExp): Locator {
  return keepReachable(page, page.getByLabel(label, { exact: true }));
}

export function getText(page: Page, text: string | RegExp): Locator {
  return keepReachable(page, page.getByText(text, { exact: true }));
}
