import { StyleSheet, View } from 'react-native';

import type { GoalIcon } from '@/lib/domain/goal-schema';
import { CORNER, useGoalColors } from '@/theme';

import { Icon } from './Icon';

type GoalBadgeProps = { icon: GoalIcon; color: string };

export function GoalBadge({ icon, color }: GoalBadgeProps) {
  const { accent, container } = useGoalColors(color);
  return (
    <View style={[styles.badge, { backgroundColor: container }]}>
      <Icon name={icon} size="large" tint={accent} />
    </View>
  );
}

export function GoalDot({ color }: Pick<GoalBadgeProps, 'color'>) {
  return <View style={[styles.dot, { backgroundColor: useGoalColors(color).accent }]} />;
}

const styles = StyleSheet.create({
  badge: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.card,
  },
  dot: { width: 10, height: 10, borderRadius: CORNER.pill },
});
