import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { createEmptyData, type AppData, type DeviceState } from '@/lib/domain/app-data';
import { applyChangeSet, type ChangeSet } from '@/lib/domain/change-set';

/** `undo` makes the toast that offers to revert `changes`. */
export const changesApplied = createAction<{
  changes: ChangeSet;
  undo?: { message: string; changes: ChangeSet };
}>('data/changesApplied');
export const deviceStateChanged = createAction<Partial<DeviceState>>('data/deviceStateChanged');
/** A load, a restore, a reset or a rollback. */
export const dataReplaced = createAction<AppData>('data/replaced');

// A plain reducer, because `createSlice` would deep-freeze every record of every year at launch.
export function reduceData(data = createEmptyData(0), action: UnknownAction): AppData {
  if (changesApplied.match(action)) return applyChangeSet(data, action.payload.changes);
  if (deviceStateChanged.match(action)) {
    return { ...data, device: { ...data.device, ...action.payload } };
  }
  if (dataReplaced.match(action)) return action.payload;
  return data;
}
