import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useFormatter } from '@/i18n/use-formatter';
import { COUNTED_ENTITIES, type DataCounts } from '@/lib/domain/data-counts';
import { SPACE } from '@/theme';

const ICONS = {
  goals: 'flag-outline',
  routines: 'repeat-outline',
  records: 'checkmark-done-outline',
  todos: 'checkbox-outline',
} as const;

type CountTableProps = {
  counts: DataCounts;
  /** Adds a column with the counts that `counts` would replace. */
  currentCounts?: DataCounts;
};

export function CountTable({ counts, currentCounts }: CountTableProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();

  return (
    <RowGroup>
      {currentCounts && (
        <View aria-hidden style={[styles.row, styles.header]}>
          <View style={styles.label} />
          {(['current', 'incoming'] as const).map((column) => (
            <Text
              key={column}
              variant="captionStrong"
              color="onSurfaceVariant"
              scale="fixed"
              style={styles.count}
            >
              {t(`backup.restore.${column}`)}
            </Text>
          ))}
        </View>
      )}
      {COUNTED_ENTITIES.map((name) => {
        const label = t(`backup.entities.${name}`);
        const incoming = formatNumber(counts[name]);
        const current = currentCounts && formatNumber(currentCounts[name]);
        const spokenText = current
          ? t('backup.restore.comparison', { label, current, incoming })
          : t(`backup.counts.${name}`, { count: counts[name] });
        return (
          <View key={name} accessible aria-label={spokenText} style={styles.row}>
            <Icon name={ICONS[name]} color="primary" />
            <Text scale="fixed" style={styles.label}>
              {label}
            </Text>
            {current && (
              <Text color="onSurfaceVariant" scale="fixed" isTabular style={styles.count}>
                {current}
              </Text>
            )}
            <Text variant="bodyStrong" scale="fixed" isTabular style={styles.count}>
              {incoming}
            </Text>
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 44, paddingHorizontal: SPACE.lg },
  header: { minHeight: 36 },
  label: { flex: 1, marginLeft: SPACE.md },
  count: { minWidth: '28%', textAlign: 'right' },
});
