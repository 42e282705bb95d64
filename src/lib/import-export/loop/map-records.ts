import type { ChangeContext } from '@/lib/domain/change-set';
import { countDaysBetween } from '@/lib/domain/dates';
import { MAX_LENGTH, RANGES } from '@/lib/domain/limits';
import type { RoutineRecord } from '@/lib/domain/record-schema';
import { createBlankRecord, getTarget, isRecordBlank, setProgress } from '@/lib/domain/records';
import type { Routine, Schedule } from '@/lib/domain/routine-schema';
import { getScheduleOn } from '@/lib/domain/schedule';
import { truncateText } from '@/lib/domain/text';

import { AMOUNT_FACTOR } from './checkmarks-file';
import { isDailyFrequency, type LoopEntry, type LoopHabit } from './loop-habit';

/** Sums the amounts in the frequency's window that ends with `entry`, which is at `entryIndex`. */
function sumWindowAmounts(habit: LoopHabit, entry: LoopEntry, entryIndex: number): number {
  const { dayCount } = habit.frequency;
  const sum = habit.entries
    .slice(Math.max(0, entryIndex - dayCount + 1), entryIndex + 1)
    .filter(({ date }) => countDaysBetween(date, entry.date) < dayCount)
    .reduce((total, { value }) => total + (typeof value === 'number' ? value : 0), 0);
  // Rounds to Loop's precision, so that 0.1 + 0.2 does not exceed a limit of 0.3.
  return Math.round(sum * AMOUNT_FACTOR) / AMOUNT_FACTOR;
}

export function isEntryDone(habit: LoopHabit, entry: LoopEntry, entryIndex: number): boolean {
  const { target, frequency } = habit;
  if (typeof entry.value !== 'number') return entry.value === 'yes';
  if (target?.type === 'atMost') return sumWindowAmounts(habit, entry, entryIndex) <= target.amount;
  const dailyTarget = target && isDailyFrequency(frequency) ? target.amount : 0;
  return entry.value > 0 && entry.value >= dailyTarget;
}

/** Returns the progress, and the text of an amount that the progress cannot hold. */
function mapValue(habit: LoopHabit, entry: LoopEntry, entryIndex: number, schedule: Schedule) {
  const { value } = entry;
  const amountText = `${value} ${habit.unit}`.trim();
  if (typeof value === 'number' && schedule.trackingType === 'count') {
    const progress = Math.min(Math.floor(value), RANGES.progress.max);
    return { progress, amountText: progress === value ? undefined : amountText };
  }

  const isDone = isEntryDone(habit, entry, entryIndex);
  // The files before Loop 2.0 have a 0 for every day without an entry.
  const hasAmount = typeof value === 'number' && (value !== 0 || isDone);
  return {
    progress: isDone ? getTarget(schedule) : 0,
    amountText: hasAmount ? amountText : undefined,
  };
}

function joinNote(amountText: string | undefined, entryNote: string): string | undefined {
  const note = amountText && entryNote ? `${amountText}\n${entryNote}` : (amountText ?? entryNote);
  return note ? truncateText(note, MAX_LENGTH.note) : undefined;
}

/** Follows the schedule of each date, because `routine` may have been edited since its import. */
export function mapRecords(
  habit: LoopHabit,
  routine: Routine,
  context: ChangeContext,
): RoutineRecord[] {
  const records = habit.entries.map((entry, entryIndex): RoutineRecord => {
    const schedule = getScheduleOn(routine, entry.date);
    const { progress, amountText } = mapValue(habit, entry, entryIndex, schedule);
    const blankRecord = createBlankRecord({ routineId: routine.id, date: entry.date }, context);
    const record = setProgress(blankRecord, schedule, progress, context.now);
    return {
      ...record,
      state: entry.value === 'skip' ? 'skipped' : record.state,
      // Loop does not export the time of an entry.
      completedAt: undefined,
      note: joinNote(amountText, entry.note),
    };
  });
  return records.filter((record) => !isRecordBlank(record));
}
