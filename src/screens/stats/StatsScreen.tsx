import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FigureTiles } from '@/components/history/FigureTiles';
import { IconButton } from '@/components/IconButton';
import { Page, PageScrollView } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useFocusedSelector } from '@/components/use-focused-selector';
import { useSelectedDate } from '@/components/use-selected-date';
import { useTextTools } from '@/components/use-text-tools';
import { getEarlierDate, shiftDate } from '@/lib/domain/dates';
import { getPeriod, PERIOD_UNITS, type Period, type PeriodUnit } from '@/lib/domain/periods';
import {
  countCompletedTodos,
  findFirstActivityDate,
  getPeriodStatistics,
} from '@/lib/domain/statistics';
import { getBestStreak, getCurrentStreak } from '@/lib/domain/streaks';
import { useAppSelector } from '@/store/hooks';
import { selectGoals, selectTodos, selectWeekStart } from '@/store/selectors';
import { selectHistory } from '@/store/streak-selectors';
import { GUTTER, SPACE } from '@/theme';

import { describePeriod } from './describe-period';
import { GoalBreakdown } from './GoalBreakdown';
import { PeriodCard } from './PeriodCard';

export function StatsScreen() {
  const tools = useTextTools();
  const { t, formatter } = tools;
  const history = useFocusedSelector(selectHistory);
  const goals = useFocusedSelector(selectGoals);
  const todos = useFocusedSelector(selectTodos);
  const weekStart = useAppSelector(selectWeekStart);
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const [selectedDate, selectDate] = useSelectedDate();

  const firstDate = findFirstActivityDate(history, todos);
  if (firstDate === undefined) return <NoRecordsPage />;

  const { today } = history;
  const period = getPeriod(unit, getEarlierDate(selectedDate, today), weekStart);
  const isCurrentPeriod = period.endDate >= today;
  const statistics = getPeriodStatistics(history, goals, period, weekStart);
  const currentStreak = getCurrentStreak(history);

  function showPeriod(nextPeriod: Period) {
    setUnit(nextPeriod.unit);
    selectDate(getEarlierDate(nextPeriod.endDate, today));
  }

  return (
    <Page kind="tab">
      <PageHeader title={t('common.tabs.stats')} subtitle={describePeriod(period, today, tools)}>
        {!isCurrentPeriod && (
          <Button
            variant="tonal"
            shape="pill"
            label={t('common.today')}
            onPress={() => selectDate(today)}
            style={styles.todayButton}
          />
        )}
        <IconButton
          icon="chevron-back"
          label={t(`stats.previous.${unit}`)}
          isDisabled={period.startDate <= firstDate}
          onPress={() => showPeriod(getPeriod(unit, shiftDate(period.startDate, -1), weekStart))}
        />
        <IconButton
          icon="chevron-forward"
          label={t(`stats.next.${unit}`)}
          isDisabled={isCurrentPeriod}
          onPress={() => showPeriod(getPeriod(unit, shiftDate(period.endDate, 1), weekStart))}
        />
      </PageHeader>
      <View style={styles.units}>
        <SegmentedControl
          label={t('stats.period')}
          options={PERIOD_UNITS.map((value) => ({ value, label: t(`stats.unit.${value}`) }))}
          value={unit}
          onChange={setUnit}
        />
      </View>
      <PageScrollView contentContainerStyle={styles.content}>
        <PeriodCard
          period={period}
          statistics={statistics}
          today={today}
          onSubPeriodPress={showPeriod}
        />
        <FigureTiles
          figures={[
            {
              label: t('stats.currentStreak'),
              value: formatter.formatNumber(currentStreak),
              hasFlame: currentStreak > 0,
            },
            { label: t('stats.bestStreak'), value: formatter.formatNumber(getBestStreak(history)) },
            {
              label: t('stats.todosDone'),
              value: formatter.formatNumber(countCompletedTodos(todos, period)),
            },
          ]}
        />
        <GoalBreakdown goalTotals={statistics.goalTotals} />
      </PageScrollView>
    </Page>
  );
}

function NoRecordsPage() {
  const { t } = useTextTools();
  return (
    <Page kind="tab">
      <PageHeader title={t('common.tabs.stats')} />
      <PageScrollView>
        <EmptyState
          icon="stats-chart"
          title={t('stats.empty.title')}
          message={t('stats.empty.message')}
        />
      </PageScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  todayButton: { marginRight: 3, paddingHorizontal: SPACE.md },
  units: { paddingHorizontal: GUTTER, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  content: { gap: SPACE.sm },
});
