import type { TFunction } from 'i18next';

import { countExpectedOccurrences, type Totals } from '@/lib/domain/occurrences';
import { getCompletionPercent } from '@/lib/domain/statistics';

import type { TextTools } from './describe-schedule';

/** Returns "86%", or "—" when the rate's divisor is 0. */
export function formatRate(totals: Totals, t: TFunction): string {
  const percent = getCompletionPercent(totals);
  return percent === undefined ? t('stats.noRate') : t('stats.percent', { percent });
}

/** Returns "38 of 44 done", "All skipped" or "Nothing due". */
export function describeDoneCount(totals: Totals, { t, formatter }: TextTools): string {
  const { dueCount, doneCount, skippedCount } = totals;
  if (dueCount === 0) return t('stats.nothingDue');
  if (dueCount === skippedCount) return t('stats.allSkipped');
  return t('stats.doneCount', {
    done: formatter.formatNumber(doneCount),
    total: formatter.formatNumber(countExpectedOccurrences(totals)),
  });
}

/** Returns "3 skipped", or undefined when nothing was skipped. */
export function describeSkippedCount({ skippedCount }: Totals, { t, formatter }: TextTools) {
  if (skippedCount === 0) return undefined;
  return t('stats.skippedCount', { skipped: formatter.formatNumber(skippedCount) });
}

/** Returns "86% · 38 of 44 done · 3 skipped", without the parts that do not apply. */
export function describeTotals(totals: Totals, tools: TextTools): string {
  if (getCompletionPercent(totals) === undefined) return describeDoneCount(totals, tools);
  return [
    formatRate(totals, tools.t),
    describeDoneCount(totals, tools),
    describeSkippedCount(totals, tools),
  ]
    .filter(Boolean)
    .join(' · ');
}
