import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme';

import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { TextField } from './TextField';

type NoteInputProps = {
  label: string;
  placeholder: string;
  text: string | undefined;
  error: string | undefined;
  onChangeText: (text: string) => void;
};

/** A row of a card that holds multi-line text. */
export function NoteInput({ error, ...fieldProps }: NoteInputProps) {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name="document-text-outline" color="primary" />
      </View>
      <View style={styles.content}>
        <TextField {...fieldProps} multiline textAlignVertical="top" style={styles.input} />
        <FieldError message={error} style={styles.error} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md, paddingHorizontal: SPACE.lg },
  icon: { paddingTop: SPACE.lg },
  content: { flex: 1 },
  input: { minHeight: 52, maxHeight: 220, paddingTop: SPACE.lg, paddingBottom: SPACE.lg },
  error: { paddingBottom: SPACE.md },
});
