import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles, SPACE } from '@/theme';
import { ENTER_TIMING } from '@/theme/transitions';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type AccessibleAction } from './Touchable';

const ACTION_WIDTH = 80;
const ACTIVATION_DISTANCE = 12;
/** A release counts as if the finger had moved on at its speed for this long. */
const PROJECTION_SECONDS = 0.1;

export type SwipeAction = AccessibleAction & { icon: IconName; isDestructive?: boolean };

type SwipeRowProps = {
  /** Pass the same list to the row's `Touchable`, which offers it to screen readers. */
  actions: SwipeAction[];
  children: ReactNode;
};

/**
 * Reveals `actions` on a swipe to the left. It has one gesture and one animated view, where
 * `ReanimatedSwipeable` has two and five, which every row of a list would pay for on each render.
 */
export function SwipeRow({ actions, children }: SwipeRowProps) {
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const openOffset = -actions.length * ACTION_WIDTH;

  function slideTo(targetOffset: number) {
    'worklet';
    offset.set(
      withTiming(targetOffset, ENTER_TIMING, (isFinished) => {
        if (isFinished && targetOffset === 0) scheduleOnRN(setIsRevealed, false);
      }),
    );
  }

  const swipe = Gesture.Pan()
    .enabled(openOffset < 0)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsRevealed, true))
    .onChange(({ changeX }) =>
      offset.set(Math.min(0, Math.max(openOffset, offset.get() + changeX))),
    )
    .onEnd(({ velocityX }) =>
      slideTo(offset.get() + velocityX * PROJECTION_SECONDS < openOffset / 2 ? openOffset : 0),
    );

  return (
    <View>
      {isRevealed && <SwipeActions actions={actions} onClose={() => slideTo(0)} />}
      <GestureDetector gesture={swipe}>
        <Animated.View style={[styles.content, slideStyle]}>
          {children}
          {/* While the actions show, a press on the row only closes them. */}
          {isRevealed && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => slideTo(0)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

function SwipeActions({ actions, onClose }: { actions: SwipeAction[]; onClose: () => void }) {
  const styles = useStyles();

  function runAction(action: SwipeAction) {
    onClose();
    action.onPress();
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.actions]}>
      {actions.map((action) => {
        const color = action.isDestructive ? 'error' : 'primary';
        return (
          <Touchable
            key={action.label}
            label={action.label}
            onPress={() => runAction(action)}
            style={[styles.action, action.isDestructive && styles.destructiveAction]}
          >
            <Icon name={action.icon} color={color} />
            <Text variant="labelStrong" color={color} scale="fixed" numberOfLines={1}>
              {action.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  content: { backgroundColor: palette.surface },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs / 2,
    backgroundColor: palette.primaryContainer,
  },
  destructiveAction: { backgroundColor: palette.errorContainer },
}));
