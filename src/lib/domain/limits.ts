export type Range = { min: number; max: number };

/** Maximum text lengths, in code points after trimming. */
export const MAX_LENGTH = {
  goalTitle: 60,
  routineTitle: 60,
  todoTitle: 120,
  checklistItem: 120,
  unit: 20,
  note: 10_000,
} as const;

export const RANGES = {
  targetMinutes: { min: 1, max: 1440 },
  targetCount: { min: 1, max: 9999 },
  intervalDays: { min: 1, max: 365 },
  monthDay: { min: 1, max: 31 },
  timesPerWeek: { min: 1, max: 6 },
  weekday: { min: 0, max: 6 },
  reminderOffsetMin: { min: 0, max: 10_080 },
  progress: { min: 0, max: 999_999 },
} as const satisfies Record<string, Range>;

export const MAX_REMINDER_TIME_COUNT = 6;

/** The reminder time of a todo without a time, and of a routine without a start time. */
export const DEFAULT_REMINDER_TIME = '09:00';
