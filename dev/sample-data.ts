import type { AppData } from '@/lib/domain/app-data';
import { listDates, shiftDate, type LocalDate } from '@/lib/domain/dates';
import type { Goal } from '@/lib/domain/goal-schema';
import type { RoutineRecord } from '@/lib/domain/record-schema';
import { getTarget, setProgress } from '@/lib/domain/records';
import type { Routine } from '@/lib/domain/routine-schema';
import { isRoutineScheduled } from '@/lib/domain/schedule';
import type { Language } from '@/lib/domain/settings-schema';
import type { Todo } from '@/lib/domain/todo-schema';

import { buildData, buildGoal, buildRecord, buildRoutine, buildTodo } from './builders';
import { createRandom } from './random';
import { getSampleText, type SampleTextKey } from './sample-texts';

const HISTORY_DAY_COUNT = 183;

type GetText = (key: SampleTextKey) => string;

/** Six months of history up to `today`. Each goal's and routine's id is its text key. */
export function createSampleData(today: LocalDate, language: Language): AppData {
  const getText: GetText = (key) => getSampleText(key, language);
  const routines = createRoutines(today, getText);
  return buildData({
    goals: createGoals(getText),
    routines,
    records: [...createHistory(routines, today, getText), ...createTodayRecords(today)],
    todos: createTodos(today, getText),
  });
}

function createGoals(getText: GetText): Goal[] {
  const goals: [SampleTextKey, Partial<Goal>][] = [
    ['health', { icon: 'heart', color: '#2B7551' }],
    ['learning', { icon: 'book', color: '#2F66A8' }],
    ['home', { icon: 'home', color: '#9A5B0B' }],
    ['mind', { icon: 'leaf', color: '#7E4A9E' }],
    ['marathon', { icon: 'walk', color: '#B0452A', archived: true }],
  ];
  return goals.map(([id, fields], sortIndex) =>
    buildGoal({ id, title: getText(id), sortIndex, ...fields }),
  );
}

function createChecklist(keys: SampleTextKey[], getText: GetText) {
  return keys.map((id) => ({ id, text: getText(id), done: id === 'photo' }));
}

function createRoutines(today: LocalDate, getText: GetText): Routine[] {
  const startDate = shiftDate(today, -HISTORY_DAY_COUNT);
  const checklist = createChecklist(['bottle', 'river'], getText);
  const inactiveRanges = [{ reason: 'archived' as const, startDate: shiftDate(today, -70) }];
  const routines: [SampleTextKey, Partial<Routine>][] = [
    ['stretch', { goalId: 'health', startTime: '07:00' }],
    [
      'walk',
      {
        goalId: 'health',
        trackingType: 'duration',
        targetMinutes: 30,
        startTime: '18:00',
        checklist,
      },
    ],
    [
      'water',
      { goalId: 'health', trackingType: 'count', targetCount: 8, unit: getText('glasses') },
    ],
    ['swim', { goalId: 'health', repeatType: 'weekly_quota', timesPerWeek: 2, weekStart: 1 }],
    ['read', { goalId: 'learning', trackingType: 'duration', targetMinutes: 20 }],
    [
      'vocabulary',
      { goalId: 'learning', trackingType: 'count', targetCount: 15, unit: getText('cards') },
    ],
    ['tidy', { goalId: 'home', repeatType: 'weekdays', weekdays: [1, 3, 6] }],
    ['plants', { goalId: 'home', repeatType: 'interval', intervalDays: 4 }],
    ['budget', { goalId: 'home', repeatType: 'monthly', monthDay: 25 }],
    [
      'journal',
      { goalId: 'mind', repeatType: 'weekdays', weekdays: [0, 1, 3, 5], startTime: '22:00' },
    ],
    ['run', { goalId: 'marathon', repeatType: 'weekdays', weekdays: [0], inactiveRanges }],
  ];
  return routines.map(([id, fields]) =>
    buildRoutine({ id, title: getText(id), startDate, ...fields }),
  );
}

function createHistory(routines: Routine[], today: LocalDate, getText: GetText): RoutineRecord[] {
  const random = createRandom(20_260_114);
  const dates = listDates(shiftDate(today, -HISTORY_DAY_COUNT), shiftDate(today, -1));

  return dates.flatMap((date) => {
    const missProbability = random() < 0.5 ? 0 : 0.3;
    return routines.flatMap((routine) => {
      const isRestDay = routine.repeatType === 'weekly_quota' && random() < 0.65;
      if (!isRoutineScheduled(routine, date) || isRestDay) return [];
      const key = { routineId: routine.id, date };
      if (random() < 0.03) return [buildRecord({ ...key, state: 'skipped' })];

      const target = getTarget(routine);
      const progress = random() < missProbability ? Math.floor(target * random() ** 2) : target;
      if (progress === 0) return [];
      const note = routine.id === 'walk' && random() < 0.05 ? getText('walkNote') : undefined;
      const record = buildRecord({ ...key, note });
      return [setProgress(record, routine, progress, Date.parse(record.updatedAt))];
    });
  });
}

function createTodayRecords(date: LocalDate): RoutineRecord[] {
  return [
    buildRecord({ routineId: 'stretch', date }),
    buildRecord({
      routineId: 'walk',
      date,
      state: 'in_progress',
      progressMinutes: 20,
      checkedItemIds: ['bottle'],
    }),
    buildRecord({ routineId: 'water', date, state: 'in_progress', progressCount: 3 }),
    buildRecord({ routineId: 'vocabulary', date, state: 'skipped' }),
  ];
}

function createTodos(today: LocalDate, getText: GetText): Todo[] {
  const errands = ['milk', 'parcel', 'invoice', 'bank', 'gift'] as const;
  const doneTodos = errands.flatMap((key, index) =>
    Array.from({ length: 16 }, (_, repetition): [SampleTextKey, number, Partial<Todo>] => [
      key,
      -3 - index * 2 - repetition * 11,
      { done: true },
    ]),
  );
  const todos: [SampleTextKey, number, Partial<Todo>][] = [
    ['passport', -2, { checklist: createChecklist(['photo', 'application'], getText) }],
    ['dentist', 0, { time: '14:30', source: 'calendar', sourceId: 'sample-dentist' }],
    ['milk', 0, { time: '18:30', note: getText('milkNote') }],
    ['invoice', 0, {}],
    ['parcel', 0, { done: true }],
    ['bank', 1, { time: '10:00' }],
    ['gift', 3, {}],
    ...doneTodos,
  ];
  return todos.map(([key, dayOffset, fields], sortIndex) =>
    buildTodo({
      id: `${key}${dayOffset}`,
      title: getText(key),
      date: shiftDate(today, dayOffset),
      sortIndex,
      ...fields,
    }),
  );
}
