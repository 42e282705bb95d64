import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createThemedStyles, SPACE } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type AccessibleAction } from './Touchable';

export type SwipeAction = AccessibleAction & { icon: IconName; isDestructive?: boolean };

type SwipeRowProps = {
  /** Pass the same list to the row's `Touchable`, which offers it to screen readers. */
  actions: SwipeAction[];
  children: ReactNode;
};

/** Reveals `actions` on a swipe to the left. */
export function SwipeRow({ actions, children }: SwipeRowProps) {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);

  function runAction(action: SwipeAction) {
    swipeable.current?.close();
    action.onPress();
  }

  // A closed row renders only empty slots, which give the swipe its distance.
  const renderActions = () =>
    actions.map((action) => {
      const color = action.isDestructive ? 'error' : 'primary';
      return (
        <View
          key={action.label}
          style={[styles.slot, action.isDestructive && styles.destructiveSlot]}
        >
          {isRevealed && (
            <Touchable label={action.label} onPress={() => runAction(action)} style={styles.action}>
              <Icon name={action.icon} color={color} />
              <Text variant="labelStrong" color={color} scale="fixed" numberOfLines={1}>
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      );
    });

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      enabled={actions.length > 0}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      childrenContainerStyle={styles.content}
    >
      {/* The release of a swipe must not also press the row. */}
      <View style={isRevealed && styles.pointerEventsDisabled}>{children}</View>
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  content: { backgroundColor: palette.surface },
  pointerEventsDisabled: { pointerEvents: 'none' },
  slot: { width: 80, backgroundColor: palette.primaryContainer },
  destructiveSlot: { backgroundColor: palette.errorContainer },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs / 2 },
}));
