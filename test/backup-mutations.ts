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

function applyMutation(text: string, { path, edit }: Mutation): string {
  const file = JSON.parse(text);
  // An earlier mutation may have removed the parent, and this one then changes nothing.
  const parent = path.slice(0, -1).reduce((value, key) => Object(value[key]), file);
  const key = path.at(-1)!;

  if (typeof edit === 'object') parent[key] = edit.value;
  else if (!Array.isArray(parent)) parent[key] = edit === 'remove' ? undefined : [parent[key]];
  else if (edit === 'remove') parent.splice(Number(key), 1);
  else parent.push(parent[Number(key)]);
  return JSON.stringify(file);
}

/** Any error other than a refusal propagates. */
function parseUnlessRefused(text: string): AppData | undefined {
  try {
    return parseBackupData(text);
  } catch (error) {
    if (error instanceof BackupError) return undefined;
    throw error;
  }
}

/** Returns undefined when the mutated file is refused. */
export function parseMutatedFixture(mutation: Mutation): AppData | undefined {
  return parseUnlessRefused(applyMutation(FIXTURE_TEXT, mutation));
}

/** Applies each of `mutations` that leaves the file valid, so that one render covers them all. */
export function combineAcceptedMutations(mutations: Mutation[]): AppData {
  let text = FIXTURE_TEXT;
  for (const mutation of mutations) {
    const mutatedText = applyMutation(text, mutation);
    if (parseUnlessRefused(mutatedText)) text = mutatedText;
  }
  return parseBackupData(text);
}
