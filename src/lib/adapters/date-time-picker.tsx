import NativePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { getInstant, getLocalDate, getLocalTime } from '@/lib/domain/time-zone';
import type { DateTimePicker, DateTimePickerProps } from '@/lib/services/date-time-picker';

// The picker exchanges instants. In UTC no daylight saving or travel can shift the chosen value.
const PICKER_TIME_ZONE = 'UTC';
const DATE_OF_TIME_VALUES = '2020-01-01';

function toPickerDate(date: string, time: string): Date {
  return new Date(getInstant(date, time, PICKER_TIME_ZONE));
}

function NativeDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, minDate, maxDate, uses24HourClock, onChange, onDismiss } = props;
  const isDate = mode === 'date';
  const readValue = isDate ? getLocalDate : getLocalTime;
  const commonProps = {
    mode,
    value: isDate ? toPickerDate(value, '12:00') : toPickerDate(DATE_OF_TIME_VALUES, value),
    minimumDate: isDate ? toPickerDate(minDate, '00:00') : undefined,
    maximumDate: isDate ? toPickerDate(maxDate, '23:59') : undefined,
    timeZoneName: PICKER_TIME_ZONE,
    onValueChange: (_event: unknown, date: Date) =>
      onChange(readValue(date.getTime(), PICKER_TIME_ZONE)),
    onDismiss,
  };

  if (Platform.OS === 'android') {
    return (
      <NativePicker {...commonProps} is24Hour={uses24HourClock} firstDayOfWeek={props.weekStart} />
    );
  }
  // The Unicode keywords make UIDatePicker follow the hour cycle and the Week start setting.
  const keywords = `hours=${uses24HourClock ? 'h23' : 'h12'};fw=${props.weekStart ? 'mon' : 'sun'}`;
  return (
    <NativePicker
      {...commonProps}
      display={isDate ? 'inline' : 'spinner'}
      locale={`${props.language}@${keywords}`}
      accentColor={props.accentColor}
      style={{ alignSelf: 'center' }}
    />
  );
}

export const deviceDateTimePicker: DateTimePicker = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  Component: NativeDateTimePicker,
};
