import { shallowEqual } from 'react-redux';

import { useClockValue } from '@/components/use-clock-value';
import { getOccurrence, type Occurrence } from '@/lib/domain/occurrences';
import type { RecordKey } from '@/lib/domain/record-schema';
import { getElapsedMs } from '@/lib/domain/timer';
import { useAppSelector } from '@/store/hooks';
import { selectRoutine } from '@/store/selectors';

const TIMER_POLL_INTERVAL_MS = 250;

/** Renders again only when this occurrence changes. Undefined when the routine does not exist. */
export function useOccurrence({ routineId, date }: RecordKey): Occurrence | undefined {
  return useAppSelector((state) => {
    const routine = selectRoutine(state, routineId);
    return routine && getOccurrence(routine, date, state.data.records);
  }, shallowEqual);
}

/** Returns the record with a running timer's time counted in, and renders once a second. */
export function useLiveRecord({ record }: Occurrence) {
  const isRunning = record?.timerStartedAt !== undefined;
  const elapsedSeconds = useClockValue(
    (now) => (record ? Math.floor(getElapsedMs(record, now) / 1000) : 0),
    isRunning ? TIMER_POLL_INTERVAL_MS : undefined,
  );
  const liveRecord =
    record && isRunning ? { ...record, progressMinutes: elapsedSeconds / 60 } : record;
  return { liveRecord, elapsedSeconds, isRunning };
}
