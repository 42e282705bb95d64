import { CheckboxRow } from '@/components/Checkbox';
import { useTextTools } from '@/components/use-text-tools';
import type { ImportCandidate } from '@/lib/domain/calendar-import';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';

type CandidateRowProps = {
  candidate: ImportCandidate;
  isImported: boolean;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
};

export function CandidateRow({ candidate, isImported, isSelected, onChange }: CandidateRowProps) {
  const { t, formatter } = useTextTools();
  const today = useAppSelector(selectToday);
  const { title, date, time, source } = candidate;
  const descriptionParts = [
    formatter.formatRelativeDate(date, today),
    time && formatter.formatTime(time),
    isImported ? t('calendar.alreadyImported') : t(`todos.source.${source}`),
  ];

  return (
    <CheckboxRow
      label={title}
      description={descriptionParts.filter(Boolean).join(' · ')}
      isChecked={isImported || isSelected}
      isDisabled={isImported}
      onChange={onChange}
    />
  );
}
