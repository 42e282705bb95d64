import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/Caption';
import { ProgressRing } from '@/components/ProgressRing';
import { getRoutineStatusCaption } from '@/components/routine-status-caption';
import { Text } from '@/components/Text';
import { getTitleVariant } from '@/components/title-variant';
import { useTextTools } from '@/components/use-text-tools';
import { describeRoutine } from '@/i18n/describe-schedule';
import type { LocalDate } from '@/lib/domain/dates';
import type { Goal } from '@/lib/domain/goal-schema';
import type { Routine } from '@/lib/domain/routine-schema';
import { useAppSelector } from '@/store/hooks';
import { selectWeekStart } from '@/store/selectors';
import { SPACE, useGoalColors } from '@/theme';

type RoutineHeaderProps = { routine: Routine; goal: Goal; strength: number; today: LocalDate };

export function RoutineHeader({ routine, goal, strength, today }: RoutineHeaderProps) {
  const tools = useTextTools();
  const { accent, track } = useGoalColors(goal.color);
  const weekStart = useAppSelector(selectWeekStart);
  const strengthLabel = tools.t('stats.routine.strength');
  const strengthText = tools.t('stats.percent', { percent: Math.round(strength * 100) });

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text variant="captionStrong" tint={accent} scale="heading" numberOfLines={2}>
            {goal.title}
          </Text>
          <Text role="heading" variant={getTitleVariant(routine.title)} scale="fixed">
            {routine.title}
          </Text>
          <Text variant="subtitle" color="onSurfaceVariant" scale="heading">
            {describeRoutine(routine, weekStart, tools)}
          </Text>
          <Caption parts={[getRoutineStatusCaption(routine, today, tools)]} />
        </View>
        <View
          accessible
          aria-label={`${strengthLabel}, ${strengthText}`}
          accessibilityHint={tools.t('stats.routine.strengthHint')}
        >
          <ProgressRing
            ratio={strength}
            size={88}
            strokeWidth={7}
            color={accent}
            trackColor={track}
          >
            <Text variant="headline" scale="fixed" style={styles.strength}>
              {strengthText}
            </Text>
            <Text variant="label" color="onSurfaceVariant" scale="fixed">
              {strengthLabel}
            </Text>
          </ProgressRing>
        </View>
      </View>
      {routine.note !== undefined && <Text variant="subtitle">{routine.note}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.sm, paddingLeft: SPACE.xs, paddingVertical: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  titles: { flex: 1, gap: 2 },
  strength: { marginBottom: -SPACE.xs },
});
