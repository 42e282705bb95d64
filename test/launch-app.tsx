import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { ServicesContext } from '@/components/services-context';
import type { FakeServices } from '@dev/fakes';
import { FakeDateTimePicker } from '@dev/fakes/FakeDateTimePicker';

import { prepareDevice, type LaunchOptions } from './launch-store';

export { TODAY } from './launch-store';

type TextMatch = string | RegExp;

const appStateListeners = new Set<(state: AppStateStatus) => void>();

/** Renders the real routes on fakes, and resolves once the first screen is shown. */
export async function launchApp(options: LaunchOptions & { path?: string } = {}) {
  const services = await prepareDevice(options);
  services.dateTimePicker.Component = FakeDateTimePicker;
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });

  // The app keeps one store for each services object, so a copy stands for a new process.
  const processServices = { ...services };
  function Wrapper({ children }: { children: ReactNode }) {
    return <ServicesContext value={processServices}>{children}</ServicesContext>;
  }
  renderRouter('./src/app', { initialUrl: options.path ?? '/', wrapper: Wrapper });
  await advanceTime(0);
  return services;
}

/** Kills the app and starts it again on the same device. */
export async function relaunchApp(services: FakeServices, now = new Date().toISOString()) {
  screen.unmount();
  await launchApp({ services, now });
}

/** Runs the timers and promises that are due within `durationMs`. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Sends the app to the background, where no timer runs, and brings it back at `now`. */
export async function returnToAppAt(now: string) {
  act(() => appStateListeners.forEach((listener) => listener('background')));
  jest.setSystemTime(new Date(now));
  act(() => appStateListeners.forEach((listener) => listener('active')));
  await advanceTime(0);
}

/** Presses the control with the accessibility label `label`. */
export async function press(label: TextMatch) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(0);
}

export async function typeText(label: TextMatch, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Runs the screen reader's equivalent of a swipe, a long press or a drag. */
export async function runAccessibilityAction(label: TextMatch, actionName: string) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}

export async function pressAlertButton(services: FakeServices, label: string) {
  const alert = services.alerts.openAlert.get();
  const action = alert?.actions.find((candidate) => candidate.label === label);
  if (!alert || (!action && label !== alert.cancelLabel)) {
    throw new Error(`No open alert has a button with the label "${label}".`);
  }
  await act(async () => alert.respond(action?.id));
  await advanceTime(0);
}
