import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { DayCell } from '@/components/DayCell';
import { MonthCalendar } from '@/components/MonthCalendar';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { getMonthKey } from '@/lib/domain/dates';
import type { DateTimePickerProps } from '@/lib/services/date-time-picker';

/** Stands in for the native picker in tests and in the browser preview. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  return props.mode === 'date' ? <DatePicker {...props} /> : <TimePicker {...props} />;
}

function DatePicker({ value, minDate, maxDate, weekStart, onChange }: DateTimePickerProps) {
  const [month, setMonth] = useState(getMonthKey(value));
  return (
    <MonthCalendar
      month={month}
      weekStart={weekStart}
      minDate={minDate}
      maxDate={maxDate}
      onMonthChange={setMonth}
      renderDay={(date) => (
        <DayCell
          date={date}
          isSelected={date === value}
          isDisabled={date < minDate || date > maxDate}
          onPress={onChange}
        />
      )}
    />
  );
}

function formatPart(part: number, max: number): string {
  return String(Math.min(part || 0, max)).padStart(2, '0');
}

function TimePicker({ value, onChange }: DateTimePickerProps) {
  const [hour = 0, minute = 0] = value.split(':').map(Number);
  const setTime = (nextHour: number, nextMinute: number) =>
    onChange(`${formatPart(nextHour, 23)}:${formatPart(nextMinute, 59)}`);

  return (
    <Card>
      <View style={styles.row}>
        <Stepper
          label="Hour"
          value={hour}
          range={{ min: 0, max: 23 }}
          onChange={(next) => setTime(next, minute)}
        />
        <Text variant="figure">:</Text>
        <Stepper
          label="Minute"
          value={minute}
          step={5}
          range={{ min: 0, max: 59 }}
          onChange={(next) => setTime(hour, next)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly', height: 96 },
});
