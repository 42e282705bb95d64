import { strToU8 } from 'fflate';

import { createRandom } from '@dev/random';
import {
  buildLoopContents,
  createReadableFile,
  readLoopFixture,
  zipContents,
  type ArchiveContents,
} from '@test/loop-archives';

import { LoopImportError } from './loop-error';
import { readLoopExport } from './read-loop-export';

const FIXTURE = readLoopFixture('2.3.1');
const JOURNAL_PATH = '001 Journal/Checkmarks.csv';

function readContents(contents: ArchiveContents) {
  return readLoopExport(createReadableFile(zipContents(contents)));
}

function getProblem(reading: Promise<unknown>) {
  return reading.then(
    () => undefined,
    (error) => (error instanceof LoopImportError ? error.problem : error),
  );
}

function mapPaths(mapPath: (path: string) => string): ArchiveContents {
  return Object.fromEntries(Object.entries(FIXTURE).map(([path, text]) => [mapPath(path), text]));
}

function mapTexts(mapText: (text: string) => string): ArchiveContents {
  return Object.fromEntries(Object.entries(FIXTURE).map(([path, text]) => [path, mapText(text)]));
}

function editHabitsFile(search: string | RegExp, replacement: string): ArchiveContents {
  return { ...FIXTURE, 'Habits.csv': FIXTURE['Habits.csv']!.replace(search, replacement) };
}

describe('an export reads the same', () => {
  test.each<[string, ArchiveContents]>([
    ['zipped again inside a directory', mapPaths((path) => `Downloads/2026 Loop/${path}`)],
    ['zipped again with backslashes', mapPaths((path) => `Loop/${path}`.replaceAll('/', '\\'))],
    ['beside macOS metadata', { ...FIXTURE, '__MACOSX/._Habits.csv': '\u0000\u0005' }],
    ['with a byte order mark', mapTexts((text) => `\uFEFF${text}`)],
    ['with CRLF line ends', mapTexts((text) => text.replaceAll('\n', '\r\n'))],
    ['with mixed line ends', mapTexts((text) => text.replace('\n', '\r\n'))],
    ['with blank rows', mapTexts((text) => `\n${text},,\n\n`)],
    ['with dates such as 2026/3/8', mapTexts((text) => text.replaceAll('2026-03-0', '2026/3/'))],
    ['with semicolons', editHabitsFile(/,/g, ';')],
    ['without the zeros before a position', editHabitsFile(/^00/gm, '')],
    ['with FALSE in capitals', editHabitsFile(/false/g, 'FALSE')],
    ['with its columns in another order', editHabitsFile(/^(\w+),(.*)$/gm, '$2,$1')],
  ])('%s', async (_description, contents) => {
    expect(await readContents(contents)).toEqual(await readContents(FIXTURE));
  });
});

test('an export of one habit counts the listed habits that have no history', async () => {
  const { habits, unexportedHabitCount } = await readContents({
    'Habits.csv': FIXTURE['Habits.csv']!,
    [JOURNAL_PATH]: FIXTURE[JOURNAL_PATH]!,
  });

  expect(habits.map(({ name }) => name)).toEqual(['Journal']);
  expect(unexportedHabitCount).toBe(3);
});

test('progress is reported before each habit', async () => {
  const ratios: number[] = [];

  await readLoopExport(createReadableFile(zipContents(FIXTURE)), async (ratio) => {
    ratios.push(ratio);
  });

  expect(ratios).toEqual([0, 0.25, 0.5, 0.75]);
});

