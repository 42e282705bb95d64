import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/Caption';
import { Checkbox } from '@/components/Checkbox';
import { Icon } from '@/components/Icon';
import { useServices } from '@/components/services-context';
import { Text } from '@/components/Text';
import { Touchable, type AccessibleAction } from '@/components/Touchable';
import { useTextTools } from '@/components/use-text-tools';
import type { Todo } from '@/lib/domain/todo-schema';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { setTodoDone } from '@/store/todos';
import { SPACE } from '@/theme';

import { listCaptionParts } from './todo-caption';

export const LONG_PRESS_DELAY_MS = 300;

export type TodoRowProps = {
  todo: Todo;
  showsDate?: boolean;
  actions?: AccessibleAction[];
  onLongPress?: () => void;
};

/** The checkbox completes the todo, and the rest of the row opens its editor. */
export function TodoRow({ todo, showsDate = false, actions, onLongPress }: TodoRowProps) {
  const tools = useTextTools();
  const { t } = tools;
  const { device } = useServices();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const { id, title, done } = todo;
  const captionParts = listCaptionParts(todo, { today, showsDate }, tools);
  const showsBell = todo.reminderEnabled && !done;
  const labelParts = [
    t('todos.editRow', { title }),
    ...captionParts.map((part) => part.text),
    showsBell && t('todos.hasReminder'),
  ];

  function handleDoneChange(isDone: boolean) {
    if (isDone) device.playHaptic('light');
    void dispatch(setTodoDone(todo, isDone));
  }

  return (
    <View style={styles.row}>
      <Checkbox label={title} isChecked={done} onChange={handleDoneChange} />
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        actions={actions}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onLongPress={onLongPress}
        onPress={() => router.navigate({ pathname: '/todo-editor', params: { id } })}
        style={styles.content}
      >
        <View style={styles.texts}>
          <Text
            variant={done ? 'body' : 'bodyStrong'}
            color={done ? 'onSurfaceVariant' : 'onSurface'}
            numberOfLines={3}
            style={done && styles.struck}
          >
            {title}
          </Text>
          <Caption parts={captionParts} numberOfLines={2} />
        </View>
        {showsBell && <Icon name="notifications-outline" size="small" color="onSurfaceVariant" />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 56,
    paddingRight: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  texts: { flex: 1, gap: 1 },
  struck: { textDecorationLine: 'line-through' },
});
