import type { TFunction } from 'i18next';
import type { z } from 'zod';

import type { Violation } from '@/lib/domain/field-schemas';
import type { BackupProblem, EntryLocation } from '@/lib/import-export/routy/backup-error';
import { MAX_FILE_SIZE_MB } from '@/lib/import-export/routy/backup-format';

import { describeIssue } from './describe-issue';

const EXAMPLE_BY_FORMAT: Record<string, string | undefined> = {
  date: '2026-03-10',
  time: '09:30',
  datetime: '2026-03-10T09:30:00Z',
};

/** Returns the cause that stands under "This backup can't be read". */
export function describeBackupProblem(problem: BackupProblem, t: TFunction): string {
  switch (problem.kind) {
    case 'invalidField':
    case 'missingField':
      return t(`backupProblems.${problem.kind}`, {
        entry: describeEntry(problem.entry, t),
        field: problem.issue.path.join('.'),
        detail: describeRule(problem.issue, t),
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

/** Replaces the messages of `describeIssue` that ask the user to type something. */
function describeRule(issue: z.core.$ZodIssue, t: TFunction): string {
  const example = issue.code === 'invalid_format' && EXAMPLE_BY_FORMAT[issue.format];
  if (example) return t('backupProblems.rules.format', { example });

  const violation = issue.code === 'custom' ? (issue.params as Violation | undefined) : undefined;
  switch (violation?.rule) {
    case 'required':
      return t('backupProblems.rules.required');
    case 'tooLong':
      return t('backupProblems.rules.tooLong', { max: violation.max });
    case 'outOfRange':
      return t('backupProblems.rules.outOfRange', { min: violation.min, max: violation.max });
    default:
      return describeIssue(issue, t);
  }
}

function describeEntry(entry: EntryLocation | undefined, t: TFunction): string {
  if (!entry) return t('backupProblems.entries.file');
  return t(`backupProblems.entries.${entry.list}`, { number: entry.index + 1 });
}
