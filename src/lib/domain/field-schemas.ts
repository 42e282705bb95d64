import { z } from 'zod';

import { MAX_DATE, MIN_DATE } from './dates';
import { MAX_LENGTH, type Range } from './limits';
import { countCodePoints } from './text';

/** The `params` of a custom zod issue. `describeIssue` in src/i18n turns one into a message. */
export type Violation =
  | {
      rule:
        | 'required'
        | 'noWeekday'
        | 'noRoutine'
        | 'endBeforeStart'
        | 'dateOutOfRange'
        | 'notAscending';
    }
  | { rule: 'tooLong'; max: number }
  | { rule: 'outOfRange'; min: number; max: number };

export function describeViolation(violation: Violation, path?: PropertyKey[]) {
  return { params: violation, path };
}

export function createTextSchema(maxLength: number) {
  // A code point is at most two UTF-16 units, so most texts are decided without being split.
  const isWithinLimit = (text: string) =>
    text.length <= maxLength ||
    (text.length <= maxLength * 2 && countCodePoints(text) <= maxLength);
  return z
    .string()
    .trim()
    .refine(isWithinLimit, describeViolation({ rule: 'tooLong', max: maxLength }));
}

/** One line of text. A pasted line break becomes a space. */
export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .overwrite((text) => text.replace(/[\r\n]+/g, ' '))
    .refine((text) => text !== '', describeViolation({ rule: 'required' }));
}

/** Gives one message that names the range for every invalid value, NaN included. */
export function createIntegerSchema({ min, max }: Range) {
  return z.custom<number>(
    (value) => typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max,
    // A custom schema aborts by default, which would hide the errors of the rules across fields.
    { ...describeViolation({ rule: 'outOfRange', min, max }), abort: false },
  );
}

export const idSchema = z
  .string()
  .min(1)
  .max(200)
  // Ids are object keys in the state, where a name such as `constructor` is already taken.
  .refine((id) => !(id in Object.prototype));
export const noteSchema = createTextSchema(MAX_LENGTH.note);
export const instantSchema = z.iso.datetime({ offset: true });
export const timeSchema = z.iso.time({ precision: -1 });
export const weekStartSchema = z.literal([0, 1]);
export const dateSchema = z.iso
  .date()
  .refine(
    (date) => date >= MIN_DATE && date <= MAX_DATE,
    describeViolation({ rule: 'dateOutOfRange' }),
  );

export const checklistItemSchema = z.object({
  id: idSchema,
  text: createRequiredTextSchema(MAX_LENGTH.checklistItem),
  done: z.boolean(),
});

export type ChecklistItem = z.infer<typeof checklistItemSchema>;
