import type { TextTools } from '@/i18n/describe-schedule';
import type { LocalDate } from '@/lib/domain/dates';
import type { Period } from '@/lib/domain/periods';

/** Returns "Tuesday, March 10", "Mar 2 – Mar 8", "March 2026" or "2026". */
export function describePeriod(period: Period, today: LocalDate, { t, formatter }: TextTools) {
  const { unit, startDate, endDate } = period;
  switch (unit) {
    case 'day':
      return formatter.formatNearDate(startDate, 'full', today);
    case 'week': {
      const isPastYear = endDate.slice(0, 4) < today.slice(0, 4);
      return t(isPastYear ? 'stats.dateRangeWithYear' : 'stats.dateRange', {
        start: formatter.formatDate(startDate, 'short'),
        end: formatter.formatDate(endDate, 'short'),
        startYear: formatter.formatDate(startDate, 'year'),
        endYear: formatter.formatDate(endDate, 'year'),
      });
    }
    case 'month':
      return formatter.formatDate(startDate, 'monthAndYear');
    case 'year':
      return formatter.formatDate(startDate, 'year');
  }
}
