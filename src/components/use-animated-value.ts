import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { ENTER_TIMING } from '@/theme/transitions';

/** Returns a shared value that starts at `initialValue` and animates to each new `value`. */
export function useAnimatedValue(value: number, initialValue = value) {
  const animatedValue = useSharedValue(initialValue);
  useEffect(() => {
    if (animatedValue.get() !== value) animatedValue.set(withTiming(value, ENTER_TIMING));
  }, [animatedValue, value]);
  return animatedValue;
}
