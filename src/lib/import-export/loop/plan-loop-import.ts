import { findById, findRecord, type AppData } from '@/lib/domain/app-data';
import type { ChangeContext, ChangeSet } from '@/lib/domain/change-set';
import { createGoal } from '@/lib/domain/goal-changes';
import type { Goal } from '@/lib/domain/goal-schema';
import { MAX_LENGTH } from '@/lib/domain/limits';
import type { RoutineRecord } from '@/lib/domain/record-schema';
import type { Routine } from '@/lib/domain/routine-schema';
import { truncateText } from '@/lib/domain/text';

import type { LoopHabit } from './loop-habit';
import { mapRecords } from './map-records';
import { listApproximations, mapRoutine, type Approximation } from './map-routine';

export type GoalOptions = {
  /** The title of the goal for habits without a category. */
  defaultTitle: string;
  archivedTitle: string;
  suggestColor: (usedColors: string[]) => string;
};

export type HabitPlan = {
  habit: LoopHabit;
  goal: Goal;
  routine: Routine;
  /** `existing` and `deleted` describe the routine of an earlier import. */
  status: 'new' | 'existing' | 'deleted';
  entryCount: number;
  newRecords: RoutineRecord[];
  approximations: Approximation[];
};

type LoopImportPlan = { habitPlans: HabitPlan[]; changes: ChangeSet };

/** Decides what an import adds to `data`. It never changes or removes anything. */
export function planLoopImport(
  data: AppData,
  habits: LoopHabit[],
  goalOptions: GoalOptions,
  context: ChangeContext,
): LoopImportPlan {
  const goals = [...data.goals];

  function findOrAddGoal({ category, isArchived }: LoopHabit): Goal {
    const title = isArchived
      ? goalOptions.archivedTitle
      : truncateText(category, MAX_LENGTH.goalTitle).trim() || goalOptions.defaultTitle;
    const existingGoal = goals.find((goal) => goal.title === title && goal.archived === isArchived);
    if (existingGoal) return existingGoal;

    const color = goalOptions.suggestColor(goals.map((goal) => goal.color));
    const goal = createGoal({ title, color, icon: 'flag', archived: isArchived }, goals, context);
    goals.push(goal);
    return goal;
  }

  function planHabit(habit: LoopHabit): HabitPlan {
    const previous = data.routines.find(({ loopName }) => loopName === habit.uniqueName);
    const goal = findById(goals, previous?.goalId) ?? findOrAddGoal(habit);
    const { weekStart } = data.settings;
    const routine = previous ?? mapRoutine(habit, { goalId: goal.id, weekStart }, context);
    const status = getStatus(previous);
    const records = mapRecords(habit, routine, context);
    const missingRecords = records.filter((record) => !findRecord(data.records, record));
    return {
      habit,
      goal,
      routine,
      status,
      entryCount: records.length,
      newRecords: status === 'deleted' ? [] : missingRecords,
      approximations: previous ? [] : listApproximations(habit),
    };
  }

  const habitPlans = habits.map(planHabit);
  return {
    habitPlans,
    changes: {
      goals: goals.slice(data.goals.length),
      routines: habitPlans.filter(({ status }) => status === 'new').map(({ routine }) => routine),
      records: habitPlans.flatMap(({ newRecords }) => newRecords),
    },
  };
}

function getStatus(previousRoutine: Routine | undefined): HabitPlan['status'] {
  if (!previousRoutine) return 'new';
  return previousRoutine.deletedAt === undefined ? 'existing' : 'deleted';
}
