import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/i18n/use-formatter';
import { MAX_DATE, MIN_DATE, type LocalDate } from '@/lib/domain/dates';
import { useAppSelector } from '@/store/hooks';
import { selectWeekStart } from '@/store/selectors';
import { useTheme } from '@/theme';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { useServices } from './services-context';

type DateTimeDialogProps = {
  title: string;
  mode: 'date' | 'time';
  initialValue: string;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onConfirm: (value: string) => void;
  /** Called on cancellation, and also before `onConfirm`. */
  onClose: () => void;
};

/** The platform's date or time picker. It is open for as long as it is mounted. */
export function DateTimeDialog(props: DateTimeDialogProps) {
  const { title, mode, minDate = MIN_DATE, maxDate = MAX_DATE, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const { presentation, Component: Picker } = useServices().dateTimePicker;
  const { language, uses24HourClock } = useFormatter();
  const weekStart = useAppSelector(selectWeekStart);
  const accentColor = useTheme().palette.primary;
  const [value, setValue] = useState(props.initialValue);
  const pickerProps = {
    mode,
    value,
    minDate,
    maxDate,
    language,
    uses24HourClock,
    weekStart,
    accentColor,
  };

  function confirmValue(confirmedValue: string) {
    onClose();
    onConfirm(confirmedValue);
  }

  if (presentation === 'dialog') {
    return <Picker {...pickerProps} onChange={confirmValue} onDismiss={onClose} />;
  }
  return (
    <BottomSheet title={title} isOpen onClose={onClose}>
      <Picker {...pickerProps} onChange={setValue} onDismiss={onClose} />
      <Button label={t('common.done')} onPress={() => confirmValue(value)} />
    </BottomSheet>
  );
}
