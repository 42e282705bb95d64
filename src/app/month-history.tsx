import { useLocalSearchParams } from 'expo-router';

import { getFirstDateOfMonth } from '@/lib/domain/dates';
import { dateSchema } from '@/lib/domain/field-schemas';
import { MonthHistoryScreen } from '@/screens/month-history/MonthHistoryScreen';

type Params = { goalId?: string; routineId?: string; month?: string };

export default function MonthHistoryRoute() {
  const { goalId, routineId, month = '' } = useLocalSearchParams<Params>();
  const isValidMonth = dateSchema.safeParse(getFirstDateOfMonth(month)).success;
  return (
    <MonthHistoryScreen
      goalId={goalId}
      routineId={routineId}
      initialMonth={isValidMonth ? month : undefined}
    />
  );
}
