import { i18n } from '@/i18n';
import { createEmptyData } from '@/lib/domain/app-data';
import { BackupError } from '@/lib/import-export/routy/backup-error';
import { MAX_FILE_SIZE_MB } from '@/lib/import-export/routy/backup-format';
import { parseBackup, type Backup } from '@/lib/import-export/routy/parse-backup';
import { runSlicedTask, type ProgressListener } from '@/lib/import-export/routy/sliced-task';
import {
  listSnapshots,
  pruneSnapshots,
  removeSnapshots,
} from '@/lib/import-export/routy/snapshot-directory';
import type { ReadableFile } from '@/lib/services/file-gateway';

import type { AppThunk } from '.';
import { replaceData, type SaveThunk } from './save';
import { selectLanguage } from './selectors';
import { writeSnapshot } from './snapshots';
import { toastShown } from './toast-slice';

export type RestoreFailure = 'snapshotFailed' | 'commitFailed';

function checkFileSize(byteCount: number) {
  if (byteCount > MAX_FILE_SIZE_MB * 1_000_000) throw new BackupError({ kind: 'tooLarge' });
}

/** Changes nothing. Rejects with a `BackupError`, or with the error of a failed read. */
export function readBackup(
  file: ReadableFile,
  onProgress?: ProgressListener,
): AppThunk<Promise<Backup>> {
  return async (_dispatch, _getState, { services: { clock } }) => {
    checkFileSize(file.size ?? 0);
    const bytes = await file.readBytes();
    checkFileSize(bytes.length);
    return runSlicedTask(parseBackup(bytes, clock.getTimeZone()), clock, onProgress);
  };
}

/** Replaces all data in one commit. A failure leaves the data as it was. */
export function restoreBackup({ data }: Backup): AppThunk<Promise<'restored' | RestoreFailure>> {
  return async (dispatch, getState, { services }) => {
    try {
      await dispatch(writeSnapshot('safety'));
    } catch {
      return 'snapshotFailed';
    }
    const isCommitted = await dispatch(replaceData({ ...data, device: getState().data.device }));
    if (!isCommitted) return 'commitFailed';
    // Only after the commit, because the oldest snapshot may be the one that is being restored.
    await pruneSnapshots(services.files.snapshots, 'safety');

    const t = i18n.getFixedT(selectLanguage(getState()));
    dispatch(toastShown({ message: t('backup.restore.done') }));
    return 'restored';
  };
}

/** Removes every entity. The settings and the snapshots stay. It also ends recovery. */
export function clearEntities(): SaveThunk {
  return (dispatch, getState) => {
    const { data, session } = getState();
    const emptyData = createEmptyData(session.locale.weekStart);
    const { settings } = session.loadStatus === 'ready' ? data : emptyData;
    return dispatch(replaceData({ ...emptyData, settings }));
  };
}

/** Removes every entity and then every snapshot. Resolves to false if either step fails. */
export function resetAllData(): SaveThunk {
  return async (dispatch, _getState, { services: { files } }) => {
    if (!(await dispatch(clearEntities()))) return false;
    try {
      await removeSnapshots(files.snapshots, await listSnapshots(files.snapshots));
    } catch {
      dispatch(toastShown({ message: i18n.t('backup.reset.snapshotsRemain'), isError: true }));
      return false;
    }
    dispatch(toastShown({ message: i18n.t('backup.reset.done') }));
    return true;
  };
}
