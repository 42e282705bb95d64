import { z } from 'zod';

import { weekStartSchema } from './field-schemas';

export const LANGUAGES = ['en', 'ko', 'ja'] as const;

export const settingsSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]),
  appearance: z.enum(['system', 'light', 'dark']),
  weekStart: weekStartSchema,
});

export type Language = (typeof LANGUAGES)[number];
export type Settings = z.infer<typeof settingsSchema>;
