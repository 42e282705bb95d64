import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/Caption';
import { Icon } from '@/components/Icon';
import { getRoutineStatusCaption } from '@/components/routine-status-caption';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTextTools } from '@/components/use-text-tools';
import { describeRoutine } from '@/i18n/describe-schedule';
import type { History } from '@/lib/domain/history';
import type { Routine } from '@/lib/domain/routine-schema';
import { getCurrentStreak } from '@/lib/domain/streaks';
import { useAppSelector } from '@/store/hooks';
import { selectWeekStart } from '@/store/selectors';
import { SPACE } from '@/theme';

export function RoutineSummaryRow({ routine, history }: { routine: Routine; history: History }) {
  const tools = useTextTools();
  const weekStart = useAppSelector(selectWeekStart);
  const schedule = describeRoutine(routine, weekStart, tools);
  const status = getRoutineStatusCaption(routine, history.today, tools);
  const streak = routine.deletedAt === undefined ? getCurrentStreak(history, routine) : 0;
  const streakText = streak > 0 && `${tools.t('stats.currentStreak')} ${streak}`;

  return (
    <Touchable
      label={[routine.title, schedule, status?.text, streakText].filter(Boolean).join(', ')}
      onPress={() => router.push({ pathname: '/routine/[id]', params: { id: routine.id } })}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="bodyStrong">{routine.title}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {schedule}
        </Text>
        <Caption parts={[status]} />
      </View>
      {streak > 0 && (
        <View style={styles.streak}>
          <Icon name="flame" size="caption" color="warning" />
          <Text variant="subtitleStrong" scale="heading">
            {tools.formatter.formatNumber(streak)}
          </Text>
        </View>
      )}
      <Icon name="chevron-forward" size="small" color="onSurfaceVariant" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    paddingLeft: SPACE.lg,
  },
  texts: { flex: 1, gap: 2 },
  streak: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
