import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE, type ColorName } from '@/theme';

import { Text } from './Text';

type SectionHeaderProps = {
  title: string;
  color?: ColorName;
  leading?: ReactNode;
  /** Muted text at the end, such as "1/3". */
  detail?: string;
  /** A text button at the end. */
  action?: ReactNode;
};

export function SectionHeader({ title, color, leading, detail, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={[styles.heading, detail !== undefined && styles.headingWithDetail]}>
        {leading}
        <Text role="heading" variant="section" color={color} style={styles.title}>
          {title}
        </Text>
      </View>
      {detail !== undefined && (
        <Text variant="captionStrong" color="onSurfaceVariant" style={styles.detail}>
          {detail}
        </Text>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    minHeight: 44,
    paddingHorizontal: SPACE.xs,
    paddingTop: SPACE.sm,
  },
  heading: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  title: { flexShrink: 1 },
  // A long title leaves space for a short detail on its line.
  headingWithDetail: { maxWidth: '78%' },
  detail: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.sm, textAlign: 'right' },
});
