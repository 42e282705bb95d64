import { useEffect, useRef } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { saveDailySnapshot, selectHasData } from '@/store/snapshots';

/** Keeps the serialization of all data away from the launch and the first taps. */
const SNAPSHOT_DELAY_MS = 5000;

export function useDailySnapshot() {
  const dispatch = useAppDispatch();
  const hasData = useAppSelector(selectHasData);
  // Each foreground and each midnight replaces `session`.
  const session = useAppSelector((state) => state.session);
  const lastRun = useRef(Promise.resolve());

  useEffect(() => {
    if (!hasData) return;
    const timeout = setTimeout(() => {
      // Overlapping runs would each find today's snapshot missing.
      lastRun.current = lastRun.current.then(() => dispatch(saveDailySnapshot()));
    }, SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [dispatch, hasData, session]);
}
