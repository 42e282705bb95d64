import { buildData, buildRoutine } from '@dev/builders';

import { expect, getControl, getText, openApp, test } from '../fixtures';

const data = buildData({ routines: [buildRoutine({ reminderEnabled: true, startTime: '10:00' })] });

test('Done on a reminder completes its routine', async ({ page }) => {
  await openApp(page, { data });
  await getControl(page, 'Settings').waitFor();
  await page.clock.runFor(1000);
  await page.clock.fastForward('20:00');

  await page.getByRole('complementary').getByRole('button', { name: 'Done' }).click();

  await expect(getText(page, 'Done: Stretch')).toBeVisible();
});

test('Settings says that reminders cannot arrive while notifications are denied', async ({
  page,
}) => {
  await openApp(page, { data, path: '/settings?notifications=denied' });

  await expect(getText(page, 'Notifications are off, so reminders won’t arrive.')).toBeVisible();
  await expect(getControl(page, 'Notifications, Off')).toBeVisible();
});
