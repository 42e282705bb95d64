import { useLocalSearchParams } from 'expo-router';

import { GoalDetailScreen } from '@/screens/goal-detail/GoalDetailScreen';

export default function GoalRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <GoalDetailScreen goalId={id} />;
}
