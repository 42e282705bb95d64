import type { AppThunk } from '.';

export function requestPermissionIfUndetermined(): AppThunk<Promise<void>> {
  return async () => undefined;
}
