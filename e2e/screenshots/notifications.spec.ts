import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getText } from '../fixtures';
import { defineScene } from './scene';

function openSheet({ page, t }: { page: Page; t: TFunction }) {
  return getText(page, t('reminders.settings.title')).click();
}

defineScene('notifications-denied-today', {
  path: '/?notifications=denied',
  createData: (data) => ({
    ...data,
    routines: data.routines.map((routine) => ({ ...routine, reminderEnabled: true })),
  }),
});
defineScene('notifications-denied-settings', { path: '/settings?notifications=denied' });
defineScene('notifications-denied-sheet', {
  path: '/settings?notifications=denied',
  prepare: openSheet,
});
defineScene('notifications-allowed-sheet', {
  path: '/settings?platform=android',
  prepare: openSheet,
});
defineScene('notifications-undetermined-sheet', {
  path: '/settings?notifications=undetermined',
  createData: () => undefined,
  prepare: openSheet,
});
