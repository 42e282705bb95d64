import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { PeriodUnit } from '@/lib/domain/periods';
import { SPACE } from '@/theme';

const DIRECTIONS = {
  up: { icon: 'trending-up', color: 'primary' },
  down: { icon: 'trending-down', color: 'onSurfaceVariant' },
  same: { icon: 'remove', color: 'onSurfaceVariant' },
} as const;

function getDirection(change: number): keyof typeof DIRECTIONS {
  if (change === 0) return 'same';
  return change > 0 ? 'up' : 'down';
}

/** `change` is in percentage points from the previous `unit`. */
export function PercentChange({ change, unit }: { change: number; unit: PeriodUnit }) {
  const { t } = useTranslation();
  const direction = getDirection(change);
  const { icon, color } = DIRECTIONS[direction];
  const baseline = t(`stats.baseline.${unit}`);

  return (
    <View style={styles.row}>
      <Icon name={icon} size="caption" color={color} />
      <Text variant="captionStrong" color={color} scale="heading" style={styles.text}>
        {t(`stats.change.${direction}`, { count: Math.abs(change), baseline })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  text: { flexShrink: 1 },
});
