import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Goal } from '@/lib/domain/goal-schema';
import { MIN_TARGET_SIZE, SPACE, useGoalColors } from '@/theme';

export function ArchivedGoals({ goals }: { goals: Goal[] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (goals.length === 0) return null;
  const title = t('goals.archivedCount', { goalCount: goals.length });

  return (
    <View>
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Icon name="archive-outline" size="small" color="onSurfaceVariant" />
        <Text
          variant="subtitleStrong"
          color="onSurfaceVariant"
          scale="heading"
          style={styles.title}
        >
          {title}
        </Text>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size="small"
          color="onSurfaceVariant"
        />
      </Touchable>
      {isExpanded && (
        <RowGroup>
          {goals.map((goal) => (
            <ArchivedGoalRow key={goal.id} goal={goal} />
          ))}
        </RowGroup>
      )}
    </View>
  );
}

function ArchivedGoalRow({ goal }: { goal: Goal }) {
  const { accent } = useGoalColors(goal.color);
  return (
    <ListRow
      label={goal.title}
      leading={<Icon name={goal.icon} tint={accent} />}
      onPress={() => router.push({ pathname: '/goal/[id]', params: { id: goal.id } })}
    />
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACE.xs,
  },
  title: { flexShrink: 1 },
});
