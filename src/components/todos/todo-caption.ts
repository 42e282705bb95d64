import type { CaptionPart } from '@/components/Caption';
import type { TextTools } from '@/i18n/describe-schedule';
import type { LocalDate } from '@/lib/domain/dates';
import { isTodoOverdue } from '@/lib/domain/todo-lists';
import type { Todo } from '@/lib/domain/todo-schema';

export const SOURCE_ICONS = { calendar: 'calendar-outline', reminders: 'albums-outline' } as const;

/** The first line of a note, limited so that a long one costs no text layout. */
const NOTE_PREVIEW_PATTERN = /^.{1,200}/u;

type CaptionOptions = { today: LocalDate; showsDate: boolean };

/** Lists a todo's date, time, checklist progress, source and the first line of its note. */
export function listCaptionParts(
  todo: Todo,
  { today, showsDate }: CaptionOptions,
  { t, formatter }: TextTools,
): CaptionPart[] {
  const { date, time, checklist, source } = todo;
  const notePreview = todo.note?.match(NOTE_PREVIEW_PATTERN)?.[0];
  const parts: CaptionPart[] = [];

  if (showsDate) {
    const color = isTodoOverdue(todo, today) ? 'error' : undefined;
    parts.push({ text: formatter.formatRelativeDate(date, today), color });
  }
  if (time) parts.push({ text: formatter.formatTime(time), icon: 'time-outline' });
  if (checklist.length > 0) {
    const doneCount = checklist.filter((item) => item.done).length;
    parts.push({ text: `${doneCount}/${checklist.length}`, icon: 'list-outline' });
  }
  if (source !== 'manual') {
    parts.push({ text: t(`todos.source.${source}`), icon: SOURCE_ICONS[source] });
  }
  if (notePreview) parts.push({ text: notePreview });
  return parts;
}

/** Returns "1/4", or undefined for no todos. */
export function formatDoneFraction(todos: Todo[]): string | undefined {
  if (todos.length === 0) return undefined;
  return `${todos.filter((todo) => todo.done).length}/${todos.length}`;
}
