import type { TFunction } from 'i18next';

import type { Violation } from '@/lib/domain/field-schemas';

type SchemaIssue = { code?: string; params?: Record<string, unknown> };

/** Turns a zod issue from the domain's schemas into a message for the user. */
export function describeIssue(issue: SchemaIssue, t: TFunction): string {
  const violation = issue.code === 'custom' ? (issue.params as Violation | undefined) : undefined;
  if (!violation) return t('validation.invalid');
  switch (violation.rule) {
    case 'tooLong':
      return t('validation.tooLong', { max: violation.max });
    case 'outOfRange':
      return t('validation.outOfRange', { min: violation.min, max: violation.max });
    default:
      return t(`validation.${violation.rule}`);
  }
}
