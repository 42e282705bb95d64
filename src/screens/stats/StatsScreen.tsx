import { useTranslation } from 'react-i18next';

import { Page } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';

export function StatsScreen() {
  const { t } = useTranslation();
  return (
    <Page kind="tab">
      <PageHeader title={t('common.tabs.stats')} />
    </Page>
  );
}
