import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RestoreSheet } from '@/components/backup/RestoreSheet';
import { SnapshotGroups } from '@/components/backup/SnapshotGroups';
import { useRestore } from '@/components/backup/use-restore';
import { useSnapshots } from '@/components/backup/use-snapshots';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { useServices } from '@/components/services-context';
import { clearEntities } from '@/store/backup-restore';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { loadData } from '@/store/startup';
import { createThemedStyles, GUTTER, SPACE } from '@/theme';

/** Replaces the navigator while the stored data cannot be read, so it has no router and no toasts. */
export function RecoveryScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const { alerts } = useServices();
  const isNewer = useAppSelector((state) => state.session.loadStatus === 'newerVersion');
  const { snapshots = [], hasFailed: hasListingFailed, retry: retryListing } = useSnapshots();
  const restore = useRestore();
  const [retryStatus, setRetryStatus] = useState<'running' | 'failed'>();
  const [hasClearFailed, setHasClearFailed] = useState(false);
  const cause = isNewer ? 'newerVersion' : 'unreadable';

  async function handleRetry() {
    setRetryStatus('running');
    retryListing();
    await dispatch(loadData());
    // A successful load unmounts this screen.
    setRetryStatus('failed');
  }

  async function handleStartEmpty() {
    const choice = await alerts.showAlert({
      title: t('backup.recovery.startEmptyTitle'),
      message: t('backup.recovery.startEmptyMessage'),
      cancelLabel: t('common.cancel'),
      actions: [{ id: 'start', label: t('backup.recovery.startEmpty'), isDestructive: true }],
    });
    if (choice) setHasClearFailed(!(await dispatch(clearEntities())));
  }

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={isNewer ? 'arrow-up-circle' : 'help-buoy'}
          title={t(`backup.recovery.${cause}.title`)}
          message={t(`backup.recovery.${cause}.message`)}
        />
        <View style={styles.actions}>
          {retryStatus === 'failed' && <ErrorBanner message={t('backup.recovery.retryFailed')} />}
          {hasListingFailed && <ErrorBanner message={t('backup.snapshots.listFailed')} />}
          <Button
            label={t('common.tryAgain')}
            isBusy={retryStatus === 'running'}
            onPress={handleRetry}
          />
          <Button
            label={t('backup.recovery.chooseFile')}
            variant="tonal"
            onPress={restore.pickFile}
          />
        </View>
        <SnapshotGroups snapshots={snapshots} onSelect={restore.openSnapshot} />
        <Card style={styles.lastCard}>
          <ListRow
            icon="trash-outline"
            tone="destructive"
            label={t('backup.recovery.startEmpty')}
            error={hasClearFailed ? t('backup.commitFailed') : undefined}
            onPress={handleStartEmpty}
          />
        </Card>
      </ScrollView>
      <RestoreSheet restore={restore} />
    </View>
  );
}

function ErrorBanner({ message }: { message: string }) {
  return <Banner tone="error" icon="alert-circle" message={message} />;
}

const useStyles = createThemedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.background },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.xl,
  },
  actions: { gap: SPACE.sm, marginBottom: SPACE.sm },
  lastCard: { marginTop: SPACE.lg },
}));
