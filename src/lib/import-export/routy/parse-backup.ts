import { createEmptyData, type AppData } from '@/lib/domain/app-data';
import { applyChangeSet } from '@/lib/domain/change-set';
import { isRecordBlank } from '@/lib/domain/records';

import { BackupError, type EntryLocation } from './backup-error';
import type { ListName } from './backup-format';
import {
  parseChecklistItem,
  parseGoal,
  parseRecord,
  parseRoutine,
  parseTodo,
  type FlatChecklistItem,
  type ParseContext,
} from './parse-entities';
import { parseEnvelope } from './parse-envelope';
import { omitNullFields, type Fields } from './parse-fields';
import type { SlicedTask } from './sliced-task';

/** A valid file. `data.device` is empty, and `exportedAt` is in epoch milliseconds. */
export type Backup = { exportedAt: number; data: AppData };

type EntryParser<Entity> = (fields: Fields, entry: EntryLocation, context: ParseContext) => Entity;

/**
 * Validates a `.routy` file, and throws a `BackupError` at its first problem. `timeZone` gives the
 * local dates that the file leaves out.
 */
export function* parseBackup(bytes: Uint8Array, timeZone: string): SlicedTask<Backup> {
  const { exportedAt, settings, ...lists } = parseEnvelope(bytes);
  const parents: ParseContext['parents'] = {
    goals: new Map(),
    routines: new Map(),
    todos: new Map(),
  };
  const context = { exportedAt: Date.parse(exportedAt), timeZone, parents };
  const entryCount = Object.values(lists).reduce((total, list) => total + list.length, 0);
  let parsedCount = 0;

  /** Returns the entities in file order, by a key that must be unique in the list. */
  function* parseList<Entity extends { id: string }>(
    list: ListName,
    parseEntry: EntryParser<Entity>,
    getKey = (entity: Entity) => entity.id,
  ): SlicedTask<Map<string, Entity>> {
    const entityByKey = new Map<string, Entity>();
    for (const value of lists[list]) {
      const entry = { list, index: entityByKey.size };
      const entity = parseEntry(omitNullFields(value), entry, context);
      const key = getKey(entity);
      if (entityByKey.has(key)) throw new BackupError({ kind: 'duplicateId', entry });
      entityByKey.set(key, entity);
      parsedCount += 1;
      yield parsedCount / entryCount;
    }
    return entityByKey;
  }

  parents.goals = yield* parseList('goals', parseGoal);
  parents.routines = yield* parseList('routines', parseRoutine);
  parents.todos = yield* parseList('todos', parseTodo);
  const items = yield* parseList('checklistItems', parseChecklistItem, getChecklistItemKey);
  const records = yield* parseList('records', createRecordParser());
  fillChecklists([...items.values()], parents);

  const data = applyChangeSet(createEmptyData(settings.weekStart), {
    goals: [...parents.goals.values()],
    routines: [...parents.routines.values()],
    records: [...records.values()].filter((record) => !isRecordBlank(record)),
    todos: [...parents.todos.values()],
    settings,
  });
  return { exportedAt: context.exportedAt, data };
}

/** An item's id is unique within its parent's checklist. */
function getChecklistItemKey({ parentType, parentId, id }: FlatChecklistItem): string {
  return JSON.stringify([parentType, parentId, id]);
}

/** Returns a `parseRecord` that also rejects a second record for one routine and date. */
function createRecordParser(): typeof parseRecord {
  const occurrenceKeys = new Set<string>();
  return (fields, entry, context) => {
    const record = parseRecord(fields, entry, context);
    const key = `${record.date}/${record.routineId}`;
    if (occurrenceKeys.has(key)) throw new BackupError({ kind: 'duplicateDay', entry });
    occurrenceKeys.add(key);
    return record;
  };
}

function fillChecklists(items: FlatChecklistItem[], parents: ParseContext['parents']) {
  const sortedItems = items.sort((first, second) => first.sortIndex - second.sortIndex);
  for (const { parentType, parentId, id, text, done } of sortedItems) {
    parents[`${parentType}s`].get(parentId)?.checklist.push({ id, text, done });
  }
}
