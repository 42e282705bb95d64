import Animated, { interpolateColor, useAnimatedStyle } from 'react-native-reanimated';
import { StyleSheet } from 'react-native';

import { CORNER, MIN_TARGET_SIZE, useTheme } from '@/theme';

import { Touchable } from './Touchable';
import { useAnimatedValue } from './use-animated-value';

const THUMB_TRAVEL = 20;

type SwitchProps = { label: string; value: boolean; onChange: (value: boolean) => void };

export function Switch({ label, value, onChange }: SwitchProps) {
  const { palette } = useTheme();
  const position = useAnimatedValue(Number(value));
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(
      position.get(),
      [0, 1],
      [palette.surfaceVariant, palette.primary],
    ),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: position.get() * THUMB_TRAVEL },
      { scale: 0.75 + position.get() / 4 },
    ],
  }));

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <Animated.View style={[styles.track, trackStyle]}>
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: value ? palette.onPrimary : palette.onSurfaceVariant },
            thumbStyle,
          ]}
        />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  track: { width: 50, height: 30, padding: 3, borderRadius: CORNER.pill },
  thumb: { width: 24, height: 24, borderRadius: CORNER.pill },
});
