import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { chooseCopyDirectory, selectCopyDirectory } from '@/store/backup-export';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** Shown while the last daily copy has failed, as when its directory was deleted. */
export function CopyFailureBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const directory = useAppSelector(selectCopyDirectory);
  if (!directory?.hasFailed) return null;

  return (
    <Banner
      tone="warning"
      icon="alert-circle"
      message={t('backup.snapshots.copyFailed', { name: directory.name })}
      action={{
        label: t('backup.snapshots.chooseDirectory'),
        onPress: () => dispatch(chooseCopyDirectory()),
      }}
    />
  );
}
