import {
  listHistoryMonths,
  listOutcomes,
  type History,
  type HistoryMonth,
  type Outcome,
} from './history';
import { memoizeByReference } from './memoize';
import type { Routine } from './routine-schema';

/** A day is `open` if any routine is open, and `done` if the due ones are all done or skipped. */
function listDayOutcomes(routines: Routine[], month: HistoryMonth): Outcome[] {
  const dayOutcomes = month.dates.map((): Outcome => 'notDue');
  for (const routine of routines) {
    // Once every day is open, the remaining routines cannot change the result.
    if (dayOutcomes.every((outcome) => outcome === 'open')) break;
    listOutcomes(routine, month).forEach((outcome, index) => {
      if (outcome === 'open') dayOutcomes[index] = 'open';
      else if (outcome !== 'notDue' && dayOutcomes[index] === 'notDue') dayOutcomes[index] = 'done';
    });
  }
  return dayOutcomes;
}

/**
 * Splits a month at each missed day, and counts the done and skipped days of each run.
 * A month without a missed day has one run. An unfinished today is not a missed day.
 */
function splitIntoRuns(outcomes: Outcome[], month: HistoryMonth): number[] {
  const runLengths: number[] = [];
  let runLength = 0;
  outcomes.forEach((outcome, index) => {
    if (outcome === 'done' || outcome === 'skipped') {
      runLength += 1;
    } else if (outcome === 'open' && month.dates[index] !== month.today) {
      runLengths.push(runLength);
      runLength = 0;
    }
  });
  return [...runLengths, runLength];
}

type RunLister = (month: HistoryMonth) => number[];

const getRoutineRunLister = memoizeByReference((routine: Routine): RunLister =>
  memoizeByReference((month) => splitIntoRuns(listOutcomes(routine, month), month)),
);

const getOverallRunLister = memoizeByReference((routines: Routine[]): RunLister =>
  memoizeByReference((month) => splitIntoRuns(listDayOutcomes(routines, month), month)),
);

function getRunLister(history: History, routine: Routine | undefined): RunLister {
  return routine ? getRoutineRunLister(routine) : getOverallRunLister(history.routines);
}

/**
 * Returns the streak of `routine`, or without it the overall streak.
 * It reads no month before the last missed day.
 */
export function getCurrentStreak(history: History, routine?: Routine): number {
  const listRuns = getRunLister(history, routine);
  let streak = 0;
  for (const month of [...listHistoryMonths(history)].reverse()) {
    const runLengths = listRuns(month);
    streak += runLengths.at(-1) ?? 0;
    if (runLengths.length > 1) break;
  }
  return streak;
}

/** Returns the longest streak of `routine`, or without it the longest overall streak. */
export function getBestStreak(history: History, routine?: Routine): number {
  const listRuns = getRunLister(history, routine);
  let streak = 0;
  let bestStreak = 0;
  for (const month of listHistoryMonths(history)) {
    listRuns(month).forEach((runLength, index) => {
      // Only a month's first run continues the streak of the previous month.
      streak = index === 0 ? streak + runLength : runLength;
      bestStreak = Math.max(bestStreak, streak);
    });
  }
  return bestStreak;
}
