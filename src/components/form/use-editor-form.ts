import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { closePage } from '@/components/navigation';
import { useServices } from '@/components/services-context';
import { describeIssue } from '@/i18n/describe-issue';
import { useAppDispatch } from '@/store/hooks';
import { toastDismissed } from '@/store/toast-slice';

type EditorFormOptions<Values, Draft> = {
  initialValues: Values;
  /** Converts the form's values to the input of `schema`. Both use the same field names. */
  toDraft: (values: Values) => Draft;
  schema: z.ZodType<Draft>;
  /** Resolves to whether the draft was stored, or to undefined when the user cancelled. */
  onSave: (draft: Draft) => Promise<boolean | undefined>;
};

export type EditorState = { save: () => void; hasFailed: boolean; errorCount: number };

/** The behaviour that every editor shares: validation on save, one save at a time, a discard guard. */
export function useEditorForm<Values extends FieldValues, Draft>(
  options: EditorFormOptions<Values, Draft>,
) {
  const { initialValues, toDraft, schema, onSave } = options;
  const { t } = useTranslation();
  const { alerts } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isRunning = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [finish, setFinish] = useState<{ navigate: () => void }>();

  const formSchema = z.preprocess((values: Values) => toDraft(values), schema);
  const form = useForm<Values, unknown, Draft>({
    defaultValues: initialValues as DefaultValues<Values>,
    resolver: zodResolver(formSchema, { error: (issue) => describeIssue(issue, t) }),
  });
  const { isDirty, errors } = form.formState;

  usePreventRemove(isDirty && !finish, async ({ data }) => {
    const choice = await alerts.showAlert({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      cancelLabel: t('common.discard.cancel'),
      actions: [{ id: 'discard', label: t('common.discard.confirm'), isDestructive: true }],
    });
    if (choice === 'discard') navigation.dispatch(data.action);
  });

  // Navigation waits for the render that lifts the discard guard.
  useEffect(() => finish?.navigate(), [finish]);

  /** Runs `action`, such as a deletion, and leaves the editor if it is stored. */
  async function runAndClose(action: () => Promise<boolean | undefined>, navigate = closePage) {
    if (isRunning.current) return;
    isRunning.current = true;
    const isStored = await action();
    setHasFailed(isStored === false);
    if (isStored) return setFinish({ navigate });
    isRunning.current = false;
    // The editor shows the failure itself, and the toast would say that the draft was undone.
    if (isStored === false) dispatch(toastDismissed());
  }

  const editor: EditorState = {
    save: () => void form.handleSubmit((draft) => runAndClose(() => onSave(draft)))(),
    hasFailed,
    errorCount: Object.keys(errors).length,
  };
  return { form, editor, runAndClose };
}
