import type { z } from 'zod';

import type { ListName } from './backup-format';

export type EntryLocation = { list: ListName; index: number };

/** Why a file was refused. `describeBackupProblem` in src/i18n turns one into a message. */
export type BackupProblem =
  | {
      kind:
        'unreadable' | 'tooLarge' | 'empty' | 'notUtf8' | 'notBackup' | 'damaged' | 'newerVersion';
    }
  | { kind: 'duplicateId' | 'duplicateDay'; entry: EntryLocation }
  | { kind: 'missingParent'; entry: EntryLocation; parentList: 'goals' | 'routines' | 'todos' }
  /** Without `entry`, the issue's path starts at the root of the file. */
  | { kind: 'invalidField' | 'missingField'; entry?: EntryLocation; issue: z.core.$ZodIssue };

export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`The backup was refused: ${JSON.stringify(problem)}`);
    this.name = 'BackupError';
    this.problem = problem;
  }
}
