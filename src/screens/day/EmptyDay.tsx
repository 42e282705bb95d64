import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { GoalTemplates } from '@/components/GoalTemplates';
import { useAppSelector } from '@/store/hooks';
import { selectGoals, selectUndeletedRoutines } from '@/store/selectors';

export function EmptyDay({ isToday }: { isToday: boolean }) {
  const { t } = useTranslation();
  const hasGoals = useAppSelector((state) => selectGoals(state).length > 0);
  const hasRoutines = useAppSelector((state) => selectUndeletedRoutines(state).length > 0);

  return (
    <>
      <EmptyState
        icon="leaf"
        title={isToday ? t('today.emptyTitle') : t('today.emptyOtherTitle')}
        message={hasRoutines ? t('today.restMessage') : t('today.emptyMessage')}
      >
        <Button
          label={t('today.addGoal')}
          variant={hasGoals ? 'tonal' : 'filled'}
          onPress={() => router.push('/goal-editor')}
          style={styles.button}
        />
        <Button
          label={t('today.addRoutine')}
          variant={hasGoals ? 'filled' : 'tonal'}
          onPress={() => router.push('/routine-editor')}
          style={styles.button}
        />
      </EmptyState>
      {!hasGoals && <GoalTemplates />}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: 124 } });
