import { screen } from 'expo-router/testing-library';

import type { Routine } from '@/lib/domain/routine-schema';
import { buildData, buildGoal, buildRecord, buildRoutine } from '@dev/builders';
import {
  advanceTime,
  launchApp,
  press,
  pressAlertButton,
  relaunchApp,
  returnToAppAt,
  runAccessibilityAction,
  TODAY,
  typeText,
} from '@test/launch-app';
import { readStoredData } from '@test/stored-data';

const MINUTE_MS = 60_000;
const TOAST_DURATION_MS = 6000;
const WALK = buildRoutine({
  id: 'walk',
  title: 'Walk',
  trackingType: 'duration',
  targetMinutes: 30,
});
const WATER = buildRoutine({ id: 'water', title: 'Water', trackingType: 'count', targetCount: 8 });
const STRETCH = buildRoutine();

function launchWith(routines: Routine[], now?: string) {
  return launchApp({ data: buildData({ routines }), now });
}

describe('recording', () => {
  test('nine taps on a count of 8 show 9/8 and done', async () => {
    await launchWith([WATER]);

    for (let tapCount = 0; tapCount < 9; tapCount++) await press(/^Water,/);

    expect(screen.getByLabelText('Water, 9/8, Done')).toBeOnTheScreen();
  });

  test('a count typed in full-width digits is stored', async () => {
    await launchWith([WATER]);

    await runAccessibilityAction(/^Water,/, 'Enter progress');
    await typeText('Count', '１２');
    await press('Save');

    expect(screen.getByLabelText('Water, 12/8, Done')).toBeOnTheScreen();
  });

  test('Undo brings a skipped routine back', async () => {
    await launchWith([STRETCH]);
    await runAccessibilityAction(/^Stretch,/, 'Skip');

    await press('Undo');

    expect(screen.getByLabelText('Stretch, Waiting')).toBeOnTheScreen();
  });

  test('a failed write undoes the tap and says so', async () => {
    const services = await launchWith([STRETCH]);
    services.storage.setFault({ callIndex: 0, kind: 'reject', isPermanent: true });

    await press(/^Stretch,/);

    expect(screen.getByLabelText('Stretch, Waiting')).toBeOnTheScreen();
    expect(screen.getByText('Couldn’t save. Your last change was undone.')).toBeOnTheScreen();
  });

  test('only the tap that finishes the day plays the success haptic', async () => {
    const services = await launchWith([STRETCH, buildRoutine({ id: 'floss', title: 'Floss' })]);

    await press(/^Stretch,/);
    await press(/^Floss,/);

    expect(services.device.calls.haptics).toEqual(['light', 'success']);
  });

  test('the day menu skips all remaining routines', async () => {
    await launchWith([WALK, WATER]);

    await press('Day options');
    await press(/^Skip all remaining/);

    expect(screen.getAllByText('Skipped')).toHaveLength(2);
  });

  test('a day on which everything is skipped says so', async () => {
    await launchWith([STRETCH]);

    await runAccessibilityAction(/^Stretch,/, 'Skip');

    expect(screen.getByText('All skipped')).toBeOnTheScreen();
  });

  test('Undo does not follow into the sheet of another routine', async () => {
    await launchWith([STRETCH, WATER]);
    await press(/^Stretch,/);

    await press('Details of Water');

    expect(screen.queryByLabelText('Undo')).toBeNull();
  });

  test('a note typed in the sheet is stored without a Save', async () => {
    const services = await launchWith([STRETCH]);

    await press('Details of Stretch');
    await typeText('Note for this day', 'Stiff back');

    const data = await readStoredData(services.storage);
    expect(data?.records['2026-03']?.[TODAY]?.routine?.note).toBe('Stiff back');
  });
});

describe('the timer', () => {
  test('has about 2 minutes when the app is killed and opened 2 minutes later', async () => {
    const services = await launchWith([WALK]);
    await press(/^Walk,/);

    await relaunchApp(services, `${TODAY}T10:02:05Z`);

    expect(screen.getByLabelText('Walk, 2/30 min, In progress')).toBeOnTheScreen();
  });

  test('completes its routine at the target while the app is open', async () => {
    await launchWith([{ ...WALK, targetMinutes: 1 }]);
    await press(/^Walk,/);

    await advanceTime(MINUTE_MS + 1000);

    expect(screen.getByLabelText('Walk, 1/1 min, Done')).toBeOnTheScreen();
  });

  test.each([
    [540, 'Keep 9 h'],
    [30, 'Keep 30 min'],
  ])('found after nine hours can keep %i minutes', async (minutes, buttonLabel) => {
    const services = await launchWith([WALK]);
    await press(/^Walk,/);
    await relaunchApp(services, `${TODAY}T19:00:00Z`);

    await pressAlertButton(services, buttonLabel);

    expect(screen.getByLabelText(`Walk, ${minutes}/30 min, Done`)).toBeOnTheScreen();
  });

  test('from yesterday is still shown after midnight', async () => {
    await launchWith([WALK], `${TODAY}T23:50:00Z`);
    await press(/^Walk,/);

    await returnToAppAt('2026-03-11T00:05:00Z');

    expect(screen.getByLabelText('Walk, 15/30 min, In progress')).toBeOnTheScreen();
    expect(screen.getByLabelText('Walk, 0/30 min, Waiting')).toBeOnTheScreen();
  });
});

