import { useIsFocused } from 'expo-router';

import type { RootState } from '@/store';
import { useAppSelector } from '@/store/hooks';

/**
 * Keeps its last value while the screen is not focused, so a hidden screen neither renders nor
 * recomputes its statistics. `selector` still runs on each store change and must be cheap.
 */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (previous, next) => !isFocused || previous === next);
}
