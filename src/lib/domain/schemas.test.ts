import { buildGoal, buildRoutine } from '@dev/builders';

import { goalSchema } from './goal-schema';
import { routineSchema, type Routine } from './routine-schema';
import { parseWholeNumber } from './text';

test.each(['가', '💧'])('a title of 60 times %s is accepted', (character) => {
  expect(goalSchema.safeParse(buildGoal({ title: ` ${character.repeat(60)} ` })).success).toBe(
    true,
  );
});

test.each(['a', '💧'])('a title of 61 times %s is too long', (character) => {
  const { error } = goalSchema.safeParse(buildGoal({ title: character.repeat(61) }));

  expect(error?.issues).toMatchObject([{ path: ['title'], params: { rule: 'tooLong', max: 60 } }]);
});

test.each<[string, Partial<Routine>, string]>([
  ['title', { title: '   ' }, 'required'],
  ['targetMinutes', { trackingType: 'duration', targetMinutes: 1441 }, 'outOfRange'],
  ['targetCount', { trackingType: 'count', targetCount: NaN }, 'outOfRange'],
  ['targetCount', { trackingType: 'count' }, 'required'],
  ['weekdays', { repeatType: 'weekdays', weekdays: [] }, 'noWeekday'],
  ['endDate', { startDate: '2026-03-10', endDate: '2026-03-09' }, 'endBeforeStart'],
  ['startDate', { startDate: '1999-12-31' }, 'dateOutOfRange'],
])('a routine is refused at %s for %j', (field, fields, rule) => {
  const { error } = routineSchema.safeParse(buildRoutine(fields));

  expect(error?.issues).toMatchObject([{ path: [field], params: { rule } }]);
});

test('every invalid field of a routine is reported at once', () => {
  const routine = buildRoutine({
    title: '',
    trackingType: 'count',
    targetCount: 0,
    repeatType: 'weekdays',
  });

  const paths = routineSchema.safeParse(routine).error?.issues.map((issue) => issue.path[0]);

  expect(paths?.sort()).toEqual(['targetCount', 'title', 'weekdays']);
});

test('a line break pasted into a title becomes a space', () => {
  expect(goalSchema.parse(buildGoal({ title: 'Eat\r\nwell' })).title).toBe('Eat well');
});

test('full-width digits are read as a number', () => {
  expect(parseWholeNumber('１２')).toBe(12);
});

test.each(['', '1.5', '-3', '1e3', '12 cups'])('"%s" is not a whole number', (text) => {
  expect(parseWholeNumber(text)).toBeNaN();
});
