import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACE } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

type FieldErrorProps = { message: string | undefined; style?: StyleProp<ViewStyle> };

export function FieldError({ message, style }: FieldErrorProps) {
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={[styles.row, style]}>
      <Icon name="alert-circle" size="caption" color="error" />
      <Text variant="caption" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  message: { flex: 1 },
});
