import { i18n } from '@/i18n';
import { MINUTE_MS } from '@/lib/domain/dates';
import { createRecordChanges } from '@/lib/domain/records';
import {
  findRunningTimer,
  getElapsedMs,
  getExpectedMinutes,
  getTargetInstant,
  isTimerForgotten,
  pauseTimer,
  settleTimer,
} from '@/lib/domain/timer';

import type { AppThunk, RootState } from '.';
import { runCommand } from './occurrences';
import { saveChanges, type SaveThunk } from './save';
import { selectFormatter } from './selectors';

/** The instant at which the running timer reaches its target, if one runs and has not yet. */
export function selectTimerTargetInstant(state: RootState): number | undefined {
  const timer = findRunningTimer(state.data);
  return timer && getTargetInstant(timer.record, timer.schedule);
}

function updateRunningTimer(update: typeof pauseTimer): SaveThunk {
  return saveChanges((data, { now }) => {
    const timer = findRunningTimer(data);
    const record = timer && update(timer.record, timer.schedule, now);
    return record && record !== timer.record ? createRecordChanges([record], now) : {};
  });
}

/** Marks the running timer done if it has reached its target. */
export function settleRunningTimer(): SaveThunk {
  return updateRunningTimer(settleTimer);
}

/** Settles the timer after time away from the app, and pauses it if it was probably forgotten. */
export function reviewRunningTimer(): AppThunk<Promise<unknown>> {
  return async (dispatch, getState, { services: { alerts, clock } }) => {
    const timer = findRunningTimer(getState().data);
    const now = clock.getInstant();
    if (!timer || !isTimerForgotten(timer, now)) return dispatch(settleRunningTimer());

    // The elapsed time is stored first, so that a dismissed alert loses nothing.
    if (!(await dispatch(updateRunningTimer(pauseTimer)))) return;
    const elapsedMinutes = Math.floor(getElapsedMs(timer.record, now) / MINUTE_MS);
    const expectedMinutes = getExpectedMinutes(timer);
    const { formatDuration } = selectFormatter(getState());
    const choice = await alerts.showAlert({
      title: i18n.t('occurrence.forgotten.title'),
      message: i18n.t('occurrence.forgotten.message', { title: timer.routine.title }),
      cancelLabel: i18n.t('occurrence.forgotten.keep', {
        duration: formatDuration(elapsedMinutes),
      }),
      actions: [
        {
          id: 'expected',
          label: i18n.t('occurrence.forgotten.keep', { duration: formatDuration(expectedMinutes) }),
        },
      ],
    });
    if (choice === 'expected') {
      await dispatch(runCommand(timer.record, { type: 'setProgress', progress: expectedMinutes }));
    }
  };
}
