import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/lib/services';

import { deviceAlerts } from './alerts';
import { createDeviceCalendarReader } from './calendar-reader';
import { deviceClock } from './clock';
import { deviceDateTimePicker } from './date-time-picker';
import { deviceAdapter } from './device';
import { createDeviceFileGateway } from './file-gateway';
import { createDeviceLauncherShortcuts } from './launcher-shortcuts';
import { createDeviceNotifier } from './notifier';

export function createDeviceServices(): Services {
  return {
    alerts: deviceAlerts,
    calendar: createDeviceCalendarReader(),
    clock: deviceClock,
    createId: randomUUID,
    dateTimePicker: deviceDateTimePicker,
    device: deviceAdapter,
    files: createDeviceFileGateway(),
    notifier: createDeviceNotifier(),
    shortcuts: createDeviceLauncherShortcuts(),
    storage: AsyncStorage,
  };
}
