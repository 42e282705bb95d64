import type { Clock } from '@/lib/services/clock';

/** The instant is `Date.now()`, which Jest's and Playwright's fake timers control. */
export function createFakeClock(initialTimeZone: string) {
  let timeZone = initialTimeZone;
  const clock: Clock = { getInstant: () => Date.now(), getTimeZone: () => timeZone };
  return {
    ...clock,
    setTimeZone(nextTimeZone: string) {
      timeZone = nextTimeZone;
    },
  };
}
