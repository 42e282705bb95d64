import { shallowEqual } from 'react-redux';

import { compareTimes, type LocalDate } from '@/lib/domain/dates';
import { listOccurrences } from '@/lib/domain/occurrences';
import type { RootState } from '@/store';
import { selectGoals } from '@/store/selectors';

export type DayItem =
  { kind: 'goal'; id: string } | { kind: 'routine'; id: string; isFirst: boolean; isLast: boolean };

/** Lists each goal that has occurrences on `date`, followed by its routines by start time. */
export function selectDayItems(state: RootState, date: LocalDate): DayItem[] {
  const routines = listOccurrences(state.data.routines, date, state.data.records)
    .map(({ routine }) => routine)
    .sort((first, second) => compareTimes(first.startTime, second.startTime));

  return selectGoals(state).flatMap((goal): DayItem[] => {
    const routineItems = routines
      .filter((routine) => routine.goalId === goal.id)
      .map(({ id }, index, { length }): DayItem => ({
        kind: 'routine',
        id,
        isFirst: index === 0,
        isLast: index === length - 1,
      }));
    return routineItems.length > 0 ? [{ kind: 'goal', id: goal.id }, ...routineItems] : [];
  });
}

export function areDayItemsEqual(first: DayItem[], second: DayItem[]): boolean {
  return (
    first.length === second.length &&
    first.every((item, index) => shallowEqual(item, second[index]))
  );
}
