/** Why a file cannot be imported. `file` is a path inside the export, and `row` counts from 1. */
export type LoopProblem =
  | { type: 'unreadableFile' | 'notArchive' | 'tooLarge' }
  | { type: 'noHabitsFile' | 'severalExports' | 'noHabits' }
  | { type: 'notUtf8'; file: string }
  | { type: 'missingColumn'; file: string; column: string }
  | { type: 'malformedRow'; file: string; row: number }
  | { type: CellProblemType; file: string; row: number; column: string; value: string };

export type CellProblemType = 'emptyValue' | 'invalidValue' | 'invalidDate' | 'duplicateValue';

export class LoopImportError extends Error {
  constructor(readonly problem: LoopProblem) {
    super(`The Loop export cannot be imported: ${JSON.stringify(problem)}.`);
    this.name = 'LoopImportError';
  }
}
