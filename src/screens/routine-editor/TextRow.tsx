import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { SPACE } from '@/theme';

import { useRoutineField } from './routine-form';

type TextRowProps = {
  name: 'unit' | 'newGoalTitle';
  icon: IconName;
  label: string;
  placeholder: string;
};

export function TextRow({ name, icon, label, placeholder }: TextRowProps) {
  const { value, onChange, error } = useRoutineField(name);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Icon name={icon} color="primary" />
        <Text aria-hidden>{label}</Text>
        <TextField
          scale="fixed"
          label={label}
          placeholder={placeholder}
          text={value}
          autoCapitalize={name === 'unit' ? 'none' : 'sentences'}
          enterKeyHint="done"
          onChangeText={onChange}
          style={styles.input}
        />
      </View>
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACE.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  input: { flexGrow: 1, flexShrink: 1, flexBasis: 130, textAlign: 'right' },
  error: { paddingBottom: SPACE.md },
});
