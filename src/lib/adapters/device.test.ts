import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { createElement } from 'react';
import { Alert, Platform } from 'react-native';

import type { DateTimePickerProps } from '@/lib/services/date-time-picker';

import { deviceAlerts } from './alerts';
import { deviceDateTimePicker } from './date-time-picker';
import { deviceAdapter } from './device';

jest.mock('expo-localization', () => ({
  Weekday: { SUNDAY: 1, MONDAY: 2 },
  getCalendars: jest.fn(),
  getLocales: () => [{ languageCode: null }, { languageCode: 'ko' }],
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

test.each([
  [1, 0],
  [2, 1],
])('the system’s firstWeekday %i is the week start %i', (firstWeekday, weekStart) => {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ firstWeekday, uses24hourClock: null, timeZone: null, calendar: null }]);

  expect(deviceAdapter.getLocale()).toEqual({
    languageCodes: ['ko'],
    uses24HourClock: false,
    weekStart,
  });
});

describe('an alert', () => {
  function showAlert() {
    const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);
    const choice = deviceAlerts.showAlert({
      title: 'Delete?',
      cancelLabel: 'Cancel',
      actions: [{ id: 'delete', label: 'Delete' }],
    });
    const [, , buttons, options] = alert.mock.lastCall!;
    return { choice, buttons, options };
  }

  test('resolves to the id of the pressed action', async () => {
    const { choice, buttons } = showAlert();

    buttons?.find((button) => button.text === 'Delete')?.onPress?.();

    expect(await choice).toBe('delete');
  });

  test('resolves to undefined when a tap outside dismisses it', async () => {
    const { choice, options } = showAlert();

    options?.onDismiss?.();

    expect(await choice).toBeUndefined();
  });
});

test.each<[DateTimePickerProps['mode'], string, string]>([
  ['date', '2026-03-08', '2026-03-09'],
  ['time', '02:30', '02:30'],
])('the %s picker turns %s, moved by 24 hours, into %s', (mode, value, expectedValue) => {
  const onChange = jest.fn();
  const limits = { minDate: '2000-01-01', maxDate: '2100-12-31' };
  const display = {
    language: 'en',
    uses24HourClock: true,
    weekStart: 1,
    accentColor: '#000',
  } as const;
  render(
    createElement(deviceDateTimePicker.Component, {
      mode,
      value,
      onChange,
      onDismiss: jest.fn(),
      ...limits,
      ...display,
    }),
  );
  const nativeCall = Platform.OS === 'android' ? DateTimePickerAndroid.open : NativePicker;
  const [nativeProps] = (nativeCall as jest.Mock).mock.lastCall;

  nativeProps.onValueChange({}, new Date(nativeProps.value.getTime() + 86_400_000));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
