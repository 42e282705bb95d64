import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { MIN_DATE, type LocalDate } from '@/lib/domain/dates';
import type { DeviceLocale } from '@/lib/services/device';

/** What the app last read from the device. It is refreshed at midnight and on each foreground. */
type Environment = { today: LocalDate; timeZone: string; locale: DeviceLocale };

/** `unreadable` and `newerVersion` open the recovery screen. */
type LoadStatus = 'loading' | 'ready' | 'unreadable' | 'newerVersion';

type SessionState = Environment & { loadStatus: LoadStatus };

const initialState: SessionState = {
  loadStatus: 'loading',
  today: MIN_DATE,
  timeZone: 'UTC',
  locale: { languageCodes: [], uses24HourClock: false, weekStart: 0 },
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    environmentChanged: (state, action: PayloadAction<Environment>) => ({
      ...state,
      ...action.payload,
    }),
    loadStatusChanged(state, action: PayloadAction<LoadStatus>) {
      state.loadStatus = action.payload;
    },
  },
});

export const { environmentChanged, loadStatusChanged } = sessionSlice.actions;
