import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { GoalBadge } from '@/components/GoalBadge';
import { FigureTiles } from '@/components/history/FigureTiles';
import { HistoryCard } from '@/components/history/HistoryCard';
import { NavigationBar } from '@/components/NavigationBar';
import { NotFoundPage } from '@/components/NotFoundPage';
import { Page, PageScrollView } from '@/components/Page';
import { Text } from '@/components/Text';
import { getTitleVariant } from '@/components/title-variant';
import { useFocusedSelector } from '@/components/use-focused-selector';
import { formatRate } from '@/i18n/describe-totals';
import type { Goal } from '@/lib/domain/goal-schema';
import { getGoalHistory } from '@/lib/domain/history';
import { getPeriod } from '@/lib/domain/periods';
import { getRangeTotals } from '@/lib/domain/statistics';
import { saveGoal } from '@/store/goals';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectGoal, selectWeekStart } from '@/store/selectors';
import { selectHistory } from '@/store/streak-selectors';
import { SPACE } from '@/theme';

import { DeletedRoutines, GoalRoutines } from './GoalRoutines';

const RATE_UNITS = ['week', 'month', 'year'] as const;

export function GoalDetailScreen({ goalId }: { goalId: string }) {
  const { t } = useTranslation();
  const goal = useFocusedSelector((state) => selectGoal(state, goalId));
  const history = getGoalHistory(useFocusedSelector(selectHistory), goalId);
  const weekStart = useAppSelector(selectWeekStart);
  if (!goal) return <NotFoundPage />;

  const hasRoutines = history.routines.length > 0;
  const rates = RATE_UNITS.map((unit) => ({
    label: t(`stats.current.${unit}`),
    value: formatRate(getRangeTotals(history, getPeriod(unit, history.today, weekStart)), t),
  }));

  return (
    <Page kind="stack">
      <NavigationBar>
        <Button
          variant="tonal"
          shape="pill"
          label={t('common.edit')}
          onPress={() => router.push({ pathname: '/goal-editor', params: { id: goalId } })}
        />
      </NavigationBar>
      <PageScrollView contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <View style={styles.titleRow}>
            <GoalBadge icon={goal.icon} color={goal.color} />
            <Text
              role="heading"
              variant={getTitleVariant(goal.title)}
              scale="fixed"
              style={styles.title}
            >
              {goal.title}
            </Text>
          </View>
          {goal.note !== undefined && (
            <Text variant="subtitle" color="onSurfaceVariant">
              {goal.note}
            </Text>
          )}
        </View>
        {goal.archived && <ArchivedBanner goal={goal} />}
        {hasRoutines && <FigureTiles figures={rates} />}
        <GoalRoutines goal={goal} history={history} />
        {hasRoutines && <HistoryCard history={history} owner={{ goalId }} color={goal.color} />}
        <DeletedRoutines history={history} />
      </PageScrollView>
    </Page>
  );
}

function ArchivedBanner({ goal: { id, title, color, icon, note } }: { goal: Goal }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unarchiveGoal = () => dispatch(saveGoal(id, { title, color, icon, note, archived: false }));

  return (
    <Banner
      icon="archive-outline"
      message={t('goals.archivedNotice')}
      action={{ label: t('goals.unarchive'), onPress: unarchiveGoal }}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm },
  header: { gap: SPACE.sm, paddingVertical: SPACE.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  title: { flex: 1 },
});
