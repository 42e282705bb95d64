import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Switch } from '@/components/Switch';
import { chooseCopyDirectory, selectCopyDirectory, stopDailyCopies } from '@/store/backup-export';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function DailyCopySettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const directory = useAppSelector(selectCopyDirectory);

  return (
    <RowGroup>
      <ListRow
        icon="copy-outline"
        label={t('backup.snapshots.copy')}
        control={
          <Switch
            label={t('backup.snapshots.copy')}
            value={directory !== undefined}
            onChange={(isOn) =>
              isOn ? dispatch(chooseCopyDirectory()) : dispatch(stopDailyCopies())
            }
          />
        }
      />
      {directory && (
        <ListRow
          icon="folder-outline"
          label={t('backup.snapshots.directory')}
          value={directory.name}
          onPress={() => dispatch(chooseCopyDirectory())}
        />
      )}
    </RowGroup>
  );
}
