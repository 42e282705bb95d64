import type { StyleProp, ViewStyle } from 'react-native';

import { CORNER, createThemedStyles, SHADOW } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const FAB_SIZE = 56;

type FloatingActionButtonProps = {
  label: string;
  onPress: () => void;
  /** The screen positions the button. */
  style?: StyleProp<ViewStyle>;
};

export function FloatingActionButton({ label, onPress, style }: FloatingActionButtonProps) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={[styles.button, style]}>
      <Icon name="add" size="large" color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    width: FAB_SIZE,
    height: FAB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
    backgroundColor: palette.primary,
    boxShadow: SHADOW.floating,
  },
}));
