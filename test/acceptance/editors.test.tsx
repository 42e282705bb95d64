import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildData, buildGoal, buildRecord, buildRoutine } from '@dev/builders';
import {
  advanceTime,
  launchApp,
  press,
  pressAlertButton,
  runAccessibilityAction,
  TODAY,
  typeText,
} from '@test/launch-app';
import { readStoredData } from '@test/stored-data';

const HEALTH_DATA = buildData({ goals: [buildGoal()] });
const STRETCH_DATA = buildData({
  routines: [buildRoutine()],
  records: [buildRecord({ date: '2026-03-09' }), buildRecord({ date: TODAY })],
});

describe('the goal editor', () => {
  test('creates a goal whose card shows 0 routines', async () => {
    await launchApp({ path: '/goals' });

    await press('Add goal');
    await typeText('Title', 'Health');
    await press('Save');

    expect(screen.getByLabelText(/^Health.*0 routines/)).toBeOnTheScreen();
  });

  test('creates one goal when Save is tapped twice quickly', async () => {
    const services = await launchApp({ path: '/goal-editor' });
    await typeText('Title', 'Health');

    fireEvent.press(screen.getByLabelText('Save'));
    await press('Save');

    expect((await readStoredData(services.storage))?.goals).toHaveLength(1);
  });

  test('explains an overlong title in the language of the user', async () => {
    await launchApp({ path: '/goal-editor', locale: { languageCodes: ['ko'] } });

    await typeText('제목', '가'.repeat(61));
    await press('저장');

    expect(screen.getByText('60자 이내로 입력해 주세요.')).toBeOnTheScreen();
  });

  test('keeps its draft after a failed write, and saves it on the next try', async () => {
    const services = await launchApp({ path: '/goal-editor' });
    await typeText('Title', 'Health');
    services.storage.setFault({ callIndex: 0, kind: 'reject' });
    await press('Save');
    expect(screen.getByText(/Your changes are still here/)).toBeOnTheScreen();

    await press('Save');

    expect((await readStoredData(services.storage))?.goals).toMatchObject([{ title: 'Health' }]);
  });

  test('deletes a goal with its routines after a confirmation', async () => {
    const services = await launchApp({ data: STRETCH_DATA, path: '/goal-editor?id=goal' });

    await press('Delete goal');
    await pressAlertButton(services, 'Delete');

    expect(await readStoredData(services.storage)).toMatchObject({ goals: [], routines: [] });
    expect(screen.getByText('Create your first goal')).toBeOnTheScreen();
  });

  describe.each([
    ['the Close button', () => press('Close')],
    ['the system back action', () => act(async () => router.back())],
  ])('changed and closed by %s', (_name, closeEditor) => {
    test.each([
      ['Keep editing', '/goal-editor'],
      ['Discard', '/'],
    ])('asks first, and "%s" leads to %s', async (buttonLabel, expectedPathname) => {
      const services = await launchApp();
      await press('Add goal');
      await typeText('Title', 'Health');

      await closeEditor();
      await pressAlertButton(services, buttonLabel);

      expect(screen).toHavePathname(expectedPathname);
    });
  });

  test('closes without a question when nothing was changed', async () => {
    await launchApp();
    await press('Add goal');

    await press('Close');

    expect(screen).toHavePathname('/');
  });
});

