import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { getInstant, getLocalDate, getLocalTime } from '@/lib/domain/time-zone';
import type { DateTimePicker, DateTimePickerProps } from '@/lib/services/date-time-picker';

// The picker exchanges instants. In UTC no daylight saving or travel can shift the chosen value.
const PICKER_TIME_ZONE = 'UTC';
const DATE_OF_TIME_VALUES = '2020-01-01';

function toPickerDate(date: string, time: string): Date {
  return new Date(getInstant(date, time, PICKER_TIME_ZONE));
}

function toNativeProps({
  mode,
  value,
  minDate,
  maxDate,
  onChange,
  onDismiss,
}: DateTimePickerProps) {
  const isDate = mode === 'date';
  const readValue = isDate ? getLocalDate : getLocalTime;
  return {
    mode,
    value: isDate ? toPickerDate(value, '12:00') : toPickerDate(DATE_OF_TIME_VALUES, value),
    minimumDate: isDate ? toPickerDate(minDate, '00:00') : undefined,
    maximumDate: isDate ? toPickerDate(maxDate, '23:59') : undefined,
    timeZoneName: PICKER_TIME_ZONE,
    onValueChange: (_event: unknown, date: Date) =>
      onChange(readValue(date.getTime(), PICKER_TIME_ZONE)),
    onDismiss,
  };
}

// The library's component opens the dialog again, and resets the selection, whenever a callback
// changes. The imperative call opens it once.
function AndroidPicker(props: DateTimePickerProps) {
  const { mode, uses24HourClock, weekStart } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toNativeProps(props),
      is24Hour: uses24HourClock,
      firstDayOfWeek: weekStart,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosPicker(props: DateTimePickerProps) {
  // NSLocale keywords ask UIDatePicker for the device's hour cycle and the Week start setting.
  const hourCycle = props.uses24HourClock ? 'h23' : 'h12';
  const firstWeekday = props.weekStart === 1 ? 'mon' : 'sun';
  return (
    <NativePicker
      {...toNativeProps(props)}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      locale={`${props.language}@hours=${hourCycle};fw=${firstWeekday}`}
      accentColor={props.accentColor}
      style={styles.picker}
    />
  );
}

export const deviceDateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Component: AndroidPicker }
    : { presentation: 'inline', Component: IosPicker };

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
