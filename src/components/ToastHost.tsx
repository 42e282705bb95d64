import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { undoLastChange } from '@/store/save';
import { toastDismissed, type Toast } from '@/store/toast-slice';
import { CORNER, createThemedStyles, GUTTER, MIN_TARGET_SIZE, SHADOW, SPACE } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnimatedValue } from './use-animated-value';

const TOAST_DURATION_MS = 6000;

type ToastHostProps = { bottomOffset: number };

/** Each page has a host, because a native modal covers anything drawn at the root. */
export function ToastHost({ bottomOffset }: ToastHostProps) {
  const isFocused = useIsFocused();
  const toast = useAppSelector((state) => (isFocused ? state.toast : null));
  return toast && <ToastView toast={toast} bottomOffset={bottomOffset} />;
}

function ToastView({ toast, bottomOffset }: ToastHostProps & { toast: Toast }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const entrance = useAnimatedValue(1, 0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: entrance.get(),
    transform: [{ translateY: (1 - entrance.get()) * SPACE.md }],
  }));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => dispatch(toastDismissed()), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [dispatch, toast]);

  return (
    <Animated.View style={[styles.toast, { bottom: bottomOffset + SPACE.md }, entranceStyle]}>
      {toast.isError && <Icon name="alert-circle" color="onInverseSurface" />}
      <Text variant="subtitle" color="onInverseSurface" numberOfLines={4} style={styles.message}>
        {toast.message}
      </Text>
      {toast.undoChanges && (
        <Touchable
          label={t('common.undo')}
          onPress={() => dispatch(undoLastChange())}
          style={styles.undo}
        >
          <Text variant="section" color="inversePrimary" scale="heading">
            {t('common.undo')}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: CORNER.card,
    backgroundColor: palette.inverseSurface,
    boxShadow: SHADOW.floating,
  },
  message: { flex: 1, paddingVertical: 14 },
  undo: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
