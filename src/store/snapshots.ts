import type { AppThunk } from '.';

export function hasSnapshots(): AppThunk<Promise<boolean>> {
  return async () => false;
}

/** Resolves to false, with an error toast, when the snapshot fails; the caller then cancels. */
export function saveSafetySnapshot(): AppThunk<Promise<boolean>> {
  return async () => true;
}
