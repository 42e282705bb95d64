import { useEffect } from 'react';

import { useServices } from '@/components/services-context';
import { useForeground } from '@/components/use-foreground';
import { shiftDate } from '@/lib/domain/dates';
import { getInstant } from '@/lib/domain/time-zone';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { refreshEnvironment } from '@/store/startup';

/** Keeps the date, time zone and locale current: on each foreground and at local midnight. */
export function useEnvironmentRefresh() {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  // Each refresh replaces `session`, so a timeout that fires early is set again.
  const session = useAppSelector((state) => state.session);

  useForeground(() => dispatch(refreshEnvironment()));

  useEffect(() => {
    const midnight = getInstant(shiftDate(session.today, 1), '00:00', session.timeZone);
    const timeout = setTimeout(() => dispatch(refreshEnvironment()), midnight - clock.getInstant());
    return () => clearTimeout(timeout);
  }, [clock, dispatch, session]);
}
