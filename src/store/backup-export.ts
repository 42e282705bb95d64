import { i18n } from '@/i18n';
import type { BackupState } from '@/lib/domain/backup-state';
import { createBackupFile } from '@/lib/import-export/routy/backup-format';
import { serializeBackup } from '@/lib/import-export/routy/serialize-backup';
import { runSlicedTask, type ProgressListener } from '@/lib/import-export/routy/sliced-task';
import { KEPT_SNAPSHOT_COUNTS } from '@/lib/import-export/routy/snapshot-directory';

import type { AppThunk, RootState } from '.';
import { saveDeviceState, type SaveThunk } from './save';
import { selectToday } from './selectors';
import { toastShown } from './toast-slice';

export const selectCopyDirectory = (state: RootState) => state.data.device.backups.copyDirectory;

function saveBackupState(changes: BackupState): SaveThunk {
  return (dispatch, getState) =>
    dispatch(saveDeviceState({ backups: { ...getState().data.device.backups, ...changes } }));
}

function serializeCurrentData(onProgress?: ProgressListener): AppThunk<Promise<string>> {
  return (_dispatch, getState, { services: { clock } }) =>
    runSlicedTask(serializeBackup(getState().data, clock.getInstant()), clock, onProgress);
}

function createExportFailureToast() {
  return toastShown({ message: i18n.t('backup.export.failed'), isError: true });
}

/** Shows no confirmation, because the share sheet does not report whether it was cancelled. */
export function shareBackup(onProgress?: ProgressListener): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { files } }) => {
    const today = selectToday(getState());
    try {
      const text = await dispatch(serializeCurrentData(onProgress));
      await files.shareFile(createBackupFile(`dayleaf-${today}`, text));
      await dispatch(saveBackupState({ lastExportedOn: today }));
    } catch {
      dispatch(createExportFailureToast());
    }
  };
}

export function saveBackupToDirectory(onProgress?: ProgressListener): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { externalStorage } = services.files;
    const today = selectToday(getState());
    try {
      const directory = await externalStorage?.pickDirectory();
      if (!externalStorage || !directory) return;
      const text = await dispatch(serializeCurrentData(onProgress));
      await externalStorage.createFile(directory.uri, createBackupFile(`dayleaf-${today}`, text));
      await dispatch(saveBackupState({ lastExportedOn: today }));
      dispatch(toastShown({ message: i18n.t('backup.export.saved', { name: directory.name }) }));
    } catch {
      dispatch(createExportFailureToast());
    }
  };
}

/** Asks for the directory that receives the daily copies, and writes the first one at once. */
export function chooseCopyDirectory(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    try {
      const directory = await services.files.externalStorage?.pickDirectory();
      if (!directory) return;
      const previous = selectCopyDirectory(getState());
      const fileUris = previous?.uri === directory.uri ? previous.fileUris : [];
      const copyDirectory = { ...directory, fileUris, hasFailed: false };
      await dispatch(saveBackupState({ copyDirectory }));
      await dispatch(copyDailySnapshot(await dispatch(serializeCurrentData())));
    } catch {
      dispatch(createExportFailureToast());
    }
  };
}

/** The copies that exist stay in the directory. */
export function stopDailyCopies(): SaveThunk {
  return saveBackupState({ copyDirectory: undefined });
}

/** Writes `text` to the chosen directory, if there is one, and records whether that failed. */
export function copyDailySnapshot(text: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { externalStorage } = services.files;
    const directory = selectCopyDirectory(getState());
    if (!externalStorage || !directory) return;

    const today = selectToday(getState());
    const file = createBackupFile(`dayleaf-daily-${today}`, text);
    const fileUri = await externalStorage.createFile(directory.uri, file).catch(() => undefined);
    if (fileUri === undefined) {
      await dispatch(saveBackupState({ copyDirectory: { ...directory, hasFailed: true } }));
      return;
    }

    // A URI is reused when the user has deleted an earlier copy with the same name.
    const fileUris = [...new Set([fileUri, ...directory.fileUris])];
    const expiredUris = fileUris.splice(KEPT_SNAPSHOT_COUNTS.daily);
    const copyDirectory = { ...directory, fileUris, hasFailed: false };
    await dispatch(saveBackupState({ lastExportedOn: today, copyDirectory }));
    await Promise.allSettled(expiredUris.map((uri) => externalStorage.removeFile(uri)));
  };
}
