import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { HistoryCard } from '@/components/history/HistoryCard';
import { RateChart } from '@/components/history/RateChart';
import { NavigationBar } from '@/components/NavigationBar';
import { NotFoundPage } from '@/components/NotFoundPage';
import { Page, PageScrollView } from '@/components/Page';
import { PauseRow } from '@/components/PauseRow';
import { Text } from '@/components/Text';
import { useFocusedSelector } from '@/components/use-focused-selector';
import { useTextTools } from '@/components/use-text-tools';
import { findById } from '@/lib/domain/app-data';
import type { Goal } from '@/lib/domain/goal-schema';
import type { History } from '@/lib/domain/history';
import type { Routine } from '@/lib/domain/routine-schema';
import { getRoutineStatistics } from '@/lib/domain/routine-statistics';
import { useAppSelector } from '@/store/hooks';
import { selectGoals, selectWeekStart } from '@/store/selectors';
import { selectHistory } from '@/store/streak-selectors';
import { SPACE, useGoalColors } from '@/theme';

import { DayNotes } from './DayNotes';
import { RoutineFigures } from './RoutineFigures';
import { RoutineHeader } from './RoutineHeader';

export function RoutineDetailScreen({ routineId }: { routineId: string }) {
  const history = useFocusedSelector(selectHistory);
  const goals = useFocusedSelector(selectGoals);
  const routine = findById(history.routines, routineId);
  const goal = findById(goals, routine?.goalId);
  if (!routine || !goal) return <NotFoundPage />;

  return (
    <RoutineDetail routine={routine} goal={goal} history={{ ...history, routines: [routine] }} />
  );
}

type RoutineDetailProps = { routine: Routine; goal: Goal; history: History };

function RoutineDetail({ routine, goal, history }: RoutineDetailProps) {
  const { t, formatter } = useTextTools();
  const { accent } = useGoalColors(goal.color);
  const weekStart = useAppSelector(selectWeekStart);
  const statistics = getRoutineStatistics(history, routine, weekStart);
  const isDeleted = routine.deletedAt !== undefined;

  return (
    <Page kind="stack">
      <NavigationBar>
        {!isDeleted && (
          <Button
            variant="tonal"
            shape="pill"
            label={t('common.edit')}
            onPress={() => router.push({ pathname: '/routine-editor', params: { id: routine.id } })}
          />
        )}
      </NavigationBar>
      <PageScrollView contentContainerStyle={styles.content}>
        <RoutineHeader
          routine={routine}
          goal={goal}
          strength={statistics.strength}
          today={history.today}
        />
        {isDeleted && <Banner icon="trash-outline" message={t('stats.routine.deletedNotice')} />}
        {goal.archived && !isDeleted && (
          <Banner icon="archive-outline" message={t('goals.archivedNotice')} />
        )}
        <RoutineFigures
          routine={routine}
          history={history}
          totalProgress={statistics.totalProgress}
        />
        <HistoryCard
          history={history}
          owner={{ routineId: routine.id }}
          color={goal.color}
          totals={statistics.totals}
        />
        <Card isPadded style={styles.chartCard}>
          <Text role="heading" variant="section">
            {t('stats.routine.byWeekday')}
          </Text>
          <RateChart
            bars={statistics.weekdayTotals.map(({ weekday, totals }) => ({
              name: formatter.formatWeekday(weekday, 'long'),
              axisLabel: formatter.formatWeekday(weekday, 'short'),
              color: accent,
              totals,
            }))}
          />
          {routine.repeatType === 'weekly_quota' && (
            <Text variant="caption" color="onSurfaceVariant">
              {t('stats.routine.quotaHint')}
            </Text>
          )}
        </Card>
        <DayNotes routineId={routine.id} notes={statistics.notes} today={history.today} />
        <PauseRow routine={routine} />
      </PageScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.sm }, chartCard: { gap: SPACE.md } });
