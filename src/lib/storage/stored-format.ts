import { z } from 'zod';

import { SCHEMA_VERSION } from '@/lib/domain/app-data';

export const KEY_PREFIX = 'dayleaf:';

/** The only key that is ever overwritten. Its value is short, which iOS writes atomically. */
export const POINTER_KEY = `${KEY_PREFIX}pointer`;

/** The keys of each partition's chunks, by partition name. */
export type Manifest = Record<string, string[]>;

const versionSchema = z.object({ schemaVersion: z.int().positive() });
const pointerSchema = z.object({ manifestKey: z.string().nullable() });

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`Stored schemaVersion ${schemaVersion} is newer than ${SCHEMA_VERSION}.`);
    this.name = 'NewerSchemaError';
  }
}

export function getManifestKey(commitId: string): string {
  return `${KEY_PREFIX}${commitId}:manifest`;
}

export function getChunkKey(commitId: string, partitionName: string, chunkIndex: number): string {
  return `${KEY_PREFIX}${commitId}:${partitionName}:${chunkIndex}`;
}

/** `manifestKey` is null from the first launch until the first commit. */
export function serializePointer(manifestKey: string | null): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, manifestKey });
}

/** Returns the manifest key that the pointer names. */
export function parsePointer(text: string): string | null {
  const pointer: unknown = JSON.parse(text);
  const { schemaVersion } = versionSchema.parse(pointer);
  if (schemaVersion > SCHEMA_VERSION) throw new NewerSchemaError(schemaVersion);
  return pointerSchema.parse(pointer).manifestKey;
}
