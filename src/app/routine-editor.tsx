import { useLocalSearchParams } from 'expo-router';

import { RoutineEditorScreen } from '@/screens/routine-editor/RoutineEditorScreen';

export default function RoutineEditorRoute() {
  const { id, goalId } = useLocalSearchParams<{ id?: string; goalId?: string }>();
  return <RoutineEditorScreen routineId={id} goalId={goalId} />;
}
