import {
  getLastDateOfMonth,
  getWeekday,
  listDates,
  listWeekDates,
  shiftDate,
  shiftMonth,
} from './dates';
import { getInstant, getLocalDate, getLocalTime, toIsoString } from './time-zone';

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

test.each([
  ['Asia/Seoul', '2026-03-10', '00:00', '2026-03-09T15:00'],
  ['Asia/Kathmandu', '2026-03-10', '09:00', '2026-03-10T03:15'],
  ['Pacific/Kiritimati', '2026-03-10', '00:30', '2026-03-09T10:30'],
  ['Europe/Berlin', '2026-03-29', '12:00', '2026-03-29T10:00'],
  ['Europe/Berlin', '2026-10-25', '02:30', '2026-10-25T00:30'],
  ['America/New_York', '2026-11-01', '01:30', '2026-11-01T05:30'],
])('%s on %s at %s is first %s UTC, and converts back', (timeZone, date, time, expected) => {
  const instant = getInstant(date, time, timeZone);

  expect(toIsoString(instant)).toBe(`${expected}:00.000Z`);
  expect([getLocalDate(instant, timeZone), getLocalTime(instant, timeZone)]).toEqual([date, time]);
});

test('a conversion does not use formatToParts, which Hermes on iOS gets wrong', () => {
  const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');

  getInstant('2026-05-05', '09:00', 'Asia/Tokyo');

  expect(formatToParts).not.toHaveBeenCalled();
});
