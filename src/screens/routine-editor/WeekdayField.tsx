import { useWindowDimensions, View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormatter } from '@/i18n/use-formatter';
import { listWeekdays } from '@/lib/domain/dates';
import { CORNER, createThemedStyles, MIN_TARGET_SIZE, SPACE } from '@/theme';

import { useRoutineField } from './routine-form';

// Seven full targets do not fit in a card on a narrower screen, which gets two rows.
const MIN_SINGLE_ROW_WIDTH = 360;

export function WeekdayField() {
  const width = useWindowDimensions().width < MIN_SINGLE_ROW_WIDTH ? '25%' : '14.28%';
  const styles = useStyles();
  const { formatWeekday } = useFormatter();
  const { value: weekdays, onChange, error } = useRoutineField('weekdays');
  const weekStart = useRoutineField('weekStart').value;

  return (
    <View style={styles.field}>
      <View style={styles.days}>
        {listWeekdays(weekStart).map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              label={formatWeekday(weekday, 'long')}
              aria-checked={isSelected}
              onPress={() =>
                onChange(
                  isSelected
                    ? weekdays.filter((other) => other !== weekday)
                    : [...weekdays, weekday],
                )
              }
              style={[styles.target, { width }]}
            >
              <View style={[styles.circle, isSelected && styles.selectedCircle]}>
                <Text
                  variant="section"
                  color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
                  scale="fixed"
                >
                  {formatWeekday(weekday, 'narrow')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: { paddingBottom: SPACE.sm },
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
  },
  target: {
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
    backgroundColor: palette.background,
  },
  selectedCircle: { backgroundColor: palette.primary },
  error: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
}));
