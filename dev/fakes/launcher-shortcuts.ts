import type { LauncherShortcuts, Shortcut, ShortcutId } from '@/lib/services/launcher-shortcuts';

import { createEventQueue } from './event-queue';

export function createFakeLauncherShortcuts() {
  const selections = createEventQueue<ShortcutId>();
  let shortcuts: Shortcut[] = [];

  const launcherShortcuts: LauncherShortcuts = {
    setShortcuts: async (nextShortcuts) => void (shortcuts = nextShortcuts),
    subscribeToSelections: selections.subscribe,
  };
  return { ...launcherShortcuts, listShortcuts: () => shortcuts, selectShortcut: selections.emit };
}
