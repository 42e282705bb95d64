import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';

import { Button } from '@/components/Button';
import { CardSegment } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { PAGE_CONTENT_STYLE } from '@/components/Page';
import { SectionHeader } from '@/components/SectionHeader';
import { useServices } from '@/components/services-context';
import { SwipeableTodoRow } from '@/components/todos/SwipeableTodoRow';
import { formatDoneFraction } from '@/components/todos/todo-caption';
import { LONG_PRESS_DELAY_MS } from '@/components/todos/TodoRow';
import { WeekSelector } from '@/components/WeekSelector';
import { useFormatter } from '@/i18n/use-formatter';
import type { LocalDate } from '@/lib/domain/dates';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectToday, selectWeekStart } from '@/store/selectors';
import {
  moveOverdueTodosToToday,
  reorderTodo,
  selectDayTodos,
  selectOverdueTodos,
} from '@/store/todos';
import { GUTTER, SPACE } from '@/theme';

import { DraggableTodoRow } from './DraggableTodoRow';
import { listDayItems, listOverdueItems, type TodoListItem } from './list-items';
import { TodoDayCell } from './TodoDayCell';

/** The pan starts just after a row's long press, so that an earlier move scrolls or swipes. */
const PAN_DELAY_MS = LONG_PRESS_DELAY_MS + 20;
/** Rows are mounted for this many screen heights. */
const WINDOW_SIZE = 5;

type DateProps = { date: LocalDate; onDateChange: (date: LocalDate) => void };
type TodoListProps = DateProps & { bottomInset: number };

/** The week, the overdue todos and the todos of `date`, in one virtualised list. */
export function TodoList({ date, bottomInset, onDateChange }: TodoListProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const overdueTodos = useAppSelector(selectOverdueTodos);
  const dayTodos = useAppSelector((state) => selectDayTodos(state, date));
  const [showsOlder, setShowsOlder] = useState(false);
  const [panGesture] = useState(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS));
  const items = [...listOverdueItems(overdueTodos, showsOlder), ...listDayItems(dayTodos)];

  function handleReorder({ from, to }: ReorderableListReorderEvent) {
    const item = items[from];
    if (item?.kind === 'dayTodo') void dispatch(reorderTodo(item.todo.id, to - from));
  }

  function renderItem({ item }: { item: TodoListItem }) {
    switch (item.kind) {
      case 'overdueHeader':
        return <OverdueHeader />;
      case 'dayHeader':
        return <TodoDayHeader date={date} />;
      case 'overdueTodo':
        return (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <SwipeableTodoRow todo={item.todo} showsDate />
          </CardSegment>
        );
      case 'overdueToggle':
        return (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <ListRow
              icon={showsOlder ? 'chevron-up' : 'chevron-down'}
              tone="action"
              label={t(`todos.overdue.${showsOlder ? 'hide' : 'show'}`, { count: item.olderCount })}
              onPress={() => setShowsOlder(!showsOlder)}
            />
          </CardSegment>
        );
      case 'dayTodo':
        return (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <DraggableTodoRow
              todo={item.todo}
              index={item.reorderIndex}
              itemCount={item.reorderableCount}
            />
          </CardSegment>
        );
    }
  }

  return (
    <ReorderableList
      data={items}
      keyExtractor={(item) => item.key}
      renderItem={renderItem}
      windowSize={WINDOW_SIZE}
      panGesture={panGesture}
      onReorder={handleReorder}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[PAGE_CONTENT_STYLE, { paddingBottom: bottomInset + SPACE.lg }]}
      ListHeaderComponent={<WeekHeader date={date} onDateChange={onDateChange} />}
      ListFooterComponent={dayTodos.length === 0 ? <EmptyTodoDay /> : null}
    />
  );
}

function WeekHeader({ date, onDateChange }: DateProps) {
  const weekStart = useAppSelector(selectWeekStart);
  return (
    <View style={styles.week}>
      <WeekSelector
        selectedDate={date}
        weekStart={weekStart}
        onSelect={onDateChange}
        renderDay={(day) => (
          <TodoDayCell date={day} isSelected={day === date} showsWeekday onPress={onDateChange} />
        )}
      />
    </View>
  );
}

function OverdueHeader() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const moveButton = (
    <Button
      variant="text"
      label={t('todos.overdue.moveAll')}
      onPress={() => void dispatch(moveOverdueTodosToToday())}
      style={styles.headerButton}
    />
  );
  return <SectionHeader title={t('todos.overdue.title')} color="error" action={moveButton} />;
}

function TodoDayHeader({ date }: { date: LocalDate }) {
  const { formatRelativeDate } = useFormatter();
  const today = useAppSelector(selectToday);
  const doneCount = useAppSelector((state) => formatDoneFraction(selectDayTodos(state, date)));
  return <SectionHeader title={formatRelativeDate(date, today)} detail={doneCount} />;
}

function EmptyTodoDay() {
  const { t } = useTranslation();
  const { calendar } = useServices();
  return (
    <EmptyState
      icon="checkbox-outline"
      title={t('todos.empty.title')}
      message={t('todos.empty.message')}
    >
      {calendar.isSupported && (
        <Button
          variant="tonal"
          icon="calendar-outline"
          label={t('calendar.title')}
          onPress={() => router.navigate('/calendar-import')}
          style={styles.importButton}
        />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  week: { marginHorizontal: -GUTTER },
  headerButton: { flexShrink: 1, marginRight: -SPACE.xs },
  importButton: { flexShrink: 1 },
});
