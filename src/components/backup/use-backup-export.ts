import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/components/services-context';
import { saveBackupToDirectory, shareBackup } from '@/store/backup-export';
import { useAppDispatch } from '@/store/hooks';

export type BackupExport = ReturnType<typeof useBackupExport>;

/** `ratio` is undefined while no export runs. */
export function useBackupExport() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { alerts, files } = useServices();
  const [ratio, setRatio] = useState<number>();
  const isRunning = useRef(false);

  async function chooseDestination() {
    if (!files.externalStorage) return 'share';
    return alerts.showAlert({
      title: t('backup.export.title'),
      cancelLabel: t('common.cancel'),
      actions: [
        { id: 'directory', label: t('backup.export.saveToDirectory') },
        { id: 'share', label: t('backup.export.share') },
      ],
    });
  }

  async function start() {
    if (isRunning.current) return;
    isRunning.current = true;
    const destination = await chooseDestination();
    if (destination) {
      setRatio(0);
      await dispatch(
        destination === 'share' ? shareBackup(setRatio) : saveBackupToDirectory(setRatio),
      );
      setRatio(undefined);
    }
    isRunning.current = false;
  }

  return { ratio, start };
}
