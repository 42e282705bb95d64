import { z } from 'zod';

import { findTodo, type AppData, type RecordsByMonth, type TodosByMonth } from './app-data';
import { getMonthKey, type LocalDate } from './dates';
import { dateSchema, idSchema } from './field-schemas';
import { goalSchema } from './goal-schema';
import { recordSchema } from './record-schema';
import { routineSchema } from './routine-schema';
import { settingsSchema } from './settings-schema';
import { todoSchema } from './todo-schema';

export const changeSetSchema = z
  .object({
    goals: z.array(goalSchema),
    routines: z.array(routineSchema),
    records: z.array(recordSchema),
    todos: z.array(todoSchema),
    removedGoalIds: z.array(idSchema),
    removedRoutineIds: z.array(idSchema),
    removedRecords: z.array(z.object({ routineId: idSchema, date: dateSchema })),
    removedTodoIds: z.array(idSchema),
    settings: settingsSchema,
  })
  .partial();

/** The effect of one user event: the entities to insert or replace, and those to remove. */
export type ChangeSet = z.infer<typeof changeSetSchema>;

/** What a rule needs from outside, so that the domain reads no clock and draws no random id. */
export type ChangeContext = { now: number; today: LocalDate; createId: () => string };

export function mergeChangeSets(changeSets: ChangeSet[]): ChangeSet {
  return {
    goals: changeSets.flatMap((changeSet) => changeSet.goals ?? []),
    routines: changeSets.flatMap((changeSet) => changeSet.routines ?? []),
    records: changeSets.flatMap((changeSet) => changeSet.records ?? []),
    todos: changeSets.flatMap((changeSet) => changeSet.todos ?? []),
    removedGoalIds: changeSets.flatMap((changeSet) => changeSet.removedGoalIds ?? []),
    removedRoutineIds: changeSets.flatMap((changeSet) => changeSet.removedRoutineIds ?? []),
    removedRecords: changeSets.flatMap((changeSet) => changeSet.removedRecords ?? []),
    removedTodoIds: changeSets.flatMap((changeSet) => changeSet.removedTodoIds ?? []),
    settings: changeSets.findLast((changeSet) => changeSet.settings)?.settings,
  };
}

export function isChangeSetEmpty(changeSet: ChangeSet): boolean {
  return Object.values(changeSet).every((part) => (Array.isArray(part) ? !part.length : !part));
}

/** Whether each routine in `changeSet` has its goal, and each record its routine. */
export function hasValidReferences(data: AppData, changeSet: ChangeSet): boolean {
  const { goals = [], routines = [], records = [] } = changeSet;
  const goalIds = new Set([...data.goals, ...goals].map(({ id }) => id));
  const routineIds = new Set([...data.routines, ...routines].map(({ id }) => id));
  return (
    routines.every(({ goalId }) => goalIds.has(goalId)) &&
    records.every(({ routineId }) => routineIds.has(routineId))
  );
}

/** Returns new data in which every list, month and day that is not changed keeps its reference. */
export function applyChangeSet(data: AppData, changeSet: ChangeSet): AppData {
  return {
    goals: applyToList(data.goals, changeSet.goals, changeSet.removedGoalIds),
    routines: applyToList(data.routines, changeSet.routines, changeSet.removedRoutineIds),
    records: applyToRecords(data.records, changeSet),
    todos: applyToTodos(data.todos, changeSet),
    settings: changeSet.settings ?? data.settings,
    device: data.device,
  };
}

function applyToList<Entity extends { id: string }>(
  entities: Entity[],
  changedEntities: Entity[] = [],
  removedIds: string[] = [],
): Entity[] {
  if (changedEntities.length === 0 && removedIds.length === 0) return entities;
  const entityById = new Map([...entities, ...changedEntities].map((item) => [item.id, item]));
  for (const id of removedIds) entityById.delete(id);
  return [...entityById.values()];
}

function applyToRecords(original: RecordsByMonth, changeSet: ChangeSet): RecordsByMonth {
  const { records = [], removedRecords = [] } = changeSet;
  if (records.length === 0 && removedRecords.length === 0) return original;

  const months = { ...original };
  const copies = new Set<object>();
  for (const record of records) {
    const monthRecords = getWritableChild(months, getMonthKey(record.date), copies);
    getWritableChild(monthRecords, record.date, copies)[record.routineId] = record;
  }
  for (const { routineId, date } of removedRecords) {
    const monthRecords = getWritableChild(months, getMonthKey(date), copies);
    delete getWritableChild(monthRecords, date, copies)[routineId];
    removeEmptyChild(monthRecords, date);
    removeEmptyChild(months, getMonthKey(date));
  }
  return months;
}

function applyToTodos(original: TodosByMonth, changeSet: ChangeSet): TodosByMonth {
  const { todos = [], removedTodoIds = [] } = changeSet;
  if (todos.length === 0 && removedTodoIds.length === 0) return original;

  const months = { ...original };
  const copies = new Set<object>();
  // A changed todo is removed first, because its new date may be in another month.
  for (const id of [...todos.map((todo) => todo.id), ...removedTodoIds]) {
    const previousTodo = findTodo(original, id);
    if (!previousTodo) continue;
    const month = getMonthKey(previousTodo.date);
    delete getWritableChild(months, month, copies)[id];
    removeEmptyChild(months, month);
  }
  for (const todo of todos) {
    getWritableChild(months, getMonthKey(todo.date), copies)[todo.id] = todo;
  }
  return months;
}

type NestedMap<Value> = Record<string, Record<string, Value>>;

/** Copy-on-write: replaces `parent[key]` with a copy, unless it is already one of `copies`. */
function getWritableChild<Value>(parent: NestedMap<Value>, key: string, copies: Set<object>) {
  const child = parent[key];
  if (child && copies.has(child)) return child;
  const copy: Record<string, Value> = { ...child };
  copies.add(copy);
  parent[key] = copy;
  return copy;
}

function removeEmptyChild<Value>(parent: NestedMap<Value>, key: string) {
  if (Object.keys(parent[key] ?? {}).length === 0) delete parent[key];
}
