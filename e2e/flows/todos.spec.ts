import type { Page } from '@playwright/test';

import { buildData, buildTodo } from '@dev/builders';

import { expect, getControl, getText, openApp, test, TODAY } from '../fixtures';

/** Longer than the delay after which a held row follows the pointer. */
const LONG_PRESS_MS = 700;

async function expectTitles(page: Page, expectedTitles: string[]) {
  const listTitlesFromTop = () =>
    page
      .getByRole('checkbox')
      .evaluateAll((checkboxes) =>
        checkboxes
          .sort(
            (first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y,
          )
          .map((checkbox) => checkbox.ariaLabel),
      );
  await expect.poll(listTitlesFromTop).toEqual(expectedTitles);
}

async function getRowCenter(page: Page, title: string) {
  const box = (await getControl(page, `Edit ${title}`).boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function dragRow(page: Page, title: string, offsetY: number) {
  const { x, y } = await getRowCenter(page, title);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(x, y + offsetY, { steps: 12 });
  await page.mouse.up();
}

/** Playwright has no touch swipe, so the events go through the DevTools protocol. */
async function swipeRowLeft(page: Page, title: string) {
  const { x, y } = await getRowCenter(page, title);
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (const distance of [30, 80, 130, 180]) {
    const touchPoints = [{ x: x - distance, y }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a search for MILK shows only Buy milk', async ({ page }) => {
  const todos = [
    buildTodo({ title: 'Buy milk', date: TODAY }),
    buildTodo({ title: 'Call bank', date: '2027-01-21' }),
    buildTodo({ title: 'Send the invoice', date: TODAY }),
  ];
  await openApp(page, { path: '/todos', data: buildData({ todos }) });

  await getControl(page, 'Search titles and notes').pressSequentially('MILK');

  await expectTitles(page, ['Buy milk']);
});

test('an undone todo of yesterday appears under Overdue', async ({ page }) => {
  const todos = [buildTodo({ title: 'Renew passport', date: '2027-01-13' })];

  await openApp(page, { path: '/todos', data: buildData({ todos }) });

  await expect(getText(page, 'Overdue')).toBeVisible();
  await expect(getControl(page, 'Edit Renew passport, Yesterday')).toBeVisible();
});

test('an event that is imported twice is one todo with the calendar source', async ({ page }) => {
  await openApp(page, { path: '/todos' });
  await getControl(page, 'Import from Calendar').click();
  await getControl(page, 'Deselect all').click();
  await getControl(page, 'Team lunch').click();
  await getControl(page, 'Import 1 todo').click();
  await getControl(page, 'Back').click();

  await getControl(page, 'Import from Calendar').click();
  await expect(getControl(page, 'Team lunch')).toBeDisabled();
  await getControl(page, /^Import \d todos$/).click();
  await getControl(page, 'Back').click();
  await getControl(page, /^Friday, January 15/).click();

  await expect(getControl(page, /^Edit Team lunch, 12:30 PM, Calendar/)).toHaveCount(1);
});

test('a return key that confirms a composition does not submit quick entry', async ({ page }) => {
  await openApp(page, { path: '/todos?add=1' });
  const field = getControl(page, 'Quick entry');
  await expect(field).toBeFocused();
  await page.keyboard.insertText('牛乳');

  await field.dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await page.keyboard.insertText('を買う');
  await page.keyboard.press('Enter');

  await expectTitles(page, ['牛乳を買う']);
});

test('quick entry stays focused for the next todo', async ({ page }) => {
  await openApp(page, { path: '/todos' });
  await getControl(page, 'Quick entry').click();

  await page.keyboard.type('Milk\nBread\n', { delay: 30 });

  await expectTitles(page, ['Milk', 'Bread']);
});

test('a todo dragged above a timed one becomes the first untimed one', async ({ page }) => {
  const todos = [
    buildTodo({ title: 'Timed', date: TODAY, time: '08:00' }),
    ...['A', 'B'].map((title, sortIndex) => buildTodo({ title, date: TODAY, sortIndex })),
  ];
  await openApp(page, { path: '/todos', data: buildData({ todos }) });

  await dragRow(page, 'B', -125);

  await expectTitles(page, ['Timed', 'B', 'A']);
});

test('a swipe moves a todo to tomorrow', async ({ page }) => {
  const todos = [buildTodo({ title: 'Buy milk', date: TODAY })];
  await openApp(page, { path: '/todos', data: buildData({ todos }) });

  await swipeRowLeft(page, 'Buy milk');
  await getControl(page, 'Tomorrow').click();

  await expect(getControl(page, 'Friday, January 15, 1 open todo')).toBeVisible();
});
