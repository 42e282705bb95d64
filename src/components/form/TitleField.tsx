import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { TextField } from '@/components/TextField';
import { SPACE } from '@/theme';

type TitleFieldProps = { label: string; placeholder: string; autoFocus: boolean };

/** The borderless title of an editor, bound to the `title` field of the surrounding form. */
export function TitleField(props: TitleFieldProps) {
  const { field, fieldState } = useController<{ title: string }>({ name: 'title' });
  const { ref, value, onChange } = field;
  return (
    <View style={styles.field}>
      <TextField
        {...props}
        ref={ref}
        variant="figure"
        text={value}
        multiline
        scrollEnabled={false}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onChangeText={onChange}
        style={styles.input}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACE.xs },
  input: { paddingVertical: SPACE.sm },
});
