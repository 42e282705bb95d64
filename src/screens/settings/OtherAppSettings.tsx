import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useServices } from '@/components/services-context';

export function OtherAppSettings() {
  const { t } = useTranslation();
  const { calendar } = useServices();

  return (
    <RowGroup>
      {calendar.isSupported && (
        <ListRow
          icon="calendar-number-outline"
          label={t('settings.calendarImport')}
          onPress={() => router.push('/calendar-import')}
        />
      )}
      <ListRow
        icon="swap-horizontal-outline"
        label={t('settings.loopImport')}
        onPress={() => router.push('/loop-import')}
      />
      <ListRow
        icon="grid-outline"
        label={t('settings.csvExport')}
        onPress={() => router.push('/csv-export')}
      />
    </RowGroup>
  );
}
