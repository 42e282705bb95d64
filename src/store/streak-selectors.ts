import type { RootState } from '.';

export const selectCurrentStreak = (_state: RootState): number => 0;
export const selectCurrentRoutineStreak = (_state: RootState, _routineId: string): number => 0;
