import { i18n } from '@/i18n';
import { describePause } from '@/i18n/describe-pause';
import { mergeChangeSets } from '@/lib/domain/change-set';
import { createGoal } from '@/lib/domain/goal-changes';
import type { GoalDraft } from '@/lib/domain/goal-schema';
import * as routineChanges from '@/lib/domain/routine-changes';
import type { PauseDraft, RoutineDraft } from '@/lib/domain/routine-schema';

import { saveChanges, type SaveThunk } from './save';
import { selectFormatter, selectToday } from './selectors';
import { saveSafetySnapshot } from './snapshots';
import { toastShown } from './toast-slice';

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

/** A toast confirms the pause, because one that starts later changes nothing on Today yet. */
export function pauseRoutines({ routineIds, ...period }: PauseDraft): SaveThunk {
  return async (dispatch, getState) => {
    const isStored = await dispatch(
      saveChanges((data, context) =>
        routineChanges.pauseRoutines(data, routineIds, period, context),
      ),
    );
    const tools = { t: i18n.t, formatter: selectFormatter(getState()) };
    if (isStored)
      dispatch(toastShown({ message: describePause(period, selectToday(getState()), tools) }));
    return isStored;
  };
}

export function resumeRoutines(routineIds: string[]): SaveThunk {
  return saveChanges((data, context) => routineChanges.resumeRoutines(data, routineIds, context));
}
