import type { Clock } from '@/lib/services/clock';
import type {
  NotificationPermission,
  NotificationRequest,
  NotificationResponse,
  Notifier,
  NotifierLabels,
} from '@/lib/services/notifier';

import { createEventQueue } from './event-queue';

const PLATFORM_LIMITS = {
  ios: { maxPendingCount: 64, systemLimit: 64 },
  android: { maxPendingCount: 450, systemLimit: 500 },
};

type MethodName =
  'configure' | 'getPermission' | 'requestPermission' | 'schedule' | 'cancel' | 'cancelAll';

/** What the phone and its user decide. Tests assign to it. */
type SystemState = {
  permission: NotificationPermission;
  /** The user's answer to the permission prompt. */
  promptAnswer: 'granted' | 'denied';
  /** These methods reject and change nothing. */
  failingMethods: MethodName[];
  labels?: NotifierLabels;
  exactAlarmSettingsOpenCount: number;
};

export type FakeNotifier = ReturnType<typeof createFakeNotifier>;

/** The notification centre of a phone. A notification fires when `clock` passes its `fireAt`. */
export function createFakeNotifier(clock: Clock, platform: keyof typeof PLATFORM_LIMITS = 'ios') {
  const { maxPendingCount, systemLimit } = PLATFORM_LIMITS[platform];
  const system: SystemState = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    failingMethods: [],
    exactAlarmSettingsOpenCount: 0,
  };
  const calls: { method: MethodName; id?: string }[] = [];
  const responses = createEventQueue<NotificationResponse>();
  const fired: NotificationRequest[] = [];
  let pending: NotificationRequest[] = [];

  function fireDueRequests() {
    const now = clock.getInstant();
    if (system.permission === 'granted')
      fired.push(...pending.filter(({ fireAt }) => fireAt <= now));
    pending = pending.filter(({ fireAt }) => fireAt > now);
  }

  function beginCall(method: MethodName, id?: string) {
    fireDueRequests();
    calls.push({ method, id });
    if (system.failingMethods.includes(method)) throw new Error(`Injected fault in "${method}".`);
  }

  function addRequest(request: NotificationRequest) {
    const otherRequests = pending.filter(({ id }) => id !== request.id);
    if (request.fireAt <= clock.getInstant()) {
      if (platform === 'ios') throw new Error(`fireAt ${request.fireAt} is not in the future.`);
      pending = otherRequests;
    } else if (platform === 'android' && otherRequests.length >= systemLimit) {
      throw new Error(`Maximum limit of concurrent alarms ${systemLimit} reached.`);
    } else {
      pending = [...otherRequests, request]
        .sort((first, second) => first.fireAt - second.fireAt)
        .slice(0, systemLimit);
    }
  }

  const notifier: Notifier = {
    maxPendingCount,
    async configure(labels) {
      beginCall('configure');
      system.labels = labels;
    },
    async getPermission() {
      beginCall('getPermission');
      return system.permission;
    },
    async requestPermission() {
      beginCall('requestPermission');
      if (system.permission === 'undetermined') system.permission = system.promptAnswer;
      return system.permission;
    },
    async schedule(request) {
      beginCall('schedule', request.id);
      if (system.permission !== 'granted') return undefined;
      addRequest(request);
      return request.id;
    },
    async cancel(osNotificationId) {
      beginCall('cancel', osNotificationId);
      pending = pending.filter(({ id }) => id !== osNotificationId);
    },
    async cancelAll() {
      beginCall('cancelAll');
      pending = [];
    },
    subscribeToResponses: responses.subscribe,
    openAlarmPermissionPage:
      platform === 'android'
        ? async () => void (system.exactAlarmSettingsOpenCount += 1)
        : undefined,
  };

  return {
    ...notifier,
    system,
    /** Every call, in order. */
    calls,
    /** Soonest first. */
    listPending() {
      fireDueRequests();
      return pending;
    },
    listFired() {
      fireDueRequests();
      return [...fired];
    },
    /** Presses a button of `request`, or with `open` its body. */
    respond(
      { id, fireAt, owner, actions }: NotificationRequest,
      action: NotificationResponse['action'],
    ) {
      if (action !== 'open' && !actions.includes(action)) {
        throw new Error(`The notification "${id}" has no action "${action}".`);
      }
      responses.emit({ id: `${id}/${fireAt}/${action}`, action, owner });
    },
  };
}
