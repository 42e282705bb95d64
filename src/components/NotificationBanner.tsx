import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  requestPermission,
  selectHasUpcomingReminders,
  selectIsPermissionRefused,
  selectPermission,
} from '@/store/notification-permission';

import { Banner } from './Banner';
import { useServices } from './services-context';

type NotificationBannerProps = {
  /** Whether the page needs notifications. The default is whether a stored reminder is on. */
  isNeeded?: boolean;
};

/** Says that reminders cannot fire, and offers the way to allow them. */
export function NotificationBanner({ isNeeded }: NotificationBannerProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const permission = useAppSelector(selectPermission);
  const isVisible = useAppSelector(
    (state) => selectIsPermissionRefused(state) && (isNeeded ?? selectHasUpcomingReminders(state)),
  );
  if (!isVisible) return null;

  const action =
    permission === 'denied'
      ? { label: t('common.openSettings'), onPress: () => void device.openSettings() }
      : { label: t('reminders.allow'), onPress: () => void dispatch(requestPermission()) };
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      message={t('reminders.banner')}
      action={action}
    />
  );
}
