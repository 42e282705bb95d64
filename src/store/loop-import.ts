import { i18n } from '@/i18n';
import type { LoopHabit } from '@/lib/import-export/loop/loop-habit';
import {
  planLoopImport,
  type GoalOptions,
  type HabitPlan,
} from '@/lib/import-export/loop/plan-loop-import';
import { suggestGoalColor } from '@/theme/goal-colors';

import type { AppThunk } from '.';
import { createChangeContext, saveChanges, type SaveThunk } from './save';
import { saveSafetySnapshot } from './snapshots';

function createGoalOptions(): GoalOptions {
  return {
    defaultTitle: i18n.t('loop.goalTitle'),
    archivedTitle: i18n.t('loop.archivedGoalTitle'),
    suggestColor: suggestGoalColor,
  };
}

/** Returns what `importLoopHabits` would add, and changes nothing. */
export function previewLoopImport(habits: LoopHabit[]): AppThunk<HabitPlan[]> {
  return (_dispatch, getState, { services }) => {
    const context = createChangeContext(services);
    return planLoopImport(getState().data, habits, createGoalOptions(), context).habitPlans;
  };
}

/** Plans again, because a day may have been recorded since the preview. */
export function importLoopHabits(habits: LoopHabit[]): SaveThunk {
  return async (dispatch) =>
    (await dispatch(saveSafetySnapshot())) &&
    dispatch(
      saveChanges(
        (data, context) => planLoopImport(data, habits, createGoalOptions(), context).changes,
      ),
    );
}
