import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { DateTimeRow } from '@/components/DateTimeRow';
import {
  clampDate,
  countDaysBetween,
  shiftDate,
  type LocalDate,
  type DateRange,
} from '@/lib/domain/dates';

type RangeFieldsProps = {
  range: DateRange;
  isTooLong: boolean;
  onChange: (range: DateRange) => void;
};

export function RangeFields({ range, isTooLong, onChange }: RangeFieldsProps) {
  const { t } = useTranslation();

  /** A start after the end moves the whole range and keeps its length. */
  function handleStartChange(startDate: LocalDate) {
    const dayCount = countDaysBetween(range.startDate, range.endDate);
    const endDate = startDate > range.endDate ? shiftDate(startDate, dayCount) : range.endDate;
    onChange({ startDate, endDate: clampDate(endDate) });
  }

  return (
    <RowGroup>
      <DateTimeRow
        mode="date"
        icon="calendar-outline"
        label={t('calendar.from')}
        value={range.startDate}
        onChange={handleStartChange}
      />
      <DateTimeRow
        mode="date"
        icon="calendar-clear-outline"
        label={t('calendar.to')}
        value={range.endDate}
        minDate={range.startDate}
        error={isTooLong ? t('calendar.rangeTooLong') : undefined}
        onChange={(endDate) => onChange({ ...range, endDate })}
      />
    </RowGroup>
  );
}
