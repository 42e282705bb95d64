import { i18n } from '@/i18n';
import type { AppData, DeviceState } from '@/lib/domain/app-data';
import {
  changeSetSchema,
  hasValidReferences,
  isChangeSetEmpty,
  type ChangeContext,
  type ChangeSet,
} from '@/lib/domain/change-set';
import { getLocalDate } from '@/lib/domain/time-zone';
import { invertChangeSet } from '@/lib/domain/undo';
import type { Services } from '@/lib/services';

import type { AppThunk } from '.';
import { changesApplied, dataReplaced, deviceStateChanged } from './data-reducer';
import { loadStatusChanged } from './session-slice';
import { toastShown } from './toast-slice';

/** Resolves to true once stored. On false, the store has rolled back and shows an error toast. */
export type SaveThunk = AppThunk<Promise<boolean>>;

export function createChangeContext({ clock, createId }: Services): ChangeContext {
  const now = clock.getInstant();
  return { now, today: getLocalDate(now, clock.getTimeZone()), createId };
}

/**
 * Runs a domain rule, validates its changes, shows them at once and commits them.
 * `undoMessage` shows a toast that can revert the changed records and todos.
 */
export function saveChanges(
  createChanges: (data: AppData, context: ChangeContext) => ChangeSet,
  undoMessage?: string,
): SaveThunk {
  return async (dispatch, getState, { services, persistence }) => {
    const { data, session } = getState();
    if (session.loadStatus !== 'ready') return false;

    const context = createChangeContext(services);
    // Backup validation makes the same checks, so whatever is stored can be restored.
    const { data: changes, error } = changeSetSchema.safeParse(createChanges(data, context));
    if (error || !hasValidReferences(data, changes)) {
      dispatch(toastShown({ message: i18n.t('common.saveFailed'), isError: true }));
      return false;
    }
    if (isChangeSetEmpty(changes)) return true;

    const undo = undoMessage
      ? { message: undoMessage, changes: invertChangeSet(data, changes, context.now) }
      : undefined;
    dispatch(changesApplied({ changes, undo }));
    return persistence.requestCommit();
  };
}

export function undoLastChange(): SaveThunk {
  return (dispatch, getState) => dispatch(saveChanges(() => getState().toast?.undoChanges ?? {}));
}

/** Stores bookkeeping that the user did not cause, so it leaves the Undo toast as it is. */
export function saveDeviceState(changes: Partial<DeviceState>): SaveThunk {
  return async (dispatch, getState, { persistence }) => {
    if (getState().session.loadStatus !== 'ready') return false;
    dispatch(deviceStateChanged(changes));
    return persistence.requestCommit();
  };
}

/** Replaces everything in one commit. `data` must be valid. It also ends recovery. */
export function replaceData(data: AppData): SaveThunk {
  return async (dispatch, _getState, { persistence }) => {
    dispatch(dataReplaced(data));
    const isCommitted = await persistence.requestCommit();
    if (isCommitted) dispatch(loadStatusChanged('ready'));
    return isCommitted;
  };
}
