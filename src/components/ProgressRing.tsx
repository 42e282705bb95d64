import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { CORNER, useTheme } from '@/theme';

import { useAnimatedValue } from './use-animated-value';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type ArcProps = {
  /** From 0 to 1. */
  ratio: number;
  size: number;
  strokeWidth: number;
  color?: string;
};

type ProgressRingProps = ArcProps & { trackColor?: string; children?: ReactNode };

/** An empty ring is a plain border, so a list of waiting routines draws no SVG. */
export function ProgressRing({ trackColor, children, ...arc }: ProgressRingProps) {
  const { ratio, size, strokeWidth } = arc;
  const { palette } = useTheme();
  const [initialRatio] = useState(ratio);

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.track,
          { borderWidth: strokeWidth, borderColor: trackColor ?? palette.outline },
        ]}
      />
      {ratio > 0 && (
        <Arc {...arc} color={arc.color ?? palette.primary} initialRatio={initialRatio} />
      )}
      {children}
    </View>
  );
}

function Arc({
  ratio,
  initialRatio,
  size,
  strokeWidth,
  color,
}: ArcProps & { initialRatio: number }) {
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const animatedRatio = useAnimatedValue(ratio, Math.min(initialRatio, ratio));
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedRatio.get()),
  }));

  return (
    <View style={styles.arc}>
      <Svg width={size} height={size}>
        <AnimatedCircle
          cx={size / 2}
          cy={size / 2}
          r={radius}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeDasharray={circumference}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  track: { borderRadius: CORNER.pill },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
