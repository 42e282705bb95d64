import { z } from 'zod';

import { SCHEMA_VERSION } from '@/lib/domain/app-data';
import { instantSchema } from '@/lib/domain/field-schemas';
import { settingsSchema } from '@/lib/domain/settings-schema';

import { BackupError } from './backup-error';
import { FORMAT_NAME } from './backup-format';
import { omitNullFields, parseFields } from './parse-fields';

const formatSchema = z.object({ format: z.literal(FORMAT_NAME) });
const versionSchema = z.object({ schemaVersion: z.int().positive() });
const listSchema = z.array(z.unknown());
const envelopeSchema = z.object({
  exportedAt: instantSchema,
  settings: settingsSchema,
  goals: listSchema,
  routines: listSchema,
  checklistItems: listSchema,
  records: listSchema,
  todos: listSchema,
});

/** The top level of a file. The entries of its lists are not yet validated. */
type Envelope = z.infer<typeof envelopeSchema>;

export function parseEnvelope(bytes: Uint8Array): Envelope {
  const root = parseJson(decodeText(bytes));
  if (!formatSchema.safeParse(root).success) throw new BackupError({ kind: 'notBackup' });

  const fields = omitNullFields(root);
  // The version comes first, because a newer file may have any other structure.
  const { schemaVersion } = parseFields(versionSchema, fields);
  if (schemaVersion > SCHEMA_VERSION) throw new BackupError({ kind: 'newerVersion' });

  const settings = { appearance: 'system', ...omitNullFields(fields.settings) };
  return parseFields(envelopeSchema, { ...fields, settings });
}

function decodeText(bytes: Uint8Array): string {
  try {
    // This also removes a byte order mark. `fatal` keeps another encoding from garbling titles.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new BackupError({ kind: 'notUtf8' });
  }
}

function parseJson(text: string): unknown {
  const content = text.trimStart();
  if (content === '') throw new BackupError({ kind: 'empty' });
  try {
    return JSON.parse(content);
  } catch {
    throw new BackupError({ kind: content.startsWith('{') ? 'damaged' : 'notBackup' });
  }
}
