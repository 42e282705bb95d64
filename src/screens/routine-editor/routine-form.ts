import { useController, type FieldPath } from 'react-hook-form';
import type { z } from 'zod';

import { removeEmptyItems } from '@/components/form/ChecklistField';
import { getDayOfMonth, getWeekday, type LocalDate, type WeekStart } from '@/lib/domain/dates';
import { goalDraftSchema } from '@/lib/domain/goal-schema';
import { DEFAULT_REMINDER_TIME } from '@/lib/domain/limits';
import { routineDraftSchema, type Routine, type RoutineDraft } from '@/lib/domain/routine-schema';
import { extractSchedule } from '@/lib/domain/schedule';
import { trimOptionalText } from '@/lib/domain/text';

/** The `goalId` of a goal that the form creates together with the routine. */
export const NEW_GOAL_ID = 'new-goal';

export const routineFormSchema = routineDraftSchema.safeExtend({
  newGoalTitle: goalDraftSchema.shape.title.optional(),
});

export type RoutineFormDraft = z.infer<typeof routineFormSchema>;

/** Every field has a value, so switching the tracking or repeat type back loses nothing. */
export type RoutineValues = Required<Omit<RoutineDraft, 'startTime' | 'endDate'>> & {
  startTime: string | null;
  endDate: string | null;
  newGoalTitle: string;
};

type FormDefaults = { goalId: string; today: LocalDate; weekStart: WeekStart };

export function createInitialValues(
  routine: Routine | undefined,
  defaults: FormDefaults,
): RoutineValues {
  const { goalId, today, weekStart } = defaults;
  return {
    goalId: routine?.goalId ?? goalId,
    newGoalTitle: '',
    title: routine?.title ?? '',
    trackingType: routine?.trackingType ?? 'fixed_time',
    targetMinutes: routine?.targetMinutes ?? 30,
    targetCount: routine?.targetCount ?? 8,
    unit: routine?.unit ?? '',
    startTime: routine ? (routine.startTime ?? null) : DEFAULT_REMINDER_TIME,
    repeatType: routine?.repeatType ?? 'daily',
    weekdays: routine?.weekdays.length ? routine.weekdays : [getWeekday(today)],
    intervalDays: routine?.intervalDays ?? 2,
    monthDay: routine?.monthDay ?? getDayOfMonth(today),
    timesPerWeek: routine?.timesPerWeek ?? 3,
    weekStart,
    startDate: routine?.startDate ?? today,
    endDate: routine?.endDate ?? null,
    reminderEnabled: routine?.reminderEnabled ?? false,
    reminderOffsetMin: routine?.reminderOffsetMin ?? 0,
    extraReminderTimes: routine?.extraReminderTimes ?? [],
    note: routine?.note ?? '',
    checklist: routine?.checklist ?? [],
  };
}

export function toRoutineDraft(values: RoutineValues): RoutineFormDraft {
  const endDate = values.endDate ?? undefined;
  const extraTimes = values.trackingType === 'count' ? values.extraReminderTimes : [];
  return {
    ...values,
    ...extractSchedule({ ...values, endDate, unit: trimOptionalText(values.unit) }),
    newGoalTitle: values.goalId === NEW_GOAL_ID ? values.newGoalTitle : undefined,
    startTime: values.startTime ?? undefined,
    endDate,
    extraReminderTimes: [...new Set(extraTimes)].filter((time) => time !== values.startTime).sort(),
    note: trimOptionalText(values.note),
    checklist: removeEmptyItems(values.checklist),
  };
}

export function useRoutineField<Name extends FieldPath<RoutineValues>>(name: Name) {
  const { field, fieldState } = useController<RoutineValues, Name>({ name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}
