import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Divider } from '@/components/Card';
import { Checkbox } from '@/components/Checkbox';
import { FieldError } from '@/components/FieldError';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { Touchable, type AccessibleAction } from '@/components/Touchable';
import type { ChecklistItem } from '@/lib/domain/field-schemas';
import { createThemedStyles, SQUARE_TARGET_STYLE, SPACE } from '@/theme';

type ChecklistItemRowProps = {
  item: ChecklistItem;
  /** The position in the list, from 1. */
  number: number;
  hasCheckbox: boolean;
  autoFocus: boolean;
  error: string | undefined;
  reorderActions: AccessibleAction[];
  onChange: (item: ChecklistItem) => void;
  onRemove: () => void;
  /** Called on the return key when the item has text. */
  onSubmit: () => void;
};

export function ChecklistItemRow(props: ChecklistItemRowProps) {
  const { item, number, onChange } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const label = t('common.checklist.item', { number });

  return (
    <View style={styles.item}>
      <View style={styles.row}>
        <Touchable
          label={t('common.checklist.reorder', { number })}
          actions={props.reorderActions}
          delayLongPress={150}
          onLongPress={startDrag}
          style={styles.handle}
        >
          <Icon name="reorder-two-outline" color="onSurfaceVariant" />
        </Touchable>
        <TextField
          label={label}
          text={item.text}
          autoFocus={props.autoFocus}
          multiline
          scrollEnabled={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onChangeText={(text) => onChange({ ...item, text })}
          onSubmitEditing={item.text.trim() ? props.onSubmit : Keyboard.dismiss}
          style={styles.input}
        />
        {props.hasCheckbox && (
          <Checkbox
            label={item.text || `${t('common.done')}: ${label}`}
            isChecked={item.done}
            onChange={(done) => onChange({ ...item, done })}
          />
        )}
        <IconButton
          variant="plain"
          icon="close"
          label={t('common.checklist.remove', { number })}
          onPress={props.onRemove}
        />
      </View>
      <FieldError message={props.error} style={styles.error} />
      <Divider />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  item: { backgroundColor: palette.surface },
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACE.xs },
  handle: SQUARE_TARGET_STYLE,
  input: { flex: 1, paddingVertical: SPACE.md },
  error: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
}));
