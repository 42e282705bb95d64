import type { ChangeContext } from '@/lib/domain/change-set';
import {
  DAYS_PER_WEEK,
  getDayOfMonth,
  getEarlierDate,
  type LocalDate,
  type WeekStart,
} from '@/lib/domain/dates';
import { setRoutineArchived } from '@/lib/domain/inactive-ranges';
import { MAX_LENGTH, RANGES, type Range } from '@/lib/domain/limits';
import { createRoutine } from '@/lib/domain/routine-changes';
import type { Routine, Schedule } from '@/lib/domain/routine-schema';
import { countCodePoints, truncateText } from '@/lib/domain/text';

import { isDailyFrequency, type LoopFrequency, type LoopHabit } from './loop-habit';
import { isEntryDone } from './map-records';

/** Why a numerical habit cannot be a count routine, and keeps its amounts in the days' notes. */
type AmountApproximation = 'noTarget' | 'atMost' | 'perPeriod' | 'fractions' | 'largeAmounts';

export type Approximation = AmountApproximation | 'frequency' | 'startsToday' | 'shortenedText';

/** Loop writes "N times a month" with one of these windows. */
const MONTH_DAY_COUNTS = [30, 31];

function findAmountApproximation(habit: LoopHabit): AmountApproximation | undefined {
  const { target, frequency, entries } = habit;
  if (!habit.isNumerical) return undefined;
  if (target?.type === 'atMost') return 'atMost';
  if (!target || target.amount === 0) return 'noTarget';
  if (!isDailyFrequency(frequency)) return 'perPeriod';

  const amounts = entries.flatMap(({ value }) => (typeof value === 'number' ? value : []));
  if (![target.amount, ...amounts].every(Number.isInteger)) return 'fractions';
  const isLarge = amounts.some((amount) => amount > RANGES.progress.max);
  return isLarge || target.amount > RANGES.targetCount.max ? 'largeAmounts' : undefined;
}

function roundIntoRange(value: number, { min, max }: Range): number {
  return Math.min(Math.max(Math.round(value), min), max);
}

/** Chooses the repeat whose rate is nearest. A tie goes to the quota, which has no fixed days. */
function mapFrequency(frequency: LoopFrequency, today: LocalDate, weekStart: WeekStart) {
  const { timesCount, dayCount } = frequency;
  if (isDailyFrequency(frequency)) return { repeatType: 'daily' } as const;
  if (timesCount === 1 && MONTH_DAY_COUNTS.includes(dayCount)) {
    return { repeatType: 'monthly', monthDay: getDayOfMonth(today) } as const;
  }

  const rate = timesCount / dayCount;
  const timesPerWeek = roundIntoRange(rate * DAYS_PER_WEEK, RANGES.timesPerWeek);
  const intervalDays = roundIntoRange(1 / rate, RANGES.intervalDays);
  return Math.abs(timesPerWeek / DAYS_PER_WEEK - rate) <= Math.abs(1 / intervalDays - rate)
    ? ({ repeatType: 'weekly_quota', timesPerWeek, weekStart } as const)
    : ({ repeatType: 'interval', intervalDays } as const);
}

/**
 * Loop does not say on which days a habit that is not daily was expected. Such a routine is
 * scheduled on no earlier day, so its history gets no misses that Loop never showed.
 */
function mapDateRange(habit: LoopHabit, today: LocalDate): Pick<Schedule, 'startDate' | 'endDate'> {
  const { entries, isArchived } = habit;
  if (isDailyFrequency(habit.frequency)) {
    const startDate = getEarlierDate(entries[0]?.date ?? today, today);
    return { startDate, endDate: isArchived ? (entries.at(-1)?.date ?? today) : undefined };
  }
  if (!isArchived) return { startDate: today };

  // A range has at least one day, so it is a day that cannot count as missed.
  const lastResolvedEntry = entries.findLast(
    (entry, index) => entry.value === 'skip' || isEntryDone(habit, entry, index),
  );
  const lastDate = lastResolvedEntry?.date ?? today;
  return { startDate: lastDate, endDate: lastDate };
}

function isTitleTooLong(habit: LoopHabit): boolean {
  return countCodePoints(habit.name) > MAX_LENGTH.routineTitle;
}

function joinNote(habit: LoopHabit): string {
  const fullName = isTitleTooLong(habit) && habit.name;
  return [fullName, habit.question, habit.description].filter(Boolean).join('\n');
}

export function listApproximations(habit: LoopHabit): Approximation[] {
  const isDaily = isDailyFrequency(habit.frequency);
  const notes = [joinNote(habit), ...habit.entries.map(({ note }) => note)];
  const isShortened =
    isTitleTooLong(habit) ||
    countCodePoints(habit.unit) > MAX_LENGTH.unit ||
    notes.some((note) => note.length > MAX_LENGTH.note && countCodePoints(note) > MAX_LENGTH.note);

  const approximations: (Approximation | false | undefined)[] = [
    findAmountApproximation(habit),
    !isDaily && habit.frequency.dayCount !== DAYS_PER_WEEK && 'frequency',
    !isDaily && !habit.isArchived && 'startsToday',
    isShortened && 'shortenedText',
  ];
  return approximations.filter((approximation) => typeof approximation === 'string');
}

export function mapRoutine(
  habit: LoopHabit,
  { goalId, weekStart }: { goalId: string; weekStart: WeekStart },
  context: ChangeContext,
): Routine {
  const isCount = habit.isNumerical && findAmountApproximation(habit) === undefined;
  const routine = createRoutine(
    {
      goalId,
      title: truncateText(habit.name, MAX_LENGTH.routineTitle),
      note: truncateText(joinNote(habit), MAX_LENGTH.note) || undefined,
      trackingType: isCount ? 'count' : 'fixed_time',
      targetCount: habit.target?.amount,
      unit: truncateText(habit.unit, MAX_LENGTH.unit) || undefined,
      ...mapFrequency(habit.frequency, context.today, weekStart),
      ...mapDateRange(habit, context.today),
      weekdays: [],
      reminderEnabled: false,
      reminderOffsetMin: 0,
      extraReminderTimes: [],
      checklist: [],
    },
    context,
  );
  const linkedRoutine = { ...routine, loopName: habit.uniqueName };
  return setRoutineArchived(linkedRoutine, habit.isArchived, context.today);
}
