import { createSelector } from '@reduxjs/toolkit';

import { resolveLanguage } from '@/i18n';
import { createFormatter } from '@/i18n/formatter';
import { findById } from '@/lib/domain/app-data';
import { sortGoals } from '@/lib/domain/goal-changes';

import type { RootState } from '.';

export const selectToday = (state: RootState) => state.session.today;
export const selectTimeZone = (state: RootState) => state.session.timeZone;
export const selectSettings = (state: RootState) => state.data.settings;
export const selectWeekStart = (state: RootState) => state.data.settings.weekStart;
export const selectRecords = (state: RootState) => state.data.records;
export const selectTodos = (state: RootState) => state.data.todos;

/** Includes the deleted routines whose records were kept. */
export const selectRoutines = (state: RootState) => state.data.routines;

export const selectUndeletedRoutines = createSelector([selectRoutines], (routines) =>
  routines.filter((routine) => routine.deletedAt === undefined),
);

/** In the user's order, archived goals included. */
export const selectGoals = createSelector([(state: RootState) => state.data.goals], sortGoals);

export const selectGoal = (state: RootState, id: string | undefined) =>
  findById(state.data.goals, id);

export const selectRoutine = (state: RootState, id: string | undefined) =>
  findById(state.data.routines, id);

export const selectLanguage = (state: RootState) =>
  resolveLanguage(state.data.settings.language, state.session.locale.languageCodes);

export const selectFormatter = createSelector(
  [selectLanguage, (state: RootState) => state.session.locale.uses24HourClock],
  createFormatter,
);
