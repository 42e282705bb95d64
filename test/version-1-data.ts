import type { DeviceState } from '@/lib/domain/app-data';
import { buildData, buildGoal, buildRecord, buildRoutine, buildTodo } from '@dev/builders';

/**
 * What test/fixtures/version-1.routy and version-1-storage.json hold.
 * When the model changes, change this value and never those files.
 */
export const VERSION_1_DATA = buildData({
  settings: { language: 'en', appearance: 'dark', weekStart: 1 },
  goals: [
    buildGoal({ id: 'health', title: 'Health', note: 'Feel better' }),
    buildGoal({ id: 'study', title: '勉強', icon: 'book', archived: true, sortIndex: 1 }),
  ],
  routines: [
    buildRoutine({
      id: 'walk',
      goalId: 'health',
      title: 'Walk',
      trackingType: 'duration',
      targetMinutes: 30,
      startTime: '18:00',
      reminderEnabled: true,
      reminderOffsetMin: 10,
      note: 'Along the river',
      checklist: [
        { id: 'shoes', text: 'Shoes', done: false },
        { id: 'keys', text: 'Keys', done: false },
      ],
      revisions: [
        {
          trackingType: 'duration',
          targetMinutes: 20,
          repeatType: 'weekdays',
          weekdays: [1, 3],
          startDate: '2026-01-01',
          replacedOn: '2026-03-01',
        },
      ],
      inactiveRanges: [{ reason: 'paused', startDate: '2026-02-09', endDate: '2026-02-15' }],
    }),
    buildRoutine({
      id: 'water',
      goalId: 'health',
      title: '물 마시기 💧',
      trackingType: 'count',
      targetCount: 8,
      unit: '잔',
      startTime: '09:00',
      extraReminderTimes: ['13:00'],
      repeatType: 'weekly_quota',
      timesPerWeek: 3,
      weekStart: 1,
      loopName: 'Water',
    }),
    buildRoutine({
      id: 'words',
      goalId: 'study',
      title: '単語カード',
      repeatType: 'interval',
      intervalDays: 3,
      endDate: '2026-12-31',
      inactiveRanges: [{ reason: 'archived', startDate: '2026-02-20' }],
    }),
    buildRoutine({
      id: 'weigh',
      goalId: 'health',
      title: 'Weigh in',
      repeatType: 'monthly',
      monthDay: 31,
      deletedAt: '2026-03-02T08:00:00.000Z',
      deletedOn: '2026-03-02',
    }),
  ],
  records: [
    buildRecord({ routineId: 'weigh', date: '2026-02-28' }),
    buildRecord({ routineId: 'words', date: '2026-01-04', state: 'skipped' }),
    buildRecord({ routineId: 'water', date: '2026-03-09', progressCount: 9, note: 'Hot day' }),
    buildRecord({
      routineId: 'walk',
      date: '2026-03-10',
      state: 'in_progress',
      progressMinutes: 12.5,
      checkedItemIds: ['shoes'],
    }),
  ],
  todos: [
    buildTodo({ id: 'bank', title: 'Call bank', date: '2026-02-27', done: true }),
    buildTodo({
      id: 'dentist',
      title: 'Dentist',
      date: '2026-03-10',
      time: '14:30',
      reminderEnabled: true,
      reminderOffsetMin: 30,
      note: 'Second floor',
      source: 'calendar',
      sourceId: 'event-1',
      sortIndex: 2,
      checklist: [{ id: 'card', text: 'Insurance card', done: true }],
    }),
  ],
});

/** The part of version-1-storage.json that a backup leaves out. */
export const VERSION_1_DEVICE_STATE: DeviceState = {
  reminders: {
    scheduled: [
      {
        id: 'todo/dentist',
        ownerType: 'todo',
        ownerId: 'dentist',
        fireAt: '2026-03-10T14:00:00.000Z',
        osNotificationId: 'todo/dentist',
        fingerprint: 'Dentist',
      },
    ],
    snoozes: [
      {
        owner: { ownerType: 'routine', ownerId: 'water', date: '2026-03-10', timeIndex: 0 },
        fireAt: '2026-03-10T10:10:00.000Z',
      },
    ],
    handledResponseIds: ['response-1'],
  },
  backups: {
    lastExportedOn: '2026-03-09',
    copyDirectory: {
      uri: 'content://backups',
      name: 'Backups',
      fileUris: ['content://backups/dayleaf-daily-2026-03-09.routy'],
      hasFailed: false,
    },
  },
};
