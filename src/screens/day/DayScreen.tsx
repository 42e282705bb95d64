import { FlatList } from 'react-native';

import { Page, PAGE_CONTENT_STYLE } from '@/components/Page';
import { TodoSection } from '@/components/todos/TodoSection';
import { CardSegment } from '@/components/Card';
import { useSelectedDate } from '@/components/use-selected-date';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';

import { areDayItemsEqual, selectDayItems, type DayItem } from './day-items';
import { DayHeader } from './DayHeader';
import { DayNotices } from './DayNotices';
import { DaySummary } from './DaySummary';
import { EmptyDay } from './EmptyDay';
import { GoalHeader } from './GoalHeader';
import { OccurrenceRow, ROW_TEXT_INSET } from './OccurrenceRow';
import { PausedSection } from './PausedSection';

export function DayScreen() {
  const today = useAppSelector(selectToday);
  const [date, selectDate] = useSelectedDate();
  // The items hold only ids, so a tap renders its own row and not this list.
  const items = useAppSelector((state) => selectDayItems(state, date), areDayItemsEqual);

  function renderItem({ item }: { item: DayItem }) {
    if (item.kind === 'goal') return <GoalHeader goalId={item.id} date={date} />;
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast} dividerInset={ROW_TEXT_INSET}>
        <OccurrenceRow routineId={item.id} date={date} />
      </CardSegment>
    );
  }

  return (
    <Page kind="tab">
      <DayHeader date={date} onSelect={selectDate} />
      {items.length > 0 && <DaySummary date={date} />}
      <FlatList
        data={items}
        keyExtractor={(item) => `${item.kind}:${item.id}`}
        renderItem={renderItem}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={PAGE_CONTENT_STYLE}
        ListHeaderComponent={date === today ? <DayNotices onSelect={selectDate} /> : null}
        ListEmptyComponent={<EmptyDay isToday={date === today} />}
        ListFooterComponent={
          <>
            {date === today && <PausedSection />}
            <TodoSection date={date} />
          </>
        }
      />
    </Page>
  );
}
