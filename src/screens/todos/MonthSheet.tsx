import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { MonthCalendar } from '@/components/MonthCalendar';
import { getMonthKey, type LocalDate } from '@/lib/domain/dates';
import { useAppSelector } from '@/store/hooks';
import { selectWeekStart } from '@/store/selectors';

import { TodoDayCell } from './TodoDayCell';

type TodoCalendarProps = { selectedDate: LocalDate; onSelect: (date: LocalDate) => void };
type MonthSheetProps = TodoCalendarProps & { isOpen: boolean; onClose: () => void };

export function MonthSheet({ isOpen, onClose, ...calendarProps }: MonthSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('todos.chooseDate')} isOpen={isOpen} onClose={onClose}>
      <TodoCalendar {...calendarProps} />
    </BottomSheet>
  );
}

function TodoCalendar({ selectedDate, onSelect }: TodoCalendarProps) {
  const weekStart = useAppSelector(selectWeekStart);
  const [month, setMonth] = useState(getMonthKey(selectedDate));
  return (
    <MonthCalendar
      month={month}
      weekStart={weekStart}
      onMonthChange={setMonth}
      renderDay={(date) => (
        <TodoDayCell date={date} isSelected={date === selectedDate} onPress={onSelect} />
      )}
    />
  );
}
