import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import type { NotificationAction } from '@/lib/domain/reminder-state';
import type {
  NotificationPermission,
  NotificationRequest,
  NotificationResponse,
  Notifier,
  NotifierLabels,
} from '@/lib/services/notifier';

// iOS keeps at most 64 pending notifications and drops the rest without an error.
const IOS_MAX_PENDING_COUNT = 64;
// Android throws at 500 alarms, and late alarms and other libraries count towards that limit.
const ANDROID_MAX_PENDING_COUNT = 450;
const ANDROID_12_API_LEVEL = 31;
const CHANNEL_ID = 'reminders';

/** A notification can only refer to a set of buttons that was registered beforehand. */
const ACTION_SETS: NotificationAction[][] = [
  ['complete', 'snooze', 'skip'],
  ['complete', 'snooze'],
  ['increment', 'snooze', 'skip'],
  ['increment', 'snooze'],
  ['snooze', 'skip'],
  ['snooze'],
];

const payloadSchema = z.object({
  fireAt: z.number(),
  owner: z
    .object({
      ownerType: z.enum(['routine', 'todo']),
      ownerId: z.string(),
      date: z.iso.date(),
      timeIndex: z.int().optional(),
    })
    .optional(),
});

export function createDeviceNotifier(): Notifier {
  // Without a handler, a notification that fires in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const needsExactAlarms = Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;

  return {
    maxPendingCount: Platform.OS === 'ios' ? IOS_MAX_PENDING_COUNT : ANDROID_MAX_PENDING_COUNT,
    configure,
    getPermission,
    requestPermission,
    schedule,
    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    subscribeToResponses,
    openAlarmPermissionPage: needsExactAlarms ? openAlarmPermissionPage : undefined,
  };
}

/** A category identifier must contain no `:` or `-`. */
function getCategoryId(actions: NotificationAction[]): string {
  return actions.join('_');
}

async function configure(labels: NotifierLabels) {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: labels.channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  for (const actions of ACTION_SETS) {
    const buttons = actions.map((action) => ({
      identifier: action,
      buttonTitle: labels.actions[action],
      // iOS delivers no response to a killed app unless the action opens it.
      options: { opensAppToForeground: true },
    }));
    await Notifications.setNotificationCategoryAsync(getCategoryId(actions), buttons);
  }
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return (await isChannelBlocked()) ? 'denied' : 'granted';
  // Android 13 reports `denied` before the first prompt. It also reports `denied` with `granted`
  // true when the app holds the permission but its notifications are switched off.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function requestPermission() {
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return (await getPermission()) === 'granted' ? 'granted' : 'denied';
}

async function schedule({ id, owner, fireAt, title, body, actions }: NotificationRequest) {
  if ((await getPermission()) !== 'granted') return undefined;
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: 'default',
      // iOS stores `data` as a property list, which cannot hold an undefined field.
      data: { payload: JSON.stringify({ fireAt, owner }) },
      ...(actions.length > 0 && { categoryIdentifier: getCategoryId(actions) }),
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: CHANNEL_ID,
    },
  });
}

function subscribeToResponses(listener: (response: NotificationResponse) => void) {
  function handleResponse({ actionIdentifier, notification }: Notifications.NotificationResponse) {
    const { identifier, content } = notification.request;
    Notifications.clearLastNotificationResponse();
    // Android leaves a notification in the tray after a press on one of its buttons.
    Notifications.dismissNotificationAsync(identifier).catch(() => undefined);

    const payload = parsePayload(content.data?.payload);
    if (!payload) return;
    const action = ACTION_SETS.flat().find((name) => name === actionIdentifier) ?? 'open';
    listener({ id: `${identifier}/${payload.fireAt}/${action}`, action, owner: payload.owner });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** Android builds a response from a launch intent's extras, which `schedule` may not have written. */
function parsePayload(payload: unknown) {
  try {
    return payloadSchema.parse(JSON.parse(String(payload)));
  } catch {
    return undefined;
  }
}

function openAlarmPermissionPage(): Promise<void> {
  // A manufacturer's settings app may lack this page.
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() =>
    Linking.openSettings(),
  );
}
