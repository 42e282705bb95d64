import { colord } from 'colord';
import type { ViewStyle } from 'react-native';

import type { DayMark } from '@/lib/domain/day-marks';
import { useGoalColors, useTheme } from '@/theme';

// Up to the maximum, `onSurface` text on a partial mark keeps a contrast of 4.5:1.
const PARTIAL_OPACITY = { min: 0.16, max: 0.52 };
const NOT_DUE_OPACITY = 0.6;

/** Returns the fill or the outline of `mark`, for a goal whose stored colour is `hex`. */
export function useDayMarkStyle(mark: DayMark, hex: string): ViewStyle {
  const { palette } = useTheme();
  const { accent } = useGoalColors(hex);

  switch (mark.type) {
    case 'done':
      return { backgroundColor: accent };
    case 'partial': {
      const { min, max } = PARTIAL_OPACITY;
      const opacity = min + (max - min) * mark.ratio;
      return { backgroundColor: colord(accent).alpha(opacity).toHex() };
    }
    case 'missed':
      return { borderWidth: 1, borderColor: palette.onSurfaceVariant };
    case 'pending':
      return { borderWidth: 1, borderColor: accent, borderStyle: 'dashed' };
    case 'skipped':
      return { backgroundColor: palette.surfaceVariant };
    case 'notDue':
      return { backgroundColor: palette.surfaceVariant, opacity: NOT_DUE_OPACITY };
  }
}
