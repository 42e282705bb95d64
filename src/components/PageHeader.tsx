import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACE } from '@/theme';

import { Text } from './Text';

type PageHeaderProps = {
  title: string;
  subtitle?: string;
  /** The buttons at the end. */
  children?: ReactNode;
};

/** The large title of a tab. */
export function PageHeader({ title, subtitle, children }: PageHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="display" scale="fixed" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="subtitle" color="onSurfaceVariant" scale="fixed">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER + SPACE.xs,
    paddingRight: GUTTER - 3,
    paddingVertical: SPACE.sm,
  },
  titles: { flex: 1, gap: 2 },
});
