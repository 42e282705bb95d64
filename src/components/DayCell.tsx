import { View } from 'react-native';

import { useFormatter } from '@/i18n/use-formatter';
import { getDayOfMonth, type LocalDate } from '@/lib/domain/dates';
import { CORNER, createThemedStyles, SPACE } from '@/theme';

import { ProgressRing } from './ProgressRing';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CIRCLE_SIZE = 34;

type DayCellProps = {
  date: LocalDate;
  isSelected: boolean;
  isToday?: boolean;
  isDisabled?: boolean;
  /** In a week selector the cell also shows its weekday. */
  showsWeekday?: boolean;
  /** From 0 to 1. Undefined draws no ring. */
  ringRatio?: number;
  /** Undefined leaves no space for the dot. */
  hasDot?: boolean;
  /** What the ring or the dot means, for screen readers. */
  status?: string;
  onPress: (date: LocalDate) => void;
};

export function DayCell(props: DayCellProps) {
  const { date, isSelected, isToday, showsWeekday, ringRatio, hasDot } = props;
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const isAccented = isSelected || isToday;
  const numberColor = isToday ? 'primary' : 'onSurface';

  const dayNumber = (
    <Text
      variant={isAccented ? 'section' : 'subtitleStrong'}
      color={isSelected ? 'onPrimary' : numberColor}
      scale="fixed"
    >
      {getDayOfMonth(date)}
    </Text>
  );

  return (
    <Touchable
      label={[formatDate(date, 'full'), props.status].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      disabled={props.isDisabled}
      onPress={() => props.onPress(date)}
      style={[
        styles.cell,
        showsWeekday && styles.weekCell,
        showsWeekday && isSelected && styles.selectedCell,
      ]}
    >
      {showsWeekday && (
        <Text
          variant={isAccented ? 'labelStrong' : 'label'}
          color={isAccented ? 'primary' : 'onSurfaceVariant'}
          scale="fixed"
          style={styles.weekday}
        >
          {formatDate(date, 'weekdayShort')}
        </Text>
      )}
      {ringRatio === undefined || isSelected ? (
        <View
          style={[
            styles.circle,
            isToday && styles.todayCircle,
            isSelected && styles.selectedCircle,
          ]}
        >
          {dayNumber}
        </View>
      ) : (
        <ProgressRing ratio={ringRatio} size={CIRCLE_SIZE} strokeWidth={3}>
          {dayNumber}
        </ProgressRing>
      )}
      {hasDot !== undefined && <View style={[styles.dot, hasDot && styles.visibleDot]} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.card },
  weekCell: { maxWidth: 48, paddingVertical: 6 },
  selectedCell: { backgroundColor: palette.primaryContainer },
  weekday: { marginBottom: 2 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
  },
  todayCircle: { backgroundColor: palette.primaryContainer },
  selectedCircle: { backgroundColor: palette.primary },
  dot: { width: SPACE.xs, height: SPACE.xs, marginTop: SPACE.xs, borderRadius: CORNER.pill },
  visibleDot: { backgroundColor: palette.primary },
}));
