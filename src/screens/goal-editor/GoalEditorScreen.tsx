import { router } from 'expo-router';
import { useState } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, RowGroup } from '@/components/Card';
import { EditorPage } from '@/components/form/EditorPage';
import { NoteField } from '@/components/form/NoteField';
import { TitleField } from '@/components/form/TitleField';
import { useEditorForm } from '@/components/form/use-editor-form';
import { ListRow } from '@/components/ListRow';
import { NotFoundPage } from '@/components/NotFoundPage';
import { useServices } from '@/components/services-context';
import { Switch } from '@/components/Switch';
import { goalDraftSchema, type Goal, type GoalDraft } from '@/lib/domain/goal-schema';
import { trimOptionalText } from '@/lib/domain/text';
import { createGoalDraft, deleteGoal, saveGoal } from '@/store/goals';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectGoal, selectGoals } from '@/store/selectors';

import { ColorField, IconField } from './AppearanceFields';

export function GoalEditorScreen({ goalId }: { goalId: string | undefined }) {
  // The form keeps the goal that it opened with, so a deletion does not blank it while it closes.
  const [goal] = useState(useAppSelector((state) => selectGoal(state, goalId)));
  return goalId && !goal ? <NotFoundPage /> : <GoalForm goal={goal} />;
}

function GoalForm({ goal }: { goal: Goal | undefined }) {
  const { t } = useTranslation();
  const { alerts } = useServices();
  const dispatch = useAppDispatch();
  const goals = useAppSelector(selectGoals);
  const { title, color, icon, archived, note = '' } = goal ?? createGoalDraft('', goals);
  const { form, editor, runAndClose } = useEditorForm<GoalDraft, GoalDraft>({
    initialValues: { title, color, icon, archived, note },
    toDraft: (values) => ({ ...values, note: trimOptionalText(values.note) }),
    schema: goalDraftSchema,
    onSave: (draft) => dispatch(saveGoal(goal?.id, draft)),
  });

  async function confirmDeletion(goalId: string) {
    const choice = await alerts.showAlert({
      title: t('goalEditor.deleteTitle', { title }),
      message: t('goalEditor.deleteMessage'),
      cancelLabel: t('common.cancel'),
      actions: [{ id: 'delete', label: t('common.delete'), isDestructive: true }],
    });
    return choice && dispatch(deleteGoal(goalId));
  }

  return (
    <FormProvider {...form}>
      <EditorPage
        title={goal ? t('goalEditor.editTitle') : t('goalEditor.newTitle')}
        editor={editor}
      >
        <TitleField
          label={t('goalEditor.name')}
          placeholder={t('goalEditor.namePlaceholder')}
          autoFocus={!goal}
        />
        <ColorField />
        <IconField />
        <RowGroup>
          <NoteField />
          <Controller
            control={form.control}
            name="archived"
            render={({ field }) => (
              <ListRow
                icon="archive-outline"
                label={t('goalEditor.archived')}
                description={t('goalEditor.archivedHint')}
                control={
                  <Switch
                    label={t('goalEditor.archived')}
                    value={field.value}
                    onChange={field.onChange}
                  />
                }
              />
            )}
          />
        </RowGroup>
        {goal && (
          <Card>
            <ListRow
              icon="trash-outline"
              tone="destructive"
              label={t('goalEditor.delete')}
              onPress={() =>
                runAndClose(
                  () => confirmDeletion(goal.id),
                  () => router.dismissTo('/goals'),
                )
              }
            />
          </Card>
        )}
      </EditorPage>
    </FormProvider>
  );
}
