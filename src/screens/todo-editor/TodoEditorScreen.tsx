import { useState } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/Caption';
import { Card } from '@/components/Card';
import { CheckboxRow } from '@/components/Checkbox';
import { ChecklistField } from '@/components/form/ChecklistField';
import { EditorPage } from '@/components/form/EditorPage';
import { NoteField } from '@/components/form/NoteField';
import { TitleField } from '@/components/form/TitleField';
import { useEditorForm } from '@/components/form/use-editor-form';
import { ListRow } from '@/components/ListRow';
import { NotFoundPage } from '@/components/NotFoundPage';
import { SOURCE_ICONS } from '@/components/todos/todo-caption';
import { findTodo } from '@/lib/domain/app-data';
import type { ImportSource } from '@/lib/domain/calendar-import';
import type { LocalDate } from '@/lib/domain/dates';
import { dateSchema, idSchema } from '@/lib/domain/field-schemas';
import type { Todo } from '@/lib/domain/todo-schema';
import { useAppDispatch, useAppSelector, useAppStore } from '@/store/hooks';
import { selectToday, selectTodos } from '@/store/selectors';
import { deleteTodo, saveTodo } from '@/store/todos';
import { SPACE } from '@/theme';

import { ScheduleFields } from './ScheduleFields';
import { convertFormValues, createFormValues, todoEditSchema } from './todo-form';

/** Both values come from a link and may be invalid. */
type TodoEditorScreenProps = { todoId: string | undefined; date: string | undefined };

export function TodoEditorScreen({ todoId, date }: TodoEditorScreenProps) {
  const store = useAppStore();
  const today = useAppSelector(selectToday);
  // Read once, so that the form stays on screen while a deletion closes it.
  const [todo] = useState(() => {
    const id = idSchema.safeParse(todoId);
    return id.success ? findTodo(selectTodos(store.getState()), id.data) : undefined;
  });

  if (todoId !== undefined && !todo) return <NotFoundPage />;
  return <TodoForm todo={todo} defaultDate={dateSchema.catch(today).parse(date)} />;
}

function TodoForm({ todo, defaultDate }: { todo: Todo | undefined; defaultDate: LocalDate }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { form, editor, runAndClose } = useEditorForm({
    initialValues: createFormValues(todo, defaultDate),
    toDraft: convertFormValues,
    schema: todoEditSchema,
    onSave: (edit) => dispatch(saveTodo(todo?.id, edit)),
  });

  return (
    <FormProvider {...form}>
      <EditorPage title={t(todo ? 'todos.editTodo' : 'todos.newTodo')} editor={editor}>
        <View>
          <TitleField
            label={t('todos.editor.title')}
            placeholder={t('todos.editor.titlePlaceholder')}
            autoFocus={!todo}
          />
          {todo && todo.source !== 'manual' && <SourceLabel source={todo.source} />}
        </View>
        {todo && (
          <Card>
            <Controller
              control={form.control}
              name="done"
              render={({ field }) => (
                <CheckboxRow
                  label={t('common.done')}
                  isChecked={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </Card>
        )}
        <ScheduleFields />
        <Card>
          <NoteField />
        </Card>
        <ChecklistField hasCheckboxes />
        {todo && (
          <Card>
            <ListRow
              icon="trash-outline"
              tone="destructive"
              label={t('todos.deleteTodo')}
              onPress={() => void runAndClose(() => dispatch(deleteTodo(todo)))}
            />
          </Card>
        )}
      </EditorPage>
    </FormProvider>
  );
}

function SourceLabel({ source }: { source: ImportSource }) {
  const { t } = useTranslation();
  const text = t('todos.editor.importedFrom', { source: t(`todos.source.${source}`) });
  return (
    <View style={styles.source}>
      <Caption parts={[{ text, icon: SOURCE_ICONS[source] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ source: { paddingHorizontal: SPACE.xs } });
