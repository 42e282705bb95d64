import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/i18n/use-formatter';
import { getLocalDate, getLocalTime } from '@/lib/domain/time-zone';
import { useAppSelector } from '@/store/hooks';
import { selectTimeZone, selectToday } from '@/store/selectors';

/** Formats epoch milliseconds in the device's time zone. */
export function useInstantFormatter() {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormatter();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);

  const formatDay = (instant: number) => formatRelativeDate(getLocalDate(instant, timeZone), today);
  const formatInstant = (instant: number) =>
    t('backup.dateAndTime', {
      date: formatDay(instant),
      time: formatTime(getLocalTime(instant, timeZone)),
    });
  return { formatDay, formatInstant };
}
