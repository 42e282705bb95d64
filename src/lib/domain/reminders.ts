import {
  findRecord,
  type AppData,
  type MonthTodos,
  type RecordsByMonth,
  type TodosByMonth,
} from './app-data';
import { getMonthKey, type LocalDate, type LocalTime } from './dates';
import { DEFAULT_REMINDER_TIME } from './limits';
import { memoizeByReference } from './memoize';
import { isOccurrenceRequired } from './occurrences';
import { isRecordResolved } from './records';
import type { NotificationAction, NotificationOwner } from './reminder-state';
import type { Routine, Schedule } from './routine-schema';
import { getScheduleOn, isRoutineScheduled, listNextScheduledDates } from './schedule';
import type { Todo } from './todo-schema';
import { getQuotaProgress } from './weekly-quota';

/** Something that is still to be done and has its reminder on. */
export type Reminder = {
  owner: NotificationOwner;
  title: string;
  /** Undefined for a todo without a time. */
  time?: LocalTime;
  offsetMin: number;
  target?: Pick<Schedule, 'targetMinutes' | 'targetCount' | 'unit'>;
  /** The actions on the owner's own date. */
  actions: NotificationAction[];
};

function listReminderTimes(routine: Routine, schedule: Schedule): LocalTime[] {
  const extraTimes = schedule.trackingType === 'count' ? routine.extraReminderTimes : [];
  return [...new Set([routine.startTime ?? DEFAULT_REMINDER_TIME, ...extraTimes])].sort();
}

export function listOccurrenceReminders(
  routine: Routine,
  date: LocalDate,
  records: RecordsByMonth,
): Reminder[] {
  if (!routine.reminderEnabled || !isRoutineScheduled(routine, date)) return [];
  const record = findRecord(records, { routineId: routine.id, date });
  const quota = getQuotaProgress(routine, date, records);
  const isQuotaMet = quota !== undefined && quota.resolvedCount >= quota.timesPerWeek;
  if (isRecordResolved(record) || record?.timerStartedAt !== undefined || isQuotaMet) return [];

  const schedule = getScheduleOn(routine, date);
  const { trackingType, targetMinutes, targetCount, unit } = schedule;
  const actions: NotificationAction[] = [
    trackingType === 'count' ? 'increment' : 'complete',
    'snooze',
  ];
  if (isOccurrenceRequired(routine, date, records)) actions.push('skip');

  const times = listReminderTimes(routine, schedule);
  const hasSeveralTimes = times.length > 1;
  const reminders = times.map((time, index): Reminder => ({
    owner: {
      ownerType: 'routine',
      ownerId: routine.id,
      date,
      timeIndex: hasSeveralTimes ? index : undefined,
    },
    title: routine.title,
    time,
    offsetMin: routine.reminderOffsetMin,
    target: { targetMinutes, targetCount, unit },
    actions,
  }));
  // The nth of several times is cancelled at a count of n. A single time stays until the target.
  return hasSeveralTimes ? reminders.slice(record?.progressCount ?? 0) : reminders;
}

function createTodoReminder({ id, date, title, time, reminderOffsetMin = 0 }: Todo): Reminder {
  return {
    owner: { ownerType: 'todo', ownerId: id, date },
    title,
    time,
    offsetMin: time === undefined ? 0 : reminderOffsetMin,
    actions: ['complete', 'snooze'],
  };
}

const listMonthReminders = memoizeByReference((monthTodos: MonthTodos) =>
  Object.values(monthTodos)
    .filter((todo) => todo.reminderEnabled && !todo.done)
    .map(createTodoReminder),
);

export function listTodoReminders(todos: TodosByMonth, startDate: LocalDate): Reminder[] {
  return Object.entries(todos)
    .filter(([month]) => month >= getMonthKey(startDate))
    .flatMap(([, monthTodos]) => listMonthReminders(monthTodos))
    .filter(({ owner }) => owner.date >= startDate);
}

/** Returns undefined once `owner` is done, skipped, moved or deleted, or has its reminder off. */
export function findReminder(data: AppData, owner: NotificationOwner): Reminder | undefined {
  const reminders =
    owner.ownerType === 'todo'
      ? listMonthReminders(data.todos[getMonthKey(owner.date)] ?? {})
      : data.routines
          .filter((routine) => routine.id === owner.ownerId)
          .flatMap((routine) => listOccurrenceReminders(routine, owner.date, data.records));
  return reminders.find((reminder) => getOwnerKey(reminder.owner) === getOwnerKey(owner));
}

export function getOwnerKey({ ownerType, ownerId, date, timeIndex = 0 }: NotificationOwner) {
  return `${ownerType}/${ownerId}/${date}/${timeIndex}`;
}

export function hasUpcomingReminders(routines: Routine[], todos: TodosByMonth, today: LocalDate) {
  return (
    routines.some(
      (routine) => routine.reminderEnabled && listNextScheduledDates(routine, today, 1).length > 0,
    ) || listTodoReminders(todos, today).length > 0
  );
}
