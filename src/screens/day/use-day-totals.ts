import { shallowEqual } from 'react-redux';

import type { LocalDate } from '@/lib/domain/dates';
import { getDayTotals, type Totals } from '@/lib/domain/occurrences';
import { useAppSelector } from '@/store/hooks';

/** The totals of `date`, for one goal or for all. Renders again only when they change. */
export function useDayTotals(date: LocalDate, goalId?: string): Totals {
  return useAppSelector(({ data }) => {
    const routines = data.routines.filter((routine) => !goalId || routine.goalId === goalId);
    return getDayTotals(routines, date, data.records);
  }, shallowEqual);
}
