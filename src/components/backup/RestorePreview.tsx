import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { countEntities, isDataEmpty } from '@/lib/domain/data-counts';
import type { Backup } from '@/lib/import-export/routy/parse-backup';
import type { RestoreFailure } from '@/store/backup-restore';
import { useAppStore } from '@/store/hooks';
import { SPACE } from '@/theme';

import { CountTable } from './CountTable';
import { useInstantFormatter } from './use-instant-formatter';

type RestorePreviewProps = {
  backup: Backup;
  isRestoring: boolean;
  failure: RestoreFailure | undefined;
  onReplace: () => void;
  onCancel: () => void;
};

export function RestorePreview(props: RestorePreviewProps) {
  const { backup, isRestoring, failure } = props;
  const { t } = useTranslation();
  const { formatInstant } = useInstantFormatter();
  // Read once, because the store holds the backup's data while the restore is being committed.
  const [{ data, session }] = useState(useAppStore().getState);
  const isRecovering = session.loadStatus !== 'ready';
  const losesData = isRecovering || !isDataEmpty(data);

  return (
    <>
      <Text variant="subtitle" color="onSurfaceVariant" style={styles.date}>
        {t('backup.restore.exportedAt', { instant: formatInstant(backup.exportedAt) })}
      </Text>
      <CountTable
        counts={countEntities(backup.data)}
        currentCounts={isRecovering ? undefined : countEntities(data)}
      />
      {failure && <Banner tone="error" icon="alert-circle" message={t(`backup.${failure}`)} />}
      {!failure && losesData && (
        <Banner
          tone="warning"
          icon="swap-horizontal"
          message={t(isRecovering ? 'backup.restore.recoveryWarning' : 'backup.restore.warning')}
        />
      )}
      <Button
        label={t(isRestoring ? 'backup.restore.restoring' : 'backup.restore.replace')}
        isBusy={isRestoring}
        onPress={props.onReplace}
      />
      <Button
        label={t('common.cancel')}
        variant="tonal"
        isDisabled={isRestoring}
        onPress={props.onCancel}
      />
    </>
  );
}

const styles = StyleSheet.create({ date: { paddingHorizontal: SPACE.xs } });
