import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/components/services-context';
import { useForeground } from '@/components/use-foreground';
import type { NotificationOwner } from '@/lib/domain/reminder-state';
import { useAppStore } from '@/store/hooks';
import { refreshPermission } from '@/store/notification-permission';
import { handleNotificationResponse } from '@/store/notification-responses';
import { watchNotifications } from '@/store/notification-watcher';

/** Keeps the pending notifications in step with the data, and handles presses on them. */
export function useNotifications() {
  const store = useAppStore();
  const { notifier } = useServices();

  useEffect(() => void store.dispatch(refreshPermission()), [store]);
  useForeground(() => void store.dispatch(refreshPermission()));

  useEffect(() => {
    const watcher = watchNotifications(store);
    // Timers stop in the background, so a delayed sync would wait until the next foreground.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') watcher.flush();
    });
    return () => {
      subscription.remove();
      watcher.stop();
    };
  }, [store]);

  useEffect(
    () =>
      notifier.subscribeToResponses((response) => {
        const ownerToOpen = store.dispatch(handleNotificationResponse(response));
        if (ownerToOpen) openOwner(ownerToOpen);
      }),
    [notifier, store],
  );
}

function openOwner({ ownerType, ownerId, date }: NotificationOwner) {
  // `push` leaves an editor that is already open, and its draft, behind the new page.
  router.push(
    ownerType === 'todo'
      ? { pathname: '/todo-editor', params: { id: ownerId } }
      : { pathname: '/occurrence', params: { routineId: ownerId, date } },
  );
}
