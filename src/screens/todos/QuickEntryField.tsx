import { useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { FAB_SIZE } from '@/components/FloatingActionButton';
import { Icon } from '@/components/Icon';
import { TextField } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import { describeIssue } from '@/i18n/describe-issue';
import { todoDraftSchema } from '@/lib/domain/todo-schema';
import { CORNER, createThemedStyles, MIN_TARGET_SIZE, SHADOW, SPACE } from '@/theme';

type QuickEntryFieldProps = {
  inputRef: RefObject<TextInput | null>;
  onFocus: () => void;
  /** Receives a valid title, and resolves to whether it was stored. */
  onSubmit: (title: string) => Promise<boolean>;
  /** Called on the return key when there is no text. */
  onDismiss: () => void;
};

export function QuickEntryField({ inputRef, onFocus, onSubmit, onDismiss }: QuickEntryFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  // The input is uncontrolled, so the title of a failed save returns to it by a remount.
  const [inputKey, setInputKey] = useState(0);
  const hasText = text.trim() !== '';

  function handleChangeText(nextText: string) {
    setText(nextText);
    setError(undefined);
  }

  async function submitTitle() {
    if (!hasText) return onDismiss();
    const title = todoDraftSchema.shape.title.safeParse(text, {
      error: (issue) => describeIssue(issue, t),
    });
    if (!title.success) return setError(title.error.issues[0]?.message);

    // Cleared before the commit, so that the next title can be typed at once.
    inputRef.current?.clear();
    inputRef.current?.focus();
    setText('');
    if (await onSubmit(title.data)) return;
    setText(text);
    setInputKey(inputKey + 1);
  }

  return (
    <View style={styles.field}>
      <FieldError message={error} style={styles.error} />
      <View style={styles.pill}>
        <TextField
          scale="fixed"
          key={inputKey}
          ref={inputRef}
          label={t('todos.quickEntry.label')}
          placeholder={t('todos.quickEntry.placeholder')}
          text={text}
          enterKeyHint="done"
          submitBehavior="submit"
          blurOnSubmit={false}
          onFocus={onFocus}
          onChangeText={handleChangeText}
          // Unlike `onKeyPress`, this does not fire for a return key that confirms a composition.
          onSubmitEditing={submitTitle}
          style={styles.input}
        />
        <Touchable
          label={t('todos.quickEntry.submit')}
          onPress={hasText ? submitTitle : () => inputRef.current?.focus()}
          style={styles.submitTarget}
        >
          <View style={[styles.submitCircle, hasText && styles.activeSubmitCircle]}>
            <Icon name="arrow-up" color={hasText ? 'onPrimary' : 'onSurfaceVariant'} />
          </View>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: { flex: 1 },
  error: {
    marginBottom: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: CORNER.control,
    backgroundColor: palette.errorContainer,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: FAB_SIZE,
    paddingLeft: 20,
    paddingRight: 5,
    borderRadius: CORNER.pill,
    borderWidth: 1,
    // A shadow does not show on the dark theme's cards, so the border separates the pill there.
    borderColor: palette.surfaceRaised,
    backgroundColor: palette.surface,
    boxShadow: SHADOW.floating,
  },
  input: { flex: 1 },
  submitTarget: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, padding: 3 },
  submitCircle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
    backgroundColor: palette.background,
  },
  activeSubmitCircle: { backgroundColor: palette.primary },
}));
