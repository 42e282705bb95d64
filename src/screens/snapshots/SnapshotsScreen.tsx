import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CopyFailureBanner } from '@/components/backup/CopyFailureBanner';
import { RestoreSheet } from '@/components/backup/RestoreSheet';
import { SnapshotGroups } from '@/components/backup/SnapshotGroups';
import { useRestore } from '@/components/backup/use-restore';
import { useSnapshots } from '@/components/backup/use-snapshots';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/NavigationBar';
import { Page, PageScrollView } from '@/components/Page';
import { useServices } from '@/components/services-context';
import { SPACE } from '@/theme';

import { DailyCopySettings } from './DailyCopySettings';

export function SnapshotsScreen() {
  const { t } = useTranslation();
  const { files } = useServices();
  const { snapshots, hasFailed, retry } = useSnapshots();
  const restore = useRestore();

  return (
    <Page kind="stack">
      <NavigationBar title={t('backup.snapshots.title')} />
      <PageScrollView>
        <View style={styles.header}>
          <Banner icon="phone-portrait-outline" message={t('backup.snapshots.introduction')} />
          <CopyFailureBanner />
          {files.externalStorage && <DailyCopySettings />}
          {hasFailed && (
            <Banner
              tone="error"
              icon="alert-circle"
              message={t('backup.snapshots.listFailed')}
              action={{ label: t('common.tryAgain'), onPress: retry }}
            />
          )}
        </View>
        {snapshots?.length === 0 && (
          <EmptyState
            icon="time"
            title={t('backup.snapshots.emptyTitle')}
            message={t('backup.snapshots.emptyMessage')}
          />
        )}
        {snapshots && <SnapshotGroups snapshots={snapshots} onSelect={restore.openSnapshot} />}
      </PageScrollView>
      <RestoreSheet restore={restore} />
    </Page>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.md, paddingTop: SPACE.sm } });
