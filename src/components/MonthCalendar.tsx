import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/i18n/use-formatter';
import {
  DAYS_PER_WEEK,
  getFirstDateOfMonth,
  getFirstDateOfWeek,
  getLastDateOfMonth,
  getMonthKey,
  listDates,
  listWeekdays,
  MAX_DATE,
  MIN_DATE,
  shiftMonth,
  type LocalDate,
  type MonthKey,
  type WeekStart,
} from '@/lib/domain/dates';
import { SPACE } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

type MonthCalendarProps = {
  month: MonthKey;
  weekStart: WeekStart;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onMonthChange: (month: MonthKey) => void;
  /** Renders one day of `month`, usually as a `DayCell`. */
  renderDay: (date: LocalDate) => ReactNode;
};

export function MonthCalendar(props: MonthCalendarProps) {
  const { month, weekStart, minDate = MIN_DATE, maxDate = MAX_DATE, onMonthChange } = props;
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatter();
  const firstDate = getFirstDateOfMonth(month);
  const dates = listDates(getFirstDateOfWeek(firstDate, weekStart), getLastDateOfMonth(month));

  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label={t('common.previousMonth')}
          isDisabled={month <= getMonthKey(minDate)}
          onPress={() => onMonthChange(shiftMonth(month, -1))}
        />
        <Text role="heading" variant="bodyStrong" scale="heading">
          {formatDate(firstDate, 'monthAndYear')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('common.nextMonth')}
          isDisabled={month >= getMonthKey(maxDate)}
          onPress={() => onMonthChange(shiftMonth(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {listWeekdays(weekStart).map((weekday) => (
          <Text
            key={weekday}
            variant="label"
            color="onSurfaceVariant"
            scale="fixed"
            align="center"
            style={styles.weekday}
          >
            {formatWeekday(weekday, 'short')}
          </Text>
        ))}
      </View>
      <View style={styles.grid}>
        {dates.map((date) => (
          <View key={date} style={styles.cell}>
            {date >= firstDate && props.renderDay(date)}
          </View>
        ))}
      </View>
    </View>
  );
}

const CELL_HEIGHT = 48;
const MAX_WEEK_COUNT = 6;

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  weekdays: { flexDirection: 'row', marginHorizontal: -SPACE.md, paddingVertical: SPACE.sm },
  weekday: { flex: 1 },
  // The negative margin keeps a cell 44 dp wide at 320 dp. The fixed height keeps the month
  // buttons in place when the number of weeks changes.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    height: CELL_HEIGHT * MAX_WEEK_COUNT,
    marginHorizontal: -SPACE.md,
  },
  cell: { width: `${Math.floor(10_000 / DAYS_PER_WEEK) / 100}%`, height: CELL_HEIGHT },
});
