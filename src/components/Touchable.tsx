import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

/** A screen reader's alternative to a swipe, a long press or a drag. */
export type AccessibleAction = { label: string; onPress: () => void };

type TouchableProps = Omit<PressableProps, 'style'> & {
  label: string;
  actions?: AccessibleAction[];
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: it has a role and a label, and shows that it is pressed. */
export function Touchable({ label, actions, role = 'button', style, ...rest }: TouchableProps) {
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label}
      accessibilityActions={actions?.map((action) => ({ name: action.label, label: action.label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions?.find((action) => action.label === nativeEvent.actionName)?.onPress()
      }
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
