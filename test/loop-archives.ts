import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { strToU8, zipSync } from 'fflate';

import type { ReadableFile } from '@/lib/services/file-gateway';

/** File contents by path. */
export type ArchiveContents = Record<string, string | Uint8Array>;

/** `categories` is the format after Loop 2.3.1, as a phone with a decimal comma writes it. */
export type LoopFormat = '1.8' | '2.2' | '2.3.1' | 'categories';

const HABIT_DEFAULTS = {
  Name: 'Stretch',
  Type: 'YES_NO',
  Question: '',
  Description: '',
  FrequencyNumerator: 1,
  FrequencyDenominator: 1,
  Color: '#388E3C',
  Unit: '',
  'Target Type': '',
  'Target Value': '',
  'Archived?': false,
  Category: '',
};

/** The cells of a row in `Habits.csv`, and the lines of its `Checkmarks.csv`. Nothing is quoted. */
export type HabitFields = Partial<typeof HABIT_DEFAULTS> & { checkmarks?: string[] };

export function buildLoopContents(habits: HabitFields[]): ArchiveContents {
  const contents: ArchiveContents = {};
  const habitLines = [['Position', ...Object.keys(HABIT_DEFAULTS)].join(',')];
  for (const [index, { checkmarks = [], ...cells }] of habits.entries()) {
    const position = String(index + 1).padStart(3, '0');
    habitLines.push([position, ...Object.values({ ...HABIT_DEFAULTS, ...cells })].join(','));
    contents[`${position}/Checkmarks.csv`] = ['Date,Value,Notes', ...checkmarks, ''].join('\n');
  }
  return { ...contents, 'Habits.csv': [...habitLines, ''].join('\n') };
}

export function readLoopFixture(format: LoopFormat): Record<string, string> {
  const directory = path.join(__dirname, 'fixtures', 'loop', format);
  return Object.fromEntries(
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((filePath) => filePath.endsWith('.csv'))
      .map((filePath) => [filePath, readFileSync(path.join(directory, filePath), 'utf8')]),
  );
}

export function zipContents(contents: ArchiveContents): Uint8Array {
  const entries = Object.entries(contents).map(([filePath, content]) => [
    filePath,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return zipSync(Object.fromEntries(entries));
}

export function createReadableFile(bytes: Uint8Array): ReadableFile {
  return { name: 'Loop Habits CSV.zip', size: bytes.length, readBytes: async () => bytes };
}
