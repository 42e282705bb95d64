import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme';

import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ListRowProps = {
  label: string;
  icon?: IconName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  description?: string;
  value?: string;
  /** A mark before `value`. */
  valueLeading?: ReactNode;
  /** A control at the end of the row. A row with one has no chevron. */
  control?: ReactNode;
  error?: string;
  /** `action` and `destructive` rows act at once, so they have no chevron. */
  tone?: 'navigation' | 'action' | 'destructive';
  onPress?: () => void;
};

const LABEL_COLORS = { navigation: 'onSurface', action: 'primary', destructive: 'error' } as const;

export function ListRow(props: ListRowProps) {
  const { label, icon, leading, description, value, control, tone = 'navigation', onPress } = props;
  const iconColor = tone === 'destructive' ? 'error' : 'primary';

  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={iconColor} />)}
      <View style={styles.texts}>
        <View style={[styles.labels, description !== undefined && styles.describedLabels]}>
          <Text color={LABEL_COLORS[tone]}>{label}</Text>
          {description !== undefined && (
            <Text variant="caption" color="onSurfaceVariant">
              {description}
            </Text>
          )}
        </View>
        {props.valueLeading}
        {value !== undefined && (
          <Text variant="subtitle" color="onSurfaceVariant" style={styles.value}>
            {value}
          </Text>
        )}
        {!onPress && control}
      </View>
    </>
  );

  return (
    <View>
      {onPress ? (
        <View style={styles.row}>
          <Touchable
            label={[label, description, value].filter(Boolean).join(', ')}
            onPress={onPress}
            style={styles.content}
          >
            {content}
            {tone === 'navigation' && !control && (
              <Icon name="chevron-forward" size="small" color="onSurfaceVariant" />
            )}
          </Touchable>
          {control}
        </View>
      ) : (
        <View style={styles.row}>
          <View style={styles.content}>{content}</View>
        </View>
      )}
      <FieldError message={props.error} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingRight: SPACE.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 52,
    paddingLeft: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  // The value and the control move under the label when the text is large.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
  labels: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.xs },
  describedLabels: { flexBasis: 140 },
  value: { flexShrink: 1 },
  error: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
