import type { TFunction } from 'i18next';

import type { NotificationContent } from '@/lib/domain/notification-plan';
import type { Reminder } from '@/lib/domain/reminders';
import type { NotifierLabels } from '@/lib/services/notifier';

import type { TextTools } from './describe-schedule';

export function describeNotification(content: NotificationContent, { t, formatter }: TextTools) {
  switch (content.kind) {
    case 'reminder': {
      const parts = [
        content.laterDate && formatter.formatDate(content.laterDate, 'medium'),
        content.time ? formatter.formatTime(content.time) : t('reminders.dueToday'),
        content.target && describeTarget(content.target, { t, formatter }),
      ];
      return { title: content.title, body: parts.filter(Boolean).join(' · ') };
    }
    case 'timerEnd': {
      const duration = formatter.formatDuration(content.targetMinutes);
      return { title: content.title, body: t('reminders.timerEnd', { duration }) };
    }
    case 'renewal':
      return { title: t('reminders.renewal.title'), body: t('reminders.renewal.body') };
  }
}

function describeTarget(target: NonNullable<Reminder['target']>, { t, formatter }: TextTools) {
  const { targetMinutes, targetCount, unit } = target;
  const amount = targetMinutes
    ? formatter.formatDuration(targetMinutes)
    : targetCount && formatter.formatQuantity(formatter.formatNumber(targetCount), unit);
  return amount && t('reminders.target', { amount });
}

export function getNotifierLabels(t: TFunction): NotifierLabels {
  return {
    channelName: t('reminders.channelName'),
    actions: t('reminders.actions', { returnObjects: true }),
  };
}
