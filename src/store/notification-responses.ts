import { i18n } from '@/i18n';
import { findById, findTodo, type AppData } from '@/lib/domain/app-data';
import { MINUTE_MS } from '@/lib/domain/dates';
import { runOccurrenceCommand } from '@/lib/domain/occurrence-commands';
import type { NotificationAction, NotificationOwner } from '@/lib/domain/reminder-state';
import { findReminder, getOwnerKey } from '@/lib/domain/reminders';
import { toIsoString } from '@/lib/domain/time-zone';
import { setTodoDone } from '@/lib/domain/todo-changes';
import type { NotificationResponse } from '@/lib/services/notifier';

import type { AppThunk } from '.';
import { saveReminderState, selectReminderState } from './notification-sync';
import { saveChanges, type SaveThunk } from './save';
import { selectLanguage } from './selectors';
import { toastShown } from './toast-slice';

const SNOOZE_DURATION_MS = 10 * MINUTE_MS;
const MAX_HANDLED_RESPONSE_COUNT = 50;

/**
 * Applies a button press, or for a tap on the body returns the owner to open. A repeated response
 * and a response for a deleted owner do nothing.
 */
export function handleNotificationResponse(
  response: NotificationResponse,
): AppThunk<NotificationOwner | undefined> {
  return (dispatch, getState) => {
    const { id, action, owner } = response;
    const state = getState();
    const { handledResponseIds } = selectReminderState(state);
    const title = owner && findOwnerTitle(state.data, owner);
    if (!owner || title === undefined || handledResponseIds.includes(id)) return undefined;

    if (action !== 'open') {
      // At launch this runs before the language of `i18n` has settled.
      const message = i18n.t(`reminders.results.${action}`, { title, lng: selectLanguage(state) });
      void dispatch(
        action === 'snooze' ? snoozeReminder(owner, message) : recordAction(owner, action, message),
      );
    }
    // This commit waits behind the action's, so a failure of that one rolls back both.
    void dispatch(
      saveReminderState({
        handledResponseIds: [...handledResponseIds, id].slice(-MAX_HANDLED_RESPONSE_COUNT),
      }),
    );
    return action === 'open' ? owner : undefined;
  };
}

function findOwnerTitle(data: AppData, { ownerType, ownerId }: NotificationOwner) {
  if (ownerType === 'todo') return findTodo(data.todos, ownerId)?.title;
  const routine = findById(data.routines, ownerId);
  return routine?.deletedAt === undefined ? routine?.title : undefined;
}

function recordAction(
  { ownerType, ownerId, date }: NotificationOwner,
  type: Exclude<NotificationAction, 'snooze'>,
  undoMessage: string,
): SaveThunk {
  return saveChanges(
    (data, context) =>
      ownerType === 'todo'
        ? setTodoDone(data, ownerId, true, context)
        : runOccurrenceCommand(data, { routineId: ownerId, date }, { type }, context),
    undoMessage,
  );
}

function snoozeReminder(owner: NotificationOwner, message: string): SaveThunk {
  return async (dispatch, getState, { services }) => {
    if (!findReminder(getState().data, owner)) return true;
    const now = services.clock.getInstant();
    const otherSnoozes = selectReminderState(getState()).snoozes.filter(
      (snooze) =>
        Date.parse(snooze.fireAt) > now && getOwnerKey(snooze.owner) !== getOwnerKey(owner),
    );
    const snoozes = [...otherSnoozes, { owner, fireAt: toIsoString(now + SNOOZE_DURATION_MS) }];
    dispatch(toastShown({ message }));
    return dispatch(saveReminderState({ snoozes }));
  };
}
