import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CopyFailureBanner } from '@/components/backup/CopyFailureBanner';
import { ExportRow } from '@/components/backup/ExportRow';
import { RestoreSheet } from '@/components/backup/RestoreSheet';
import { useBackupExport } from '@/components/backup/use-backup-export';
import { useInstantFormatter } from '@/components/backup/use-instant-formatter';
import { useRestore } from '@/components/backup/use-restore';
import { useSnapshots } from '@/components/backup/use-snapshots';
import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { EXPORT_INTERVAL_DAYS, isExportDue } from '@/lib/domain/backup-state';
import { useAppSelector } from '@/store/hooks';
import { SPACE } from '@/theme';

export function BackupSettings() {
  const { t } = useTranslation();
  const { formatDay } = useInstantFormatter();
  const backupExport = useBackupExport();
  const restore = useRestore();
  const newestSnapshot = useSnapshots().snapshots?.[0];
  const suggestsExport = useAppSelector(({ data, session }) => isExportDue(data, session.today));

  return (
    <>
      <View style={styles.group}>
        <CopyFailureBanner />
        {suggestsExport && (
          <Banner
            icon="shield-checkmark-outline"
            message={t('backup.export.suggestion', { dayCount: EXPORT_INTERVAL_DAYS })}
            action={{ label: t('backup.export.now'), onPress: backupExport.start }}
          />
        )}
        <RowGroup>
          <ExportRow label={t('backup.export.title')} backupExport={backupExport} />
          <ListRow
            icon="download-outline"
            label={t('backup.restore.title')}
            onPress={restore.pickFile}
          />
          <ListRow
            icon="time-outline"
            label={t('backup.snapshots.title')}
            value={newestSnapshot && formatDay(newestSnapshot.createdAt)}
            onPress={() => router.push('/automatic-backups')}
          />
        </RowGroup>
      </View>
      <RestoreSheet restore={restore} />
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACE.sm } });
