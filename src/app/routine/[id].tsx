import { useLocalSearchParams } from 'expo-router';

import { RoutineDetailScreen } from '@/screens/routine-detail/RoutineDetailScreen';

export default function RoutineRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RoutineDetailScreen routineId={id} />;
}
