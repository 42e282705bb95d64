import { useTranslation } from 'react-i18next';

import { NotificationBanner } from '@/components/NotificationBanner';
import { Page, PageScrollView } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { SectionHeader } from '@/components/SectionHeader';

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
        <SectionHeader title={t('settings.otherApps')} />
        <OtherAppSettings />
      </PageScrollView>
    </Page>
  );
}
