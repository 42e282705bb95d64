import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { CORNER, MIN_TARGET_SIZE, SPACE, useTheme, type GoalColors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  destructive: { background: 'errorContainer', foreground: 'error' },
  text: { background: undefined, foreground: 'primary' },
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `pill` is for headers and rows. */
  shape?: 'block' | 'pill';
  icon?: IconName;
  /** Replaces the primary colours of a `filled` or `tonal` button. */
  goalColors?: GoalColors;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button(props: ButtonProps) {
  const { label, variant = 'filled', shape = 'block', icon, goalColors, isBusy } = props;
  const { palette } = useTheme();
  const goalPalette = goalColors && {
    primary: goalColors.accent,
    primaryContainer: goalColors.container,
  };
  const buttonPalette = { ...palette, ...goalPalette };
  const { background, foreground } = VARIANTS[variant];
  const tint = buttonPalette[foreground];

  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={props.isDisabled || isBusy}
      onPress={props.onPress}
      style={[
        styles.button,
        background ? [styles[shape], { backgroundColor: buttonPalette[background] }] : styles.text,
        props.style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={tint} />
      ) : (
        icon && <Icon name={icon} size="small" tint={tint} />
      )}
      <Text
        variant={background && shape === 'block' ? 'bodyStrong' : 'subtitleStrong'}
        scale={shape === 'pill' ? 'fixed' : 'flowing'}
        tint={tint}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    paddingVertical: SPACE.xs,
  },
  block: { minHeight: 50, borderRadius: CORNER.card, paddingHorizontal: SPACE.lg },
  pill: { minWidth: 60, borderRadius: CORNER.pill, paddingHorizontal: SPACE.lg },
  text: { paddingHorizontal: SPACE.xs },
  label: { flexShrink: 1 },
});
