import { unzipSync, type UnzipFileFilter } from 'fflate';

import { LoopImportError } from './loop-error';

/** The limit on the zip, and on the sum of its unpacked files. */
export const MAX_ARCHIVE_BYTES = 100_000_000;

const HABITS_PATH_PATTERN = /(^|\/)Habits\.csv$/;
// Loop strips non-Latin characters from the name, so a directory can be just `004`.
const CHECKMARKS_PATH_PATTERN = /^(\d+)(?: [^/]*)?\/Checkmarks\.csv$/;

export type ArchiveFile = { path: string; bytes: Uint8Array };

type LoopArchive = {
  habitsFile: ArchiveFile;
  checkmarksFileByPosition: Map<number, ArchiveFile>;
};

function unzipFiles(bytes: Uint8Array, filter: UnzipFileFilter): ArchiveFile[] {
  try {
    // Some Windows tools write entry names with backslashes.
    return Object.entries(unzipSync(bytes, { filter })).map(([name, fileBytes]) => ({
      path: name.replaceAll('\\', '/'),
      bytes: fileBytes,
    }));
  } catch {
    throw new LoopImportError({ type: 'notArchive' });
  }
}

/** Reads only the zip's directory. fflate never inflates an entry past the size declared there. */
function getUnpackedSize(bytes: Uint8Array): number {
  let unpackedSize = 0;
  unzipFiles(bytes, ({ originalSize }) => {
    unpackedSize += originalSize;
    return false;
  });
  return unpackedSize;
}

/** Unpacks the files that the import reads. The export may sit in a directory of the zip. */
export function openLoopArchive(bytes: Uint8Array): LoopArchive {
  if (getUnpackedSize(bytes) > MAX_ARCHIVE_BYTES) throw new LoopImportError({ type: 'tooLarge' });

  const files = unzipFiles(bytes, ({ name }) => /(Habits|Checkmarks)\.csv$/.test(name));
  const [habitsFile, otherHabitsFile] = files.filter(({ path }) => HABITS_PATH_PATTERN.test(path));
  if (!habitsFile) throw new LoopImportError({ type: 'noHabitsFile' });
  if (otherHabitsFile) throw new LoopImportError({ type: 'severalExports' });

  const rootPath = habitsFile.path.replace(/Habits\.csv$/, '');
  const checkmarksFileByPosition = new Map<number, ArchiveFile>();
  for (const file of files.filter(({ path }) => path.startsWith(rootPath))) {
    const path = file.path.slice(rootPath.length);
    const position = CHECKMARKS_PATH_PATTERN.exec(path)?.[1];
    if (position === undefined) continue;
    if (checkmarksFileByPosition.has(Number(position))) {
      throw new LoopImportError({ type: 'severalExports' });
    }
    checkmarksFileByPosition.set(Number(position), { ...file, path });
  }
  return { habitsFile: { ...habitsFile, path: 'Habits.csv' }, checkmarksFileByPosition };
}
