import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { AppData } from '@/lib/domain/app-data';
import { parseBackup } from '@/lib/import-export/routy/parse-backup';
import { serializeBackup } from '@/lib/import-export/routy/serialize-backup';
import type { SlicedTask } from '@/lib/import-export/routy/sliced-task';

function runToCompletion<Result>(task: SlicedTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

export function createBackupText(data: AppData, now = '2026-03-10T10:00:00Z'): string {
  return runToCompletion(serializeBackup(data, Date.parse(now)));
}

/** Throws a `BackupError` for a file that is refused. */
export function parseBackupData(content: string | Uint8Array, timeZone = 'UTC'): AppData {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return runToCompletion(parseBackup(bytes, timeZone)).data;
}

export function readFixture(name: string): string {
  return readFileSync(path.join(__dirname, 'fixtures', name), 'utf8');
}
