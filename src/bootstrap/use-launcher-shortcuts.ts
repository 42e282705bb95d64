import { router, type Href } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/components/services-context';
import { i18n } from '@/i18n';
import { SHORTCUT_IDS, type ShortcutId } from '@/lib/services/launcher-shortcuts';
import { useAppSelector } from '@/store/hooks';
import { selectLanguage } from '@/store/selectors';

const ROUTES: Record<ShortcutId, Href> = { addTodo: '/todos?add=1', today: '/', stats: '/stats' };

export function useLauncherShortcuts() {
  const { shortcuts } = useServices();
  const language = useAppSelector(selectLanguage);

  useEffect(() => {
    const t = i18n.getFixedT(language);
    const items = SHORTCUT_IDS.map((id) => ({ id, title: t(`shortcuts.${id}`) }));
    // Android rejects while it has no activity. The previous shortcuts stay until the next launch.
    shortcuts.setShortcuts(items).catch(() => undefined);
  }, [language, shortcuts]);

  useEffect(() => shortcuts.subscribeToSelections(openShortcut), [shortcuts]);
}

function openShortcut(id: ShortcutId) {
  // Above an open page, `navigate` would push a second copy of the tabs.
  if (router.canDismiss()) router.dismissTo(ROUTES[id]);
  else router.navigate(ROUTES[id]);
}
