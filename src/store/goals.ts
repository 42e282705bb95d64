import * as goalChanges from '@/lib/domain/goal-changes';
import type { GoalDraft } from '@/lib/domain/goal-schema';

import { saveChanges, type SaveThunk } from './save';
import { saveSafetySnapshot } from './snapshots';

export function saveGoal(goalId: string | undefined, draft: GoalDraft): SaveThunk {
  return saveChanges((data, context) => goalChanges.saveGoal(data, goalId, draft, context));
}

export function reorderGoals(orderedIds: string[]): SaveThunk {
  return saveChanges((data) => goalChanges.reorderGoals(data, orderedIds));
}

export function deleteGoal(goalId: string): SaveThunk {
  return async (dispatch) =>
    (await dispatch(saveSafetySnapshot())) &&
    dispatch(saveChanges((data) => goalChanges.deleteGoal(data, goalId)));
}
