import type { TFunction } from 'i18next';

import type { BackupProblem, EntryLocation } from '@/lib/import-export/routy/backup-error';
import { MAX_FILE_SIZE_MB } from '@/lib/import-export/routy/backup-format';

import { describeIssue } from './describe-issue';

/** Returns the cause that stands under "This backup can't be read". */
export function describeBackupProblem(problem: BackupProblem, t: TFunction): string {
  switch (problem.kind) {
    case 'invalidField':
    case 'missingField':
      return t(`backupProblems.${problem.kind}`, {
        entry: describeEntry(problem.entry, t),
        field: problem.issue.path.join('.'),
        detail: describeIssue(problem.issue, t),
      });
    case 'duplicateId':
    case 'duplicateDay':
      return t(`backupProblems.${problem.kind}`, { entry: describeEntry(problem.entry, t) });
    case 'missingParent':
      return t(`backupProblems.missingParent.${problem.parentList}`, {
        entry: describeEntry(problem.entry, t),
      });
    case 'tooLarge':
      return t('backupProblems.tooLarge', { size: MAX_FILE_SIZE_MB });
    default:
      return t(`backupProblems.${problem.kind}`);
  }
}

function describeEntry(entry: EntryLocation | undefined, t: TFunction): string {
  if (!entry) return t('backupProblems.entries.file');
  return t(`backupProblems.entries.${entry.list}`, { number: entry.index + 1 });
}
