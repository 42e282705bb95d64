import type { AppData, RecordsByMonth } from './app-data';
import type { LocalDate } from './dates';
import { DEFAULT_REMINDER_TIME } from './limits';
import { getTarget } from './records';
import type { NotificationAction, NotificationOwner } from './reminder-state';
import { getDayStartInstant, getReminderInstant } from './reminder-time';
import {
  findReminder,
  getOwnerKey,
  listOccurrenceReminders,
  listTodoReminders,
  type Reminder,
} from './reminders';
import type { Routine } from './routine-schema';
import { iterateScheduledDates } from './schedule';
import { findRunningTimer, getTargetInstant } from './timer';

const OCCURRENCES_PER_ROUTINE = 14;

/** What a notification says, before it is put into a language. */
export type NotificationContent =
  | ({
      kind: 'reminder';
      /** The owner's date, when the notification fires on an earlier day. */
      laterDate?: LocalDate;
    } & Pick<Reminder, 'title' | 'time' | 'target'>)
  | { kind: 'timerEnd'; title: string; targetMinutes: number }
  /** Asks the user to open the app, which is the only way to schedule more reminders. */
  | { kind: 'renewal' };

export type PlannedNotification = {
  /** The same in every plan, so that two plans can be compared. */
  id: string;
  owner?: NotificationOwner;
  fireAt: number;
  content: NotificationContent;
  actions: NotificationAction[];
};

type PlanContext = {
  now: number;
  today: LocalDate;
  timeZone: string;
  maxPendingCount: number;
};

/** Returns the notifications that should be pending, soonest first. */
export function planNotifications(data: AppData, context: PlanContext): PlannedNotification[] {
  const routinePlans = data.routines
    .filter((routine) => routine.reminderEnabled)
    .map((routine) => planRoutine(routine, data.records, context));
  const candidates = [
    ...routinePlans.flatMap(({ notifications }) => notifications),
    ...listTodoReminders(data.todos, context.today).map((todo) => planReminder(todo, context)),
    ...planSnoozes(data, context),
    ...planTimerEnd(data),
  ].filter(({ fireAt }) => fireAt > context.now);

  const firstUnplannedFireAt = Math.min(...routinePlans.map((plan) => plan.firstUnplannedFireAt));
  return applyLimit(sortByFireAt(candidates), firstUnplannedFireAt, context.maxPendingCount);
}

function sortByFireAt(notifications: PlannedNotification[]): PlannedNotification[] {
  return notifications.sort((first, second) => first.fireAt - second.fireAt);
}

/** The renewal notification takes the time of the first reminder that is left out. */
function applyLimit(
  candidates: PlannedNotification[],
  firstUnplannedFireAt: number,
  maxCount: number,
) {
  if (firstUnplannedFireAt === Infinity && candidates.length <= maxCount) return candidates;
  const fireAt = Math.min(firstUnplannedFireAt, candidates[maxCount - 1]?.fireAt ?? Infinity);
  return sortByFireAt([
    ...candidates.slice(0, maxCount - 1),
    { id: 'renewal', fireAt, content: { kind: 'renewal' }, actions: [] },
  ]);
}

/** `firstUnplannedFireAt` is the first reminder after the planned ones, or Infinity when there is none. */
function planRoutine(routine: Routine, records: RecordsByMonth, context: PlanContext) {
  const notifications: PlannedNotification[] = [];
  let occurrenceCount = 0;
  for (const date of iterateScheduledDates(routine, context.today)) {
    const upcoming = listOccurrenceReminders(routine, date, records)
      .map((reminder) => planReminder(reminder, context))
      .filter(({ fireAt }) => fireAt > context.now);
    if (!upcoming[0]) continue;
    if (occurrenceCount === OCCURRENCES_PER_ROUTINE) {
      return { notifications, firstUnplannedFireAt: upcoming[0].fireAt };
    }
    notifications.push(...upcoming);
    occurrenceCount += 1;
  }
  return { notifications, firstUnplannedFireAt: Infinity };
}

function planReminder(reminder: Reminder, { timeZone }: PlanContext): PlannedNotification {
  const { owner, time = DEFAULT_REMINDER_TIME, offsetMin } = reminder;
  const fireAt = getReminderInstant(owner.date, time, offsetMin, timeZone);
  return createNotification(getOwnerKey(owner), reminder, fireAt, timeZone);
}

function planSnoozes(data: AppData, { timeZone }: PlanContext): PlannedNotification[] {
  return data.device.reminders.snoozes.flatMap(({ owner, fireAt }) => {
    const reminder = findReminder(data, owner);
    const id = `snooze/${getOwnerKey(owner)}`;
    return reminder ? createNotification(id, reminder, Date.parse(fireAt), timeZone) : [];
  });
}

function createNotification(
  id: string,
  { owner, title, time, target, actions }: Reminder,
  fireAt: number,
  timeZone: string,
): PlannedNotification {
  const isEarly = fireAt < getDayStartInstant(owner.date, timeZone);
  return {
    id,
    owner,
    fireAt,
    content: { kind: 'reminder', title, time, target, laterDate: isEarly ? owner.date : undefined },
    // A future day accepts no progress.
    actions: isEarly
      ? actions.filter((action) => action === 'snooze' || action === 'skip')
      : actions,
  };
}

function planTimerEnd(data: AppData): PlannedNotification[] {
  const timer = findRunningTimer(data);
  const fireAt = timer && getTargetInstant(timer.record, timer.schedule);
  if (!timer || fireAt === undefined) return [];
  const { routine, record, schedule } = timer;
  return [
    {
      id: 'timer',
      owner: { ownerType: 'routine', ownerId: routine.id, date: record.date },
      fireAt,
      content: { kind: 'timerEnd', title: routine.title, targetMinutes: getTarget(schedule) },
      actions: [],
    },
  ];
}
