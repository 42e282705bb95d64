import { useIsFocused, useLocalSearchParams, useNavigation } from 'expo-router';
import type { NavigationProp } from 'expo-router/react-navigation';

import { TodosScreen } from '@/screens/todos/TodosScreen';

type RouteParams = { add?: string };

export default function TodosRoute() {
  const { add } = useLocalSearchParams<RouteParams>();
  const navigation = useNavigation<NavigationProp<{ todos: RouteParams }, 'todos'>>();
  const isFocused = useIsFocused();
  return (
    <TodosScreen
      isAddRequested={add === '1' && isFocused}
      // Removing `add` lets the link work again. `router.setParams` misses this route at launch.
      onAddHandled={() => navigation.setParams({ add: undefined })}
    />
  );
}
