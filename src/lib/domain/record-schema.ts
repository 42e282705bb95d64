import { z } from 'zod';

import {
  createIntegerSchema,
  dateSchema,
  idSchema,
  instantSchema,
  noteSchema,
} from './field-schemas';
import { RANGES } from './limits';

export const recordSchema = z.object({
  id: idSchema,
  routineId: idSchema,
  date: dateSchema,
  state: z.enum(['waiting', 'in_progress', 'done', 'skipped']),
  /** Excludes the time since `timerStartedAt`. Seconds are kept as a fraction. */
  progressMinutes: z.number().min(RANGES.progress.min).max(RANGES.progress.max),
  progressCount: createIntegerSchema(RANGES.progress),
  timerStartedAt: instantSchema.optional(),
  completedAt: instantSchema.optional(),
  checkedItemIds: z.array(idSchema).optional(),
  note: noteSchema.optional(),
  updatedAt: instantSchema,
});

export type RoutineRecord = z.infer<typeof recordSchema>;
export type RecordState = RoutineRecord['state'];
export type RecordKey = Pick<RoutineRecord, 'routineId' | 'date'>;
