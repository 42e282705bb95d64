import { useTranslation } from 'react-i18next';

import { SwipeRow, type SwipeAction } from '@/components/SwipeRow';
import { shiftDate } from '@/lib/domain/dates';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { deleteTodo, moveTodoToTomorrow } from '@/store/todos';

import { TodoRow, type TodoRowProps } from './TodoRow';

/** A `TodoRow` whose swipe offers Tomorrow and Delete. */
export function SwipeableTodoRow({ actions, ...props }: TodoRowProps) {
  const { todo } = props;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const tomorrow = shiftDate(useAppSelector(selectToday), 1);

  const moveAction: SwipeAction = {
    icon: 'arrow-forward',
    label: t('common.tomorrow'),
    onPress: () => void dispatch(moveTodoToTomorrow(todo)),
  };
  const deleteAction: SwipeAction = {
    icon: 'trash-outline',
    label: t('common.delete'),
    isDestructive: true,
    onPress: () => void dispatch(deleteTodo(todo)),
  };
  const canMove = !todo.done && todo.date !== tomorrow;
  const swipeActions = canMove ? [moveAction, deleteAction] : [deleteAction];

  return (
    <SwipeRow actions={swipeActions}>
      <TodoRow {...props} actions={[...swipeActions, ...(actions ?? [])]} />
    </SwipeRow>
  );
}
