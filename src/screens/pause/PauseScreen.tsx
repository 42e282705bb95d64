import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { CheckboxRow } from '@/components/Checkbox';
import { DateTimeRow } from '@/components/DateTimeRow';
import { EmptyState } from '@/components/EmptyState';
import { FieldError } from '@/components/FieldError';
import { EditorPage } from '@/components/form/EditorPage';
import { useEditorForm } from '@/components/form/use-editor-form';
import { NavigationBar } from '@/components/NavigationBar';
import { Page, PageScrollView } from '@/components/Page';
import { FormSection } from '@/components/form/FormSection';
import { SectionHeader } from '@/components/SectionHeader';
import { useTextTools } from '@/components/use-text-tools';
import { describePause } from '@/i18n/describe-pause';
import { findById } from '@/lib/domain/app-data';
import { compareTimes } from '@/lib/domain/dates';
import { canPauseRoutine, findPause } from '@/lib/domain/inactive-ranges';
import { pauseDraftSchema, type PauseDraft, type Routine } from '@/lib/domain/routine-schema';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { pauseRoutines } from '@/store/routines';
import { selectGoals, selectRoutines, selectToday } from '@/store/selectors';
import { SPACE } from '@/theme';

type PauseValues = Omit<PauseDraft, 'endDate'> & { endDate: string | null };
type FieldProps = { control: Control<PauseValues, unknown, PauseDraft> };

/** `routineId` is selected at first. */
export function PauseScreen({ routineId }: { routineId: string | undefined }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const allRoutines = useAppSelector(selectRoutines);
  const routines = useAppSelector(selectGoals).flatMap((goal) =>
    allRoutines
      .filter((routine) => routine.goalId === goal.id && canPauseRoutine(routine, today))
      .sort((first, second) => compareTimes(first.startTime, second.startTime)),
  );
  const { form, editor } = useEditorForm<PauseValues, PauseDraft>({
    initialValues: { routineIds: routineId ? [routineId] : [], startDate: today, endDate: null },
    toDraft: (values) => ({ ...values, endDate: values.endDate ?? undefined }),
    schema: pauseDraftSchema,
    onSave: (draft) => dispatch(pauseRoutines(draft)),
  });

  if (routines.length === 0) {
    return (
      <Page kind="stack">
        <NavigationBar title={t('pause.title')} />
        <PageScrollView>
          <EmptyState
            icon="pause"
            title={t('pause.emptyTitle')}
            message={t('pause.emptyMessage')}
          />
        </PageScrollView>
      </Page>
    );
  }
  return (
    <EditorPage
      kind="stack"
      title={t('pause.title')}
      saveLabel={t('pause.confirm')}
      editor={editor}
    >
      <Banner icon="pause-circle-outline" message={t('pause.hint')} />
      <PeriodFields control={form.control} />
      <RoutineChoices control={form.control} routines={routines} />
    </EditorPage>
  );
}

function PeriodFields({ control }: FieldProps) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const start = useController({ control, name: 'startDate' });
  const end = useController({ control, name: 'endDate' });

  return (
    <RowGroup>
      <DateTimeRow
        mode="date"
        icon="calendar-outline"
        label={t('pause.from')}
        value={start.field.value}
        minDate={today}
        onChange={start.field.onChange}
      />
      <DateTimeRow
        mode="date"
        icon="calendar-clear-outline"
        label={t('pause.until')}
        value={end.field.value}
        emptyText={t('pause.untilResumed')}
        minDate={start.field.value}
        error={end.fieldState.error?.message}
        onChange={end.field.onChange}
        onClear={() => end.field.onChange(null)}
      />
    </RowGroup>
  );
}

function RoutineChoices({ control, routines }: FieldProps & { routines: Routine[] }) {
  const tools = useTextTools();
  const { t } = tools;
  const today = useAppSelector(selectToday);
  const goals = useAppSelector(selectGoals);
  const { field, fieldState } = useController({ control, name: 'routineIds' });
  const { value: selectedIds, onChange } = field;
  const isAllSelected = selectedIds.length === routines.length;

  const selectionButton = (
    <Button
      variant="text"
      label={isAllSelected ? t('pause.selectNone') : t('pause.selectAll')}
      onPress={() => onChange(isAllSelected ? [] : routines.map(({ id }) => id))}
    />
  );
  return (
    <FormSection>
      <SectionHeader title={t('pause.routines')} action={selectionButton} />
      <FieldError message={fieldState.error?.message} style={styles.error} />
      <RowGroup>
        {routines.map((routine) => {
          const pause = findPause(routine, today);
          const facts = [
            findById(goals, routine.goalId)?.title,
            pause && describePause(pause, today, tools),
          ];
          return (
            <CheckboxRow
              key={routine.id}
              label={routine.title}
              description={facts.filter(Boolean).join(' · ')}
              isChecked={selectedIds.includes(routine.id)}
              onChange={(isChecked) =>
                onChange(
                  isChecked
                    ? [...selectedIds, routine.id]
                    : selectedIds.filter((id) => id !== routine.id),
                )
              }
            />
          );
        })}
      </RowGroup>
    </FormSection>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.sm },
});
