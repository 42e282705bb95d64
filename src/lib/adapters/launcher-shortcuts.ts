import type { LauncherShortcuts } from '@/lib/services/launcher-shortcuts';

export function createDeviceLauncherShortcuts(): LauncherShortcuts {
  return {};
}
