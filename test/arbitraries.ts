import fc from 'fast-check';

import type { AppData } from '@/lib/domain/app-data';
import {
  applyChangeSet,
  changeSetSchema,
  mergeChangeSets,
  type ChangeContext,
  type ChangeSet,
} from '@/lib/domain/change-set';
import { shiftDate, type LocalDate } from '@/lib/domain/dates';
import { saveGoal } from '@/lib/domain/goal-changes';
import {
  runOccurrenceCommand,
  skipRemainingOccurrences,
  type OccurrenceCommand,
} from '@/lib/domain/occurrence-commands';
import { listOccurrences } from '@/lib/domain/occurrences';
import {
  deleteRoutine,
  pauseRoutines,
  resumeRoutines,
  saveRoutine,
} from '@/lib/domain/routine-changes';
import { REPEAT_TYPES, TRACKING_TYPES, type RoutineDraft } from '@/lib/domain/routine-schema';
import { updateSettings } from '@/lib/domain/settings-changes';
import { buildData, buildGoal } from '@dev/builders';

export type History = { data: AppData; today: LocalDate };

// The histories cross the end of a year and a leap day.
const FIRST_DATE = '2027-12-20';
const GOAL_IDS = ['first-goal', 'second-goal'];

const createInteger = (min: number, max: number) => fc.integer({ min, max });
const createType = <const Type extends string>(type: Type) => fc.constant(type);

const draftFieldsArbitrary = fc.record({
  goalId: fc.constantFrom(...GOAL_IDS),
  title: fc.constantFrom('Walk', '물 마시기 💧', '読書'),
  trackingType: fc.constantFrom(...TRACKING_TYPES),
  targetMinutes: createInteger(1, 30),
  targetCount: createInteger(1, 4),
  repeatType: fc.constantFrom(...REPEAT_TYPES),
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  intervalDays: createInteger(1, 5),
  monthDay: fc.constantFrom(1, 15, 29, 30, 31),
  timesPerWeek: createInteger(1, 6),
  reminderEnabled: fc.boolean(),
  startOffset: createInteger(-15, 4),
  dayCount: fc.option(createInteger(0, 40), { nil: undefined, freq: 2 }),
});

const commandArbitrary = fc.oneof<fc.Arbitrary<OccurrenceCommand>[]>(
  fc.record({
    type: fc.constantFrom('complete', 'increment', 'skip', 'reset', 'startTimer', 'pauseTimer'),
  }),
  fc.record({ type: createType('setProgress'), progress: createInteger(0, 40) }),
  fc.record({ type: createType('setNote'), note: fc.constantFrom('', 'Rainy', '=1+1') }),
);

const routineIndex = fc.nat(5);

/** Changes to routines, goals and settings. None of them may change an earlier day. */
export const editArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({ type: createType('edit'), routineIndex, fields: draftFieldsArbitrary }),
  },
  fc.record({ type: createType('archive'), goalIndex: fc.nat(1), archived: fc.boolean() }),
  fc.record({
    type: createType('pause'),
    routineIndex,
    startOffset: createInteger(-2, 4),
    dayCount: fc.option(fc.nat(9), { nil: undefined }),
  }),
  fc.record({ type: createType('resume'), routineIndex }),
  fc.record({ type: createType('delete'), routineIndex }),
  fc.record({ type: createType('setWeekStart'), weekStart: fc.constantFrom(0, 1) }),
);

const addArbitrary = fc.record({ type: createType('add'), fields: draftFieldsArbitrary });

const eventArbitrary = fc.oneof(
  { weight: 1, arbitrary: addArbitrary },
  { weight: 3, arbitrary: editArbitrary },
  {
    weight: 4,
    arbitrary: fc.record({
      type: createType('command'),
      routineIndex,
      dayOffset: fc.constantFrom(0, 0, 0, -1, -3, -8, 2),
      command: commandArbitrary,
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ type: createType('completeDays'), dayCount: createInteger(1, 5) }),
  },
  { weight: 1, arbitrary: fc.record({ type: createType('skipRemaining') }) },
  // A wait of -1 day is a flight east across the date line.
  { weight: 3, arbitrary: fc.record({ type: createType('wait'), dayCount: createInteger(-1, 6) }) },
);

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type HistoryEvent = ValueOf<typeof eventArbitrary>;

