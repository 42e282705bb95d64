import { View } from 'react-native';

import { useDayMarkStyle } from '@/components/history/use-day-mark-style';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTextTools } from '@/components/use-text-tools';
import { getDayOfMonth, type LocalDate } from '@/lib/domain/dates';
import type { DayMark } from '@/lib/domain/day-marks';
import { CORNER, createThemedStyles, SPACE } from '@/theme';

type MarkedDayProps = {
  date: LocalDate;
  mark: DayMark;
  /** The goal's stored colour. */
  color: string;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: (date: LocalDate) => void;
};

export function MarkedDay({ date, mark, color, isSelected, isDisabled, onPress }: MarkedDayProps) {
  const { t, formatter } = useTextTools();
  const styles = useStyles();
  const markStyle = useDayMarkStyle(mark, color);

  return (
    <Touchable
      label={`${formatter.formatDate(date, 'full')}, ${t(`stats.mark.${mark.type}`)}`}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={styles.target}
    >
      <View style={[styles.frame, isSelected && styles.selectedFrame]}>
        <View style={[styles.shape, mark.type !== 'notDue' && markStyle]}>
          <Text
            variant="subtitleStrong"
            color={mark.type === 'done' ? 'onPrimary' : 'onSurface'}
            scale="fixed"
          >
            {getDayOfMonth(date)}
          </Text>
          {mark.type === 'skipped' && (
            <View style={styles.dash}>
              <Icon name="remove" size="caption" />
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  target: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: {
    padding: 1.5,
    borderWidth: 2,
    borderColor: palette.background,
    borderRadius: CORNER.card,
  },
  selectedFrame: { borderColor: palette.onSurface },
  shape: {
    width: 37,
    height: 37,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
  },
  dash: { position: 'absolute', bottom: -SPACE.xs / 2 },
}));
