import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import type { Occurrence } from '@/lib/domain/occurrences';
import { CORNER, useTheme, type GoalColors } from '@/theme';

/** A waiting occurrence that is not due is not called waiting, because nothing is expected of it. */
export function getStateKey({ state, isDue, isScheduled }: Occurrence) {
  if (state !== 'waiting' || isDue) return `schedule.state.${state}` as const;
  return isScheduled ? 'occurrence.optional' : 'occurrence.notScheduled';
}

type StateChipProps = { occurrence: Occurrence; goalColors: GoalColors; scale?: 'fixed' };

export function StateChip({ occurrence, goalColors, scale }: StateChipProps) {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const mutedColors = { background: palette.background, text: palette.onSurfaceVariant };
  const { background, text } = {
    waiting: mutedColors,
    skipped: mutedColors,
    in_progress: { background: goalColors.container, text: goalColors.accent },
    done: { background: undefined, text: goalColors.accent },
  }[occurrence.state];

  return (
    <View style={[styles.chip, { backgroundColor: background }]}>
      <Text variant="labelStrong" tint={text} scale={scale}>
        {t(getStateKey(occurrence))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: CORNER.pill },
});
