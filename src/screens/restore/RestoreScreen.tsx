import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RestoreSteps } from '@/components/backup/RestoreSteps';
import { useRestore } from '@/components/backup/use-restore';
import { closePage } from '@/components/navigation';
import { NavigationBar } from '@/components/NavigationBar';
import { Page, PageScrollView } from '@/components/Page';
import { SPACE } from '@/theme';

/** The restore preview for a file that another app opened with Dayleaf. */
export function RestoreScreen({ uri }: { uri: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The user may have left this page while the restore was being committed.
  const restore = useRestore(() => navigation.isFocused() && closePage());
  const openUri = useEffectEvent(restore.openUri);

  useEffect(() => void openUri(uri), [uri]);

  return (
    <Page kind="stack">
      <NavigationBar title={t('backup.restore.sheetTitle')} dismissal="close" />
      <PageScrollView contentContainerStyle={styles.content}>
        <RestoreSteps restore={restore} />
      </PageScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.md, paddingTop: SPACE.sm } });
