import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NoteInput } from '@/components/NoteInput';

/** A row bound to the `note` field of the surrounding form. */
export function NoteField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<{ note: string }>({ name: 'note' });
  return (
    <NoteInput
      label={t('common.note')}
      placeholder={t('common.addNote')}
      text={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
    />
  );
}
