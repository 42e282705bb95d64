import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { compareTimes } from '@/lib/domain/dates';
import type { Goal } from '@/lib/domain/goal-schema';
import type { History } from '@/lib/domain/history';
import { SPACE } from '@/theme';

import { RoutineSummaryRow } from './RoutineSummaryRow';

export function GoalRoutines({ goal, history }: { goal: Goal; history: History }) {
  const { t } = useTranslation();
  const routines = history.routines
    .filter((routine) => routine.deletedAt === undefined)
    .sort((first, second) => compareTimes(first.startTime, second.startTime));
  const addAction = {
    label: t('goals.addRoutine'),
    onPress: () => router.push({ pathname: '/routine-editor', params: { goalId: goal.id } }),
  };

  if (routines.length === 0) {
    return goal.archived ? null : (
      <EmptyState
        icon="repeat"
        title={t('goals.noRoutines.title')}
        message={t('goals.noRoutines.message')}
      >
        <Button icon="add" {...addAction} />
      </EmptyState>
    );
  }

  return (
    <View>
      <SectionHeader title={t('goals.routines')} />
      <RowGroup dividerInset={SPACE.lg}>
        {routines.map((routine) => (
          <RoutineSummaryRow key={routine.id} routine={routine} history={history} />
        ))}
        {!goal.archived && <ListRow icon="add" tone="action" {...addAction} />}
      </RowGroup>
    </View>
  );
}

/** The routines that were deleted with their records kept, which still count in the rates. */
export function DeletedRoutines({ history }: { history: History }) {
  const { t } = useTranslation();
  const routines = history.routines.filter((routine) => routine.deletedAt !== undefined);
  if (routines.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t('goals.deletedRoutines')} color="onSurfaceVariant" />
      <RowGroup dividerInset={SPACE.lg}>
        {routines.map((routine) => (
          <RoutineSummaryRow key={routine.id} routine={routine} history={history} />
        ))}
      </RowGroup>
    </View>
  );
}
