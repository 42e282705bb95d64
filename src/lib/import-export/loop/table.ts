import Papa from 'papaparse';

import type { ArchiveFile } from './archive';
import { LoopImportError, type CellProblemType } from './loop-error';

export type Row = { rowNumber: number; cells: string[] };

function decodeText({ path, bytes }: ArchiveFile): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new LoopImportError({ type: 'notUtf8', file: path });
  }
}

/** Returns the rows that are not blank, numbered as a spreadsheet numbers them. */
export function parseRows(file: ArchiveFile): Row[] {
  // Papa Parse expects one kind of line end, and an edited file can mix them.
  const text = decodeText(file).replace(/\r\n?/g, '\n');
  // A spreadsheet may save with semicolons or tabs. No file starts with free text, so the first
  // delimiter is the real one, whatever the notes contain.
  const delimiter = /[,;\t]/.exec(text)?.[0] ?? ',';
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const [error] = errors;
  if (error) {
    throw new LoopImportError({ type: 'malformedRow', file: file.path, row: (error.row ?? 0) + 1 });
  }
  return data
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => cells.some((cell) => cell.trim() !== ''));
}

export type TableReader = ReturnType<typeof createTableReader>;

/** Reads the cells of `file` by column name, ignoring the case of the names in `header`. */
export function createTableReader(file: string, header: string[]) {
  const headerNames = header.map((name) => name.trim().toLowerCase());
  const getColumnIndex = (column: string) => headerNames.indexOf(column.toLowerCase());
  const hasColumn = (column: string) => getColumnIndex(column) >= 0;

  function requireColumns(columns: string[]) {
    const column = columns.find((name) => !hasColumn(name));
    if (column) throw new LoopImportError({ type: 'missingColumn', file, column });
  }

  /** A cell beyond the header means that an unquoted delimiter has shifted the row. */
  function checkRowWidth({ cells, rowNumber }: Row) {
    if (cells.some((cell, index) => index >= header.length && cell.trim() !== '')) {
      throw new LoopImportError({ type: 'malformedRow', file, row: rowNumber });
    }
  }

  /** Returns '' for a column that the file lacks. */
  function readText(row: Row, column: string): string {
    return row.cells[getColumnIndex(column)]?.trim() ?? '';
  }

  function createCellError(type: CellProblemType, row: Row, column: string) {
    const value = readText(row, column);
    const cell = { file, row: row.rowNumber, column, value };
    return new LoopImportError({ type: value === '' ? 'emptyValue' : type, ...cell });
  }

  /** Throws a problem of the type `problemType` when `parseText` returns undefined. */
  function readValue<Value>(
    row: Row,
    column: string,
    parseText: (text: string) => Value | undefined,
    problemType: CellProblemType = 'invalidValue',
  ): Value {
    const value = parseText(readText(row, column));
    if (value === undefined) throw createCellError(problemType, row, column);
    return value;
  }

  return { hasColumn, requireColumns, checkRowWidth, readText, readValue, createCellError };
}
