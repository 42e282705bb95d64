import { useRef, useState } from 'react';

import { useServices } from '@/components/services-context';
import { BackupError, type BackupProblem } from '@/lib/import-export/routy/backup-error';
import type { Backup } from '@/lib/import-export/routy/parse-backup';
import { openSnapshot, type Snapshot } from '@/lib/import-export/routy/snapshot-directory';
import type { ReadableFile } from '@/lib/services/file-gateway';
import { readBackup, restoreBackup, type RestoreFailure } from '@/store/backup-restore';
import { useAppDispatch } from '@/store/hooks';

type RestoreState =
  | { step: 'checking'; ratio: number }
  | { step: 'refused'; problem: BackupProblem }
  | { step: 'preview' | 'restoring'; backup: Backup; failure?: RestoreFailure };

export type RestoreFlow = ReturnType<typeof useRestore>;

/** The steps from a file to replaced data. `state` is undefined while no file is open. */
export function useRestore(onClosed?: () => void) {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const [state, setState] = useState<RestoreState>();
  // Closing, or opening another file, discards the results of the check that is still running.
  const currentCheckId = useRef(0);
  const isBusy = useRef(false);

  async function checkFile(file: ReadableFile) {
    currentCheckId.current += 1;
    const checkId = currentCheckId.current;
    function showState(nextState: RestoreState) {
      if (checkId === currentCheckId.current) setState(nextState);
    }
    const showProgress = (ratio: number) => showState({ step: 'checking', ratio });

    showProgress(0);
    await dispatch(readBackup(file, showProgress)).then(
      (backup) => showState({ step: 'preview', backup }),
      (error) => showState(describeRefusal(error)),
    );
  }

  function showRefusal(error: unknown) {
    setState(describeRefusal(error));
  }

  async function pickFile() {
    if (isBusy.current) return;
    isBusy.current = true;
    const file = await files.pickFile().catch(showRefusal);
    isBusy.current = false;
    if (file) await checkFile(file);
  }

  function close() {
    if (isBusy.current) return;
    currentCheckId.current += 1;
    setState(undefined);
    onClosed?.();
  }

  async function replace(backup: Backup) {
    if (isBusy.current) return;
    isBusy.current = true;
    setState({ step: 'restoring', backup });
    const result = await dispatch(restoreBackup(backup));
    isBusy.current = false;
    if (result === 'restored') close();
    else setState({ step: 'preview', backup, failure: result });
  }

  return {
    state,
    pickFile,
    openUri: (uri: string) => files.openFile(uri).then(checkFile, showRefusal),
    openSnapshot: (snapshot: Snapshot) => checkFile(openSnapshot(files.snapshots, snapshot)),
    replace,
    close,
  };
}

function describeRefusal(error: unknown): RestoreState {
  const problem = error instanceof BackupError ? error.problem : ({ kind: 'unreadable' } as const);
  return { step: 'refused', problem };
}
