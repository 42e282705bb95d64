import { OptionRow } from '@/components/OptionRow';
import { useTextTools } from '@/components/use-text-tools';

const PRESET_OFFSETS_MIN = [0, 5, 10, 15, 30, 60, 120, 1440];

type ReminderOffsetRowProps = { offsetMin: number; onChange: (offsetMin: number) => void };

export function ReminderOffsetRow({ offsetMin, onChange }: ReminderOffsetRowProps) {
  const { t, formatter } = useTextTools();
  // A restored backup may hold an offset that is not a preset.
  const offsets = [...new Set([...PRESET_OFFSETS_MIN, offsetMin])].sort(
    (first, second) => first - second,
  );
  const options = offsets.map((value) => ({
    value,
    label:
      value === 0
        ? t('schedule.onTime')
        : t('schedule.before', { duration: formatter.formatDuration(value) }),
  }));

  return (
    <OptionRow
      icon="alarm-outline"
      label={t('schedule.remindMe')}
      options={options}
      value={offsetMin}
      onChange={onChange}
    />
  );
}
