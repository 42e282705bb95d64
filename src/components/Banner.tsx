import { StyleSheet, View } from 'react-native';

import { CORNER, SPACE, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type AccessibleAction } from './Touchable';

const TONES = {
  info: { background: 'primaryContainer', foreground: 'primary' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  error: { background: 'errorContainer', foreground: 'error' },
} as const;

type BannerProps = {
  icon: IconName;
  message: string;
  tone?: keyof typeof TONES;
  action?: AccessibleAction;
};

export function Banner({ icon, message, tone = 'info', action }: BannerProps) {
  const { palette } = useTheme();
  const { background, foreground } = TONES[tone];

  return (
    <View style={[styles.banner, { backgroundColor: palette[background] }]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        <Text
          role={tone === 'error' ? 'alert' : undefined}
          variant="caption"
          style={styles.message}
        >
          {message}
        </Text>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="captionStrong" color={foreground}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: CORNER.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 140, minWidth: 0, paddingVertical: SPACE.md },
  action: {
    minHeight: 44,
    minWidth: 44,
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: SPACE.sm,
  },
});
