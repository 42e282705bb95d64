import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER, createThemedStyles, SPACE } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.halo}>
        <View style={styles.disc}>
          <Icon name={icon} size="hero" color="primary" />
        </View>
      </View>
      <Text role="heading" variant="headline" align="center">
        {title}
      </Text>
      <Text variant="subtitle" color="onSurfaceVariant" align="center" style={styles.message}>
        {message}
      </Text>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: {
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xl,
  },
  halo: {
    marginBottom: SPACE.md,
    padding: 20,
    borderRadius: CORNER.pill,
    backgroundColor: palette.primaryContainer,
  },
  disc: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
    backgroundColor: palette.surface,
  },
  message: { maxWidth: 300 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACE.sm,
    marginTop: SPACE.sm,
  },
}));
