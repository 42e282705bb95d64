import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { DayMarkLegend } from '@/components/history/DayMarkLegend';
import { RateSummary } from '@/components/history/RateSummary';
import { MonthCalendar } from '@/components/MonthCalendar';
import { NavigationBar } from '@/components/NavigationBar';
import { NotFoundPage } from '@/components/NotFoundPage';
import { Page, PageScrollView } from '@/components/Page';
import { Text } from '@/components/Text';
import { findById } from '@/lib/domain/app-data';
import { getMonthKey, type LocalDate, type MonthKey } from '@/lib/domain/dates';
import { getDayMark } from '@/lib/domain/day-marks';
import type { Goal } from '@/lib/domain/goal-schema';
import { getGoalHistory, type History } from '@/lib/domain/history';
import { listOccurrences } from '@/lib/domain/occurrences';
import { getMonthPeriod } from '@/lib/domain/periods';
import type { Routine } from '@/lib/domain/routine-schema';
import { getRangeTotals } from '@/lib/domain/statistics';
import { useAppSelector } from '@/store/hooks';
import { selectGoals, selectWeekStart } from '@/store/selectors';
import { selectHistory } from '@/store/streak-selectors';
import { SPACE, useGoalColors } from '@/theme';

import { DayOccurrences } from './DayOccurrences';
import { MarkedDay } from './MarkedDay';

type MonthHistoryScreenProps = { goalId?: string; routineId?: string; initialMonth?: MonthKey };

/** One month of a routine, or without `routineId` of a goal, with days large enough to press. */
export function MonthHistoryScreen({ goalId, routineId, initialMonth }: MonthHistoryScreenProps) {
  const history = useAppSelector(selectHistory);
  const goals = useAppSelector(selectGoals);
  const routine = findById(history.routines, routineId);
  const goal = findById(goals, routine?.goalId ?? goalId);
  if (!goal) return <NotFoundPage />;

  return (
    <MonthHistory
      goal={goal}
      routine={routine}
      history={routine ? { ...history, routines: [routine] } : getGoalHistory(history, goal.id)}
      initialMonth={initialMonth ?? getMonthKey(history.today)}
    />
  );
}

type MonthHistoryProps = {
  goal: Goal;
  routine: Routine | undefined;
  history: History;
  initialMonth: MonthKey;
};

function MonthHistory({ goal, routine, history, initialMonth }: MonthHistoryProps) {
  const { t } = useTranslation();
  const goalColors = useGoalColors(goal.color);
  const weekStart = useAppSelector(selectWeekStart);
  const [month, setMonth] = useState(initialMonth);
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const { routines, records, today } = history;

  function changeMonth(nextMonth: MonthKey) {
    setMonth(nextMonth);
    setSelectedDate(undefined);
  }

  /** A routine's day is one occurrence. A goal's day lists its occurrences first. */
  function openDay(date: LocalDate) {
    if (routine) router.push({ pathname: '/occurrence', params: { routineId: routine.id, date } });
    else setSelectedDate(date);
  }

  return (
    <Page kind="stack">
      <NavigationBar title={(routine ?? goal).title} dismissal="close" />
      <PageScrollView contentContainerStyle={styles.content}>
        <MonthCalendar
          month={month}
          weekStart={weekStart}
          maxDate={today}
          onMonthChange={changeMonth}
          renderDay={(date) => (
            <MarkedDay
              date={date}
              mark={getDayMark(history, date)}
              color={goal.color}
              isSelected={date === selectedDate}
              isDisabled={date > today || listOccurrences(routines, date, records).length === 0}
              onPress={openDay}
            />
          )}
        />
        <View style={styles.legend}>
          <DayMarkLegend color={goal.color} />
        </View>
        {selectedDate === undefined ? (
          routine?.deletedAt === undefined && (
            <Text variant="caption" color="onSurfaceVariant" align="center">
              {t('stats.correctionHint')}
            </Text>
          )
        ) : (
          <DayOccurrences history={history} date={selectedDate} color={goal.color} />
        )}
        <Card isPadded>
          <RateSummary
            totals={getRangeTotals(history, getMonthPeriod(month))}
            goalColors={goalColors}
          />
        </Card>
      </PageScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, paddingTop: SPACE.sm },
  legend: { alignItems: 'center' },
});
