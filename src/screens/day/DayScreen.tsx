import { useTranslation } from 'react-i18next';

import { Page } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';

export function DayScreen() {
  const { t } = useTranslation();
  return (
    <Page kind="tab">
      <PageHeader title={t('common.tabs.today')} />
    </Page>
  );
}
