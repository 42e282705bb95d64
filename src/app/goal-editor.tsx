import { useLocalSearchParams } from 'expo-router';

import { GoalEditorScreen } from '@/screens/goal-editor/GoalEditorScreen';

export default function GoalEditorRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <GoalEditorScreen goalId={id} />;
}
