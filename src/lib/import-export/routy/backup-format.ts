import type { TextFile } from '@/lib/services/file-gateway';

export const FORMAT_NAME = 'routy';
export const MAX_FILE_SIZE_MB = 100;

export type ListName = 'goals' | 'routines' | 'checklistItems' | 'records' | 'todos';

/** Android would append its own extension to the file name for any more specific MIME type. */
export function createBackupFile(baseName: string, text: string): TextFile {
  return { name: `${baseName}.routy`, mimeType: 'application/octet-stream', text };
}
