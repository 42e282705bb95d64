import { useTranslation } from 'react-i18next';

import { DayCell } from '@/components/DayCell';
import { clampDate, type LocalDate } from '@/lib/domain/dates';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { selectDayTodos } from '@/store/todos';

type TodoDayCellProps = {
  date: LocalDate;
  isSelected: boolean;
  showsWeekday?: boolean;
  onPress: (date: LocalDate) => void;
};

/** A day with a dot when it has open todos. */
export function TodoDayCell(props: TodoDayCellProps) {
  const { date } = props;
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const openCount = useAppSelector(
    (state) => selectDayTodos(state, date).filter((todo) => !todo.done).length,
  );

  return (
    <DayCell
      {...props}
      isToday={date === today}
      isDisabled={date !== clampDate(date)}
      hasDot={openCount > 0}
      status={openCount > 0 ? t('todos.openCount', { count: openCount }) : undefined}
    />
  );
}
