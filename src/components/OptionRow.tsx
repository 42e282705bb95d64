import { useState } from 'react';

import { BottomSheet } from './BottomSheet';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { OptionList, type Option } from './OptionList';

type OptionRowProps<Value> = {
  icon: IconName;
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A row that shows the chosen option and opens a sheet with all of them. */
export function OptionRow<Value>({ icon, label, options, value, onChange }: OptionRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function handleChange(nextValue: Value) {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={selectedOption?.label}
        valueLeading={selectedOption?.leading}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <OptionList options={options} value={value} onChange={handleChange} />
      </BottomSheet>
    </>
  );
}