describe('days', () => {
  test('a Monday and Wednesday routine is absent on Tuesday and present on Wednesday', async () => {
    await launchWith([buildRoutine({ repeatType: 'weekdays', weekdays: [1, 3] })]);
    expect(screen.queryByText('Stretch')).toBeNull();

    await press('Next day');

    expect(screen.getByText('Stretch')).toBeOnTheScreen();
  });

  test('viewing other days writes nothing', async () => {
    const services = await launchWith([STRETCH]);
    services.storage.writtenKeys.length = 0;

    await press('Previous day');

    expect(services.storage.writtenKeys).toEqual([]);
  });

  test('routines sort by start time, with those without one last', async () => {
    await launchWith([WATER, { ...WALK, startTime: '18:00' }, { ...STRETCH, startTime: '07:00' }]);

    const titles = screen.getAllByText(/^(Water|Walk|Stretch)$/).map((text) => text.props.children);

    expect(titles).toEqual(['Stretch', 'Walk', 'Water']);
  });

  test('the selection follows today at midnight', async () => {
    await launchWith([STRETCH], `${TODAY}T23:59:50Z`);

    await advanceTime(20_000);

    expect(screen.getByText('Wednesday, March 11')).toBeOnTheScreen();
  });

  test('the selection returns to today after 10 minutes in the background', async () => {
    await launchWith([STRETCH]);
    await press('Previous day');

    await returnToAppAt(`${TODAY}T10:11:00Z`);

    expect(screen.getByText('Tuesday, March 10')).toBeOnTheScreen();
  });

  test('today follows the time zone after travel', async () => {
    const services = await launchWith([STRETCH], `${TODAY}T20:00:00Z`);

    services.clock.setTimeZone('Asia/Seoul');
    await returnToAppAt(`${TODAY}T20:01:00Z`);

    expect(screen.getByText('Wednesday, March 11')).toBeOnTheScreen();
  });

  test('a late entry after midnight lands on yesterday', async () => {
    const services = await launchWith([STRETCH], `${TODAY}T01:30:00Z`);

    await press('Open yesterday');
    await press(/^Stretch,/);

    const data = await readStoredData(services.storage);
    expect(Object.keys(data?.records['2026-03'] ?? {})).toEqual(['2026-03-09']);
  });

  test('the link to yesterday is gone at 04:00', async () => {
    await launchWith([STRETCH], `${TODAY}T04:00:00Z`);

    expect(screen.queryByLabelText('Open yesterday')).toBeNull();
  });

  test('a weekly quota shows its progress and does not count on an optional day', async () => {
    const swim = buildRoutine({
      title: 'Swim',
      repeatType: 'weekly_quota',
      timesPerWeek: 3,
      weekStart: 1,
    });
    await launchApp({
      data: buildData({ routines: [swim, WATER], records: [buildRecord({ date: '2026-03-09' })] }),
    });

    expect(screen.getByLabelText('Swim, 1 of 3 this week, Optional')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 of 1 done')).toBeOnTheScreen();
  });
});

describe('pausing', () => {
  test('routines chosen for a holiday are listed as paused and are not due', async () => {
    await launchWith([WALK, WATER]);

    await press('Day options');
    await press(/^Pause routines/);
    await press('Select all');
    await press('Pause');
    await advanceTime(TOAST_DURATION_MS);

    expect(screen.getAllByText('Paused until you resume')).toHaveLength(2);
    expect(screen.getByText('No routines today')).toBeOnTheScreen();
  });

  test('routines to pause are listed by start time', async () => {
    const routines = [
      buildRoutine({ id: 'journal', title: 'Journal', startTime: '22:00' }),
      buildRoutine({ id: 'run', title: 'Run', startTime: '06:00' }),
    ];

    await launchApp({ data: buildData({ routines }), path: '/pause' });

    const titles = screen.getAllByText(/^(Journal|Run)$/).map(({ props }) => props.children);
    expect(titles).toEqual(['Run', 'Journal']);
  });

  test('Resume makes a paused routine due today', async () => {
    await launchWith([
      { ...STRETCH, inactiveRanges: [{ reason: 'paused', startDate: '2026-03-01' }] },
    ]);

    await press('Resume');

    expect(screen.getByLabelText('Stretch, Waiting')).toBeOnTheScreen();
  });
});

describe('an empty app', () => {
  test('adds a template with its routines in one tap, in the current language', async () => {
    await launchApp({ locale: { languageCodes: ['ko'] } });

    await press('건강 추가');

    expect(screen.getByLabelText('물 마시기, 0/8잔, 대기')).toBeOnTheScreen();
  });

  test('follows the first device language that it has', async () => {
    await launchApp({ locale: { languageCodes: ['de', 'ko', 'en'] } });

    expect(screen.getByLabelText('할 일')).toBeOnTheScreen();
  });

  test('shows its tabs and empty states in Japanese without a restart', async () => {
    await launchApp();

    await press('Settings');
    await press(/^Language/);
    await press('日本語');
    await press('今日');

    expect(screen.getByLabelText('統計')).toBeOnTheScreen();
    expect(screen.getByText('今日のルーティンはありません')).toBeOnTheScreen();
  });
});

test('a render error shows a screen from which the app recovers with its data', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = await launchApp({
    data: buildData({ goals: [buildGoal()], routines: [STRETCH] }),
  });
  const setAppearance = jest.spyOn(services.device, 'setAppearance').mockImplementation(() => {
    throw new Error('Injected render error.');
  });
  await relaunchApp(services);

  setAppearance.mockRestore();
  await press('Try again');

  expect(screen.getByLabelText('Stretch, Waiting')).toBeOnTheScreen();
  consoleError.mockRestore();
});
