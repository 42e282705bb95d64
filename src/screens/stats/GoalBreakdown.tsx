import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTextTools } from '@/components/use-text-tools';
import { describeTotals, formatRate } from '@/i18n/describe-totals';
import { getCompletionRate } from '@/lib/domain/occurrences';
import type { GoalTotals } from '@/lib/domain/statistics';
import { SPACE, useGoalColors } from '@/theme';

export function GoalBreakdown({ goalTotals }: { goalTotals: GoalTotals[] }) {
  const { t } = useTranslation();
  if (goalTotals.length === 0) return null;

  return (
    <Card isPadded style={styles.card}>
      <Text role="heading" variant="section" style={styles.heading}>
        {t('stats.byGoal')}
      </Text>
      {goalTotals.map(({ goal, totals }) => (
        <GoalRateRow key={goal.id} goal={goal} totals={totals} />
      ))}
    </Card>
  );
}

function GoalRateRow({ goal, totals }: GoalTotals) {
  const tools = useTextTools();
  const { accent, track } = useGoalColors(goal.color);

  return (
    <Touchable
      label={`${tools.t('stats.byGoal')}, ${goal.title}, ${describeTotals(totals, tools)}`}
      onPress={() => router.push({ pathname: '/goal/[id]', params: { id: goal.id } })}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Icon name={goal.icon} size="caption" tint={accent} />
        <Text variant="subtitleStrong" numberOfLines={2} style={styles.title}>
          {goal.title}
        </Text>
        <Text variant="subtitleStrong">{formatRate(totals, tools.t)}</Text>
      </View>
      <ProgressBar ratio={getCompletionRate(totals) ?? 0} color={accent} trackColor={track} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACE.md },
  heading: { marginBottom: SPACE.xs },
  row: { gap: 6, paddingVertical: SPACE.sm },
  labels: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
});