describe('a file is refused', () => {
  test.each([
    ['empty', new Uint8Array()],
    ['a database backup', strToU8('SQLite format 3\u0000'.repeat(10))],
    ['a truncated zip', zipContents(FIXTURE).slice(0, 300)],
  ])('as no archive when it is %s', async (_description, bytes) => {
    expect(await getProblem(readLoopExport(createReadableFile(bytes)))).toEqual({
      type: 'notArchive',
    });
  });

  test('unread when it is over 100 MB', async () => {
    const file = { name: 'video.mp4', size: 101_000_000, readBytes: jest.fn() };

    expect(await getProblem(readLoopExport(file))).toEqual({ type: 'tooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('when its directory declares over 100 MB of unpacked files', async () => {
    // Deflate cannot shrink 101 MB below 100 kB, so a plausible entry holds more than that.
    const random = createRandom(1);
    const randomBytes = Uint8Array.from({ length: 150_000 }, () => random() * 256);
    const bytes = Buffer.from(zipContents({ 'Scores.csv': randomBytes, ...FIXTURE }));
    const unpackedSizeOffset = bytes.indexOf('PK\u0001\u0002\u0014') + 24;
    bytes.writeUInt32LE(101_000_000, unpackedSizeOffset);

    expect(await getProblem(readLoopExport(createReadableFile(bytes)))).toEqual({
      type: 'tooLarge',
    });
  });

  test.each<[string, ArchiveContents, object]>([
    ['it has no Habits.csv', { 'photo.jpg': 'JFIF' }, { type: 'noHabitsFile' }],
    [
      'it holds two exports',
      { ...mapPaths((path) => `old/${path}`), ...mapPaths((path) => `new/${path}`) },
      { type: 'severalExports' },
    ],
    ['it lists no habit', buildLoopContents([]), { type: 'noHabits' }],
    [
      'a file is not UTF-8',
      { ...FIXTURE, 'Habits.csv': Uint8Array.of(0xb9, 0xb0) },
      { type: 'notUtf8', file: 'Habits.csv' },
    ],
    [
      'Habits.csv lacks a column',
      editHabitsFile('Target Value', 'Goal'),
      { type: 'missingColumn', file: 'Habits.csv', column: 'Target Value' },
    ],
    [
      'Checkmarks.csv lacks a column',
      { ...FIXTURE, [JOURNAL_PATH]: 'Date,Notes\n2026-03-08,Hello\n' },
      { type: 'missingColumn', file: JOURNAL_PATH, column: 'Value' },
    ],
    [
      'a habit has an unknown type',
      buildLoopContents([{}, { Type: 'TIMER' }]),
      { type: 'invalidValue', file: 'Habits.csv', row: 3, column: 'Type', value: 'TIMER' },
    ],
    [
      'a habit has no name',
      buildLoopContents([{ Name: '' }]),
      { type: 'emptyValue', row: 2, column: 'Name' },
    ],
    [
      'a frequency has a window of 0 days',
      buildLoopContents([{ FrequencyDenominator: 0 }]),
      { type: 'invalidValue', column: 'FrequencyDenominator', value: '0' },
    ],
    [
      'two habits have one position',
      editHabitsFile('002', '001'),
      { type: 'duplicateValue', row: 3, column: 'Position' },
    ],
  ])('when %s', async (_description, contents, expectedProblem) => {
    expect(await getProblem(readContents(contents))).toMatchObject(expectedProblem);
  });

  test.each([
    ['an unknown code', '2026-03-07,MAYBE,', { type: 'invalidValue', value: 'MAYBE' }],
    ['an ambiguous date', '03/07/2026,NO,', { type: 'invalidDate', value: '03/07/2026' }],
    ['a date that does not exist', '2026-02-30,NO,', { type: 'invalidDate' }],
    ['a date before 2000', '1970-01-01,NO,', { type: 'invalidDate' }],
    ['a repeated date', '2026-03-08,NO,', { type: 'duplicateValue', column: 'Date' }],
    ['an unclosed quotation mark', '2026-03-07,NO,"Too', { type: 'malformedRow' }],
    ['an unquoted comma', '2026-03-07,NO,Tired, ill', { type: 'malformedRow' }],
  ])('with the row that has %s', async (_description, line, expectedProblem) => {
    const contents = buildLoopContents([{ checkmarks: ['2026-03-08,SKIP,', line] }]);

    expect(await getProblem(readContents(contents))).toMatchObject({
      file: '001/Checkmarks.csv',
      row: 3,
      ...expectedProblem,
    });
  });
});
