import { useDailySnapshot } from './use-daily-snapshot';
import { useEnvironmentRefresh } from './use-environment-refresh';
import { useLauncherShortcuts } from './use-launcher-shortcuts';
import { useNotifications } from './use-notifications';
import { useTimerSettlement } from './use-timer-settlement';

/** The work that belongs to no screen. It is mounted only once the stored data has loaded. */
export function BackgroundTasks() {
  useEnvironmentRefresh();
  useTimerSettlement();
  useNotifications();
  useDailySnapshot();
  useLauncherShortcuts();
  return null;
}
