import type { AppData } from '@/lib/domain/app-data';
import { applyChangeSet } from '@/lib/domain/change-set';
import { buildGoal, buildRecord, buildRoutine } from '@dev/builders';

import { getControl, TODAY } from '../fixtures';
import { defineScene } from './scene';

function startWalkTimer(data: AppData, date = TODAY, timerStartedAt = `${TODAY}T09:20:50Z`) {
  const record = buildRecord({
    routineId: 'walk',
    date,
    state: 'in_progress',
    timerStartedAt,
    checkedItemIds: ['bottle'],
  });
  return applyChangeSet(data, { records: [record] });
}

defineScene('today', { createData: (data) => startWalkTimer(data) });

defineScene('today-empty', { createData: () => undefined });

defineScene('today-past', {
  prepare: ({ page, t }) => getControl(page, t('today.previousDay')).click(),
});

defineScene('today-undo', {
  prepare: ({ page }) => getControl(page, /3\/8/).click(),
});

defineScene('today-progress-entry', {
  prepare: ({ page }) => getControl(page, /3\/8/).click({ delay: 900 }),
});

defineScene('today-menu', {
  prepare: ({ page, t }) => getControl(page, t('today.dayMenu')).click(),
});

defineScene('today-after-midnight', {
  now: `${TODAY}T00:10:00Z`,
  createData: (data) => startWalkTimer(data, '2027-01-13', '2027-01-13T23:52:00Z'),
});

defineScene('today-forgotten-timer', {
  now: `${TODAY}T19:00:00Z`,
  createData: (data) => startWalkTimer(data),
});

defineScene('today-paused-and-done', {
  createData: (data) => {
    const inactiveRanges = [{ reason: 'paused' as const, startDate: TODAY, endDate: '2027-01-20' }];
    const routines = data.routines
      .slice(0, 3)
      .map((routine, index) => (index ? { ...routine, inactiveRanges } : routine));
    return { ...data, routines };
  },
});

defineScene('today-long-titles', {
  createData: (data) =>
    applyChangeSet(data, {
      goals: [
        buildGoal({
          title: 'A goal with the longest title that the editor will accept ok',
          sortIndex: -1,
        }),
      ],
      routines: [
        buildRoutine({
          title: '아주 긴 루틴 이름 '.repeat(6).slice(0, 60),
          trackingType: 'count',
          targetCount: 9999,
          unit: 'kilometres on a bike',
        }),
      ],
    }),
});

for (const [name, routineId, date] of [
  ['timer', 'walk', TODAY],
  ['count', 'water', TODAY],
  ['done', 'stretch', TODAY],
  ['future', 'walk', '2027-01-16'],
]) {
  defineScene(`occurrence-${name}`, {
    path: `/occurrence?routineId=${routineId}&date=${date}`,
    createData: (data) => startWalkTimer(data),
  });
}

defineScene('today-swiped', {
  async prepare({ page }) {
    const { x, y, width } = (await getControl(page, /20\/30/).boundingBox())!;
    await page.mouse.move(x + width - 10, y + 30);
    await page.mouse.down();
    await page.mouse.move(x + 10, y + 30, { steps: 12 });
    await page.mouse.up();
  },
});

// No editor or backup can store a routine without its list of revisions.
defineScene('render-error', {
  createData: (data) => ({ ...data, routines: [buildRoutine({ revisions: undefined })] }),
});
