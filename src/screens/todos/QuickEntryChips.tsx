import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTextTools } from '@/components/use-text-tools';
import { shiftDate, type LocalDate, type LocalTime } from '@/lib/domain/dates';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { CORNER, createThemedStyles, MIN_TARGET_SIZE, SPACE } from '@/theme';

type QuickEntryChipsProps = {
  date: LocalDate;
  time: LocalTime | undefined;
  onDateChange: (date: LocalDate) => void;
  onOpenPicker: (mode: 'date' | 'time') => void;
  onClearTime: () => void;
};

export function QuickEntryChips(props: QuickEntryChipsProps) {
  const { date, time, onDateChange, onOpenPicker } = props;
  const { t, formatter } = useTextTools();
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const presetDates = [today, shiftDate(today, 1)];
  const dateText = presetDates.includes(date)
    ? undefined
    : formatter.formatNearDate(date, 'short', today);

  return (
    <View style={styles.chips}>
      {presetDates.map((presetDate) => (
        <Chip
          key={presetDate}
          text={formatter.formatRelativeDate(presetDate, today)}
          isSelected={presetDate === date}
          onPress={() => onDateChange(presetDate)}
        />
      ))}
      <Chip
        icon="calendar-outline"
        name={t('todos.editor.date')}
        text={dateText}
        isSelected={dateText !== undefined}
        onPress={() => onOpenPicker('date')}
      />
      {time === undefined ? (
        <Chip
          icon="time-outline"
          name={t('todos.editor.time')}
          isSelected={false}
          onPress={() => onOpenPicker('time')}
        />
      ) : (
        <Chip
          icon="close"
          name={t('todos.quickEntry.clearTime')}
          text={formatter.formatTime(time)}
          isSelected
          onPress={props.onClearTime}
        />
      )}
    </View>
  );
}

type ChipProps = {
  icon?: IconName;
  /** What `icon` means, for screen readers. */
  name?: string;
  text?: string;
  isSelected: boolean;
  onPress: () => void;
};

function Chip({ icon, name, text, isSelected, onPress }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'onSurface';
  return (
    <Touchable
      label={[name, text].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size="small" color={color} />}
        {text !== undefined && (
          <Text variant="captionStrong" color={color} scale="heading">
            {text}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minWidth: MIN_TARGET_SIZE,
    minHeight: 34,
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  selectedChip: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
