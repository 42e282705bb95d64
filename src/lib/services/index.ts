import type { Alerts } from './alerts';
import type { CalendarReader } from './calendar-reader';
import type { Clock } from './clock';
import type { DateTimePicker } from './date-time-picker';
import type { Device } from './device';
import type { FileGateway } from './file-gateway';
import type { KeyValueStorage } from './key-value-storage';
import type { LauncherShortcuts } from './launcher-shortcuts';
import type { Notifier } from './notifier';

/** Everything that the app needs from outside. The entry point supplies the implementations. */
export type Services = {
  alerts: Alerts;
  calendar: CalendarReader;
  clock: Clock;
  createId: () => string;
  dateTimePicker: DateTimePicker;
  device: Device;
  files: FileGateway;
  notifier: Notifier;
  shortcuts: LauncherShortcuts;
  storage: KeyValueStorage;
};
