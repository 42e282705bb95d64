import type { AppData, MonthRecords } from '@/lib/domain/app-data';

import { parseMonthRecords, serializeMonthRecords } from './record-rows';

/** The parts of `AppData` that are stored separately, by name: `goals`, `records/2026-03`. */
export type Partitions = Map<string, unknown>;

const WHOLE_FIELDS = ['goals', 'routines', 'settings', 'device'] as const;
const MONTHLY_FIELDS = ['records', 'todos'] as const;

// Android cannot read a value over about 2 MB. A UTF-16 unit takes at most 3 bytes of UTF-8, so
// a chunk of this length stays within 1 MB.
const MAX_CHUNK_LENGTH = 333_333;

export function splitIntoPartitions(data: AppData): Partitions {
  const partitions: Partitions = new Map(WHOLE_FIELDS.map((field) => [field, data[field]]));
  for (const field of MONTHLY_FIELDS) {
    for (const [month, value] of Object.entries(data[field])) {
      partitions.set(`${field}/${month}`, value);
    }
  }
  return partitions;
}

export function joinPartitions(partitions: Partitions): AppData {
  const data: Record<string, unknown> = {};
  for (const field of WHOLE_FIELDS) {
    if (!partitions.has(field)) throw new Error(`The manifest lists no partition "${field}".`);
    data[field] = partitions.get(field);
  }
  for (const field of MONTHLY_FIELDS) {
    const prefix = `${field}/`;
    const months = [...partitions].filter(([name]) => name.startsWith(prefix));
    data[field] = Object.fromEntries(
      months.map(([name, value]) => [name.slice(prefix.length), value]),
    );
  }
  // Every entity passed its schema before it was committed.
  return data as AppData;
}

function holdsRecords(partitionName: string): boolean {
  return partitionName.startsWith('records/');
}

export function serializePartition(name: string, value: unknown): string {
  return holdsRecords(name) ? serializeMonthRecords(value as MonthRecords) : JSON.stringify(value);
}

export function parsePartition(name: string, text: string): unknown {
  return holdsRecords(name) ? parseMonthRecords(text) : JSON.parse(text);
}

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

/** Never cuts inside a surrogate pair, whose halves would not survive UTF-8 encoding. */
export function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    let endIndex = startIndex + MAX_CHUNK_LENGTH;
    if (isHighSurrogate(text.charCodeAt(endIndex - 1))) endIndex -= 1;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}
