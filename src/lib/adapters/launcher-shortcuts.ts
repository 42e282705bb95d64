import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import {
  SHORTCUT_IDS,
  type LauncherShortcuts,
  type ShortcutId,
} from '@/lib/services/launcher-shortcuts';

/** The Android names are the `androidIcons` of the expo-quick-actions plugin in app.json. */
const ICONS: Record<ShortcutId, { ios: string; android: string }> = {
  addTodo: { ios: 'symbol:plus', android: 'shortcut_add_todo' },
  today: { ios: 'symbol:sun.max', android: 'shortcut_today' },
  stats: { ios: 'symbol:chart.bar', android: 'shortcut_stats' },
};

export function createDeviceLauncherShortcuts(): LauncherShortcuts {
  // `initial` never changes while the process lives, so it is delivered only once.
  let launchAction = QuickActions.initial;

  return {
    setShortcuts: (shortcuts) =>
      QuickActions.setItems(
        shortcuts.map(({ id, title }) => ({ id, title, icon: Platform.select(ICONS[id]) })),
      ),

    subscribeToSelections(listener) {
      function handleAction(action: QuickActions.Action | undefined) {
        const id = SHORTCUT_IDS.find((knownId) => knownId === action?.id);
        if (id) listener(id);
      }

      const subscription = QuickActions.addListener(handleAction);
      handleAction(launchAction);
      launchAction = undefined;
      return () => subscription.remove();
    },
  };
}
