import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CORNER, createThemedStyles, GUTTER, SPACE } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useAnimatedValue } from './use-animated-value';

const SLIDE_DISTANCE = 120;

type BottomSheetProps = {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Mounted only while the sheet is open, so its state starts afresh each time. */
  children: ReactNode;
};

/** A short choice or entry that returns its result to the page that opened it. */
export function BottomSheet({ isOpen, ...props }: BottomSheetProps) {
  const { onClose } = props;
  const navigation = use(NavigationContext);

  // A notification can open another page, and iOS then removes the modal without telling React.
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', onClose) : undefined),
    [isOpen, navigation, onClose],
  );

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <SheetPanel {...props} />
    </Modal>
  );
}

function SheetPanel({ title, onClose, children }: Omit<BottomSheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useAnimatedValue(0, SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, { paddingTop: insets.top + SPACE.xl }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View style={[styles.panel, slideStyle]}>
        <View style={styles.header}>
          <Text role="heading" variant="headline" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
    backgroundColor: palette.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    paddingLeft: GUTTER + SPACE.xs,
  },
  title: { flex: 1 },
  content: { gap: SPACE.md, paddingHorizontal: GUTTER },
}));
