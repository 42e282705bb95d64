import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ChecklistField } from '@/components/form/ChecklistField';
import { EditorPage } from '@/components/form/EditorPage';
import { NoteField } from '@/components/form/NoteField';
import { TitleField } from '@/components/form/TitleField';
import { useEditorForm } from '@/components/form/use-editor-form';
import { ListRow } from '@/components/ListRow';
import { NotFoundPage } from '@/components/NotFoundPage';
import { useServices } from '@/components/services-context';
import { findById } from '@/lib/domain/app-data';
import { discardsProgress } from '@/lib/domain/routine-changes';
import type { Routine } from '@/lib/domain/routine-schema';
import { createGoalDraft } from '@/store/goals';
import { useAppDispatch, useAppSelector, useAppStore } from '@/store/hooks';
import { deleteRoutine, saveRoutine } from '@/store/routines';
import {
  selectGoals,
  selectToday,
  selectUndeletedRoutines,
  selectWeekStart,
} from '@/store/selectors';

import { GoalField } from './GoalField';
import { ReminderSection } from './ReminderSection';
import { RepeatSection } from './RepeatSection';
import {
  createInitialValues,
  NEW_GOAL_ID,
  routineFormSchema,
  toRoutineDraft,
  type RoutineFormDraft,
} from './routine-form';
import { TrackingSection } from './TrackingSection';

type RoutineEditorScreenProps = { routineId: string | undefined; goalId: string | undefined };

export function RoutineEditorScreen({ routineId, goalId }: RoutineEditorScreenProps) {
  // The form keeps the routine that it opened with, so a deletion does not blank it while it closes.
  const [routine] = useState(findById(useAppSelector(selectUndeletedRoutines), routineId));
  return routineId && !routine ? (
    <NotFoundPage />
  ) : (
    <RoutineForm routine={routine} goalId={goalId} />
  );
}

function RoutineForm({
  routine,
  goalId,
}: {
  routine: Routine | undefined;
  goalId: string | undefined;
}) {
  const { t } = useTranslation();
  const { alerts } = useServices();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const weekStart = useAppSelector(selectWeekStart);
  const [goals] = useState(useAppSelector(selectGoals));
  const initialGoalId = routine?.goalId ?? goalId;
  const offeredGoals = goals.filter((goal) => !goal.archived || goal.id === initialGoalId);
  const initialGoal = findById(offeredGoals, initialGoalId) ?? offeredGoals[0];

  async function confirmAndSave({ newGoalTitle, ...draft }: RoutineFormDraft) {
    if (routine && discardsProgress(store.getState().data, routine, draft.trackingType, today)) {
      const choice = await alerts.showAlert({
        title: t('routines.restartTitle'),
        message: t('routines.restartMessage'),
        cancelLabel: t('common.cancel'),
        actions: [{ id: 'restart', label: t('routines.restartConfirm'), isDestructive: true }],
      });
      if (!choice) return undefined;
    }
    const newGoal = newGoalTitle ? createGoalDraft(newGoalTitle, goals) : undefined;
    return dispatch(saveRoutine(routine?.id, draft, newGoal));
  }

  async function confirmDeletion({ id, title }: Routine) {
    const choice = await alerts.showAlert({
      title: t('routines.deleteTitle', { title }),
      message: t('routines.deleteMessage'),
      cancelLabel: t('common.cancel'),
      actions: [
        { id: 'deleteRecords', label: t('routines.deleteRecords'), isDestructive: true },
        { id: 'keepRecords', label: t('routines.keepRecords') },
      ],
    });
    return choice && dispatch(deleteRoutine(id, { keepRecords: choice === 'keepRecords' }));
  }

  /** The page behind the editor may be the deleted routine's own, so this goes further back. */
  function leaveDeletedRoutine() {
    const routeNames = navigation.getState()?.routes.map(({ name }) => name) ?? [];
    router.dismiss(routeNames.at(-2) === 'routine/[id]' ? 2 : 1);
  }

  const { form, editor, runAndClose } = useEditorForm({
    initialValues: createInitialValues(routine, {
      goalId: initialGoal?.id ?? NEW_GOAL_ID,
      today,
      weekStart,
    }),
    toDraft: toRoutineDraft,
    schema: routineFormSchema,
    onSave: confirmAndSave,
  });

  return (
    <FormProvider {...form}>
      <EditorPage
        title={routine ? t('routines.editTitle') : t('routines.newTitle')}
        editor={editor}
      >
        <TitleField
          label={t('routines.name')}
          placeholder={t('routines.namePlaceholder')}
          autoFocus={!routine}
        />
        <GoalField goals={offeredGoals} />
        <TrackingSection isNew={!routine} />
        <RepeatSection routine={routine} />
        <ReminderSection />
        <Card>
          <NoteField />
        </Card>
        <ChecklistField hasCheckboxes={false} />
        {routine && (
          <Card>
            <ListRow
              icon="trash-outline"
              tone="destructive"
              label={t('routines.delete')}
              onPress={() => runAndClose(() => confirmDeletion(routine), leaveDeletedRoutine)}
            />
          </Card>
        )}
      </EditorPage>
    </FormProvider>
  );
}
