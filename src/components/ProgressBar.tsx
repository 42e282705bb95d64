import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CORNER, useTheme } from '@/theme';

import { useAnimatedValue } from './use-animated-value';

type ProgressBarProps = {
  /** From 0 to 1. */
  ratio: number;
  color?: string;
  trackColor?: string;
  style?: StyleProp<ViewStyle>;
};

/** Decorative: the figure that it shows stands beside it as text. */
export function ProgressBar({ ratio, color, trackColor, style }: ProgressBarProps) {
  const { palette } = useTheme();
  const animatedRatio = useAnimatedValue(Math.min(ratio, 1));
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedRatio.get() * 100}%` }));

  return (
    <View style={[styles.bar, { backgroundColor: trackColor ?? palette.outline }, style]}>
      <Animated.View
        style={[styles.bar, { backgroundColor: color ?? palette.primary }, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: CORNER.pill } });
