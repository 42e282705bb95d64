import { createSelector } from '@reduxjs/toolkit';

import { i18n } from '@/i18n';
import { getNotifierLabels } from '@/i18n/describe-notification';
import { hasUpcomingReminders } from '@/lib/domain/reminders';

import type { AppThunk, RootState } from '.';
import {
  permissionChanged,
  promptClosed,
  promptOpened,
  syncInvalidated,
} from './notification-slice';
import { selectLanguage, selectRoutines, selectToday, selectTodos } from './selectors';

export const selectPermission = (state: RootState) => state.notifications.permission;

/** Android stays `undetermined` after one refusal. */
export function selectIsPermissionRefused({ notifications }: RootState): boolean {
  const { permission, promptStatus } = notifications;
  return permission === 'denied' || (permission === 'undetermined' && promptStatus === 'closed');
}

export const selectHasUpcomingReminders = createSelector(
  [selectRoutines, selectTodos, selectToday],
  hasUpcomingReminders,
);

export function configureNotifier(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { services }) =>
    services.notifier.configure(getNotifierLabels(i18n.getFixedT(selectLanguage(getState()))));
}

/** Reads the permission, which the user can change in the system settings at any time. */
export function refreshPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const permission = await services.notifier.getPermission().catch(() => undefined);
    if (permission) dispatch(permissionChanged(permission));
  };
}

/** Shows the system prompt. When it fails, the permission stays as it was. */
export function requestPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(promptOpened());
    const permission = await dispatch(configureNotifier())
      .then(() => services.notifier.requestPermission())
      .catch(() => undefined);
    dispatch(promptClosed(permission));
  };
}

/** Prompts at most once per process, because Android stays `undetermined` after one refusal. */
export function requestPermissionIfUndetermined(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectPermission(getState()) === undefined) await dispatch(refreshPermission());
    const { permission, promptStatus } = getState().notifications;
    if (permission === 'undetermined' && promptStatus === 'notShown')
      await dispatch(requestPermission());
  };
}

export function openAlarmPermissionPage(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.notifier.openAlarmPermissionPage?.();
    // An alarm that was set without the permission stays inexact until it is set again.
    dispatch(syncInvalidated());
  };
}
