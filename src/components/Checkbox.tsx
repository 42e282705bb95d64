import { View } from 'react-native';

import { CORNER, createThemedStyles, SQUARE_TARGET_STYLE, SPACE, useTheme } from '@/theme';

import { Checkmark } from './Checkmark';
import { Text } from './Text';
import { Touchable } from './Touchable';

type CheckboxProps = {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
};

function CheckboxMark({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  const { palette } = useTheme();
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      <Checkmark isDrawn={isChecked} size={16} color={palette.onPrimary} />
    </View>
  );
}

function getTouchableProps({ label, isChecked, onChange, isDisabled }: CheckboxProps) {
  const onPress = () => onChange(!isChecked);
  return {
    role: 'checkbox',
    label,
    'aria-checked': isChecked,
    disabled: isDisabled,
    onPress,
  } as const;
}

export function Checkbox(props: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable {...getTouchableProps(props)} style={styles.target}>
      <CheckboxMark isChecked={props.isChecked} />
    </Touchable>
  );
}

type CheckboxRowProps = CheckboxProps & { description?: string; strikesThrough?: boolean };

/** A checkbox and its visible label, pressed as one. */
export function CheckboxRow({ description, strikesThrough, ...props }: CheckboxRowProps) {
  const styles = useStyles();
  const isStruck = strikesThrough && props.isChecked;
  return (
    <Touchable {...getTouchableProps(props)} style={styles.row}>
      <CheckboxMark isChecked={props.isChecked} />
      <View style={styles.texts}>
        <Text
          variant={isStruck ? 'body' : 'bodyStrong'}
          color={isStruck ? 'onSurfaceVariant' : 'onSurface'}
          style={isStruck && styles.struck}
        >
          {props.label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="onSurfaceVariant">
            {description}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  target: SQUARE_TARGET_STYLE,
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
    borderWidth: 1.5,
    borderColor: palette.onSurfaceVariant,
  },
  checkedBox: { borderColor: palette.primary, backgroundColor: palette.primary },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
  },
  texts: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
}));
