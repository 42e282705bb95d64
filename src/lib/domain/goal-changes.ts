import { findById, type AppData } from './app-data';
import { mergeChangeSets, type ChangeContext, type ChangeSet } from './change-set';
import type { Goal, GoalDraft } from './goal-schema';
import { setRoutineArchived } from './inactive-ranges';
import { removeRoutine, updateRoutines } from './routine-changes';
import { toIsoString } from './time-zone';

export function sortGoals(goals: Goal[]): Goal[] {
  return [...goals].sort((first, second) => first.sortIndex - second.sortIndex);
}

/** Creates a goal that sorts after `existingGoals`. */
export function createGoal(draft: GoalDraft, existingGoals: Goal[], context: ChangeContext): Goal {
  const createdAt = toIsoString(context.now);
  const sortIndex = (sortGoals(existingGoals).at(-1)?.sortIndex ?? -1) + 1;
  return { ...draft, id: context.createId(), sortIndex, createdAt, updatedAt: createdAt };
}

function listRoutineIds(data: AppData, goalId: string): string[] {
  return data.routines.filter((routine) => routine.goalId === goalId).map(({ id }) => id);
}

/** Updates the goal with the id `goalId`, or adds one when that id is undefined. */
export function saveGoal(
  data: AppData,
  goalId: string | undefined,
  draft: GoalDraft,
  context: ChangeContext,
): ChangeSet {
  const previous = findById(data.goals, goalId);
  if (!previous) return { goals: [createGoal(draft, data.goals, context)] };

  const goal = { ...previous, ...draft, note: draft.note, updatedAt: toIsoString(context.now) };
  const routineChanges = updateRoutines(
    data,
    goal.archived === previous.archived ? [] : listRoutineIds(data, goal.id),
    (routine) => setRoutineArchived(routine, goal.archived, context.today),
    context,
  );
  return { ...routineChanges, goals: [goal] };
}

/** Removes the goal, its routines and their history. */
export function deleteGoal(data: AppData, goalId: string): ChangeSet {
  return mergeChangeSets([
    { removedGoalIds: [goalId] },
    ...listRoutineIds(data, goalId).map((routineId) => removeRoutine(data, routineId)),
  ]);
}

/** Puts the goals in `orderedIds` first, in that order. The others keep their relative order. */
export function reorderGoals(data: AppData, orderedIds: string[]): ChangeSet {
  const orderedGoals = orderedIds.flatMap((id) => findById(data.goals, id) ?? []);
  const otherGoals = sortGoals(data.goals).filter((goal) => !orderedIds.includes(goal.id));
  return {
    goals: [...orderedGoals, ...otherGoals].map((goal, sortIndex) => ({ ...goal, sortIndex })),
  };
}
