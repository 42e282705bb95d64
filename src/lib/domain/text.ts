export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Parses a typed whole number, full-width digits included. Returns NaN for any other text. */
export function parseWholeNumber(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** Trims `text`, and returns undefined when nothing remains. */
export function trimOptionalText(text: string | undefined): string | undefined {
  return text?.trim() || undefined;
}

export function truncateText(text: string, maxCodePointCount: number): string {
  return Array.from(text).slice(0, maxCodePointCount).join('');
}
