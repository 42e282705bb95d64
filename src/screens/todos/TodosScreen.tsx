import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Page } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { useSelectedDate } from '@/components/use-selected-date';
import { useTextTools } from '@/components/use-text-tools';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';

import { MonthSheet } from './MonthSheet';
import { QuickEntry } from './QuickEntry';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { TodoList } from './TodoList';

type TodosScreenProps = {
  /** While true, the screen leaves search and focuses quick entry, then calls `onAddHandled`. */
  isAddRequested: boolean;
  onAddHandled: () => void;
};

export function TodosScreen({ isAddRequested, onAddHandled }: TodosScreenProps) {
  const { t, formatter } = useTextTools();
  const today = useAppSelector(selectToday);
  const [date, setDate] = useSelectedDate();
  const [isMonthOpen, setIsMonthOpen] = useState(false);
  const [quickEntryHeight, setQuickEntryHeight] = useState(0);
  const [query, setQuery] = useState('');
  if (isAddRequested && query !== '') setQuery('');

  // The results render at a lower priority, so that they never delay the next keystroke.
  const searchText = useDeferredValue(query.trim());
  const isSearching = searchText !== '';

  // The whole page shrinks for the keyboard, which lifts quick entry and the toast together.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Page kind="tab" toastOffset={isSearching ? 0 : quickEntryHeight}>
        <PageHeader
          title={t('common.tabs.todos')}
          subtitle={formatter.formatNearDate(date, 'full', today)}
        >
          {date !== today && (
            <Button
              variant="tonal"
              shape="pill"
              label={t('common.today')}
              onPress={() => setDate(today)}
            />
          )}
          <IconButton
            icon="calendar-outline"
            label={t('todos.chooseDate')}
            onPress={() => setIsMonthOpen(true)}
          />
        </PageHeader>
        <SearchField query={query} onChange={setQuery} />
        {isSearching ? (
          <SearchResults query={searchText} />
        ) : (
          <TodoList date={date} bottomInset={quickEntryHeight} onDateChange={setDate} />
        )}
        <QuickEntry
          date={date}
          isHidden={isSearching}
          isFocusRequested={isAddRequested && !isSearching}
          onFocusHandled={onAddHandled}
          onDateChange={setDate}
          onHeightChange={setQuickEntryHeight}
        />
        <MonthSheet
          isOpen={isMonthOpen}
          selectedDate={date}
          onClose={() => setIsMonthOpen(false)}
          onSelect={(selectedDate) => {
            setIsMonthOpen(false);
            setQuery('');
            setDate(selectedDate);
          }}
        />
      </Page>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
