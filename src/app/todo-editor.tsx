import { useLocalSearchParams } from 'expo-router';

import { TodoEditorScreen } from '@/screens/todo-editor/TodoEditorScreen';

export default function TodoEditorRoute() {
  const { id, date } = useLocalSearchParams<{ id?: string; date?: string }>();
  return <TodoEditorScreen key={id} todoId={id} date={date} />;
}
