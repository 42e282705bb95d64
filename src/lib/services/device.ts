import type { WeekStart } from '@/lib/domain/dates';
import type { Settings } from '@/lib/domain/settings-schema';

export type DeviceLocale = {
  /** The device's languages, the most preferred first. */
  languageCodes: string[];
  uses24HourClock: boolean;
  weekStart: WeekStart;
};

export type Device = {
  getLocale(): DeviceLocale;
  /** Makes native alerts, pickers and keyboards follow the Appearance setting. */
  setAppearance(appearance: Settings['appearance']): void;
  playHaptic(kind: 'light' | 'success'): void;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
};
