import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { NotificationRequest } from '@/lib/services/notifier';

import { createDeviceNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(Notifications);
const isAndroid = Platform.OS === 'android';
const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
/** Android's NotificationPermissionsModule.kt reports `denied` while notifications are off. */
const NEVER_ASKED = {
  status: isAndroid ? 'denied' : 'undetermined',
  granted: false,
  canAskAgain: true,
};

const LABELS = {
  channelName: 'Reminders',
  actions: { complete: 'Done', increment: '+1', snooze: 'Snooze', skip: 'Skip' },
};
const REQUEST: NotificationRequest = {
  id: 'routine/walk/2026-03-10/0',
  owner: { ownerType: 'routine', ownerId: 'walk', date: '2026-03-10', timeIndex: undefined },
  fireAt: Date.parse('2026-03-10T20:00:00Z'),
  title: 'Walk',
  body: '8:00 PM',
  actions: ['complete', 'snooze', 'skip'],
};

function setPermission(permission: typeof GRANTED) {
  native.getPermissionsAsync.mockResolvedValue(
    permission as Notifications.NotificationPermissionsStatus,
  );
}

function getLastInput() {
  return native.scheduleNotificationAsync.mock.lastCall![0];
}

/** Schedules `REQUEST`, and returns what the library reports for a press on it. */
async function createResponse(actionIdentifier: string) {
  await createDeviceNotifier().schedule(REQUEST);
  const request = JSON.parse(JSON.stringify(getLastInput()));
  return { actionIdentifier, notification: { date: REQUEST.fireAt, request } };
}

/** Returns what the adapter's listener receives for `response`. */
function deliverResponse(response: Notifications.NotificationResponse) {
  const listener = jest.fn();
  createDeviceNotifier().subscribeToResponses(listener);
  native.addNotificationResponseReceivedListener.mock.lastCall![0](response);
  return listener.mock.lastCall?.[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermission(GRANTED);
  native.dismissNotificationAsync.mockResolvedValue();
  native.getLastNotificationResponse.mockReturnValue(null);
  native.getNotificationChannelAsync.mockResolvedValue(null);
  native.scheduleNotificationAsync.mockImplementation(async ({ identifier }) => identifier!);
});

test.each([
  ['granted', GRANTED],
  ['denied', DENIED],
  ['undetermined', NEVER_ASKED],
])('the permission is %s for %j', async (expectedPermission, permission) => {
  setPermission(permission);

  expect(await createDeviceNotifier().getPermission()).toBe(expectedPermission);
});

test('a prompt that is dismissed without an answer resolves to denied', async () => {
  setPermission(NEVER_ASKED);

  expect(await createDeviceNotifier().requestPermission()).toBe('denied');
});

test('a notification that fires in the foreground is shown', async () => {
  const { notification } = await createResponse(DEFAULT_ACTION);
  const handler = native.setNotificationHandler.mock.lastCall![0];

  expect(await handler?.handleNotification(notification)).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('a request is scheduled at its instant, under its id and on the channel', async () => {
  const osNotificationId = await createDeviceNotifier().schedule(REQUEST);

  expect(osNotificationId).toBe(REQUEST.id);
  expect(getLastInput()).toMatchObject({
    content: { title: 'Walk', body: '8:00 PM' },
    trigger: { type: 'date', date: REQUEST.fireAt, channelId: 'reminders' },
  });
});

test('nothing is scheduled without permission', async () => {
  setPermission(DENIED);

  expect(await createDeviceNotifier().schedule(REQUEST)).toBeUndefined();
  expect(native.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a request refers to a registered category whose buttons open the app', async () => {
  const notifier = createDeviceNotifier();
  await notifier.configure(LABELS);

  await notifier.schedule({ ...REQUEST, actions: ['increment', 'snooze'] });

  const options = { opensAppToForeground: true };
  expect(getLastInput().content.categoryIdentifier).toBe('increment_snooze');
  expect(native.setNotificationCategoryAsync).toHaveBeenCalledWith('increment_snooze', [
    { identifier: 'increment', buttonTitle: '+1', options },
    { identifier: 'snooze', buttonTitle: 'Snooze', options },
  ]);
});

test.each([
  ['skip', 'skip'],
  [DEFAULT_ACTION, 'open'],
])('a press with the identifier %s arrives as %s, with its owner', async (identifier, action) => {
  expect(deliverResponse(await createResponse(identifier))).toMatchObject({
    action,
    owner: { ownerType: 'routine', ownerId: 'walk', date: '2026-03-10' },
  });
});

test('two deliveries of one press have the same id', async () => {
  const response = await createResponse('complete');

  expect(deliverResponse(response).id).toBe(deliverResponse(response).id);
});

test('a press dismisses its notification', async () => {
  deliverResponse(await createResponse('complete'));

  expect(native.dismissNotificationAsync).toHaveBeenCalledWith(REQUEST.id);
});

test('a response without the payload is ignored', async () => {
  const response = await createResponse(DEFAULT_ACTION);
  response.notification.request.content.data = undefined;

  expect(deliverResponse(response)).toBeUndefined();
});

test('the response that launched the app is delivered and cleared', async () => {
  native.getLastNotificationResponse.mockReturnValue(await createResponse('snooze'));
  const listener = jest.fn();

  createDeviceNotifier().subscribeToResponses(listener);

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ action: 'snooze' }));
  expect(native.clearLastNotificationResponse).toHaveBeenCalled();
});

if (isAndroid) {
  const setApiLevel = (level: number) =>
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);

  test('configure creates the channel under its localised name', async () => {
    await createDeviceNotifier().configure(LABELS);

    expect(native.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
      name: 'Reminders',
      importance: 6,
    });
  });

  test('a held permission with notifications switched off is denied', async () => {
    setPermission({ status: 'denied', granted: true, canAskAgain: true });

    expect(await createDeviceNotifier().getPermission()).toBe('denied');
  });

  test('a blocked channel is denied', async () => {
    const channel = { importance: Notifications.AndroidImportance.NONE };
    native.getNotificationChannelAsync.mockResolvedValue(
      channel as Notifications.NotificationChannel,
    );

    expect(await createDeviceNotifier().getPermission()).toBe('denied');
  });

  test('Android 11 has no exact alarm link', () => {
    setApiLevel(30);

    expect(createDeviceNotifier().openAlarmPermissionPage).toBeUndefined();
  });

  test('Android 12 links to the exact alarm page', async () => {
    setApiLevel(31);
    jest.mocked(Linking.sendIntent).mockResolvedValue();

    await createDeviceNotifier().openAlarmPermissionPage?.();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
  });

  test('a phone without the exact alarm page opens the settings of the app', async () => {
    setApiLevel(31);
    jest.mocked(Linking.sendIntent).mockRejectedValue(new Error('Could not launch Intent.'));

    await createDeviceNotifier().openAlarmPermissionPage?.();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
} else {
  test('iOS holds 64 notifications and has no exact alarm link', () => {
    expect(createDeviceNotifier()).toMatchObject({
      maxPendingCount: 64,
      openAlarmPermissionPage: undefined,
    });
  });
}
