import type { LocalDate } from '@/lib/domain/dates';

export type LoopEntry = {
  date: LocalDate;
  /**
   * `yes`, `no` and `skip` are what the user entered, and a number is the amount of a numerical
   * habit. Undefined for a day that has only a note.
   */
  value: 'yes' | 'no' | 'skip' | number | undefined;
  note: string;
};

/** `timesCount` times in a rolling window of `dayCount` days. */
export type LoopFrequency = { timesCount: number; dayCount: number };

export type LoopTarget = { type: 'atLeast' | 'atMost'; amount: number };

export type LoopHabit = {
  /** The name, with " (2)" and so on after a repeated one. A later import matches on it. */
  uniqueName: string;
  name: string;
  question: string;
  description: string;
  category: string;
  isArchived: boolean;
  frequency: LoopFrequency;
  isNumerical: boolean;
  unit: string;
  /** Undefined before Loop 2.3.1, which exports no targets. */
  target: LoopTarget | undefined;
  /** Oldest first. */
  entries: LoopEntry[];
};

export type LoopExport = {
  habits: LoopHabit[];
  /** An export of one habit still lists the others in `Habits.csv`, without their history. */
  unexportedHabitCount: number;
};

export function isDailyFrequency({ timesCount, dayCount }: LoopFrequency): boolean {
  return timesCount >= dayCount;
}
