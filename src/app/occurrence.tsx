import { useLocalSearchParams } from 'expo-router';

import { OccurrenceScreen } from '@/screens/occurrence/OccurrenceScreen';

export default function OccurrenceRoute() {
  const { routineId = '', date = '' } = useLocalSearchParams<{
    routineId?: string;
    date?: string;
  }>();
  return <OccurrenceScreen key={`${routineId}:${date}`} routineId={routineId} date={date} />;
}
