import { View } from 'react-native';

import { CORNER, createThemedStyles, MIN_TARGET_SIZE, SHADOW, SPACE } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={label}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="subtitleStrong"
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                scale="fixed"
                align="center"
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    borderRadius: CORNER.card,
    backgroundColor: palette.surfaceVariant,
  },
  target: { flex: 1, minHeight: MIN_TARGET_SIZE, padding: SPACE.xs },
  segment: { flex: 1, justifyContent: 'center', borderRadius: CORNER.control },
  selectedSegment: { backgroundColor: palette.surfaceRaised, boxShadow: SHADOW.card },
}));
