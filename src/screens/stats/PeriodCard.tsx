import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { RateSummary } from '@/components/history/RateSummary';
import { useTextTools } from '@/components/use-text-tools';
import type { Formatter } from '@/i18n/formatter';
import { getDayOfMonth, type LocalDate } from '@/lib/domain/dates';
import type { Period, PeriodUnit } from '@/lib/domain/periods';
import { isDateInRange } from '@/lib/domain/schedule';
import type { PeriodStatistics } from '@/lib/domain/statistics';
import { SPACE, useTheme } from '@/theme';
import { getGoalColors } from '@/theme/goal-colors';

import { describePeriod } from './describe-period';
import { PercentChange } from './PercentChange';
import { PressableRateChart, type PressableBar } from './PressableRateChart';

const LABELLED_DAYS_OF_MONTH = [1, 8, 15, 22, 29];

type PeriodCardProps = {
  period: Period;
  statistics: PeriodStatistics;
  today: LocalDate;
  onSubPeriodPress: (period: Period) => void;
};

/** Returns the text under the bar that starts on `date`, in a chart of one `unit`. */
function getAxisLabel(unit: PeriodUnit, date: LocalDate, formatter: Formatter) {
  if (unit === 'week') return formatter.formatDate(date, 'weekdayShort');
  // Twelve labels fit only as "J" or "12", which is the start of "Jan" or "12月".
  if (unit === 'year') return formatter.formatDate(date, 'month').match(/^(\d+|.)/)?.[0];
  const day = getDayOfMonth(date);
  return LABELLED_DAYS_OF_MONTH.includes(day) ? String(day) : undefined;
}

export function PeriodCard({ period, statistics, today, onSubPeriodPress }: PeriodCardProps) {
  const tools = useTextTools();
  const { isDark } = useTheme();
  const { totals, percentChange, subPeriods, goalTotals } = statistics;

  const bars: PressableBar[] =
    period.unit === 'day'
      ? goalTotals.map(({ goal, totals: barTotals }) => ({
          name: goal.title,
          axisIcon: goal.icon,
          color: getGoalColors(goal.color, isDark).accent,
          totals: barTotals,
          onPress: () => router.push({ pathname: '/goal/[id]', params: { id: goal.id } }),
        }))
      : subPeriods.map(({ period: subPeriod, totals: barTotals }) => ({
          name: describePeriod(subPeriod, today, tools),
          axisLabel: getAxisLabel(period.unit, subPeriod.startDate, tools.formatter),
          totals: barTotals,
          isCurrent: isDateInRange(subPeriod, today),
          isFuture: subPeriod.startDate > today,
          onPress: () => onSubPeriodPress(subPeriod),
        }));

  return (
    <Card isPadded style={styles.card}>
      <RateSummary totals={totals}>
        {percentChange !== undefined && <PercentChange change={percentChange} unit={period.unit} />}
      </RateSummary>
      {bars.length > 0 && <PressableRateChart key={period.unit} bars={bars} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.lg } });
