import { z } from 'zod';

import { createRequiredTextSchema, idSchema, instantSchema, noteSchema } from './field-schemas';
import { MAX_LENGTH } from './limits';

export const GOAL_ICONS = [
  'leaf',
  'heart',
  'book',
  'home',
  'barbell',
  'walk',
  'bicycle',
  'water',
  'restaurant',
  'moon',
  'medkit',
  'school',
  'language',
  'briefcase',
  'wallet',
  'code-slash',
  'brush',
  'musical-notes',
  'camera',
  'people',
  'paw',
  'airplane',
  'star',
  'flag',
] as const;

export const goalDraftSchema = z.object({
  title: createRequiredTextSchema(MAX_LENGTH.goalTitle),
  color: z.string().regex(/^#([0-9a-f]{3}|[0-9a-f]{6}|[0-9a-f]{8})$/i),
  icon: z.enum(GOAL_ICONS),
  note: noteSchema.optional(),
  archived: z.boolean(),
});

export const goalSchema = goalDraftSchema.extend({
  id: idSchema,
  sortIndex: z.int(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type GoalIcon = (typeof GOAL_ICONS)[number];
export type GoalDraft = z.infer<typeof goalDraftSchema>;
export type Goal = z.infer<typeof goalSchema>;
