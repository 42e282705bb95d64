import type { AppStore, RootState } from '.';
import { selectPermission } from './notification-permission';
import { selectReminderState, syncNotifications } from './notification-sync';
import { selectLanguage } from './selectors';

/** Lets the screen paint and animate a tap first, and gives quick taps one sync between them. */
export const SYNC_DELAY_MS = 300;

/**
 * `session` is replaced on each foreground and at midnight. The stored list is left out, so that
 * neither its commit nor the rollback of that commit starts another sync.
 */
function listSyncInputs(state: RootState): unknown[] {
  const { routines, records, todos } = state.data;
  const { snoozes } = selectReminderState(state);
  return [
    routines,
    records,
    todos,
    snoozes,
    state.session,
    selectLanguage(state),
    selectPermission(state),
  ];
}

/** Runs `syncNotifications`, one call at a time: at the start and after each change to its inputs. */
export function watchNotifications(store: AppStore) {
  let inputs = listSyncInputs(store.getState());
  let timeout: ReturnType<typeof setTimeout> | undefined = setTimeout(flush, SYNC_DELAY_MS);
  let latestSync = Promise.resolve();

  /** Starts a sync that is waiting for its delay at once. */
  function flush() {
    if (timeout === undefined) return;
    clearTimeout(timeout);
    timeout = undefined;
    const runSync = () => store.dispatch(syncNotifications());
    latestSync = latestSync.then(runSync, runSync);
  }

  const unsubscribe = store.subscribe(() => {
    const previousInputs = inputs;
    inputs = listSyncInputs(store.getState());
    const hasChanged = inputs.some((input, index) => input !== previousInputs[index]);
    if (hasChanged) timeout ??= setTimeout(flush, SYNC_DELAY_MS);
  });

  function stop() {
    unsubscribe();
    clearTimeout(timeout);
  }

  return { flush, stop };
}
