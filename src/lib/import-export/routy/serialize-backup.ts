import {
  listAllTodos,
  listMonthRecords,
  SCHEMA_VERSION,
  type AppData,
} from '@/lib/domain/app-data';
import { applyChangeSet } from '@/lib/domain/change-set';
import type { ChecklistItem } from '@/lib/domain/field-schemas';
import { recordSchema } from '@/lib/domain/record-schema';
import { toIsoString } from '@/lib/domain/time-zone';
import { findRunningTimer, pauseTimer } from '@/lib/domain/timer';

import { FORMAT_NAME, type ListName } from './backup-format';
import type { SlicedTask } from './sliced-task';

// A loaded record and a newly made one hold their fields in different orders. Writing them in the
// schema's order makes two exports of the same data identical.
const RECORD_FIELDS = Object.keys(recordSchema.shape);

type ChecklistParent = { id: string; checklist: ChecklistItem[] };

/** Returns the text of a `.routy` file, with one entity on each line. */
export function* serializeBackup(data: AppData, now: number): SlicedTask<string> {
  const header = {
    format: FORMAT_NAME,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: toIsoString(now),
    settings: { ...data.settings, schemaVersion: SCHEMA_VERSION },
  };
  const members = Object.entries(header).map(
    ([name, value]) => `"${name}":${JSON.stringify(value)}`,
  );

  const lists = flattenData(pauseRunningTimer(data, now));
  const entryCount = Object.values(lists).reduce((total, list) => total + list.length, 0);
  let serializedCount = 0;
  for (const [name, list] of Object.entries(lists)) {
    const fields = name === 'records' ? RECORD_FIELDS : undefined;
    const lines: string[] = [];
    for (const entry of list) {
      lines.push(`\n${JSON.stringify(entry, fields)}`);
      serializedCount += 1;
      yield serializedCount / entryCount;
    }
    members.push(`"${name}":[${lines.join(',')}\n]`);
  }
  return `{\n${members.join(',\n')}\n}\n`;
}

function pauseRunningTimer(data: AppData, now: number): AppData {
  const timer = findRunningTimer(data);
  if (!timer) return data;
  return applyChangeSet(data, { records: [pauseTimer(timer.record, timer.schedule, now)] });
}

function flattenData(data: AppData): Record<ListName, object[]> {
  const todos = listAllTodos(data.todos);
  return {
    goals: data.goals,
    routines: data.routines.map(omitChecklist),
    checklistItems: [
      ...listChecklistItems('routine', data.routines),
      ...listChecklistItems('todo', todos),
    ],
    records: Object.values(data.records).flatMap(listMonthRecords),
    todos: todos.map(omitChecklist),
  };
}

function omitChecklist(parent: ChecklistParent): object {
  return { ...parent, checklist: undefined };
}

function listChecklistItems(parentType: 'routine' | 'todo', parents: ChecklistParent[]) {
  return parents.flatMap(({ id: parentId, checklist }) =>
    checklist.map((item, sortIndex) => ({ ...item, parentType, parentId, sortIndex })),
  );
}
