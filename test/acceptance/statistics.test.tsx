import { screen } from 'expo-router/testing-library';

import { listDates } from '@/lib/domain/dates';
import { buildData, buildGoal, buildRecord, buildRoutine } from '@dev/builders';
import { launchApp, press, runAccessibilityAction, TODAY } from '@test/launch-app';
import { readStoredData } from '@test/stored-data';

/** A daily routine from Monday March 2, done on every day up to March 9 except March 4. */
function buildOneMissedDay() {
  const doneDates = listDates('2026-03-02', '2026-03-09').filter((date) => date !== '2026-03-04');
  return buildData({
    routines: [buildRoutine({ startDate: '2026-03-02' })],
    records: doneDates.map((date) => buildRecord({ date })),
  });
}

describe('Stats', () => {
  test.each(['/stats', '/routine/routine'])('%s shows no flame for a streak of 0', async (path) => {
    await launchApp({ data: buildData({ routines: [buildRoutine()] }), path });

    const tile = screen.getByLabelText('Current streak, 0');

    expect(tile.findAllByProps({ name: 'flame' })).toHaveLength(0);
  });

  test('one skipped and one completed routine show 100% with 1 skipped for the day', async () => {
    const routines = [
      buildRoutine({ id: 'stretch', title: 'Stretch', startDate: TODAY }),
      buildRoutine({ id: 'read', title: 'Read', startDate: TODAY }),
    ];
    await launchApp({ data: buildData({ routines }) });

    await runAccessibilityAction(/^Read,/, 'Skip');
    await press(/^Stretch,/);
    await press('Stats');
    await press('Day');

    // The ring and the goal's row.
    expect(screen.getAllByText('100%')).toHaveLength(2);
    expect(screen.getByText('1 skipped')).toBeOnTheScreen();
  });

  test('a fresh install has no records yet', async () => {
    await launchApp({ path: '/stats' });

    expect(screen.getByText('No records yet')).toBeOnTheScreen();
  });

  test('a period in which everything was skipped shows a dash for its rate', async () => {
    const data = buildData({
      routines: [buildRoutine({ startDate: TODAY })],
      records: [buildRecord({ date: TODAY, state: 'skipped' })],
    });

    await launchApp({ data, path: '/stats' });

    expect(screen.getByText('All skipped')).toBeOnTheScreen();
    expect(screen.getAllByText('—')).not.toHaveLength(0);
    expect(screen.queryByText(/%/)).toBeNull();
  });

  test('navigation stops at the current period', async () => {
    await launchApp({ data: buildOneMissedDay(), path: '/stats' });

    expect(screen.getByLabelText('Next week')).toBeDisabled();
  });

  test('a screen reader steps to a bar of the previous week and opens its day', async () => {
    await launchApp({ data: buildOneMissedDay(), path: '/stats' });

    await press('Previous week');
    await runAccessibilityAction('Completion chart', 'increment');
    await runAccessibilityAction('Completion chart', 'increment');
    await runAccessibilityAction('Completion chart', 'activate');

    expect(screen.getByText('Wednesday, March 4')).toBeOnTheScreen();
    expect(screen.getByText('100 points below the day before')).toBeOnTheScreen();
  });

  test('a goal in the breakdown opens that goal', async () => {
    await launchApp({ data: buildOneMissedDay(), path: '/stats' });

    await press(/^By goal, Health,/);

    expect(screen).toHavePathname('/goal/goal');
  });

  test('the figures follow a tap that was made while the tab was hidden', async () => {
    await launchApp({ data: buildOneMissedDay(), path: '/stats' });

    await press('Today');
    await press(/^Stretch,/);
    await press('Stats');

    expect(screen.getByLabelText('Current streak, 6')).toBeOnTheScreen();
  });
});

describe('Goals', () => {
  test('on Sunday March 8 a card shows the rate of March 2 to 8', async () => {
    await launchApp({ data: buildOneMissedDay(), path: '/goals', now: '2026-03-08T10:00:00Z' });

    expect(
      screen.getByLabelText('Health, 1 routine, this week 86% · 6 of 7 done'),
    ).toBeOnTheScreen();
  });

  test('a card follows a tap that was made while the tab was hidden', async () => {
    await launchApp({ data: buildOneMissedDay(), path: '/goals' });

    await press('Today');
    await press(/^Stretch,/);
    await press('Goals');

    expect(screen.getByLabelText(/^Health, 1 routine, this week 100%/)).toBeOnTheScreen();
  });

  test('the Move down action stores the new order', async () => {
    const goals = [buildGoal(), buildGoal({ id: 'home', title: 'Home', sortIndex: 1 })];
    const services = await launchApp({ data: buildData({ goals }), path: '/goals' });

    await runAccessibilityAction(/^Health,/, 'Move down');

    const storedData = await readStoredData(services.storage);
    expect(storedData?.goals).toMatchObject([
      { title: 'Health', sortIndex: 1 },
      { title: 'Home', sortIndex: 0 },
    ]);
  });

  test('an archived goal opens from the archive and offers no new routine', async () => {
    const data = buildData({ goals: [buildGoal({ archived: true })] });
    await launchApp({ data, path: '/goals' });

    await press('Archived (1)');
    await press('Health');

    expect(screen.getByText(/^This goal is archived/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add routine')).toBeNull();
  });

  test('Unarchive makes a goal active and keeps its other fields', async () => {
    const goal = buildGoal({ archived: true, icon: 'heart', note: 'For spring' });
    const services = await launchApp({
      data: buildData({ goals: [goal] }),
      path: '/goal/goal',
    });

    await press('Unarchive');

    expect((await readStoredData(services.storage)).goals).toEqual([
      { ...goal, archived: false, updatedAt: expect.any(String) },
    ]);
  });

  test('goal detail marks a paused routine and an ended one', async () => {
    const pause = { reason: 'paused', startDate: TODAY, endDate: '2026-03-14' } as const;
    const routines = [
      buildRoutine({ inactiveRanges: [pause] }),
      buildRoutine({ id: 'ski', title: 'Ski', endDate: '2026-02-28' }),
    ];

    await launchApp({ data: buildData({ routines }), path: '/goal/goal' });

    expect(screen.getByLabelText('Stretch, Every day, Paused until Mar 14')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ski, Every day, Ended Feb 28')).toBeOnTheScreen();
  });
});

describe('routine detail', () => {
  test('correcting a missed day from the heatmap joins two streaks', async () => {
    await launchApp({ data: buildOneMissedDay(), path: '/routine/routine' });

    await press(/^March 2026,/);
    await press('Wednesday, March 4, Missed');
    await press('Done');
    await press('Close');
    await press('Close');

    expect(screen.getByLabelText('Current streak, 8')).toBeOnTheScreen();
  });

  test('a deleted routine keeps its figures and can be neither edited nor paused', async () => {
    const deletion = { deletedAt: `${TODAY}T08:00:00.000Z`, deletedOn: TODAY };
    const data = buildData({
      routines: [buildRoutine(deletion)],
      records: [buildRecord({ date: '2026-03-09' })],
    });

    await launchApp({ data, path: '/routine/routine' });

    expect(screen.getByLabelText('Times done, 1')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Edit|Pause routine)$/)).toBeNull();
  });
});
