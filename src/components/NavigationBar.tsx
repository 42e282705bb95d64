import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GUTTER, MIN_TARGET_SIZE, SPACE } from '@/theme';

import { IconButton } from './IconButton';
import { closePage } from './navigation';
import { Text } from './Text';

const PILL_SIDE_WIDTH = 76;

type NavigationBarProps = {
  title?: string;
  dismissal?: 'back' | 'close';
  /** The buttons at the end. */
  children?: ReactNode;
};

/** The top bar of a pushed page or a modal. */
export function NavigationBar({ title, dismissal = 'back', children }: NavigationBarProps) {
  const { t } = useTranslation();
  // Equal sides keep the title centred.
  const sideStyle = [styles.side, { flexBasis: children ? PILL_SIDE_WIDTH : MIN_TARGET_SIZE }];

  return (
    <View style={styles.bar}>
      <View style={sideStyle}>
        <IconButton
          icon={dismissal === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${dismissal}`)}
          onPress={closePage}
        />
      </View>
      {title !== undefined && (
        <Text
          role="heading"
          variant="bodyStrong"
          scale="heading"
          align="center"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[sideStyle, styles.end]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: GUTTER - 3,
    paddingRight: GUTTER,
    paddingVertical: SPACE.xs,
  },
  side: { flexDirection: 'row', flexGrow: 1, flexShrink: 0 },
  end: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
