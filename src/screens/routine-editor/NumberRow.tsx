import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Stepper } from '@/components/Stepper';
import { RANGES } from '@/lib/domain/limits';

import { useRoutineField } from './routine-form';

type NumberRowProps = {
  name: 'targetMinutes' | 'targetCount' | 'intervalDays' | 'monthDay' | 'timesPerWeek';
  icon: IconName;
  label: string;
  step?: number;
  getUnit?: (count: number) => string;
};

export function NumberRow({ name, icon, label, step, getUnit }: NumberRowProps) {
  const { value, onChange, error } = useRoutineField(name);
  const stepper = (
    <Stepper
      label={label}
      value={value}
      range={RANGES[name]}
      step={step}
      unit={getUnit?.(value || 0)}
      onChange={onChange}
    />
  );
  return <ListRow icon={icon} label={label} control={stepper} error={error} />;
}
