import { useDeferredValue } from 'react';
import { FlatList } from 'react-native';

import { Page, PAGE_CONTENT_STYLE } from '@/components/Page';
import { TodoSection } from '@/components/todos/TodoSection';
import { CardSegment } from '@/components/Card';
import { useSelectedDate } from '@/components/use-selected-date';
import type { LocalDate } from '@/lib/domain/dates';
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
  const [date, selectDate] = useSelectedDate();
  // The header answers a day switch at once. The rows follow in a render that the next tap can
  // interrupt, so stepping through several days renders only the last one.
  const deferredDate = useDeferredValue(date);

  return (
    <Page kind="tab">
      <DayHeader date={date} onSelect={selectDate} />
      <DayContent date={deferredDate} onSelect={selectDate} />
    </Page>
  );
}

function DayContent({ date, onSelect }: { date: LocalDate; onSelect: (date: LocalDate) => void }) {
  const today = useAppSelector(selectToday);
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
    <>
      {items.length > 0 && <DaySummary date={date} />}
      <FlatList
        data={items}
        keyExtractor={(item) => `${item.kind}:${item.id}`}
        renderItem={renderItem}
        windowSize={2}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={PAGE_CONTENT_STYLE}
        ListHeaderComponent={date === today ? <DayNotices onSelect={onSelect} /> : null}
        ListEmptyComponent={<EmptyDay isToday={date === today} />}
        ListFooterComponent={
          <>
            {date === today && <PausedSection />}
            <TodoSection date={date} />
          </>
        }
      />
    </>
  );
}
