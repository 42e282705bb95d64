import { useState } from 'react';

import { clampDate, MINUTE_MS, type LocalDate } from '@/lib/domain/dates';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';

import { useForeground } from './use-foreground';

const RESET_AFTER_BACKGROUND_MS = 10 * MINUTE_MS;

/** A selection that follows today at midnight, and returns to it after a stay in the background. */
export function useSelectedDate(): [LocalDate, (date: LocalDate) => void] {
  const today = useAppSelector(selectToday);
  const [otherDate, setOtherDate] = useState<LocalDate>();
  if (otherDate === today) setOtherDate(undefined);

  useForeground((backgroundMs) => {
    if (backgroundMs >= RESET_AFTER_BACKGROUND_MS) setOtherDate(undefined);
  });

  const selectDate = (date: LocalDate) => setOtherDate(clampDate(date));
  return [otherDate ?? today, selectDate];
}
