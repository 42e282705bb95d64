import type { ViewStyle } from 'react-native';

import type { DayMark } from '@/lib/domain/day-marks';
import { useGoalColors, useTheme } from '@/theme';

/** Appended to a six-digit hex colour: 40% opacity. */
const PARTIAL_ALPHA = '66';

/** The fill or the outline of each mark, in the colours of the goal colour `hex`. */
export function useDayMarkStyles(hex: string): Record<DayMark, ViewStyle> {
  const { palette } = useTheme();
  const { accent } = useGoalColors(hex);
  return {
    done: { backgroundColor: accent },
    partial: { backgroundColor: accent + PARTIAL_ALPHA },
    missed: { borderWidth: 1, borderColor: palette.onSurfaceVariant },
    pending: { borderWidth: 1, borderColor: accent, borderStyle: 'dashed' },
    skipped: { backgroundColor: palette.surfaceVariant },
    notDue: { backgroundColor: palette.surfaceVariant + PARTIAL_ALPHA },
  };
}
