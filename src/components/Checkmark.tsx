import { useState } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useAnimatedValue } from './use-animated-value';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const PATH_LENGTH = 22;
const TICK = {
  d: 'M5 12.5l4.5 4.5L19 7',
  fill: 'none',
  strokeWidth: 2.4,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

type CheckmarkProps = { isDrawn: boolean; size: number; color: string };

/** A tick that draws itself in when `isDrawn` becomes true. Until then it animates nothing. */
export function Checkmark({ isDrawn, size, color }: CheckmarkProps) {
  const [wasEverHidden, setWasEverHidden] = useState(!isDrawn);
  if (!isDrawn && !wasEverHidden) setWasEverHidden(true);
  if (!isDrawn) return null;

  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      {wasEverHidden ? <AnimatedTick color={color} /> : <Path {...TICK} stroke={color} />}
    </Svg>
  );
}

function AnimatedTick({ color }: { color: string }) {
  const offset = useAnimatedValue(0, PATH_LENGTH);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: offset.get() }));
  return (
    <AnimatedPath
      {...TICK}
      stroke={color}
      strokeDasharray={PATH_LENGTH}
      animatedProps={animatedProps}
    />
  );
}
