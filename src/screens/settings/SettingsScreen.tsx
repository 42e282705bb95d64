import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { NotificationBanner } from '@/components/NotificationBanner';
import { Page, PageScrollView } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { SPACE } from '@/theme';

import { BackupSettings } from './BackupSettings';
import { GeneralSettings } from './GeneralSettings';
import { OtherAppSettings } from './OtherAppSettings';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Page kind="tab">
      <PageHeader title={t('common.tabs.settings')} />
      <PageScrollView>
        <NotificationBanner isNeeded />
        <SectionHeader title={t('settings.general')} />
        <GeneralSettings />
        <SectionHeader title={t('settings.yourData')} />
        <BackupSettings />
        <SectionHeader title={t('settings.otherApps')} />
        <OtherAppSettings />
        <Card style={styles.card}>
          <ListRow
            icon="information-circle-outline"
            label={t('about.title')}
            onPress={() => router.push('/about')}
          />
        </Card>
        <Card style={styles.card}>
          <ListRow
            icon="trash-outline"
            tone="destructive"
            label={t('backup.reset.title')}
            onPress={() => router.push('/reset')}
          />
        </Card>
      </PageScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACE.lg } });
