import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { DayMark } from '@/lib/domain/day-marks';
import { CORNER, createThemedStyles } from '@/theme';

import { useDayMarkStyle } from './use-day-mark-style';

type DayMarkShapeProps = {
  mark: DayMark;
  /** The goal's stored colour. */
  color: string;
  /** The size and the corner radius. */
  style: StyleProp<ViewStyle>;
};

/** Decorative. A done day is solid, a missed day is hollow and a skipped day has a dash. */
export function DayMarkShape({ mark, color, style }: DayMarkShapeProps) {
  const styles = useStyles();
  const markStyle = useDayMarkStyle(mark, color);
  return (
    <View style={[styles.shape, markStyle, style]}>
      {mark.type === 'skipped' && <View style={styles.dash} />}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  shape: { alignItems: 'center', justifyContent: 'center' },
  dash: {
    width: 7,
    height: 2,
    borderRadius: CORNER.pill,
    backgroundColor: palette.onSurfaceVariant,
  },
}));
