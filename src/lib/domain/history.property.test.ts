import fc from 'fast-check';

import { buildRoutine } from '@dev/builders';
import { applyEvent, editArbitrary, historyArbitrary, type History } from '@test/arbitraries';

import { listMonthRecords } from './app-data';
import { listDates, shiftDate } from './dates';
import { getOccurrence } from './occurrences';
import type { Routine } from './routine-schema';
import { extractSchedule, isRoutineScheduled } from './schedule';
import { findRunningRecord } from './timer';

const PARAMETERS = { seed: 20_260_310, numRuns: 150 };
const REFERENCE_DAY_COUNT = 500;

/** Walks a `Date` from the start date one day at a time, without the app's date arithmetic. */
function listReferenceDates(routine: Routine): string[] {
  const dates: string[] = [];
  const day = new Date(routine.startDate);
  for (let dayIndex = 0; dayIndex < REFERENCE_DAY_COUNT; dayIndex++) {
    const date = day.toISOString().slice(0, 10);
    const monthLength = new Date(
      Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + 1, 0),
    ).getUTCDate();
    const matchesRepeat = {
      daily: true,
      weekly_quota: true,
      weekdays: routine.weekdays.includes(day.getUTCDay()),
      interval: dayIndex % routine.intervalDays! === 0,
      monthly: day.getUTCDate() === Math.min(routine.monthDay!, monthLength),
    }[routine.repeatType];
    const isPaused = routine.inactiveRanges.some(
      (range) => date >= range.startDate && date <= range.endDate!,
    );
    if (matchesRepeat && !isPaused && date <= routine.endDate!) dates.push(date);
    day.setUTCDate(day.getUTCDate() + 1);
  }
  return dates;
}

const routineArbitrary = fc
  .record({
    repeatType: fc.constantFrom('daily', 'weekdays', 'weekly_quota', 'interval', 'monthly'),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    intervalDays: fc.integer({ min: 1, max: 365 }),
    monthDay: fc.integer({ min: 1, max: 31 }),
    startOffset: fc.nat(36_000),
    dayCount: fc.nat(REFERENCE_DAY_COUNT - 1),
    pauseOffset: fc.nat(REFERENCE_DAY_COUNT),
  })
  .map(({ startOffset, dayCount, pauseOffset, ...fields }) => {
    const startDate = shiftDate('2000-01-01', startOffset);
    const pause = {
      startDate: shiftDate(startDate, pauseOffset),
      endDate: shiftDate(startDate, pauseOffset + 20),
    };
    return buildRoutine({
      ...fields,
      startDate,
      endDate: shiftDate(startDate, dayCount),
      inactiveRanges: [{ reason: 'paused', ...pause }],
    });
  });

test('the scheduled dates equal those of a day-by-day reference', () => {
  const property = fc.property(routineArbitrary, (routine) => {
    const dates = listDates(
      shiftDate(routine.startDate, -40),
      shiftDate(routine.startDate, REFERENCE_DAY_COUNT + 40),
    );

    expect(dates.filter((date) => isRoutineScheduled(routine, date))).toEqual(
      listReferenceDates(routine),
    );
  });
  fc.assert(property, PARAMETERS);
});

function describeEarlierDays({ data, today }: History, ignoredRecordId: string | undefined) {
  return data.routines.flatMap((routine) =>
    listDates(shiftDate(today, -60), shiftDate(today, -1)).map((date) => {
      const { schedule, record, isDue, isScheduled } = getOccurrence(routine, date, data.records);
      const isIgnored = record !== undefined && record.id === ignoredRecordId;
      return JSON.stringify([
        date,
        isIgnored || isDue,
        isScheduled,
        extractSchedule(schedule),
        isIgnored || record,
      ]);
    }),
  );
}

test('no edit changes an earlier day', () => {
  const property = fc.property(
    historyArbitrary,
    fc.array(editArbitrary, { minLength: 1, maxLength: 4 }),
    (history, edits) => {
      // An edit may stop a timer that still runs from an earlier day, which stores its time there.
      const runningRecordId = findRunningRecord(history.data.records)?.id;

      const editedHistory = edits.reduce(
        (state, edit, index) => applyEvent(state, edit, 100 + index),
        history,
      );

      expect(describeEarlierDays(editedHistory, runningRecordId)).toEqual(
        describeEarlierDays(history, runningRecordId),
      );
    },
  );
  fc.assert(property, PARAMETERS);
});

test('at most one timer runs', () => {
  const property = fc.property(historyArbitrary, ({ data }) => {
    const records = Object.values(data.records).flatMap(listMonthRecords);

    expect(records.filter((record) => record.timerStartedAt).length).toBeLessThanOrEqual(1);
  });
  fc.assert(property, PARAMETERS);
});
