import type { AppData } from './app-data';
import type { ChangeContext, ChangeSet } from './change-set';
import { reviseSchedule } from './revisions';
import { updateRoutines } from './routine-changes';
import type { Settings } from './settings-schema';

/** A new week start revises every weekly quota, so that its earlier weeks keep their limits. */
export function updateSettings(
  data: AppData,
  changes: Partial<Settings>,
  context: ChangeContext,
): ChangeSet {
  const settings = { ...data.settings, ...changes };
  const { weekStart } = settings;
  const outdatedIds = data.routines
    .filter((routine) => routine.repeatType === 'weekly_quota' && routine.weekStart !== weekStart)
    .map((routine) => routine.id);
  const routineChanges = updateRoutines(
    data,
    outdatedIds,
    (routine) => reviseSchedule(routine, { ...routine, weekStart }, context.today),
    context,
  );
  return { ...routineChanges, settings };
}
