import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTextTools } from '@/components/use-text-tools';
import { describeRoutine } from '@/i18n/describe-schedule';
import type { HabitPlan } from '@/lib/import-export/loop/plan-loop-import';
import { useAppSelector } from '@/store/hooks';
import { selectWeekStart } from '@/store/selectors';
import { SPACE } from '@/theme';

export function HabitPlanRow({ habitPlan }: { habitPlan: HabitPlan }) {
  const { habit, routine, status, entryCount, newRecords, approximations } = habitPlan;
  const tools = useTextTools();
  const { t } = tools;
  const weekStart = useAppSelector(selectWeekStart);
  const descriptions = {
    new: describeRoutine(routine, weekStart, tools),
    existing:
      newRecords.length > 0
        ? t('loop.preview.existing', { count: newRecords.length })
        : t('loop.preview.upToDate'),
    deleted: t('loop.preview.deleted'),
  };

  return (
    <View accessible style={styles.row}>
      <View style={styles.heading}>
        <Text variant="bodyStrong" style={styles.title}>
          {routine.title}
        </Text>
        <Text variant="captionStrong" color="onSurfaceVariant">
          {t('loop.preview.entryCount', { count: entryCount })}
        </Text>
      </View>
      <Text variant="caption" color="onSurfaceVariant">
        {descriptions[status]}
      </Text>
      {approximations.map((approximation) => (
        <View key={approximation} style={styles.approximation}>
          <View style={styles.icon}>
            <Icon name="information-circle-outline" size="caption" color="warning" />
          </View>
          <Text variant="caption" color="warning" style={styles.approximationText}>
            {t(`loop.approximation.${approximation}`, habit.frequency)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  approximation: { flexDirection: 'row', gap: SPACE.xs, marginTop: SPACE.xs },
  icon: { paddingTop: 2 },
  approximationText: { flex: 1 },
});
