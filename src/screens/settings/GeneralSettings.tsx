import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { NotificationSettingsRow } from '@/components/NotificationSettingsRow';
import { OptionRow } from '@/components/OptionRow';
import { useFormatter } from '@/i18n/use-formatter';
import { LANGUAGES, type Language, type Settings } from '@/lib/domain/settings-schema';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors';
import { saveSettings } from '@/store/settings';

// Not translated, so that a user finds their language whichever one is active.
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ko: '한국어', ja: '日本語' };
const APPEARANCES = ['system', 'light', 'dark'] as const;
const WEEK_STARTS = [0, 1] as const;

export function GeneralSettings() {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);

  return (
    <RowGroup>
      <OptionRow<Settings['language']>
        icon="language-outline"
        label={t('settings.language')}
        options={[
          { value: 'system', label: t('settings.system') },
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={settings.language}
        onChange={(language) => dispatch(saveSettings({ language }))}
      />
      <OptionRow
        icon="contrast-outline"
        label={t('settings.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.${value}`) }))}
        value={settings.appearance}
        onChange={(appearance) => dispatch(saveSettings({ appearance }))}
      />
      <OptionRow
        icon="calendar-outline"
        label={t('settings.weekStart')}
        options={WEEK_STARTS.map((value) => ({ value, label: formatWeekday(value, 'long') }))}
        value={settings.weekStart}
        onChange={(weekStart) => dispatch(saveSettings({ weekStart }))}
      />
      <NotificationSettingsRow />
      <ListRow
        icon="pause-circle-outline"
        label={t('settings.pause')}
        onPress={() => router.push('/pause')}
      />
    </RowGroup>
  );
}
