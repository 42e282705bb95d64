import type { Settings } from '@/lib/domain/settings-schema';
import type { Device, DeviceLocale } from '@/lib/services/device';

import { createObservable } from './observable';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

export function createFakeDevice(overrides: Partial<DeviceLocale> = {}) {
  const locale: DeviceLocale = {
    languageCodes: ['en'],
    uses24HourClock: false,
    weekStart: 1,
    ...overrides,
  };
  const appearance = createObservable<Settings['appearance']>('system');
  const calls = { haptics: [] as string[], openSettingsCount: 0 };

  const device: Device = {
    getLocale: () => ({ ...locale }),
    setAppearance: appearance.set,
    playHaptic: (kind) => void calls.haptics.push(kind),
    openSettings: async () => void (calls.openSettingsCount += 1),
  };
  return { ...device, locale, appearance, calls };
}
