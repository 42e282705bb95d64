import { useTranslation } from 'react-i18next';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { listReorderActions } from '@/components/reorder-actions';
import { useServices } from '@/components/services-context';
import { SwipeableTodoRow } from '@/components/todos/SwipeableTodoRow';
import { isTodoReorderable } from '@/lib/domain/todo-lists';
import type { Todo } from '@/lib/domain/todo-schema';
import { useAppDispatch } from '@/store/hooks';
import { reorderTodo } from '@/store/todos';

type DraggableTodoRowProps = {
  todo: Todo;
  /** The index of `todo` among the `itemCount` reorderable todos of its date. */
  index: number;
  itemCount: number;
};

/** A long press starts a drag, unless the todo has a fixed position. */
export function DraggableTodoRow({ todo, index, itemCount }: DraggableTodoRowProps) {
  const { t } = useTranslation();
  const { device } = useServices();
  const dispatch = useAppDispatch();
  const startDrag = useReorderableDrag();
  const canDrag = isTodoReorderable(todo) && itemCount > 1;
  const actions = listReorderActions(
    { index, itemCount },
    ({ from, to }) => void dispatch(reorderTodo(todo.id, to - from)),
    t,
  );

  function handleLongPress() {
    device.playHaptic('light');
    startDrag();
  }

  return (
    <SwipeableTodoRow
      todo={todo}
      actions={canDrag ? actions : undefined}
      onLongPress={canDrag ? handleLongPress : undefined}
    />
  );
}
