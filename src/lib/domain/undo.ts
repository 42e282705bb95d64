import { findRecord, findTodo, type AppData } from './app-data';
import { mergeChangeSets, type ChangeSet } from './change-set';
import type { RecordKey } from './record-schema';
import { isRecordBlank } from './records';
import { findRunningTimer, pauseTimer } from './timer';

/**
 * Returns the changes that revert the records and todos of `changeSet`. `data` is the state before
 * `changeSet`. A timer that ran then comes back paused at `now`: Undo never starts a timer.
 */
export function invertChangeSet(data: AppData, changeSet: ChangeSet, now: number): ChangeSet {
  const { records = [], removedRecords = [], todos = [], removedTodoIds = [] } = changeSet;
  const timer = findRunningTimer(data);

  function revertRecord(key: RecordKey): ChangeSet {
    const record = findRecord(data.records, key);
    const isRunning = timer !== undefined && record === timer.record;
    const previous = isRunning ? pauseTimer(timer.record, timer.schedule, now) : record;
    return previous && !isRecordBlank(previous)
      ? { records: [previous] }
      : { removedRecords: [key] };
  }

  function revertTodo(id: string): ChangeSet {
    const todo = findTodo(data.todos, id);
    return todo ? { todos: [todo] } : { removedTodoIds: [id] };
  }

  return mergeChangeSets([
    ...[...records, ...removedRecords].map(revertRecord),
    ...[...todos.map((todo) => todo.id), ...removedTodoIds].map(revertTodo),
  ]);
}
