import type { Services } from '@/lib/services';
import type { DeviceLocale } from '@/lib/services/device';

import { createFakeAlerts } from './alerts';
import { createFakeCalendarReader } from './calendar-reader';
import { createFakeClock } from './clock';
import { createFakeDevice } from './device';
import { createFakeFileGateway } from './file-gateway';
import { createFakeLauncherShortcuts } from './launcher-shortcuts';
import { createFakeNotifier } from './notifier';
import { createFakeStorage } from './storage';

type FakeServiceOptions = { timeZone?: string; locale?: Partial<DeviceLocale> };

export type FakeServices = ReturnType<typeof createFakeServices>;

/** These import no React Native, so store tests and benchmarks run on plain Node. */
export function createFakeServices({ timeZone = 'UTC', locale }: FakeServiceOptions = {}) {
  const clock = createFakeClock(timeZone);
  const dateTimePicker: Services['dateTimePicker'] = {
    presentation: 'inline',
    Component: () => null,
  };
  return {
    alerts: createFakeAlerts(),
    calendar: createFakeCalendarReader(),
    clock,
    createId: (): string => crypto.randomUUID(),
    dateTimePicker,
    device: createFakeDevice(locale),
    files: createFakeFileGateway(),
    notifier: createFakeNotifier(clock),
    shortcuts: createFakeLauncherShortcuts(),
    storage: createFakeStorage(),
  } satisfies Services;
}
