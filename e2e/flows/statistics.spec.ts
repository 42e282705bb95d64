import { buildData, buildGoal, buildRecord, buildRoutine } from '@dev/builders';

import { expect, getControl, getText, openApp, test, TODAY } from '../fixtures';

test('one skipped and one completed routine show 100% with 1 skipped for the day', async ({
  page,
}) => {
  const routines = [
    buildRoutine({ id: 'stretch', title: 'Stretch', startDate: TODAY }),
    buildRoutine({ id: 'read', title: 'Read', startDate: TODAY }),
  ];
  await openApp(page, { data: buildData({ routines }) });

  await getControl(page, /^Stretch,/).click();
  await getControl(page, 'Details of Read').click();
  await getControl(page, 'Skip').click();
  await getControl(page, 'Close').click();
  await getControl(page, 'Stats').click();
  await getControl(page, 'Day').click();

  await expect(getText(page, '100%').first()).toBeVisible();
  await expect(getText(page, '1 skipped')).toBeVisible();
});

test('a tap in the middle of the week chart opens Thursday', async ({ page }) => {
  await openApp(page, { data: buildData({ routines: [buildRoutine()] }), path: '/stats' });

  await getControl(page, 'Previous week').click();
  await getControl(page, 'Completion chart').click();

  await expect(getText(page, 'Thursday, January 7')).toBeVisible();
});

test('the heatmap scrolls back to the first month, which opens as a calendar', async ({ page }) => {
  const data = buildData({
    routines: [buildRoutine({ startDate: '2025-03-10' })],
    records: [buildRecord({ date: '2025-03-10' })],
  });
  await openApp(page, { data, path: '/routine/routine' });
  const firstMonth = getControl(page, /^March 2025,/);

  await getControl(page, /^December 2026,/).hover();
  await expect(async () => {
    await page.mouse.wheel(-400, 0);
    await expect(firstMonth).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await firstMonth.click();

  await expect(getControl(page, 'Monday, March 10, Done')).toBeVisible();
});

test('a goal that is held and dragged down changes position', async ({ page }) => {
  const goals = [buildGoal(), buildGoal({ id: 'home', title: 'Home', sortIndex: 1 })];
  await openApp(page, { data: buildData({ goals }), path: '/goals' });

  await getControl(page, /^Health,/).hover();
  await page.mouse.down();
  await page.waitForTimeout(600);
  await page.mouse.move(195, 320, { steps: 20 });
  await page.mouse.up();

  await expect(getText(page, /^(Health|Home)$/)).toHaveText(['Home', 'Health']);
});
