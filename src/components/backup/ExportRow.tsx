import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { useTheme } from '@/theme';

import type { BackupExport } from './use-backup-export';

type ExportRowProps = { label: string; backupExport: BackupExport };

export function ExportRow({ label, backupExport: { ratio, start } }: ExportRowProps) {
  const { t } = useTranslation();
  const { palette } = useTheme();
  if (ratio === undefined) return <ListRow icon="share-outline" label={label} onPress={start} />;
  return (
    <ListRow
      leading={<ActivityIndicator color={palette.primary} />}
      label={label}
      value={t('backup.percent', { percent: Math.floor(ratio * 100) })}
    />
  );
}
