import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Range } from '@/lib/domain/limits';
import { parseWholeNumber } from '@/lib/domain/text';
import { MIN_TARGET_SIZE, SPACE } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextField } from './TextField';

type StepperProps = {
  label: string;
  /** NaN while the typed text is not a whole number. The form validates a typed value. */
  value: number;
  range: Range;
  step?: number;
  unit?: string;
  autoFocus?: boolean;
  onChange: (value: number) => void;
};

export function Stepper({
  label,
  value,
  range,
  step = 1,
  unit,
  autoFocus,
  onChange,
}: StepperProps) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState<string>();
  const text = typedText ?? (Number.isNaN(value) ? '' : String(value));

  function changeByStep(direction: 1 | -1) {
    const round = direction === 1 ? Math.floor : Math.ceil;
    const nextValue = (round((value || 0) / step) + direction) * step;
    setTypedText(undefined);
    onChange(Math.min(range.max, Math.max(range.min, nextValue)));
  }

  function handleTextChange(nextText: string) {
    setTypedText(nextText);
    onChange(parseWholeNumber(nextText));
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="remove"
        label={t('common.decrease', { label })}
        isDisabled={value <= range.min}
        onPress={() => changeByStep(-1)}
      />
      <View style={styles.value}>
        {/* The hidden copy gives the field the width of its text at any text size. */}
        <View style={styles.field}>
          <Text aria-hidden variant="bodyStrong" numberOfLines={1} style={styles.sizer}>
            {text}
          </Text>
          <TextField
            label={label}
            variant="bodyStrong"
            value={text}
            inputMode="numeric"
            autoFocus={autoFocus}
            selectTextOnFocus
            onChangeText={handleTextChange}
            style={styles.input}
          />
        </View>
        {unit !== undefined && (
          <Text variant="subtitle" color="onSurfaceVariant" style={styles.unit}>
            {unit}
          </Text>
        )}
      </View>
      <IconButton
        icon="add"
        label={t('common.increase', { label })}
        isDisabled={value >= range.max}
        onPress={() => changeByStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { flexDirection: 'row', alignItems: 'center' },
  field: { minWidth: MIN_TARGET_SIZE, maxWidth: 110, minHeight: MIN_TARGET_SIZE },
  sizer: { opacity: 0, paddingHorizontal: SPACE.sm },
  input: { position: 'absolute', width: '100%', height: '100%', textAlign: 'center' },
  unit: { marginLeft: -SPACE.xs, marginRight: SPACE.sm },
});
