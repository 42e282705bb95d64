import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import { createDeviceLauncherShortcuts } from './launcher-shortcuts';

jest.mock('expo-quick-actions', () => ({
  initial: { id: 'stats', title: 'Stats', subtitle: null, icon: null, params: null },
  setItems: jest.fn(async () => undefined),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
}));

test('a shortcut gets the icon of its platform', async () => {
  await createDeviceLauncherShortcuts().setShortcuts([{ id: 'addTodo', title: 'Add todo' }]);

  const icon = Platform.OS === 'ios' ? 'symbol:plus' : 'shortcut_add_todo';
  expect(QuickActions.setItems).toHaveBeenCalledWith([{ id: 'addTodo', title: 'Add todo', icon }]);
});

test('the shortcut that launched the app is delivered once', () => {
  const shortcuts = createDeviceLauncherShortcuts();
  const listener = jest.fn();

  shortcuts.subscribeToSelections(listener)();
  shortcuts.subscribeToSelections(listener);

  expect(listener.mock.calls).toEqual([['stats']]);
});

test('a shortcut that is selected while the app runs is delivered', () => {
  const listener = jest.fn();
  createDeviceLauncherShortcuts().subscribeToSelections(listener);

  jest.mocked(QuickActions.addListener).mock.lastCall![0]({ id: 'today', title: 'Today' });

  expect(listener).toHaveBeenLastCalledWith('today');
});
