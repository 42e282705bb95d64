import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import { useTextTools } from '@/components/use-text-tools';
import { describeDoneCount, describeSkippedCount, formatRate } from '@/i18n/describe-totals';
import { getCompletionRate, type Totals } from '@/lib/domain/occurrences';
import { SPACE, type GoalColors } from '@/theme';

type RateSummaryProps = {
  totals: Totals;
  goalColors?: GoalColors;
  /** A further line of text. */
  children?: ReactNode;
};

/** The rate in a ring, beside the counts that it comes from. */
export function RateSummary({ totals, goalColors, children }: RateSummaryProps) {
  const tools = useTextTools();
  const skippedText = describeSkippedCount(totals, tools);

  return (
    <View style={styles.summary}>
      <ProgressRing
        ratio={getCompletionRate(totals) ?? 0}
        size={88}
        strokeWidth={8}
        color={goalColors?.accent}
        trackColor={goalColors?.track}
      >
        <Text variant="headline" scale="fixed">
          {formatRate(totals, tools.t)}
        </Text>
      </ProgressRing>
      <View style={styles.texts}>
        <Text variant="bodyStrong" scale="heading">
          {describeDoneCount(totals, tools)}
        </Text>
        {skippedText !== undefined && (
          <Text variant="caption" color="onSurfaceVariant" scale="heading">
            {skippedText}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  texts: { flex: 1, gap: 2 },
});
