import { GoalDot } from '@/components/GoalBadge';
import { SectionHeader } from '@/components/SectionHeader';
import type { LocalDate } from '@/lib/domain/dates';
import { countExpectedOccurrences } from '@/lib/domain/occurrences';
import { useAppSelector } from '@/store/hooks';
import { selectGoal } from '@/store/selectors';

import { useDayTotals } from './use-day-totals';

export function GoalHeader({ goalId, date }: { goalId: string; date: LocalDate }) {
  const goal = useAppSelector((state) => selectGoal(state, goalId));
  const totals = useDayTotals(date, goalId);
  const totalCount = countExpectedOccurrences(totals);
  if (!goal) return null;

  return (
    <SectionHeader
      title={goal.title}
      leading={<GoalDot color={goal.color} />}
      detail={totalCount > 0 ? `${totals.doneCount}/${totalCount}` : undefined}
    />
  );
}
