import type { LauncherShortcuts } from '@/lib/services/launcher-shortcuts';

export function createFakeLauncherShortcuts(): LauncherShortcuts {
  return {};
}
