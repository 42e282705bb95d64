import { i18n } from '@/i18n';
import { countEntities, isDataEmpty } from '@/lib/domain/data-counts';
import { getLocalDate } from '@/lib/domain/time-zone';
import { serializeBackup } from '@/lib/import-export/routy/serialize-backup';
import { runSlicedTask } from '@/lib/import-export/routy/sliced-task';
import {
  addSnapshot,
  listSnapshots,
  pruneSnapshots,
  type SnapshotKind,
} from '@/lib/import-export/routy/snapshot-directory';

import type { AppThunk, RootState } from '.';
import { copyDailySnapshot } from './backup-export';
import { toastShown } from './toast-slice';

/** Empty data gets no snapshot, so that it cannot push out the snapshots that hold something. */
export function selectHasData(state: RootState): boolean {
  return state.session.loadStatus === 'ready' && !isDataEmpty(state.data);
}

export function hasSnapshots(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { services }) =>
    (await listSnapshots(services.files.snapshots)).length > 0;
}

/** Resolves to the written text, or to undefined when there is no data. It prunes nothing. */
export function writeSnapshot(kind: SnapshotKind): AppThunk<Promise<string | undefined>> {
  return async (_dispatch, getState, { services: { clock, files } }) => {
    if (!selectHasData(getState())) return undefined;
    const { data } = getState();
    const createdAt = clock.getInstant();
    const text = await runSlicedTask(serializeBackup(data, createdAt), clock);
    // A reset during the serialization has promised that no snapshot remains.
    if (!selectHasData(getState())) return undefined;
    await addSnapshot(files.snapshots, { kind, createdAt, counts: countEntities(data) }, text);
    return text;
  };
}

/** Resolves to false, with an error toast, when the snapshot fails; the caller then cancels. */
export function saveSafetySnapshot(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    try {
      await dispatch(writeSnapshot('safety'));
    } catch {
      dispatch(toastShown({ message: i18n.t('backup.snapshotFailed'), isError: true }));
      return false;
    }
    await pruneSnapshots(services.files.snapshots, 'safety');
    return true;
  };
}

/** Writes today's snapshot unless it exists. It never rejects. */
export function saveDailySnapshot(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { files } }) => {
    const { today, timeZone } = getState().session;
    try {
      const newest = (await listSnapshots(files.snapshots)).find(({ kind }) => kind === 'daily');
      if (newest && getLocalDate(newest.createdAt, timeZone) === today) return;
      const text = await dispatch(writeSnapshot('daily'));
      if (text === undefined) return;
      await pruneSnapshots(files.snapshots, 'daily');
      await dispatch(copyDailySnapshot(text));
    } catch {
      // The next foreground tries again, and Settings shows the date of the newest snapshot.
    }
  };
}
