import { View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormatter } from '@/i18n/use-formatter';
import { listWeekdays } from '@/lib/domain/dates';
import { CORNER, createThemedStyles, MIN_TARGET_SIZE, SPACE } from '@/theme';

import { useRoutineField } from './routine-form';

export function WeekdayField() {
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
              style={styles.target}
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
  // Seven full targets do not fit in a card at 320 dp, so they wrap there.
  days: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACE.sm },
  target: {
    width: '14.28%',
    minWidth: MIN_TARGET_SIZE,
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
