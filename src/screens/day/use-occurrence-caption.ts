import { shallowEqual } from 'react-redux';

import type { CaptionPart } from '@/components/Caption';
import type { useLiveRecord } from '@/components/occurrence/use-occurrence';
import { useTextTools } from '@/components/use-text-tools';
import { describeProgress } from '@/i18n/describe-schedule';
import type { Occurrence } from '@/lib/domain/occurrences';
import { getQuotaProgress } from '@/lib/domain/weekly-quota';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { selectCurrentRoutineStreak } from '@/store/streak-selectors';

const MIN_SHOWN_STREAK = 2;

/** A part without `accessibilityText` is left out of the row's accessibility label. */
type AccessibleCaptionPart = CaptionPart & { accessibilityText?: string };

/** Lists the facts under a routine's title. */
export function useOccurrenceCaption(
  { routine, date, schedule, record }: Occurrence,
  { liveRecord, elapsedSeconds, isRunning }: ReturnType<typeof useLiveRecord>,
  accentColor: string,
): AccessibleCaptionPart[] {
  const tools = useTextTools();
  const { t, formatter } = tools;
  const quota = useAppSelector(
    (state) => getQuotaProgress(routine, date, state.data.records),
    shallowEqual,
  );
  const streak = useAppSelector((state) =>
    date === selectToday(state) ? selectCurrentRoutineStreak(state, routine.id) : 0,
  );

  const progress = describeProgress(liveRecord, schedule, tools);
  if (progress && isRunning) {
    const elapsed = { minutes: Math.floor(elapsedSeconds / 60), seconds: elapsedSeconds % 60 };
    return [
      { text: progress, accessibilityText: progress },
      { text: t('occurrence.elapsed', elapsed), tint: accentColor },
    ];
  }

  const parts: AccessibleCaptionPart[] = [
    progress,
    routine.startTime && formatter.formatTime(routine.startTime),
    quota && t('occurrence.quota', quota),
  ].flatMap((text) => (text ? [{ text, accessibilityText: text }] : []));

  if (routine.checklist.length > 0) {
    const checkedCount = routine.checklist.filter(({ id }) =>
      record?.checkedItemIds?.includes(id),
    ).length;
    const text = `${checkedCount}/${routine.checklist.length}`;
    parts.push({
      icon: 'list-outline',
      text,
      accessibilityText: `${t('common.checklist.title')} ${text}`,
    });
  }
  if (streak >= MIN_SHOWN_STREAK) {
    parts.push({
      icon: 'flame-outline',
      text: String(streak),
      accessibilityText: t('today.routineStreak', { number: streak }),
    });
  }
  if (record?.note) parts.push({ icon: 'document-text-outline', text: t('common.note') });
  return parts;
}
