import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSegment } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { PAGE_CONTENT_STYLE } from '@/components/Page';
import { TodoRow } from '@/components/todos/TodoRow';
import type { Todo } from '@/lib/domain/todo-schema';
import { searchTodos } from '@/lib/domain/todo-search';
import { useAppSelector } from '@/store/hooks';
import { selectTodos } from '@/store/selectors';

/** A search stops at this many matches, and continues when the list is scrolled to its end. */
const PAGE_SIZE = 30;

export function SearchResults({ query }: { query: string }) {
  const { t } = useTranslation();
  const todos = useAppSelector(selectTodos);
  const list = useRef<FlashListRef<Todo>>(null);
  const [paging, setPaging] = useState({ query, maxCount: PAGE_SIZE });
  const maxCount = paging.query === query ? paging.maxCount : PAGE_SIZE;
  const matches = searchTodos(todos, query, maxCount);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  function loadNextPage() {
    if (matches.length === maxCount) setPaging({ query, maxCount: maxCount + PAGE_SIZE });
  }

  return (
    <FlashList
      ref={list}
      data={matches}
      // Every keystroke renders all mounted rows again, so few are kept beyond the screen.
      drawDistance={60}
      keyExtractor={(todo) => todo.id}
      // A row that is recycled between an open and a done todo would animate its tick.
      getItemType={(todo) => (todo.done ? 'done' : 'open')}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={PAGE_CONTENT_STYLE}
      onEndReached={loadNextPage}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
          <TodoRow todo={item} showsDate />
        </CardSegment>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={t('todos.search.emptyTitle')}
          message={t('todos.search.emptyMessage')}
        />
      }
    />
  );
}
