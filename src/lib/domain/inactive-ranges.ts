import { getEarlierDate, getLaterDate, shiftDate, type LocalDate } from './dates';
import type { InactiveRange, Routine } from './routine-schema';

export type PausePeriod = Pick<InactiveRange, 'startDate' | 'endDate'>;

/** Ends the ranges that match `isAffected` on the day before `date`, and drops empty ranges. */
function endRanges(
  routine: Routine,
  date: LocalDate,
  isAffected: (range: InactiveRange) => boolean,
): Routine {
  const lastDate = shiftDate(date, -1);
  const inactiveRanges = routine.inactiveRanges.flatMap((range) => {
    if (!isAffected(range)) return [range];
    const endDate = getEarlierDate(range.endDate ?? lastDate, lastDate);
    return endDate < range.startDate ? [] : [{ ...range, endDate }];
  });
  return { ...routine, inactiveRanges };
}

function addRange(routine: Routine, range: InactiveRange): Routine {
  return { ...routine, inactiveRanges: [...routine.inactiveRanges, range] };
}

function isOpenArchiveRange(range: InactiveRange): boolean {
  return range.reason === 'archived' && range.endDate === undefined;
}

/** Opens or closes the archive range on `date`, so that it matches the routine's goal. */
export function setRoutineArchived(
  routine: Routine,
  isArchived: boolean,
  date: LocalDate,
): Routine {
  if (routine.inactiveRanges.some(isOpenArchiveRange) === isArchived) return routine;
  return isArchived
    ? addRange(routine, { reason: 'archived', startDate: date })
    : endRanges(routine, date, isOpenArchiveRange);
}

/** Returns the pause that covers `today`, or else the next one. */
export function findPause(routine: Routine, today: LocalDate): InactiveRange | undefined {
  return routine.inactiveRanges.find(
    (range) => range.reason === 'paused' && (range.endDate ?? today) >= today,
  );
}

/** A pause never starts before `today`. It replaces the other pauses from its start on. */
export function addPause(routine: Routine, period: PausePeriod, today: LocalDate): Routine {
  const startDate = getLaterDate(period.startDate, today);
  if (period.endDate !== undefined && period.endDate < startDate) return routine;
  const resumedRoutine = endRanges(routine, startDate, (range) => range.reason === 'paused');
  return addRange(resumedRoutine, { reason: 'paused', startDate, endDate: period.endDate });
}

/** Ends the pause that covers `today`, or else cancels the next one. */
export function endPause(routine: Routine, today: LocalDate): Routine {
  const pause = findPause(routine, today);
  return endRanges(routine, today, (range) => range === pause);
}

/** A deleted, archived or ended routine has nothing to pause. */
export function canPauseRoutine(routine: Routine, today: LocalDate): boolean {
  const hasEnded = routine.endDate !== undefined && routine.endDate < today;
  return !routine.deletedAt && !hasEnded && !routine.inactiveRanges.some(isOpenArchiveRange);
}
