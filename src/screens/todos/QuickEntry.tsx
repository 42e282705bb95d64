import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type TextInput } from 'react-native';

import { DateTimeDialog } from '@/components/DateTimeDialog';
import { FAB_SIZE, FloatingActionButton } from '@/components/FloatingActionButton';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { LocalDate, LocalTime } from '@/lib/domain/dates';
import { DEFAULT_REMINDER_TIME } from '@/lib/domain/limits';
import { useAppDispatch } from '@/store/hooks';
import { addTodo } from '@/store/todos';
import { createThemedStyles, GUTTER, MIN_TARGET_SIZE, SPACE } from '@/theme';

import { QuickEntryChips } from './QuickEntryChips';
import { QuickEntryField } from './QuickEntryField';

type QuickEntryProps = {
  /** The date of the next todo. The chips change the screen's selection, so the list follows. */
  date: LocalDate;
  /** A hidden quick entry keeps its text. */
  isHidden: boolean;
  isFocusRequested: boolean;
  onFocusHandled: () => void;
  onDateChange: (date: LocalDate) => void;
  onHeightChange: (height: number) => void;
};

/** The floating pill, its date and time chips, and the button that opens the editor. */
export function QuickEntry(props: QuickEntryProps) {
  const { date, isHidden, isFocusRequested, onFocusHandled, onDateChange, onHeightChange } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const input = useRef<TextInput>(null);
  const [isEditing, setIsEditing] = useState(false);
  const [time, setTime] = useState<LocalTime>();
  const [pickerMode, setPickerMode] = useState<'date' | 'time'>();
  const showsChips = isEditing || time !== undefined;

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      // Android's back button leaves the input focused, and `focus` would then do nothing.
      input.current?.blur();
      setIsEditing(false);
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isFocusRequested) return;
    input.current?.focus();
    onFocusHandled();
  }, [isFocusRequested, onFocusHandled]);

  function stopEditing() {
    input.current?.blur();
    setIsEditing(false);
    setTime(undefined);
  }

  function closePicker() {
    setPickerMode(undefined);
    input.current?.focus();
  }

  async function submitTodo(title: string) {
    setTime(undefined);
    const isStored = await dispatch(addTodo({ title, date, time }));
    if (!isStored) setTime(time);
    return isStored;
  }

  return (
    <View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.container, showsChips && styles.panel, isHidden && styles.hidden]}
    >
      {showsChips && (
        <QuickEntryChips
          date={date}
          time={time}
          onDateChange={onDateChange}
          onOpenPicker={setPickerMode}
          onClearTime={() => setTime(undefined)}
        />
      )}
      <View style={styles.row}>
        <QuickEntryField
          inputRef={input}
          onFocus={() => setIsEditing(true)}
          onSubmit={submitTodo}
          onDismiss={stopEditing}
        />
        {showsChips ? (
          <Touchable label={t('todos.quickEntry.close')} onPress={stopEditing} style={styles.close}>
            <Icon name="close" size="large" color="onSurfaceVariant" />
          </Touchable>
        ) : (
          <FloatingActionButton
            label={t('todos.newTodo')}
            onPress={() => router.navigate({ pathname: '/todo-editor', params: { date } })}
          />
        )}
      </View>
      {pickerMode && (
        <DateTimeDialog
          title={t(`todos.editor.${pickerMode}`)}
          mode={pickerMode}
          initialValue={pickerMode === 'date' ? date : DEFAULT_REMINDER_TIME}
          onConfirm={pickerMode === 'date' ? onDateChange : setTime}
          onClose={closePicker}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: SPACE.xs,
    paddingHorizontal: GUTTER,
    paddingBottom: GUTTER,
  },
  panel: {
    paddingTop: SPACE.xs,
    borderTopWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.background,
  },
  close: {
    width: MIN_TARGET_SIZE,
    height: FAB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hidden: { display: 'none' },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
}));
