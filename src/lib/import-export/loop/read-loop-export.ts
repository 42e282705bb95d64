import type { ReadableFile } from '@/lib/services/file-gateway';

import { MAX_ARCHIVE_BYTES, openLoopArchive } from './archive';
import { containsAmounts, decodeEntries, parseCheckmarksFile } from './checkmarks-file';
import { parseHabitsFile } from './habits-file';
import { LoopImportError } from './loop-error';
import type { LoopExport, LoopHabit } from './loop-habit';

/**
 * Reads the zip that Loop's "Export as CSV" writes. Bad content gives a `LoopImportError`.
 * `reportProgress` is awaited before each habit with a ratio from 0 to 1, so a screen can render.
 */
export async function readLoopExport(
  file: ReadableFile,
  reportProgress?: (ratio: number) => Promise<void>,
): Promise<LoopExport> {
  if ((file.size ?? 0) > MAX_ARCHIVE_BYTES) throw new LoopImportError({ type: 'tooLarge' });
  const { habitsFile, checkmarksFileByPosition } = openLoopArchive(await file.readBytes());
  const habitRows = parseHabitsFile(habitsFile);

  const habits: LoopHabit[] = [];
  for (const [index, { position, ...habitRow }] of habitRows.entries()) {
    const checkmarksFile = checkmarksFileByPosition.get(position);
    if (!checkmarksFile) continue;
    await reportProgress?.(index / habitRows.length);
    const checkmarks = parseCheckmarksFile(checkmarksFile);
    const isNumerical = habitRow.isNumerical ?? containsAmounts(checkmarks);
    habits.push({ ...habitRow, isNumerical, entries: decodeEntries(checkmarks, isNumerical) });
  }

  if (habits.length === 0) throw new LoopImportError({ type: 'noHabits' });
  return { habits, unexportedHabitCount: habitRows.length - habits.length };
}
