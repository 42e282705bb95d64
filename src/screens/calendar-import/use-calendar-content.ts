import { useEffect, useState } from 'react';

import { useForeground } from '@/components/use-foreground';
import { clampDate, countDaysBetween, shiftDate, type DateRange } from '@/lib/domain/dates';
import { readCalendar, type CalendarContent, type CalendarQuery } from '@/store/calendar-import';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';

const DEFAULT_RANGE_DAYS = 7;
/** iOS truncates a query to four years without an error, so the range needs a limit. */
const MAX_RANGE_DAYS = 366;

export type CalendarState =
  { status: 'loading' | 'failed' | 'rangeTooLong' } | ({ status: 'ready' } & CalendarContent);

/** Asks for permission, then reads the calendar for each range and on each foreground. */
export function useCalendarContent() {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const [query, setQuery] = useState<CalendarQuery>({
    range: { startDate: today, endDate: clampDate(shiftDate(today, DEFAULT_RANGE_DAYS)) },
    requestsPermission: true,
  });
  const [response, setResponse] = useState<{ query: CalendarQuery; state: CalendarState }>();
  const { range } = query;
  const isRangeTooLong = countDaysBetween(range.startDate, range.endDate) > MAX_RANGE_DAYS;

  useEffect(() => {
    if (isRangeTooLong) return;
    let isCurrent = true;
    const respond = (state: CalendarState) => isCurrent && setResponse({ query, state });
    dispatch(readCalendar(query)).then(
      (content) => respond({ status: 'ready', ...content }),
      () => respond({ status: 'failed' }),
    );
    return () => void (isCurrent = false);
  }, [dispatch, query, isRangeTooLong]);

  // A closing permission prompt also foregrounds the app, and must not replace the pending query.
  useForeground(() => {
    if (response?.query === query) setQuery({ range, requestsPermission: false });
  });

  function getState(): CalendarState {
    if (isRangeTooLong) return { status: 'rangeTooLong' };
    // A refresh of the same range keeps the previous list on screen.
    return response?.query.range === range ? response.state : { status: 'loading' };
  }

  return {
    range,
    state: getState(),
    setRange: (nextRange: DateRange) => setQuery({ range: nextRange, requestsPermission: false }),
    retryRead() {
      setResponse(undefined);
      setQuery({ range, requestsPermission: true });
    },
  };
}
