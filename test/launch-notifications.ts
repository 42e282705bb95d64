import type { AppStore } from '@/store';
import type { ChangeSet } from '@/lib/domain/change-set';
import { runOccurrenceCommand, type OccurrenceCommand } from '@/lib/domain/occurrence-commands';
import { toIsoString } from '@/lib/domain/time-zone';
import { refreshPermission } from '@/store/notification-permission';
import { handleNotificationResponse } from '@/store/notification-responses';
import { SYNC_DELAY_MS, watchNotifications } from '@/store/notification-watcher';
import { saveChanges } from '@/store/save';
import { refreshEnvironment } from '@/store/startup';
import { buildData } from '@dev/builders';
import type { FakeNotifier } from '@dev/fakes/notifier';

import { launchStore, TODAY, type LaunchOptions } from './launch-store';

/** Starts the store with its notification watcher, and waits for the first prompt and sync. */
export async function launchNotifications(
  entities: ChangeSet | undefined,
  options: LaunchOptions = {},
) {
  const { store, services } = await launchStore({
    data: entities && buildData(entities),
    ...options,
  });
  const watcher = watchNotifications(store);
  services.notifier.subscribeToResponses((response) =>
    store.dispatch(handleNotificationResponse(response)),
  );
  await waitForSync();
  return { store, services, watcher, notifier: services.notifier };
}

/** Long enough for a sync, and for the one that an answer to its prompt starts. */
export function waitForSync() {
  return jest.advanceTimersByTimeAsync(2 * SYNC_DELAY_MS);
}

export async function runCommand(
  store: AppStore,
  type: Exclude<OccurrenceCommand['type'], 'setProgress' | 'toggleChecklistItem' | 'setNote'>,
  routineId = 'routine',
) {
  const isSaved = await store.dispatch(
    saveChanges((data, context) =>
      runOccurrenceCommand(data, { routineId, date: TODAY }, { type }, context),
    ),
  );
  await waitForSync();
  return isSaved;
}

export async function enterForeground(store: AppStore, now = toIsoString(Date.now())) {
  jest.setSystemTime(new Date(now));
  store.dispatch(refreshEnvironment());
  await store.dispatch(refreshPermission());
  await waitForSync();
}

/** Returns UTC times such as `03-10 20:00`, soonest first. */
export function listPendingTimes(notifier: FakeNotifier): string[] {
  return notifier
    .listPending()
    .map(({ fireAt }) => toIsoString(fireAt).slice(5, 16).replace('T', ' '));
}
