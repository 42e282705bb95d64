import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import type { LocalDate } from '@/lib/domain/dates';
import { useAppSelector } from '@/store/hooks';
import { selectDayTodos, selectOverdueTodos } from '@/store/todos';

import { SwipeableTodoRow } from './SwipeableTodoRow';
import { formatDoneFraction } from './todo-caption';

/** The section is not virtualised, so a very full day is shown one page at a time. */
const PAGE_SIZE = 15;

/** The todos of `date`, for a scrolling page. */
export function TodoSection({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const todos = useAppSelector((state) => selectDayTodos(state, date));
  const overdueCount = useAppSelector((state) => selectOverdueTodos(state).length);
  const [expansion, setExpansion] = useState({ date, rowCount: PAGE_SIZE });
  const rowCount = expansion.date === date ? expansion.rowCount : PAGE_SIZE;
  const nextPageSize = Math.min(todos.length - rowCount, PAGE_SIZE);

  return (
    <View>
      <SectionHeader title={t('common.tabs.todos')} detail={formatDoneFraction(todos)} />
      <RowGroup>
        {todos.slice(0, rowCount).map((todo) => (
          <SwipeableTodoRow key={todo.id} todo={todo} />
        ))}
        {nextPageSize > 0 && (
          <ListRow
            icon="chevron-down"
            tone="action"
            label={t('todos.showMore', { count: nextPageSize })}
            onPress={() => setExpansion({ date, rowCount: rowCount + PAGE_SIZE })}
          />
        )}
        <ListRow
          icon="add"
          tone="action"
          label={t('todos.addTodo')}
          onPress={() => router.navigate({ pathname: '/todo-editor', params: { date } })}
        />
        {overdueCount > 0 && (
          <ListRow
            leading={<Icon name="alert-circle-outline" color="error" />}
            label={t('todos.overdue.link', { count: overdueCount })}
            onPress={() => router.navigate('/todos')}
          />
        )}
      </RowGroup>
    </View>
  );
}
