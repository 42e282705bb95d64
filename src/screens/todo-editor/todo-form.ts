import { z } from 'zod';

import { removeEmptyItems } from '@/components/form/ChecklistField';
import type { LocalDate, LocalTime } from '@/lib/domain/dates';
import type { ChecklistItem } from '@/lib/domain/field-schemas';
import { trimOptionalText } from '@/lib/domain/text';
import type { TodoEdit } from '@/lib/domain/todo-changes';
import { todoDraftSchema, type Todo } from '@/lib/domain/todo-schema';

export type TodoFormValues = {
  title: string;
  date: LocalDate;
  time: LocalTime | null;
  done: boolean;
  reminderEnabled: boolean;
  reminderOffsetMin: number;
  note: string;
  checklist: ChecklistItem[];
};

export const todoEditSchema = todoDraftSchema.extend({ done: z.boolean() });

export function createFormValues(todo: Todo | undefined, defaultDate: LocalDate): TodoFormValues {
  return {
    title: todo?.title ?? '',
    date: todo?.date ?? defaultDate,
    time: todo?.time ?? null,
    done: todo?.done ?? false,
    reminderEnabled: todo?.reminderEnabled ?? false,
    reminderOffsetMin: todo?.reminderOffsetMin ?? 0,
    note: todo?.note ?? '',
    checklist: todo?.checklist ?? [],
  };
}

export function convertFormValues(values: TodoFormValues): TodoEdit {
  return {
    ...values,
    time: values.time ?? undefined,
    reminderOffsetMin: values.time ? values.reminderOffsetMin : undefined,
    note: trimOptionalText(values.note),
    checklist: removeEmptyItems(values.checklist),
  };
}
