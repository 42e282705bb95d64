import {
  getLastDateOfMonth,
  getWeekday,
  listDates,
  listWeekDates,
  shiftDate,
  shiftMonth,
} from './dates';
import { getInstant, getLocalDate, toIsoString } from './time-zone';

test('October 2025 in Berlin has 31 distinct days, although one of them has 25 hours', () => {
  const dates = listDates('2025-10-01', getLastDateOfMonth('2025-10'));
  const localDates = dates.map((date) =>
    getLocalDate(getInstant(date, '00:00', 'Europe/Berlin'), 'Europe/Berlin'),
  );

  expect(new Set(localDates).size).toBe(31);
  expect(localDates).toEqual(dates);
});

test('2025-10-31 is a Friday', () => {
  expect(getWeekday('2025-10-31')).toBe(5);
});

test.each([
  [1, '2026-03-02', '2026-03-08'],
  [0, '2026-03-08', '2026-03-14'],
] as const)(
  'with week start %i the week of Sunday 2026-03-08 is %s to %s',
  (weekStart, firstDate, lastDate) => {
    expect(listWeekDates('2026-03-08', weekStart)).toEqual(listDates(firstDate, lastDate));
  },
);

test('the day after February 28 of a leap year is February 29', () => {
  expect(shiftDate('2028-02-28', 1)).toBe('2028-02-29');
});

test('the month before January is December of the previous year', () => {
  expect(shiftMonth('2026-01', -1)).toBe('2025-12');
});

test.each([
  ['Asia/Seoul', '2026-03-10'],
  ['America/Los_Angeles', '2026-03-09'],
])('one instant has the local date of %s', (timeZone, expectedDate) => {
  expect(getLocalDate(Date.parse('2026-03-10T01:00:00Z'), timeZone)).toBe(expectedDate);
});

test('a day whose midnight daylight saving skips starts at 01:00', () => {
  expect(toIsoString(getInstant('2026-09-06', '00:00', 'America/Santiago'))).toBe(
    '2026-09-06T04:00:00.000Z',
  );
});
