import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTextTools } from '@/components/use-text-tools';
import { describeTotals } from '@/i18n/describe-totals';
import {
  getEarlierDate,
  listWeekDates,
  listWeekdays,
  shiftDate,
  type MonthKey,
  type WeekStart,
} from '@/lib/domain/dates';
import { getDayMark } from '@/lib/domain/day-marks';
import { listHeatmapMonths, type HeatmapMonth } from '@/lib/domain/heatmap';
import { findFirstDueDate, type History } from '@/lib/domain/history';
import { getMonthPeriod } from '@/lib/domain/periods';
import { getRangeTotals } from '@/lib/domain/statistics';
import { SPACE } from '@/theme';

import { DayMarkShape } from './DayMarkShape';

const CELL_SIZE = 15;
const CELL_GAP = 3;
const NOMINAL_COLUMN_WIDTH = CELL_SIZE + CELL_GAP;
const LABEL_HEIGHT = 24;
/** 26 weeks fill the widest phone, so a short history still draws a whole grid. */
const MIN_DAY_COUNT = 182;
const VISIBLE_MONTH_COUNT = 6;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 95 };
/** Every third month of an earlier year names the year, so that one is always in view. */
const MONTHS_WITH_YEAR = ['01', '04', '07', '10'];

type HeatmapProps = {
  history: History;
  /** The goal's stored colour. */
  color: string;
  weekStart: WeekStart;
  onMonthPress: (month: MonthKey) => void;
};

/** Returns the width nearest to `NOMINAL_COLUMN_WIDTH` at which whole columns fill `listWidth`. */
function fitColumnWidth(listWidth: number): number {
  const columnCount = Math.round(listWidth / NOMINAL_COLUMN_WIDTH);
  // The extra dp keeps pixel rounding from showing the edge of one more column.
  return columnCount > 0 ? (listWidth + 1) / columnCount : NOMINAL_COLUMN_WIDTH;
}

/** One column for each week. It starts at today and scrolls back through all of `history`. */
export function Heatmap(props: HeatmapProps) {
  const { history, weekStart } = props;
  const { formatter } = useTextTools();
  const [columnWidth, setColumnWidth] = useState(NOMINAL_COLUMN_WIDTH);
  // The month before this one is cut by the left edge, which would also cut its name.
  const [firstVisibleMonth, setFirstVisibleMonth] = useState<MonthKey>('');
  const { today } = history;
  const firstDueDate = findFirstDueDate(history) ?? today;
  const firstDate = getEarlierDate(firstDueDate, shiftDate(today, -MIN_DAY_COUNT));

  return (
    <View style={styles.heatmap}>
      <View aria-hidden style={styles.weekdays}>
        {listWeekdays(weekStart).map((weekday) => (
          <View key={weekday} style={styles.weekday}>
            <Text variant="label" color="onSurfaceVariant" scale="fixed">
              {formatter.formatWeekday(weekday, 'narrow')}
            </Text>
          </View>
        ))}
      </View>
      <FlatList
        horizontal
        inverted
        showsHorizontalScrollIndicator={false}
        initialNumToRender={VISIBLE_MONTH_COUNT}
        windowSize={5}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) =>
          setFirstVisibleMonth(viewableItems.at(-1)?.item.month ?? '')
        }
        snapToInterval={columnWidth}
        onLayout={({ nativeEvent }) => setColumnWidth(fitColumnWidth(nativeEvent.layout.width))}
        data={listHeatmapMonths(firstDate, today, weekStart)}
        keyExtractor={({ month }) => month}
        renderItem={({ item }) => (
          <MonthColumns
            {...props}
            {...item}
            columnWidth={columnWidth}
            isFullyVisible={item.month >= firstVisibleMonth}
          />
        )}
      />
    </View>
  );
}

type MonthColumnsProps = HeatmapProps &
  HeatmapMonth & { columnWidth: number; isFullyVisible: boolean };

function MonthColumns(props: MonthColumnsProps) {
  const { history, color, weekStart, month, weekStartDates } = props;
  const tools = useTextTools();
  const { formatDate } = tools.formatter;
  const period = getMonthPeriod(month);
  const totalsText = describeTotals(getRangeTotals(history, period), tools);
  const isCurrentYear = month.slice(0, 4) === history.today.slice(0, 4);
  const showsYear = !isCurrentYear && MONTHS_WITH_YEAR.includes(month.slice(5));

  return (
    <Touchable
      label={`${formatDate(period.startDate, 'monthAndYear')}, ${totalsText}`}
      onPress={() => props.onMonthPress(month)}
    >
      <View style={styles.labelRow}>
        {props.isFullyVisible && (
          <Text variant="label" color="onSurfaceVariant" scale="fixed" style={styles.label}>
            {showsYear
              ? tools.t('stats.monthWithYear', {
                  month: formatDate(period.startDate, 'month'),
                  year: formatDate(period.startDate, 'year'),
                })
              : formatDate(period.startDate, 'month')}
          </Text>
        )}
      </View>
      <View style={styles.weeks}>
        {weekStartDates.map((weekStartDate) => (
          <View key={weekStartDate} style={[styles.week, { width: props.columnWidth }]}>
            {listWeekDates(weekStartDate, weekStart).map((date) => (
              <DayMarkShape
                key={date}
                mark={getDayMark(history, date)}
                color={color}
                style={styles.cell}
              />
            ))}
          </View>
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heatmap: { flexDirection: 'row', gap: SPACE.xs },
  weekdays: { gap: CELL_GAP, paddingTop: LABEL_HEIGHT },
  weekday: { height: CELL_SIZE, alignItems: 'center', justifyContent: 'center' },
  labelRow: { height: LABEL_HEIGHT, overflow: 'hidden' },
  label: { position: 'absolute', left: CELL_GAP, width: 88 },
  weeks: { flexDirection: 'row' },
  week: { gap: CELL_GAP, paddingLeft: CELL_GAP },
  cell: { height: CELL_SIZE, borderRadius: 4 },
});
