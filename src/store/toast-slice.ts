import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ChangeSet } from '@/lib/domain/change-set';

import { changesApplied, dataReplaced } from './data-reducer';

export type Toast = { message: string; isError?: boolean; undoChanges?: ChangeSet };

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    toastShown: (_toast, action: PayloadAction<Omit<Toast, 'undoChanges'>>) => action.payload,
    toastDismissed: () => null,
    undoDismissed: (toast) => (toast?.undoChanges ? null : toast),
  },
  extraReducers: (builder) => {
    // Any later change dismisses the toast, because its Undo would overwrite that change.
    builder
      .addCase(changesApplied, (_toast, { payload: { undo } }) =>
        undo ? { message: undo.message, undoChanges: undo.changes } : null,
      )
      .addCase(dataReplaced, () => null);
  },
});

export const { toastShown, toastDismissed, undoDismissed } = toastSlice.actions;
