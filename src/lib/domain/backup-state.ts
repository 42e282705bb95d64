/** Backup bookkeeping for this device. It is stored, and left out of backups. */
export type BackupState = Record<string, never>;

export const EMPTY_BACKUP_STATE: BackupState = {};
