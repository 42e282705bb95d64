import { getCalendars } from 'expo-localization';

import type { Clock } from '@/lib/services/clock';

export const deviceClock: Clock = {
  getInstant: () => Date.now(),
  // Hermes can keep the previous zone in `Date` and `Intl` after travel; the system does not.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
