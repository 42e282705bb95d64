import { useSyncExternalStore } from 'react';

import { useServices } from './services-context';

/**
 * Returns `compute` of the current instant, and renders again only when that value changes.
 * It is checked every `intervalMs`, or only on renders when that is undefined.
 */
export function useClockValue<Value extends number | boolean>(
  compute: (now: number) => Value,
  intervalMs: number | undefined,
): Value {
  const { clock } = useServices();

  function subscribe(onTick: () => void) {
    const interval = intervalMs === undefined ? undefined : setInterval(onTick, intervalMs);
    return () => clearInterval(interval);
  }

  return useSyncExternalStore(subscribe, () => compute(clock.getInstant()));
}
