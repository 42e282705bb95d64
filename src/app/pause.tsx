import { useLocalSearchParams } from 'expo-router';

import { PauseScreen } from '@/screens/pause/PauseScreen';

export default function PauseRoute() {
  const { routineId } = useLocalSearchParams<{ routineId?: string }>();
  return <PauseScreen routineId={routineId} />;
}
