import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/i18n/use-formatter';
import { clampDate, type LocalDate } from '@/lib/domain/dates';
import { DEFAULT_REMINDER_TIME } from '@/lib/domain/limits';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';

import { DateTimeDialog } from './DateTimeDialog';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

type DateTimeRowProps = {
  mode: 'date' | 'time';
  icon: IconName;
  label: string;
  value: string | null;
  /** Shown when `value` is null. The default is "None". */
  emptyText?: string;
  minDate?: LocalDate;
  error?: string;
  onChange: (value: string) => void;
  /** Makes the value optional, with a button that clears it. */
  onClear?: () => void;
};

export function DateTimeRow(props: DateTimeRowProps) {
  const { mode, icon, label, value, minDate, onChange, onClear } = props;
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormatter();
  const today = useAppSelector(selectToday);
  const [isOpen, setIsOpen] = useState(false);

  const isDate = mode === 'date';
  const text = value && (isDate ? formatRelativeDate(value, today) : formatTime(value));
  const clearButton = onClear && value !== null && (
    <IconButton
      variant="plain"
      icon="close-circle"
      label={`${t('common.clear')}: ${label}`}
      onPress={onClear}
    />
  );

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={text ?? props.emptyText ?? t('common.none')}
        control={clearButton}
        error={props.error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeDialog
          title={label}
          mode={mode}
          initialValue={
            isDate ? clampDate(value ?? today, minDate) : (value ?? DEFAULT_REMINDER_TIME)
          }
          minDate={minDate}
          onConfirm={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
