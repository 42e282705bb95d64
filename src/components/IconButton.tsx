import { View } from 'react-native';

import { CORNER, createThemedStyles, SQUARE_TARGET_STYLE, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
};

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, variant = 'outlined', color, isDisabled } = props;
  const styles = useStyles();
  const isOutlined = variant === 'outlined';

  return (
    <Touchable label={label} disabled={isDisabled} onPress={onPress} style={styles.target}>
      <View style={isOutlined && styles.circle}>
        <Icon name={icon} color={color ?? (isOutlined ? 'onSurface' : 'onSurfaceVariant')} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  target: SQUARE_TARGET_STYLE,
  circle: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
}));
