import { router, useIsFocused, useLocalSearchParams } from 'expo-router';

import { TodosScreen } from '@/screens/todos/TodosScreen';

/** Removing `add` lets the same link work a second time. */
function removeAddParameter() {
  router.setParams({ add: undefined });
}

export default function TodosRoute() {
  const { add } = useLocalSearchParams<{ add?: string }>();
  const isFocused = useIsFocused();
  return (
    <TodosScreen isAddRequested={add === '1' && isFocused} onAddHandled={removeAddParameter} />
  );
}
