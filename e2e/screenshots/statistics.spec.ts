import type { AppData } from '@/lib/domain/app-data';
import { applyChangeSet } from '@/lib/domain/change-set';
import { listDates, shiftDate } from '@/lib/domain/dates';
import { GOAL_ICONS } from '@/lib/domain/goal-schema';
import type { PeriodUnit } from '@/lib/domain/periods';
import type { Routine } from '@/lib/domain/routine-schema';
import { GOAL_COLORS } from '@/theme/goal-colors';
import { buildData, buildGoal, buildRecord, buildRoutine } from '@dev/builders';
import { createRandom } from '@dev/random';

import { getControl, getText, TODAY } from '../fixtures';
import { defineScene } from './scene';

const LONG_TITLE = 'Practise the cello slowly with a metronome before breakfast';
const TALL = 1300;

function createFirstDay(): AppData {
  return buildData({
    routines: [buildRoutine({ startDate: TODAY })],
    records: [buildRecord({ date: TODAY })],
  });
}

/** 50 routines in 10 goals over ten years, with the longest titles. */
function createTenYears(): AppData {
  const random = createRandom(7);
  const startDate = shiftDate(TODAY, -3652);
  const goals = GOAL_COLORS.map(({ light }, index) =>
    buildGoal({
      id: `goal${index}`,
      title: LONG_TITLE.slice(0, 60 - index * 5),
      color: light,
      icon: GOAL_ICONS[index],
      sortIndex: index,
    }),
  );
  const routines = Array.from({ length: 50 }, (_, index) =>
    buildRoutine({
      id: `routine${index}`,
      goalId: `goal${index % goals.length}`,
      title: LONG_TITLE.slice(0, 60 - index),
      trackingType: 'count',
      targetCount: 9999,
      unit: 'bowing exercises',
      startDate,
    }),
  );
  const records = listDates(startDate, TODAY).flatMap((date) =>
    routines
      .filter((_, index) => index === 0 || random() < 0.9 - index / 100)
      .map(({ id }) => buildRecord({ routineId: id, date, progressCount: 9999 })),
  );
  return buildData({ goals, routines, records });
}

function changeRoutines(data: AppData, fieldsById: Record<string, Partial<Routine>>): AppData {
  const routines = data.routines.map((routine) => ({ ...routine, ...fieldsById[routine.id] }));
  return applyChangeSet(data, { routines });
}

function createInactiveRoutines(sampleData: AppData): AppData {
  const pause = { reason: 'paused', startDate: TODAY, endDate: shiftDate(TODAY, 6) } as const;
  return changeRoutines(sampleData, {
    stretch: { endDate: shiftDate(TODAY, -1) },
    swim: { inactiveRanges: [pause] },
    water: { deletedAt: `${TODAY}T08:00:00.000Z`, deletedOn: TODAY },
  });
}

function defineStatsScene(name: string, unit: PeriodUnit, createData?: () => AppData) {
  defineScene(name, {
    path: '/stats',
    createData,
    prepare: async ({ page, t }) => {
      await getControl(page, t(`stats.unit.${unit}`)).click();
      const previousButton = getControl(page, t(`stats.previous.${unit}`));
      if (unit !== 'day' && (await previousButton.isEnabled())) await previousButton.click();
    },
  });
}

defineScene('goals', { path: '/goals' });
defineScene('goals-empty', { path: '/goals', createData: () => undefined });
defineScene('goals-archived', {
  path: '/goals',
  createData: (data) => ({
    ...data,
    goals: data.goals.map((goal) => ({ ...goal, archived: true })),
  }),
  prepare: ({ page, t }) => getControl(page, t('goals.archivedCount', { goalCount: 5 })).click(),
});
defineScene('goals-full', { path: '/goals', createData: createTenYears });

defineScene('goal-detail', { path: '/goal/health' });
defineScene('goal-detail-empty', {
  path: '/goal/goal',
  createData: () => buildData({ goals: [buildGoal({ note: 'Feel strong at sixty.' })] }),
});
defineScene('goal-detail-inactive', {
  path: '/goal/health',
  createData: createInactiveRoutines,
  height: TALL,
});
defineScene('goal-detail-archived', { path: '/goal/marathon' });
defineScene('goal-detail-full', { path: '/goal/goal0', createData: createTenYears });

defineScene('routine-detail', { path: '/routine/walk', height: TALL });
defineScene('routine-detail-quota', { path: '/routine/swim' });
defineScene('routine-detail-deleted', {
  path: '/routine/water',
  createData: createInactiveRoutines,
});
defineScene('routine-detail-first-day', { path: '/routine/routine', createData: createFirstDay });
defineScene('routine-detail-full', { path: '/routine/routine0', createData: createTenYears });

defineScene('month-history-routine', { path: '/month-history?routineId=water&month=2026-12' });
defineScene('month-history-goal', {
  path: '/month-history?goalId=health',
  prepare: ({ page }) => getText(page, '12').click(),
});

defineScene('stats-empty', { path: '/stats', createData: () => undefined });
defineScene('stats-pressed-bar', {
  path: '/stats',
  prepare: async ({ page, t }) => {
    await getControl(page, t('stats.unit.month')).click();
    await getControl(page, t('stats.chart')).hover({ position: { x: 60, y: 50 } });
    await page.mouse.down();
  },
});
defineStatsScene('stats-day', 'day');
defineStatsScene('stats-week', 'week');
defineStatsScene('stats-month', 'month');
defineStatsScene('stats-year', 'year');
defineStatsScene('stats-first-day', 'week', createFirstDay);
defineStatsScene('stats-full', 'day', createTenYears);
