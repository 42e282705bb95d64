import fc from 'fast-check';

import type { AppData } from '@/lib/domain/app-data';
import { BackupError } from '@/lib/import-export/routy/backup-error';

import { parseBackupData, readFixture } from './backup-files';

type Path = string[];
type Mutation = { path: Path; edit: 'remove' | 'duplicate' | { value: unknown } };

const FIXTURE_TEXT = readFixture('version-1.routy');

const REPLACEMENT_VALUES = [
  ...[null, true, false, [], {}, [null]],
  ...[-1, 0, 1, 0.5, 31, 999_999, 1e21],
  ...['', 'constructor', 'walk', '#000', '24:00', '00:00', 'done', 'duration', 'weekly_quota'],
  ...['1999-12-31', '2000-01-01', '2026-02-30', '2100-12-31'],
  ...['0001-01-01T00:00:00Z', '9999-12-31T23:59:59Z'],
];

function listPaths(value: unknown): Path[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

/** One removed, duplicated, retyped or out-of-range value in the version 1 fixture. */
export const mutationArbitrary: fc.Arbitrary<Mutation> = fc.record({
  path: fc.constantFrom(...listPaths(JSON.parse(FIXTURE_TEXT))),
  edit: fc.constantFrom<Mutation['edit']>(
    'remove',
    'duplicate',
    ...REPLACEMENT_VALUES.map((value) => ({ value })),
  ),
});

/** Returns undefined when the mutated file is refused. Any other error propagates. */
export function parseMutatedFixture({ path, edit }: Mutation): AppData | undefined {
  const file = JSON.parse(FIXTURE_TEXT);
  const parent = path.slice(0, -1).reduce((value, key) => value[key], file);
  const key = path.at(-1)!;

  if (typeof edit === 'object') parent[key] = edit.value;
  else if (!Array.isArray(parent)) parent[key] = edit === 'remove' ? undefined : [parent[key]];
  else if (edit === 'remove') parent.splice(Number(key), 1);
  else parent.push(parent[Number(key)]);

  try {
    return parseBackupData(JSON.stringify(file));
  } catch (error) {
    if (error instanceof BackupError) return undefined;
    throw error;
  }
}