describe('the routine editor', () => {
  test('adds a duration routine that Today lists as waiting', async () => {
    await launchApp({ data: HEALTH_DATA });

    await press('Add routine');
    await typeText('Title', 'Walk');
    await press('Duration');
    await typeText('Target', '30');
    await press('Save');

    expect(screen.getByLabelText('Walk, 0/30 min, Waiting')).toBeOnTheScreen();
  });

  test('creates the first goal inside the form', async () => {
    const services = await launchApp({ path: '/routine-editor' });

    await typeText('Title', 'Walk');
    await typeText('Goal name', 'Health');
    await press('Save');

    const data = await readStoredData(services.storage);
    expect(data).toMatchObject({
      goals: [{ title: 'Health' }],
      routines: [{ goalId: data?.goals[0]?.id }],
    });
  });

  test('shows a message at every invalid field', async () => {
    await launchApp({ data: HEALTH_DATA, path: '/routine-editor' });
    await press('Count');
    await typeText('Target', '10000');
    await press(/^Repeats/);
    await press('Selected days');
    await press('Tuesday');
    await press(/^Ends/);
    await press('Monday, March 9');
    await press('Done');

    await press('Save');

    expect(screen.getByText('This can’t be empty.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a whole number from 1 to 9,999.')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
    expect(screen.getByText('The end can’t be before the start.')).toBeOnTheScreen();
  });

  test('shows the next three due dates', async () => {
    await launchApp({ data: HEALTH_DATA, path: '/routine-editor' });

    await press(/^Repeats/);
    await press('Monthly');
    await typeText('Day of month', '31');

    expect(screen.getByText('Next: Mar 31, Apr 30, May 31')).toBeOnTheScreen();
  });

  test('stores a reordered checklist without its empty items', async () => {
    const services = await launchApp({ data: STRETCH_DATA, path: '/routine-editor?id=routine' });
    for (const [index, text] of ['Neck', 'Back', ' '].entries()) {
      await press('Add an item');
      await typeText(`Checklist item ${index + 1}`, text);
    }

    await runAccessibilityAction('Reorder item 2', 'Move up');
    await press('Save');

    const data = await readStoredData(services.storage);
    expect(data?.routines[0]?.checklist).toMatchObject([{ text: 'Back' }, { text: 'Neck' }]);
  });

  test('fills in 09:00 when a reminder is turned on without a start time', async () => {
    const services = await launchApp({ data: STRETCH_DATA, path: '/routine-editor?id=routine' });

    await press('Reminder');
    await press('Save');

    expect((await readStoredData(services.storage))?.routines[0]?.startTime).toBe('09:00');
  });

  test('offers a count routine no more than six reminder times', async () => {
    const extraReminderTimes = ['10:00', '12:00', '14:00', '16:00'];
    const routine = buildRoutine({
      trackingType: 'count',
      targetCount: 8,
      startTime: '08:00',
      reminderEnabled: true,
      extraReminderTimes,
    });
    await launchApp({
      data: buildData({ routines: [routine] }),
      path: '/routine-editor?id=routine',
    });

    await press('Add another time');
    await typeText('Hour', '18');
    await press('Done');

    expect(screen.getByLabelText('Reminder 6, 6:00 PM')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add another time')).toBeNull();
  });

  test.each([
    ['Change', 'Stretch, 0/8, Waiting'],
    ['Cancel', /^Stretch, .*Done$/],
  ])(
    'asks before a new tracking type restarts today, and follows "%s"',
    async (buttonLabel, expectedRow) => {
      const services = await launchApp({ data: STRETCH_DATA, path: '/routine-editor?id=routine' });
      await press('Count');

      await press('Save');
      await pressAlertButton(services, buttonLabel);
      await advanceTime(0);

      expect(screen.getByLabelText(expectedRow, { includeHiddenElements: true })).toBeOnTheScreen();
    },
  );

  test('returns to the goal after deleting a routine from its detail page', async () => {
    const services = await launchApp({ data: STRETCH_DATA, path: '/goal/goal' });
    await press(/^Stretch,/);
    await press('Edit');

    await press('Delete routine');
    await pressAlertButton(services, 'Keep past records');

    expect(screen).toHavePathname('/goal/goal');
  });

  test.each([
    ['Keep past records', ['2026-03']],
    ['Delete records too', []],
  ])('deletes a routine with "%s"', async (buttonLabel, expectedMonths) => {
    const services = await launchApp({ data: STRETCH_DATA, path: '/routine-editor?id=routine' });

    await press('Delete routine');
    await pressAlertButton(services, buttonLabel);

    const data = await readStoredData(services.storage);
    expect(data?.routines.filter((routine) => !routine.deletedAt)).toEqual([]);
    expect(Object.keys(data?.records ?? {})).toEqual(expectedMonths);
  });
});
