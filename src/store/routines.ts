import { mergeChangeSets } from '@/lib/domain/change-set';
import { createGoal } from '@/lib/domain/goal-changes';
import type { GoalDraft } from '@/lib/domain/goal-schema';
import * as routineChanges from '@/lib/domain/routine-changes';
import type { PauseDraft, RoutineDraft } from '@/lib/domain/routine-schema';

import { saveChanges, type SaveThunk } from './save';
import { saveSafetySnapshot } from './snapshots';

/** With `newGoal`, the goal is created in the same commit and replaces `draft.goalId`. */
export function saveRoutine(
  routineId: string | undefined,
  draft: RoutineDraft,
  newGoal?: GoalDraft,
): SaveThunk {
  return saveChanges((data, context) => {
    const goal = newGoal && createGoal(newGoal, data.goals, context);
    const goalId = goal?.id ?? draft.goalId;
    return mergeChangeSets([
      { goals: goal && [goal] },
      routineChanges.saveRoutine(data, routineId, { ...draft, goalId }, context),
    ]);
  });
}

export function deleteRoutine(routineId: string, options: { keepRecords: boolean }): SaveThunk {
  return async (dispatch) =>
    (options.keepRecords || (await dispatch(saveSafetySnapshot()))) &&
    dispatch(
      saveChanges((data, context) =>
        routineChanges.deleteRoutine(data, routineId, options, context),
      ),
    );
}

export function pauseRoutines({ routineIds, ...period }: PauseDraft): SaveThunk {
  return saveChanges((data, context) =>
    routineChanges.pauseRoutines(data, routineIds, period, context),
  );
}

export function resumeRoutines(routineIds: string[]): SaveThunk {
  return saveChanges((data, context) => routineChanges.resumeRoutines(data, routineIds, context));
}
