import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { History } from '@/lib/domain/history';
import { getCurrentStreak } from '@/lib/domain/streaks';

import { selectRecords, selectRoutine, selectRoutines, selectToday } from './selectors';

export const selectHistory = createSelector(
  [selectRoutines, selectRecords, selectToday],
  (routines, records, today): History => ({ routines, records, today }),
  { memoize: lruMemoize },
);

export const selectCurrentStreak = createSelector([selectHistory], (history) =>
  getCurrentStreak(history),
);

export const selectCurrentRoutineStreak = createSelector(
  [selectHistory, selectRoutine],
  (history, routine) => (routine ? getCurrentStreak(history, routine) : 0),
);
