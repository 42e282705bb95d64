import Papa from 'papaparse';

export type Cell = string | number | undefined;

// Without a byte order mark, Excel reads a CSV file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa Parse's own pattern misses text with a line break, and the full-width signs that Japanese
// Excel also takes as the start of a formula.
const FORMULA_START_PATTERN = /^[=+\-@\t\r＝＋－＠]/;

/** Returns a CSV file's text. A cell that would start a formula gets a leading apostrophe. */
export function serializeCsv(rows: Cell[][]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_START_PATTERN })}\r\n`;
}

/** Returns one line per item, such as `[x] Fill the bottle`. */
export function formatChecklist(items: { text: string; done: boolean }[]): string {
  return items.map(({ text, done }) => `[${done ? 'x' : ' '}] ${text}`).join('\n');
}
