import { useEffect } from 'react';

import { useServices } from '@/components/services-context';
import { useForeground } from '@/components/use-foreground';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { reviewRunningTimer, selectTimerTargetInstant, settleRunningTimer } from '@/store/timer';

// A timeout can fire a few milliseconds before the clock reads its instant.
const TIMEOUT_MARGIN_MS = 50;

/** Completes a running timer at its target, whether the app was open then or not. */
export function useTimerSettlement() {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const targetInstant = useAppSelector(selectTimerTargetInstant);

  useEffect(() => void dispatch(reviewRunningTimer()), [dispatch]);
  useForeground(() => void dispatch(reviewRunningTimer()));

  useEffect(() => {
    // A target in the past is left to the review. Retrying it here would loop on a full disk.
    const remainingMs = (targetInstant ?? 0) - clock.getInstant();
    if (remainingMs <= 0) return;
    const timeout = setTimeout(
      () => dispatch(settleRunningTimer()),
      remainingMs + TIMEOUT_MARGIN_MS,
    );
    return () => clearTimeout(timeout);
  }, [clock, dispatch, targetInstant]);
}
