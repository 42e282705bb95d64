import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useAnimatedValue } from './use-animated-value';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const PATH_LENGTH = 22;

type CheckmarkProps = { isDrawn: boolean; size: number; color: string };

/** A tick that draws itself in when `isDrawn` becomes true. */
export function Checkmark({ isDrawn, size, color }: CheckmarkProps) {
  const progress = useAnimatedValue(Number(isDrawn));
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: PATH_LENGTH * (1 - progress.get()),
  }));

  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" opacity={Number(isDrawn)}>
      <AnimatedPath
        d="M5 12.5l4.5 4.5L19 7"
        fill="none"
        stroke={color}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={PATH_LENGTH}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}
