import { createEmptyData, type AppData } from '@/lib/domain/app-data';
import { applyChangeSet, type ChangeSet } from '@/lib/domain/change-set';
import type { Goal } from '@/lib/domain/goal-schema';
import type { RoutineRecord } from '@/lib/domain/record-schema';
import type { Routine } from '@/lib/domain/routine-schema';
import type { Todo } from '@/lib/domain/todo-schema';

// Valid entities for tests, sample data and benchmarks. Each takes only the fields that matter.

const TIMESTAMPS = { createdAt: '2026-01-01T00:00:00.000Z', updatedAt: '2026-01-01T00:00:00.000Z' };

export function buildGoal(fields: Partial<Goal> = {}): Goal {
  return {
    id: 'goal',
    title: 'Health',
    color: '#2B7551',
    icon: 'heart',
    archived: false,
    sortIndex: 0,
    ...TIMESTAMPS,
    ...fields,
  };
}

/** A daily fixed-time routine of the default goal, from 2026-01-01 on. */
export function buildRoutine(fields: Partial<Routine> = {}): Routine {
  return {
    id: 'routine',
    goalId: 'goal',
    title: 'Stretch',
    trackingType: 'fixed_time',
    repeatType: 'daily',
    weekdays: [],
    startDate: '2026-01-01',
    reminderEnabled: false,
    reminderOffsetMin: 0,
    extraReminderTimes: [],
    checklist: [],
    revisions: [],
    inactiveRanges: [],
    ...TIMESTAMPS,
    ...fields,
  };
}

/** A done record of the default routine. */
export function buildRecord(fields: Partial<RoutineRecord> & { date: string }): RoutineRecord {
  const { routineId = 'routine', date, state = 'done' } = fields;
  const updatedAt = `${date}T12:00:00.000Z`;
  const completedAt = state === 'done' ? updatedAt : undefined;
  return {
    id: `${routineId}-${date}`,
    routineId,
    state,
    progressMinutes: 0,
    progressCount: 0,
    completedAt,
    updatedAt,
    ...fields,
  };
}

/** An open todo, or with `done` one that was completed on its date. */
export function buildTodo(fields: Partial<Todo> & { date: string }): Todo {
  const { title = 'Buy milk', date, done = false } = fields;
  const completion = done && { completedAt: `${date}T12:00:00.000Z`, completedOn: date };
  return {
    id: `${title}-${date}`,
    title,
    done,
    reminderEnabled: false,
    source: 'manual',
    sortIndex: 0,
    checklist: [],
    ...completion,
    ...TIMESTAMPS,
    ...fields,
  };
}

/** The week starts on Monday. Routines without `goals` get the default goal. */
export function buildData(entities: ChangeSet = {}): AppData {
  const goals = entities.goals ?? (entities.routines ? [buildGoal()] : []);
  return applyChangeSet(createEmptyData(1), { ...entities, goals });
}
