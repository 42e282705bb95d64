import type { z } from 'zod';

import { BackupError, type EntryLocation } from './backup-error';

export type Fields = Record<string, unknown>;

/** Returns the fields of an object that are not null, because null means missing. */
export function omitNullFields(value: unknown): Fields {
  const fields: Fields = typeof value === 'object' ? { ...value } : {};
  for (const name in fields) {
    if (fields[name] === null) delete fields[name];
  }
  return fields;
}

/** Throws a `BackupError` that names the first field which `schema` rejects. */
export function parseFields<Output>(
  schema: z.ZodType<Output>,
  fields: Fields,
  entry?: EntryLocation,
): Output {
  const result = schema.safeParse(fields);
  if (result.success) return result.data;

  const issue = result.error.issues[0]!;
  const value = issue.path.reduce<unknown>((parent, key) => Object(parent)[key], fields);
  const kind = value === undefined ? 'missingField' : 'invalidField';
  throw new BackupError({ kind, entry, issue });
}
