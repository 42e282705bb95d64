import type { AppData } from '@/lib/domain/app-data';
import type { DeviceLocale } from '@/lib/services/device';
import { createAppStore } from '@/store';
import { loadData } from '@/store/startup';
import { createFakeServices, type FakeServices } from '@dev/fakes';

import { writeStoredData } from './stored-data';

/** A Tuesday. */
export const TODAY = '2026-03-10';

export type LaunchOptions = {
  /** Stored before the launch. The default is a fresh install. */
  data?: AppData;
  /** An ISO instant. The default is 10:00 UTC on `TODAY`. */
  now?: string;
  timeZone?: string;
  locale?: Partial<DeviceLocale>;
  /** The services of an earlier launch, to start the app again on the same device. */
  services?: FakeServices;
};

/** Fixes the clock with Jest's fake timers, and returns the device that the app will start on. */
export async function prepareDevice(options: LaunchOptions): Promise<FakeServices> {
  jest.useFakeTimers({ now: new Date(options.now ?? `${TODAY}T10:00:00Z`) });
  const services = options.services ?? createFakeServices(options);
  if (options.data) await writeStoredData(services.storage, options.data);
  return services;
}

/** Starts the real store on fakes, without any screen. */
export async function launchStore(options: LaunchOptions = {}) {
  const services = await prepareDevice(options);
  const store = createAppStore(services);
  await store.dispatch(loadData());
  return { store, services };
}
