import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { NavigationBar } from './NavigationBar';
import { Page, PageScrollView } from './Page';

/** For a link or a notification whose goal, routine or todo no longer exists. */
export function NotFoundPage() {
  const { t } = useTranslation();
  return (
    <Page kind="stack">
      <NavigationBar />
      <PageScrollView>
        <EmptyState
          icon="search"
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
        />
      </PageScrollView>
    </Page>
  );
}
