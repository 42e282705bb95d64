import { GoalDot } from '@/components/GoalBadge';
import { SectionHeader } from '@/components/SectionHeader';
import type { LocalDate } from '@/lib/domain/dates';
import { useAppSelector } from '@/store/hooks';
import { selectGoal } from '@/store/selectors';

import { useDayTotals } from './use-day-totals';

export function GoalHeader({ goalId, date }: { goalId: string; date: LocalDate }) {
  const goal = useAppSelector((state) => selectGoal(state, goalId));
  const { dueCount, doneCount, skippedCount } = useDayTotals(date, goalId);
  const totalCount = dueCount - skippedCount;
  if (!goal) return null;

  return (
    <SectionHeader
      title={goal.title}
      leading={<GoalDot color={goal.color} />}
      detail={totalCount > 0 ? `${doneCount}/${totalCount}` : undefined}
    />
  );
}
