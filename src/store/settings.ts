import { updateSettings } from '@/lib/domain/settings-changes';
import type { Settings } from '@/lib/domain/settings-schema';

import { saveChanges, type SaveThunk } from './save';

export function saveSettings(changes: Partial<Settings>): SaveThunk {
  return saveChanges((data, context) => updateSettings(data, changes, context));
}
