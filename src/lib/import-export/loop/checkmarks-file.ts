import type { LocalDate } from '@/lib/domain/dates';
import { dateSchema } from '@/lib/domain/field-schemas';

import type { ArchiveFile } from './archive';
import type { LoopEntry } from './loop-habit';
import { createTableReader, parseRows } from './table';

/** Loop writes the numbers before 2.3.1, and the names since. */
const CODES = { UNKNOWN: -1, NO: 0, YES_AUTO: 1, YES_MANUAL: 2, SKIP: 3 };
const CODE_BY_NAME = new Map(Object.entries(CODES));
const ENTRY_VALUE_BY_CODE = new Map<number, LoopEntry['value']>([
  [CODES.UNKNOWN, undefined],
  [CODES.NO, 'no'],
  // YES_AUTO marks a day that the frequency did not require. It is not a completion.
  [CODES.YES_AUTO, undefined],
  [CODES.YES_MANUAL, 'yes'],
  [CODES.SKIP, 'skip'],
]);

/** Loop stores the amount of a numerical habit multiplied by this factor. */
export const AMOUNT_FACTOR = 1000;

/** The columns of the files before Loop 2.3.1, which have no header. */
const IMPLICIT_HEADER = ['Date', 'Value'];

/** A row of `Checkmarks.csv`. `code` is one of `CODES`, or an amount × `AMOUNT_FACTOR`. */
type Checkmark = { date: LocalDate; code: number; note: string };

/** Accepts only dates that start with the year, because 01/02/2026 is ambiguous. */
function parseDate(text: string): LocalDate | undefined {
  const [, year, month, day] = /^(\d{4})[-/.] ?(\d\d?)[-/.] ?(\d\d?)\.?$/.exec(text) ?? [];
  return dateSchema.safeParse(`${year}-${month?.padStart(2, '0')}-${day?.padStart(2, '0')}`).data;
}

function parseCode(text: string): number | undefined {
  return /^(-1|\d{1,10})$/.test(text) ? Number(text) : CODE_BY_NAME.get(text.toUpperCase());
}

/** Returns the rows, oldest first. */
export function parseCheckmarksFile(file: ArchiveFile): Checkmark[] {
  const rows = parseRows(file);
  const firstCells = rows[0]?.cells;
  const hasHeader = firstCells !== undefined && !/\d/.test(firstCells.join(''));
  const table = createTableReader(file.path, hasHeader ? firstCells : IMPLICIT_HEADER);
  table.requireColumns(IMPLICIT_HEADER);

  const checkmarkByDate = new Map<LocalDate, Checkmark>();
  for (const row of rows.slice(hasHeader ? 1 : 0)) {
    const date = table.readValue(row, 'Date', parseDate, 'invalidDate');
    if (checkmarkByDate.has(date)) throw table.createCellError('duplicateValue', row, 'Date');
    table.checkRowWidth(row);
    const code = table.readValue(row, 'Value', parseCode);
    checkmarkByDate.set(date, { date, code, note: table.readText(row, 'Notes') });
  }
  return [...checkmarkByDate.values()].sort((first, second) => (first.date < second.date ? -1 : 1));
}

/** The files before Loop 2.3.1 have no `Type`, so only an amount reveals a numerical habit. */
export function containsAmounts(checkmarks: Checkmark[]): boolean {
  return checkmarks.some(({ code }) => code > CODES.SKIP);
}

function decodeValue(code: number, isNumerical: boolean): LoopEntry['value'] {
  const isAmount = isNumerical && code !== CODES.UNKNOWN && code !== CODES.SKIP;
  if (isAmount) return code / AMOUNT_FACTOR;
  // Loop counts an amount in a yes-or-no habit as a completion.
  return code > CODES.SKIP ? 'yes' : ENTRY_VALUE_BY_CODE.get(code);
}

/** Leaves out the days on which the user entered nothing. */
export function decodeEntries(checkmarks: Checkmark[], isNumerical: boolean): LoopEntry[] {
  return checkmarks
    .map(({ date, code, note }) => ({ date, value: decodeValue(code, isNumerical), note }))
    .filter(({ value, note }) => value !== undefined || note !== '');
}
