import { z } from 'zod';

import {
  checklistItemSchema,
  createIntegerSchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  describeViolation,
  idSchema,
  instantSchema,
  noteSchema,
  timeSchema,
  weekStartSchema,
  type Violation,
} from './field-schemas';
import { MAX_LENGTH, MAX_REMINDER_TIME_COUNT, RANGES } from './limits';

export const TRACKING_TYPES = ['fixed_time', 'duration', 'count'] as const;
export const REPEAT_TYPES = ['daily', 'weekdays', 'weekly_quota', 'interval', 'monthly'] as const;

/** The fields that decide when a routine is due and when it is done. An edit revises them. */
const scheduleFieldsSchema = z.object({
  trackingType: z.enum(TRACKING_TYPES),
  targetMinutes: createIntegerSchema(RANGES.targetMinutes).optional(),
  targetCount: createIntegerSchema(RANGES.targetCount).optional(),
  unit: createTextSchema(MAX_LENGTH.unit).optional(),
  repeatType: z.enum(REPEAT_TYPES),
  weekdays: z.array(createIntegerSchema(RANGES.weekday)),
  intervalDays: createIntegerSchema(RANGES.intervalDays).optional(),
  monthDay: createIntegerSchema(RANGES.monthDay).optional(),
  timesPerWeek: createIntegerSchema(RANGES.timesPerWeek).optional(),
  weekStart: weekStartSchema.optional(),
  startDate: dateSchema,
  endDate: dateSchema.optional(),
});

export type Schedule = z.infer<typeof scheduleFieldsSchema>;

const REQUIRED_FIELDS: Record<TrackingType | RepeatType, (keyof Schedule)[]> = {
  fixed_time: [],
  duration: ['targetMinutes'],
  count: ['targetCount'],
  daily: [],
  weekdays: [],
  weekly_quota: ['timesPerWeek', 'weekStart'],
  interval: ['intervalDays'],
  monthly: ['monthDay'],
};

function addViolation(context: z.RefinementCtx, field: string, violation: Violation) {
  context.addIssue({ code: 'custom', ...describeViolation(violation, [field]) });
}

function checkDateOrder(range: { startDate: string; endDate?: string }, context: z.RefinementCtx) {
  if (range.endDate !== undefined && range.endDate < range.startDate) {
    addViolation(context, 'endDate', { rule: 'endBeforeStart' });
  }
}

function checkSchedule(schedule: Schedule, context: z.RefinementCtx) {
  const { trackingType, repeatType, weekdays } = schedule;
  for (const field of [...REQUIRED_FIELDS[trackingType], ...REQUIRED_FIELDS[repeatType]]) {
    if (schedule[field] === undefined) addViolation(context, field, { rule: 'required' });
  }
  if (repeatType === 'weekdays' && weekdays.length === 0) {
    addViolation(context, 'weekdays', { rule: 'noWeekday' });
  }
  checkDateOrder(schedule, context);
}

/** An earlier schedule. It applies to the dates before `replacedOn`. */
const revisionSchema = scheduleFieldsSchema
  .extend({ replacedOn: dateSchema })
  .superRefine(checkSchedule);

/** Dates on which nothing is scheduled. Both ends are included; no `endDate` means open. */
const inactiveRangeSchema = z
  .object({
    reason: z.enum(['archived', 'paused']),
    startDate: dateSchema,
    endDate: dateSchema.optional(),
  })
  .superRefine(checkDateOrder);

const draftFieldsSchema = scheduleFieldsSchema.extend({
  goalId: idSchema,
  title: createRequiredTextSchema(MAX_LENGTH.routineTitle),
  startTime: timeSchema.optional(),
  reminderEnabled: z.boolean(),
  reminderOffsetMin: createIntegerSchema(RANGES.reminderOffsetMin),
  /** The reminder times of a count routine besides `startTime`. */
  extraReminderTimes: z.array(timeSchema).max(MAX_REMINDER_TIME_COUNT - 1),
  note: noteSchema.optional(),
  checklist: z.array(checklistItemSchema),
});

function areRevisionsAscending(revisions: { replacedOn: string }[]): boolean {
  return revisions.every(
    (revision, index) => revision.replacedOn > (revisions[index - 1]?.replacedOn ?? ''),
  );
}

export const scheduleSchema = scheduleFieldsSchema.superRefine(checkSchedule);

export const routineDraftSchema = draftFieldsSchema.superRefine(checkSchedule);

export const routineSchema = draftFieldsSchema
  .extend({
    id: idSchema,
    revisions: z
      .array(revisionSchema)
      .refine(areRevisionsAscending, describeViolation({ rule: 'notAscending' })),
    inactiveRanges: z.array(inactiveRangeSchema),
    /** The name of the Loop habit that this routine was imported from. */
    loopName: noteSchema.optional(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    deletedAt: instantSchema.optional(),
    deletedOn: dateSchema.optional(),
  })
  .superRefine(checkSchedule);

export const pauseDraftSchema = z
  .object({
    routineIds: z
      .array(idSchema)
      .refine((ids) => ids.length > 0, describeViolation({ rule: 'noRoutine' })),
    startDate: dateSchema,
    endDate: dateSchema.optional(),
  })
  .superRefine(checkDateOrder);

export type PauseDraft = z.infer<typeof pauseDraftSchema>;
export type TrackingType = (typeof TRACKING_TYPES)[number];
type RepeatType = (typeof REPEAT_TYPES)[number];
export type InactiveRange = z.infer<typeof inactiveRangeSchema>;
export type RoutineDraft = z.infer<typeof routineDraftSchema>;
export type Routine = z.infer<typeof routineSchema>;
