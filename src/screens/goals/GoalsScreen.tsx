import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  reorderItems,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FAB_SIZE, FloatingActionButton } from '@/components/FloatingActionButton';
import { GoalTemplates } from '@/components/GoalTemplates';
import { Page, PAGE_CONTENT_STYLE, PageScrollView } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { listReorderActions } from '@/components/reorder-actions';
import { useFocusedSelector } from '@/components/use-focused-selector';
import { reorderGoals } from '@/store/goals';
import { useAppDispatch } from '@/store/hooks';
import { selectGoals, selectUndeletedRoutines } from '@/store/selectors';
import { selectHistory } from '@/store/streak-selectors';
import { GUTTER, SPACE } from '@/theme';

import { ArchivedGoals } from './ArchivedGoals';
import { DRAG_DELAY_MS, GoalCard } from './GoalCard';

const FAB_CLEARANCE = FAB_SIZE + GUTTER;

function openGoalEditor() {
  router.push('/goal-editor');
}

export function GoalsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goals = useFocusedSelector(selectGoals);
  const routines = useFocusedSelector(selectUndeletedRoutines);
  const history = useFocusedSelector(selectHistory);
  // The pan starts just after the card's long press, so that a plain swipe scrolls the list.
  const [panGesture] = useState(() => Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS + 20));

  if (goals.length === 0) return <FirstGoalPage />;

  const activeGoals = goals.filter((goal) => !goal.archived);
  const activeGoalIds = activeGoals.map((goal) => goal.id);
  const countRoutines = (goalIds: string[]) =>
    routines.filter((routine) => goalIds.includes(routine.goalId)).length;
  const subtitle = [
    t('goals.goalCount', { count: activeGoals.length }),
    t('goals.routineCount', { count: countRoutines(activeGoalIds) }),
  ].join(' · ');

  function moveGoal({ from, to }: ReorderableListReorderEvent) {
    void dispatch(reorderGoals(reorderItems(activeGoalIds, from, to)));
  }

  return (
    <Page kind="tab" toastOffset={FAB_CLEARANCE}>
      <PageHeader
        title={t('common.tabs.goals')}
        subtitle={activeGoals.length > 0 ? subtitle : undefined}
      />
      <ReorderableList
        data={activeGoals}
        keyExtractor={(goal) => goal.id}
        panGesture={panGesture}
        onReorder={moveGoal}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <GoalCard
            goal={item}
            history={history}
            routineCount={countRoutines([item.id])}
            actions={listReorderActions({ index, itemCount: activeGoals.length }, moveGoal, t)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="archive"
            title={t('goals.allArchived.title')}
            message={t('goals.allArchived.message')}
          />
        }
        ListFooterComponent={<ArchivedGoals goals={goals.filter((goal) => goal.archived)} />}
      />
      <FloatingActionButton label={t('goals.add')} onPress={openGoalEditor} style={styles.fab} />
    </Page>
  );
}

function FirstGoalPage() {
  const { t } = useTranslation();
  return (
    <Page kind="tab">
      <PageHeader title={t('common.tabs.goals')} />
      <PageScrollView>
        <EmptyState icon="flag" title={t('goals.empty.title')} message={t('goals.empty.message')}>
          <Button icon="add" label={t('goals.add')} onPress={openGoalEditor} />
        </EmptyState>
        <GoalTemplates />
      </PageScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { ...PAGE_CONTENT_STYLE, paddingTop: SPACE.xs, paddingBottom: FAB_CLEARANCE + SPACE.lg },
  fab: { position: 'absolute', right: GUTTER, bottom: GUTTER },
});
