import type { Locator, Page } from '@playwright/test';

import { buildData, buildGoal, buildRoutine } from '@dev/builders';

import { expect, getControl, getText, openApp, test } from '../fixtures';

async function swipeLeft(page: Page, row: Locator) {
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 10, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test('a new goal shows one card with 0 routines', async ({ page }) => {
  await openApp(page, { path: '/goals' });

  await getControl(page, 'Add goal').click();
  await getControl(page, 'Title').fill('Health');
  await getControl(page, 'Save').click();

  await expect(getControl(page, /^Health.*0 routines/)).toHaveCount(1);
});

test('a new duration routine waits on Today', async ({ page }) => {
  await openApp(page, { data: buildData({ goals: [buildGoal()] }) });

  await getControl(page, 'Add routine').click();
  await getControl(page, 'Title').fill('Walk');
  await getControl(page, 'Duration').click();
  await getControl(page, 'Save').click();

  await expect(getControl(page, 'Walk, 0/30 min, Waiting')).toBeVisible();
});

test('a timer has run on when the app is opened again after 2 minutes', async ({ page }) => {
  const walk = buildRoutine({ title: 'Walk', trackingType: 'duration', targetMinutes: 30 });
  await openApp(page, { data: buildData({ routines: [walk] }) });
  await getControl(page, /^Walk,/).click();
  await expect(getText(page, /^0m [1-9]s$/)).toBeVisible();

  await page.clock.fastForward('02:00');
  await page.reload();

  await expect(getControl(page, 'Walk, 2/30 min, In progress')).toBeVisible();
});

test('a count beyond its target stays done', async ({ page }) => {
  const water = buildRoutine({ title: 'Water', trackingType: 'count', targetCount: 8 });
  await openApp(page, { data: buildData({ routines: [water] }) });

  await getControl(page, /^Water,/).click({ clickCount: 9 });

  await expect(getControl(page, 'Water, 9/8, Done')).toBeVisible();
});

test('a Monday and Wednesday routine is absent on Tuesday', async ({ page }) => {
  const routine = buildRoutine({ repeatType: 'weekdays', weekdays: [1, 3] });
  await openApp(page, { data: buildData({ routines: [routine] }) });
  await getControl(page, /^Monday, January 11/).click();
  await expect(getText(page, 'Stretch')).toBeVisible();

  await getControl(page, 'Next day').click();

  await expect(getText(page, 'No routines on this day')).toBeVisible();
});

test('a swipe offers Skip', async ({ page }) => {
  await openApp(page, { data: buildData({ routines: [buildRoutine()] }) });

  await swipeLeft(page, getControl(page, /^Stretch,/));
  await getControl(page, 'Skip').click();

  await expect(getControl(page, 'Stretch, Skipped')).toBeVisible();
});

test('Japanese applies to the tabs and empty states without a reload', async ({ page }) => {
  await openApp(page, { path: '/settings' });

  await getControl(page, /^Language/).click();
  await getControl(page, '日本語').click();
  await getControl(page, '今日').click();

  await expect(getText(page, '今日のルーティンはありません')).toBeVisible();
});

test('the sample query loads months of data', async ({ page }) => {
  await openApp(page, { path: '/?data=sample' });

  await expect(getControl(page, /^Morning stretch,/)).toBeVisible();
});
