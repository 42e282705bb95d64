import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Card } from '@/components/Card';
import { GoalBadge } from '@/components/GoalBadge';
import { DayMarkShape } from '@/components/history/DayMarkShape';
import { Text } from '@/components/Text';
import { Touchable, type AccessibleAction } from '@/components/Touchable';
import { useTextTools } from '@/components/use-text-tools';
import { describeTotals, formatRate } from '@/i18n/describe-totals';
import { getWeekday, listWeekDates } from '@/lib/domain/dates';
import { getDayMark } from '@/lib/domain/day-marks';
import type { Goal } from '@/lib/domain/goal-schema';
import { getGoalHistory, type History } from '@/lib/domain/history';
import { getPeriod } from '@/lib/domain/periods';
import { getRangeTotals } from '@/lib/domain/statistics';
import { useAppSelector } from '@/store/hooks';
import { selectWeekStart } from '@/store/selectors';
import { CORNER, SPACE, useGoalColors } from '@/theme';

export const DRAG_DELAY_MS = 300;

type GoalCardProps = {
  goal: Goal;
  /** The history of every goal. */
  history: History;
  routineCount: number;
  actions: AccessibleAction[];
};

export function GoalCard({ goal, history, routineCount, actions }: GoalCardProps) {
  const tools = useTextTools();
  const { t, formatter } = tools;
  const { accent } = useGoalColors(goal.color);
  const weekStart = useAppSelector(selectWeekStart);
  const startDrag = useReorderableDrag();

  const { today } = history;
  const goalHistory = getGoalHistory(history, goal.id);
  const totals = getRangeTotals(goalHistory, getPeriod('week', today, weekStart));
  const routineCountText = t('goals.routineCount', { count: routineCount });
  const weekText = `${t('goals.thisWeek')} ${describeTotals(totals, tools)}`;

  return (
    <Touchable
      label={[goal.title, routineCountText, weekText].join(', ')}
      actions={actions}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={startDrag}
      onPress={() => router.push({ pathname: '/goal/[id]', params: { id: goal.id } })}
      style={styles.item}
    >
      <Card isPadded style={styles.card}>
        <View style={styles.header}>
          <GoalBadge icon={goal.icon} color={goal.color} />
          <View style={styles.titles}>
            <Text variant="bodyStrong" scale="heading" numberOfLines={3}>
              {goal.title}
            </Text>
            <Text variant="caption" color="onSurfaceVariant" scale="heading">
              {routineCountText}
            </Text>
          </View>
          <View style={styles.rate}>
            <Text variant="figure" tint={accent} scale="fixed">
              {formatRate(totals, t)}
            </Text>
            <Text variant="caption" color="onSurfaceVariant" scale="fixed">
              {t('goals.thisWeek')}
            </Text>
          </View>
        </View>
        <View style={styles.week}>
          {listWeekDates(today, weekStart).map((date) => (
            <View key={date} style={styles.day}>
              <DayMarkShape
                mark={getDayMark(goalHistory, date)}
                color={goal.color}
                style={styles.mark}
              />
              <Text
                variant={date === today ? 'labelStrong' : 'label'}
                color={date === today ? 'onSurface' : 'onSurfaceVariant'}
                scale="fixed"
                align="center"
              >
                {formatter.formatWeekday(getWeekday(date), 'narrow')}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACE.sm },
  card: { gap: SPACE.lg, paddingBottom: SPACE.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  titles: { flex: 1 },
  rate: { alignItems: 'flex-end' },
  week: { flexDirection: 'row', gap: 6 },
  day: { flex: 1, gap: SPACE.xs },
  mark: { height: 10, borderRadius: CORNER.pill },
});
