import * as goalChanges from '@/lib/domain/goal-changes';
import type { Goal, GoalDraft } from '@/lib/domain/goal-schema';
import { suggestGoalColor } from '@/theme/goal-colors';

import { saveChanges, type SaveThunk } from './save';
import { saveSafetySnapshot } from './snapshots';

/** A new goal's defaults, with a colour that sets it apart from `existingGoals`. */
export function createGoalDraft(title: string, existingGoals: Goal[]): GoalDraft {
  const color = suggestGoalColor(existingGoals.map((goal) => goal.color));
  return { title, color, icon: 'leaf', archived: false };
}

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
