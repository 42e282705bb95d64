import type { AppData } from './app-data';
import { shiftDate, type LocalDate } from './dates';

export const EXPORT_INTERVAL_DAYS = 30;

/** The directory outside the app that receives a copy of each daily snapshot. */
export type CopyDirectory = {
  uri: string;
  name: string;
  /** The copies that the app made, the newest first. It removes no other file. */
  fileUris: string[];
  hasFailed: boolean;
};

/** Backup bookkeeping for this device. It is stored, and left out of backups. */
export type BackupState = {
  /** When a file last went to the share sheet or a directory. It proves no saved copy. */
  lastExportedOn?: LocalDate;
  copyDirectory?: CopyDirectory;
};

export const EMPTY_BACKUP_STATE: BackupState = {};

/** True once data has existed for `EXPORT_INTERVAL_DAYS` days without an export. */
export function isExportDue(data: AppData, today: LocalDate): boolean {
  const cutoffDate = shiftDate(today, -EXPORT_INTERVAL_DAYS);
  const { lastExportedOn = cutoffDate } = data.device.backups;
  if (lastExportedOn > cutoffDate) return false;

  const isOld = (entity: { createdAt: string }) => entity.createdAt.slice(0, 10) <= cutoffDate;
  return (
    data.goals.some(isOld) ||
    Object.values(data.todos).some((monthTodos) => Object.values(monthTodos).some(isOld))
  );
}
