import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme';

import { RowGroup } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
};

type OptionListProps<Value> = {
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function OptionList<Value>({ options, value, onChange }: OptionListProps<Value>) {
  return (
    <RowGroup dividerInset={SPACE.lg}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            {option.leading}
            <View style={styles.texts}>
              <Text variant={isSelected ? 'bodyStrong' : 'body'}>{option.label}</Text>
              {option.description !== undefined && (
                <Text variant="caption" color="onSurfaceVariant">
                  {option.description}
                </Text>
              )}
            </View>
            {isSelected && <Icon name="checkmark" color="primary" />}
          </Touchable>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  texts: { flex: 1 },
});
