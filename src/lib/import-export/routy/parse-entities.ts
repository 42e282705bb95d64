import { z } from 'zod';

import { clampDate, type LocalDate } from '@/lib/domain/dates';
import { checklistItemSchema, idSchema } from '@/lib/domain/field-schemas';
import { goalSchema, type Goal } from '@/lib/domain/goal-schema';
import { setRoutineArchived } from '@/lib/domain/inactive-ranges';
import { recordSchema, type RoutineRecord } from '@/lib/domain/record-schema';
import { routineSchema, type Routine } from '@/lib/domain/routine-schema';
import { getScheduleOn } from '@/lib/domain/schedule';
import { getLocalDate } from '@/lib/domain/time-zone';
import { pauseTimer } from '@/lib/domain/timer';
import { todoSchema, type Todo } from '@/lib/domain/todo-schema';

import { BackupError, type EntryLocation } from './backup-error';
import { omitNullFields, parseFields, type Fields } from './parse-fields';

// Each function validates one entry with the domain's schema, and fills in the fields that a file
// may leave out. docs/backup-format.md lists the defaults.

export type ParseContext = {
  exportedAt: number;
  timeZone: string;
  /** The entities that are already parsed, by id. */
  parents: { goals: Map<string, Goal>; routines: Map<string, Routine>; todos: Map<string, Todo> };
};

const flatChecklistItemSchema = checklistItemSchema.extend({
  parentType: z.enum(['routine', 'todo']),
  parentId: idSchema,
  sortIndex: z.int(),
});

export type FlatChecklistItem = z.infer<typeof flatChecklistItemSchema>;

export function parseGoal(fields: Fields, entry: EntryLocation): Goal {
  return parseFields(goalSchema, { icon: 'leaf', ...fields }, entry);
}

export function parseRoutine(fields: Fields, entry: EntryLocation, context: ParseContext): Routine {
  const completedFields = {
    weekdays: [],
    extraReminderTimes: [],
    ...fields,
    revisions: normalizeNestedList(fields.revisions),
    inactiveRanges: normalizeNestedList(fields.inactiveRanges),
    checklist: [],
  };
  const parsed = parseFields(routineSchema, completedFields, entry);
  const goal = context.parents.goals.get(parsed.goalId);
  if (!goal) throw new BackupError({ kind: 'missingParent', entry, parentList: 'goals' });

  const deletedOn = parsed.deletedAt && (parsed.deletedOn ?? deriveDate(parsed.deletedAt, context));
  const routine = { ...parsed, deletedOn };
  // A deleted routine no longer follows its goal, so the ranges in the file are final.
  if (deletedOn && fields.inactiveRanges) return routine;
  return setRoutineArchived(routine, goal.archived, deriveDate(goal.updatedAt, context));
}

export function parseTodo(fields: Fields, entry: EntryLocation, context: ParseContext): Todo {
  const todo = parseFields(todoSchema, { sortIndex: entry.index, ...fields, checklist: [] }, entry);
  if (!todo.done) return { ...todo, completedAt: undefined, completedOn: undefined };
  if (todo.completedOn || !todo.completedAt) return todo;
  return { ...todo, completedOn: deriveDate(todo.completedAt, context) };
}

export function parseChecklistItem(fields: Fields, entry: EntryLocation, context: ParseContext) {
  const item = parseFields(flatChecklistItemSchema, fields, entry);
  const parentList = `${item.parentType}s` as const;
  if (!context.parents[parentList].has(item.parentId)) {
    throw new BackupError({ kind: 'missingParent', entry, parentList });
  }
  return item;
}

/** A running timer keeps the time that had elapsed at `exportedAt`, and stops. */
export function parseRecord(
  fields: Fields,
  entry: EntryLocation,
  context: ParseContext,
): RoutineRecord {
  const record = parseFields(recordSchema, fields, entry);
  const routine = context.parents.routines.get(record.routineId);
  if (!routine) throw new BackupError({ kind: 'missingParent', entry, parentList: 'routines' });
  if (record.timerStartedAt === undefined) return record;

  const schedule = getScheduleOn(routine, record.date);
  const isTimed = schedule.trackingType === 'duration' && record.state !== 'skipped';
  return isTimed
    ? pauseTimer(record, schedule, context.exportedAt)
    : { ...record, timerStartedAt: undefined };
}

/** Leaves a value that is not a list as it is, for the schema to reject. */
function normalizeNestedList(value: unknown = []): unknown {
  return Array.isArray(value) ? value.map(omitNullFields) : value;
}

function deriveDate(instant: string, { timeZone }: ParseContext): LocalDate {
  return clampDate(getLocalDate(Date.parse(instant), timeZone));
}
