import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { CheckboxRow } from '@/components/Checkbox';
import { ListRow } from '@/components/ListRow';
import { NoteInput } from '@/components/NoteInput';
import { describeIssue } from '@/i18n/describe-issue';
import { noteSchema } from '@/lib/domain/field-schemas';
import { isCommandAllowed } from '@/lib/domain/occurrence-commands';
import type { Occurrence } from '@/lib/domain/occurrences';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { runCommand } from '@/store/occurrences';
import { selectToday } from '@/store/selectors';

/** The routine's note, the day's checklist and the day's note. */
export function OccurrenceNotes({ occurrence }: { occurrence: Occurrence }) {
  const { routine, date, record } = occurrence;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isEditable = isCommandAllowed(occurrence, 'setNote', useAppSelector(selectToday));
  const [typedNote, setTypedNote] = useState(record?.note);
  const [noteError, setNoteError] = useState<string>();
  const key = { routineId: routine.id, date };

  // The sheet has no Save and can be swiped away, so each keystroke is stored.
  function saveNote(note: string) {
    const issue = noteSchema.safeParse(note).error?.issues[0];
    setTypedNote(note);
    setNoteError(issue && describeIssue(issue, t));
    if (!issue) void dispatch(runCommand(key, { type: 'setNote', note }));
  }

  if (!isEditable && !routine.note && !record?.note && routine.checklist.length === 0) return null;
  return (
    <RowGroup>
      {routine.note ? <ListRow icon="information-circle-outline" label={routine.note} /> : null}
      {routine.checklist.map(({ id, text }) => (
        <CheckboxRow
          key={id}
          label={text}
          strikesThrough
          isChecked={record?.checkedItemIds?.includes(id) ?? false}
          isDisabled={!isEditable}
          onChange={() => dispatch(runCommand(key, { type: 'toggleChecklistItem', itemId: id }))}
        />
      ))}
      {isEditable && (
        <NoteInput
          label={t('occurrence.dayNote')}
          placeholder={t('occurrence.addDayNote')}
          text={typedNote}
          error={noteError}
          onChangeText={saveNote}
        />
      )}
      {!isEditable && record?.note ? (
        <ListRow icon="document-text-outline" label={record.note} />
      ) : null}
    </RowGroup>
  );
}
