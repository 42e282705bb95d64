import { i18n } from '@/i18n';
import { describeNotification } from '@/i18n/describe-notification';
import type { TextTools } from '@/i18n/describe-schedule';
import { planNotifications, type PlannedNotification } from '@/lib/domain/notification-plan';
import type { ReminderState, ScheduledNotification } from '@/lib/domain/reminder-state';
import { toIsoString } from '@/lib/domain/time-zone';
import type { Notifier } from '@/lib/services/notifier';

import type { AppThunk, RootState } from '.';
import {
  configureNotifier,
  refreshPermission,
  requestPermissionIfUndetermined,
  selectPermission,
} from './notification-permission';
import { syncFinished, syncInvalidated } from './notification-slice';
import { saveDeviceState, type SaveThunk } from './save';
import { selectFormatter, selectTimeZone, selectToday } from './selectors';

export const selectReminderState = (state: RootState) => state.data.device.reminders;

export function saveReminderState(changes: Partial<ReminderState>): SaveThunk {
  return (dispatch, getState) =>
    dispatch(saveDeviceState({ reminders: { ...selectReminderState(getState()), ...changes } }));
}

/**
 * Brings the operating system's pending notifications to the plan. It never rejects; the next
 * call retries whatever failed. Calls must not overlap; `watchNotifications` ensures that.
 */
export function syncNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { clock, notifier } }) => {
    if (selectPermission(getState()) === undefined) await dispatch(refreshPermission());
    const state = getState();
    const permission = selectPermission(state);
    if (permission === undefined) return;

    const formatter = selectFormatter(state);
    const localeKey = `${formatter.language}/${formatter.uses24HourClock}`;
    const baseline = await dispatch(prepareBaseline(localeKey)).catch(() => undefined);
    if (!baseline) return;

    const now = clock.getInstant();
    const plan = planNotifications(state.data, {
      now,
      today: selectToday(state),
      timeZone: selectTimeZone(state),
      maxPendingCount: notifier.maxPendingCount,
    });
    // Not awaited: the user's answer changes the permission, which starts another sync.
    if (plan.length > 0) void dispatch(requestPermissionIfUndetermined());

    // A notification whose time has passed is not cancelled, because Android may deliver it late.
    const pending = baseline.filter(({ fireAt }) => Date.parse(fireAt) > now);
    const scheduledById = await cancelUnplanned(notifier, pending, plan);
    if (permission === 'granted') {
      const textTools = { t: i18n.getFixedT(formatter.language), formatter };
      await scheduleChanged(notifier, scheduledById, plan, textTools);
    }
    await dispatch(storeScheduled([...scheduledById.values()], localeKey));
  };
}

/**
 * Resolves to what the operating system holds. The stored list says so only if this process wrote
 * it, which is not the case after a launch, a restore, a reset or a rollback. Then, and when every
 * text changes with `localeKey`, the sync starts from nothing.
 */
function prepareBaseline(localeKey: string): AppThunk<Promise<ScheduledNotification[]>> {
  return async (dispatch, getState, { services }) => {
    const { lastSync } = getState().notifications;
    const { scheduled } = selectReminderState(getState());
    if (lastSync?.scheduled === scheduled && lastSync.localeKey === localeKey) return scheduled;

    dispatch(syncInvalidated());
    await dispatch(configureNotifier());
    await services.notifier.cancelAll();
    return [];
  };
}

/** Resolves to the entries of `pending` that remain, by id. */
async function cancelUnplanned(
  notifier: Notifier,
  pending: ScheduledNotification[],
  plan: PlannedNotification[],
) {
  const plannedIds = new Set(plan.map(({ id }) => id));
  const scheduledById = new Map(pending.map((entry) => [entry.id, entry]));
  for (const { id, osNotificationId } of pending.filter((entry) => !plannedIds.has(entry.id))) {
    try {
      await notifier.cancel(osNotificationId);
      scheduledById.delete(id);
    } catch {
      // The entry stays in the list, so the next sync cancels it again.
    }
  }
  return scheduledById;
}

/** Adds an entry to `scheduledById` for each notification that `notifier` accepts. */
async function scheduleChanged(
  notifier: Notifier,
  scheduledById: Map<string, ScheduledNotification>,
  plan: PlannedNotification[],
  textTools: TextTools,
) {
  for (const { content, ...request } of plan) {
    const { id, owner, actions } = request;
    const fireAt = toIsoString(request.fireAt);
    const fingerprint = JSON.stringify([content, actions]);
    const current = scheduledById.get(id);
    if (current?.fireAt === fireAt && current.fingerprint === fingerprint) continue;

    const osNotificationId = await notifier
      .schedule({ ...request, ...describeNotification(content, textTools) })
      .catch(() => undefined);
    if (osNotificationId === undefined) continue;
    const { ownerType, ownerId } = owner ?? {};
    scheduledById.set(id, { id, ownerType, ownerId, fireAt, osNotificationId, fingerprint });
  }
}

/** Commits only a list that differs from the stored one. */
function storeScheduled(
  entries: ScheduledNotification[],
  localeKey: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const stored = selectReminderState(getState()).scheduled;
    const isUnchanged = JSON.stringify(entries) === JSON.stringify(stored);
    const scheduled = isUnchanged ? stored : entries;
    dispatch(syncFinished({ scheduled, localeKey }));
    if (!isUnchanged) await dispatch(saveReminderState({ scheduled }));
  };
}
