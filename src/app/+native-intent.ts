import { registerIncomingFile } from '@/lib/import-export/routy/incoming-files';

/** Sends a file that another app opened with Dayleaf to the restore preview. */
export function redirectSystemPath({ path }: { path: string }): string {
  const isFile = /^(file|content):/.test(path);
  return isFile ? `/restore?fileId=${registerIncomingFile(path)}` : path;
}
