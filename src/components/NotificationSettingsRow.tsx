import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { NotificationPermission } from '@/lib/services/notifier';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  openAlarmPermissionPage,
  requestPermission,
  selectPermission,
} from '@/store/notification-permission';
import { SPACE } from '@/theme';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { RowGroup } from './Card';
import { ListRow } from './ListRow';
import { useServices } from './services-context';
import { Text } from './Text';

/** Shows the permission status, and opens a sheet with the ways to change it. */
export function NotificationSettingsRow() {
  const { t } = useTranslation();
  const permission = useAppSelector(selectPermission);
  const [isOpen, setIsOpen] = useState(false);
  const title = t('reminders.settings.title');

  return (
    <>
      <ListRow
        icon="notifications-outline"
        label={title}
        value={permission && t(`reminders.settings.status.${permission}`)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <PermissionDetails permission={permission ?? 'undetermined'} />
      </BottomSheet>
    </>
  );
}

function PermissionDetails({ permission }: { permission: NotificationPermission }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { device, notifier } = useServices();
  const openSettings = () => void device.openSettings();

  return (
    <>
      <Text variant="subtitle" color="onSurfaceVariant" style={styles.explanation}>
        {t(`reminders.settings.explanation.${permission}`)}
      </Text>
      {permission === 'undetermined' && (
        <Button
          label={t('reminders.settings.allow')}
          onPress={() => void dispatch(requestPermission())}
        />
      )}
      {permission === 'denied' && (
        <Button label={t('reminders.settings.system')} onPress={openSettings} />
      )}
      {permission === 'granted' && (
        <RowGroup>
          {notifier.openAlarmPermissionPage && (
            <ListRow
              icon="alarm-outline"
              label={t('reminders.settings.exactAlarms')}
              description={t('reminders.settings.exactAlarmsHint')}
              onPress={() => void dispatch(openAlarmPermissionPage())}
            />
          )}
          <ListRow
            icon="settings-outline"
            label={t('reminders.settings.system')}
            onPress={openSettings}
          />
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.xs },
});
