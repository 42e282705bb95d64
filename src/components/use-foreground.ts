import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useServices } from './services-context';

/** Calls `onForeground` each time the app becomes active, with the time spent in the background. */
export function useForeground(onForeground: (backgroundMs: number) => void) {
  const { clock } = useServices();
  const handleForeground = useEffectEvent(onForeground);

  useEffect(() => {
    let leftAt: number | undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      const now = clock.getInstant();
      if (state === 'active') {
        handleForeground(now - (leftAt ?? now));
        leftAt = undefined;
      } else {
        leftAt ??= now;
      }
    });
    return () => subscription.remove();
  }, [clock]);
}