function createPeriod(today: LocalDate, startOffset: number, dayCount: number | undefined) {
  const startDate = shiftDate(today, startOffset);
  return {
    startDate,
    endDate: dayCount === undefined ? undefined : shiftDate(startDate, dayCount),
  };
}

function createDraft(
  fields: ValueOf<typeof draftFieldsArbitrary>,
  { data, today }: History,
): RoutineDraft {
  const { startOffset, dayCount, ...draftFields } = fields;
  return {
    ...draftFields,
    ...createPeriod(today, startOffset, dayCount),
    weekStart: data.settings.weekStart,
    startTime: fields.reminderEnabled ? '09:00' : undefined,
    reminderOffsetMin: 0,
    extraReminderTimes: [],
    checklist: [],
  };
}

function createChanges(event: HistoryEvent, history: History, context: ChangeContext): ChangeSet {
  const { data, today } = history;
  const routines = data.routines.filter((routine) => !routine.deletedAt);
  const routine =
    'routineIndex' in event ? routines[event.routineIndex % routines.length] : undefined;
  const routineId = routine?.id ?? 'unknown';

  switch (event.type) {
    case 'add':
    case 'edit':
      if (event.type === 'edit' && !routine) return {};
      return saveRoutine(data, routine?.id, createDraft(event.fields, history), context);
    case 'archive': {
      const goal = data.goals[event.goalIndex]!;
      return saveGoal(data, goal.id, { ...goal, archived: event.archived }, context);
    }
    case 'pause':
      return pauseRoutines(
        data,
        [routineId],
        createPeriod(today, event.startOffset, event.dayCount),
        context,
      );
    case 'resume':
      return resumeRoutines(data, [routineId], context);
    case 'delete':
      return deleteRoutine(data, routineId, { keepRecords: true }, context);
    case 'setWeekStart':
      return updateSettings(data, { weekStart: event.weekStart }, context);
    case 'command':
      return runOccurrenceCommand(
        data,
        { routineId, date: shiftDate(today, event.dayOffset) },
        event.command,
        context,
      );
    case 'completeDays':
      return mergeChangeSets(
        listOccurrences(routines, today, data.records).map((occurrence) =>
          runOccurrenceCommand(
            data,
            { routineId: occurrence.routine.id, date: today },
            { type: 'complete' },
            context,
          ),
        ),
      );
    case 'skipRemaining':
      return skipRemainingOccurrences(data, today, context);
    case 'wait':
      return {};
  }
}

/** Runs `event` through the app's own rules and schemas. `eventIndex` makes its ids unique. */
export function applyEvent(history: History, event: HistoryEvent, eventIndex: number): History {
  let idCount = 0;
  const createId = () => `id-${eventIndex}-${idCount++}`;
  let { data, today } = history;

  const repetitionCount = event.type === 'completeDays' ? event.dayCount : 1;
  for (let repetition = 0; repetition < repetitionCount; repetition++) {
    if (repetition > 0) today = shiftDate(today, 1);
    const context = { now: Date.parse(`${today}T08:00Z`) + eventIndex * 200_000, today, createId };
    data = applyChangeSet(
      data,
      changeSetSchema.parse(createChanges(event, { data, today }, context)),
    );
  }
  return { data, today: event.type === 'wait' ? shiftDate(today, event.dayCount) : today };
}

const EMPTY_HISTORY: History = {
  data: buildData({ goals: GOAL_IDS.map((id, sortIndex) => buildGoal({ id, sortIndex })) }),
  today: FIRST_DATE,
};

/** States reached by using the app for up to a few months. */
export const historyArbitrary: fc.Arbitrary<History> = fc
  .tuple(
    fc.array(addArbitrary, { minLength: 1, maxLength: 3 }),
    fc.array(eventArbitrary, { maxLength: 80, size: 'max' }),
  )
  .map(([additions, events]) => [...additions, ...events].reduce(applyEvent, EMPTY_HISTORY));
