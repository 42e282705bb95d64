import { Fragment, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import {
  DAYS_PER_WEEK,
  listWeekDates,
  shiftDate,
  type LocalDate,
  type WeekStart,
} from '@/lib/domain/dates';
import { GUTTER, MIN_TARGET_SIZE } from '@/theme';

const SWIPE_DISTANCE = 24;

type WeekSelectorProps = {
  selectedDate: LocalDate;
  weekStart: WeekStart;
  /** Called with the same weekday of the previous or the next week, on a swipe. */
  onSelect: (date: LocalDate) => void;
  /** Renders one day, usually as a `DayCell` with `showsWeekday`. */
  renderDay: (date: LocalDate) => ReactNode;
};

/** The week of `selectedDate`. It spans the screen and brings its own gutter. */
export function WeekSelector({ selectedDate, weekStart, onSelect, renderDay }: WeekSelectorProps) {
  const { width } = useWindowDimensions();
  // On a narrow screen the gutter gives way, so that each day stays a full target.
  const paddingHorizontal = Math.min(GUTTER, (width - DAYS_PER_WEEK * MIN_TARGET_SIZE) / 2);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) =>
      onSelect(shiftDate(selectedDate, -Math.sign(translationX) * DAYS_PER_WEEK)),
    );

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={[styles.week, { paddingHorizontal }]}>
        {listWeekDates(selectedDate, weekStart).map((date) => (
          <Fragment key={date}>{renderDay(date)}</Fragment>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', justifyContent: 'space-between' },
});
