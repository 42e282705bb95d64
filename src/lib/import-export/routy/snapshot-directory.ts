import type { DataCounts } from '@/lib/domain/data-counts';
import type { ReadableFile, SnapshotDirectory } from '@/lib/services/file-gateway';

/** A `safety` snapshot precedes a restore, an import or a deletion of history. */
export type SnapshotKind = 'daily' | 'safety';

export const KEPT_SNAPSHOT_COUNTS: Record<SnapshotKind, number> = { daily: 7, safety: 3 };

type SnapshotDetails = { kind: SnapshotKind; createdAt: number; counts: DataCounts };

export type Snapshot = SnapshotDetails & {
  name: string;
  /** Orders the snapshots, which `createdAt` cannot do after the device clock was changed. */
  sequenceNumber: number;
};

// The name holds everything that a list shows, so listing reads no file and needs no stored data.
const NAME_PATTERN = /^(\d+)_(daily|safety)_(\d+)_(\d+)-(\d+)-(\d+)-(\d+)\.routy$/;

const changeListeners = new Set<() => void>();

/** Calls `listener` after a snapshot was added or removed. Returns the unsubscribe function. */
export function subscribeToSnapshots(listener: () => void): () => void {
  changeListeners.add(listener);
  return () => void changeListeners.delete(listener);
}

function notifyListeners() {
  changeListeners.forEach((listener) => listener());
}

function formatName(sequenceNumber: number, { kind, createdAt, counts }: SnapshotDetails): string {
  const { goals, routines, records, todos } = counts;
  return `${sequenceNumber}_${kind}_${createdAt}_${goals}-${routines}-${records}-${todos}.routy`;
}

function parseName(name: string): Snapshot | undefined {
  const match = NAME_PATTERN.exec(name);
  if (!match) return undefined;
  const [, sequenceNumber, kind, createdAt, goals, routines, records, todos] = match;
  return {
    name,
    sequenceNumber: Number(sequenceNumber),
    kind: kind as SnapshotKind,
    createdAt: Number(createdAt),
    counts: {
      goals: Number(goals),
      routines: Number(routines),
      records: Number(records),
      todos: Number(todos),
    },
  };
}

/** Lists the newest first. */
export async function listSnapshots(directory: SnapshotDirectory): Promise<Snapshot[]> {
  const names = await directory.listNames();
  return names
    .flatMap((name) => parseName(name) ?? [])
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber);
}

export async function addSnapshot(
  directory: SnapshotDirectory,
  details: SnapshotDetails,
  text: string,
) {
  const [newest] = await listSnapshots(directory);
  await directory.writeText(formatName((newest?.sequenceNumber ?? 0) + 1, details), text);
  notifyListeners();
}

export function openSnapshot(directory: SnapshotDirectory, { name }: Snapshot): ReadableFile {
  return { name, size: undefined, readBytes: () => directory.readBytes(name) };
}

/** Removes the snapshots of `kind` beyond its limit. It never rejects. */
export async function pruneSnapshots(directory: SnapshotDirectory, kind: SnapshotKind) {
  try {
    const snapshots = (await listSnapshots(directory)).filter((item) => item.kind === kind);
    await removeSnapshots(directory, snapshots.slice(KEPT_SNAPSHOT_COUNTS[kind]));
  } catch {
    // A surplus snapshot is harmless, and the next call removes it.
  }
}

export async function removeSnapshots(directory: SnapshotDirectory, snapshots: Snapshot[]) {
  await Promise.all(snapshots.map(({ name }) => directory.removeFile(name)));
  notifyListeners();
}
