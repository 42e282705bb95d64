import { StyleSheet, View } from 'react-native';

import { Checkmark } from '@/components/Checkmark';
import { Icon } from '@/components/Icon';
import { ProgressRing } from '@/components/ProgressRing';
import type { getTapCommand } from '@/lib/domain/occurrence-commands';
import type { RecordState } from '@/lib/domain/record-schema';
import { CORNER, useTheme, type GoalColors } from '@/theme';

export const MARK_SIZE = 40;

const TAP_ICONS = {
  complete: undefined,
  increment: 'add',
  startTimer: 'play',
  pauseTimer: 'pause',
} as const;

type OccurrenceMarkProps = {
  state: RecordState;
  tapCommand: ReturnType<typeof getTapCommand>;
  ratio: number;
  goalColors: GoalColors;
};

/** The circle at the start of a row: its progress, and what a tap will do. */
export function OccurrenceMark({ state, tapCommand, ratio, goalColors }: OccurrenceMarkProps) {
  const { palette } = useTheme();
  const { accent, track, onAccent } = goalColors;

  if (state === 'skipped') {
    return (
      <View style={[styles.disc, { backgroundColor: palette.background }]}>
        <Icon name="play-skip-forward" size="caption" color="onSurfaceVariant" />
      </View>
    );
  }
  // A timer runs on after its target, and must still show that a tap pauses it.
  const showsTick = state === 'done' && tapCommand !== 'pauseTimer';
  const icon = !showsTick && tapCommand && TAP_ICONS[tapCommand];
  return (
    <ProgressRing
      ratio={showsTick ? 0 : ratio}
      size={MARK_SIZE}
      strokeWidth={3}
      color={accent}
      trackColor={track}
    >
      <View style={[styles.disc, styles.overlay, showsTick && { backgroundColor: accent }]}>
        <Checkmark isDrawn={showsTick} size={20} color={onAccent} />
      </View>
      {icon && <Icon name={icon} size="small" tint={accent} />}
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
  },
  overlay: { position: 'absolute' },
});
