import type { AlertRequest, Alerts } from '@/lib/services/alerts';

import { createObservable } from './observable';

type OpenAlert = AlertRequest & { respond: (actionId: string | undefined) => void };

export type FakeAlerts = ReturnType<typeof createFakeAlerts>;

export function createFakeAlerts() {
  const openAlert = createObservable<OpenAlert | undefined>(undefined);

  const alerts: Alerts = {
    showAlert: (request) =>
      new Promise((resolve) => {
        function respond(actionId: string | undefined) {
          openAlert.set(undefined);
          resolve([...request.actions].find((action) => action.id === actionId)?.id);
        }
        openAlert.set({ ...request, respond });
      }),
  };
  return { ...alerts, openAlert };
}
