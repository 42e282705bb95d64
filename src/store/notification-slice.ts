import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ScheduledNotification } from '@/lib/domain/reminder-state';
import type { NotificationPermission } from '@/lib/services/notifier';

/** The list that this process last brought the operating system to, and the locale of its texts. */
type SyncResult = { scheduled: ScheduledNotification[]; localeKey: string };

type NotificationState = {
  /** Undefined until it has been read. */
  permission?: NotificationPermission;
  /** The state of the permission prompt in this process. */
  promptStatus: 'notShown' | 'open' | 'closed';
  lastSync?: SyncResult;
};

const initialState: NotificationState = { promptStatus: 'notShown' };

export const notificationSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionChanged(state, action: PayloadAction<NotificationPermission>) {
      state.permission = action.payload;
    },
    promptOpened(state) {
      state.promptStatus = 'open';
    },
    promptClosed(state, action: PayloadAction<NotificationPermission | undefined>) {
      state.promptStatus = 'closed';
      state.permission = action.payload ?? state.permission;
    },
    syncFinished(state, action: PayloadAction<SyncResult>) {
      state.lastSync = action.payload;
    },
    /** Makes the next sync schedule everything again. */
    syncInvalidated(state) {
      state.lastSync = undefined;
    },
  },
});

export const { permissionChanged, promptOpened, promptClosed, syncFinished, syncInvalidated } =
  notificationSlice.actions;
