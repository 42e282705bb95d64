import { z } from 'zod';

import {
  checklistItemSchema,
  createIntegerSchema,
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  noteSchema,
  timeSchema,
} from './field-schemas';
import { MAX_LENGTH, RANGES } from './limits';

export const todoDraftSchema = z.object({
  title: createRequiredTextSchema(MAX_LENGTH.todoTitle),
  date: dateSchema,
  time: timeSchema.optional(),
  reminderEnabled: z.boolean(),
  /** Applies only to a todo with a `time`. */
  reminderOffsetMin: createIntegerSchema(RANGES.reminderOffsetMin).optional(),
  note: noteSchema.optional(),
  checklist: z.array(checklistItemSchema),
});

export const todoSchema = todoDraftSchema.extend({
  id: idSchema,
  done: z.boolean(),
  completedAt: instantSchema.optional(),
  /** The local date of `completedAt`, stored so that travel cannot move it. */
  completedOn: dateSchema.optional(),
  source: z.enum(['manual', 'calendar', 'reminders']),
  sourceId: z.string().optional(),
  sortIndex: z.int(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type TodoDraft = z.infer<typeof todoDraftSchema>;
export type Todo = z.infer<typeof todoSchema>;
