import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { CsvKind } from '@/store/csv-export';
import { CORNER, createThemedStyles, SPACE } from '@/theme';

const ICONS = { history: 'repeat', todos: 'checkbox-outline' } as const;

type CsvFileCardProps = {
  kind: CsvKind;
  itemCount: number;
  /** The file that is being exported. The share sheet takes one file at a time. */
  busyKind: CsvKind | undefined;
  onExport: () => void;
};

export function CsvFileCard({ kind, itemCount, busyKind, onExport }: CsvFileCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card isPadded style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.badge}>
          <Icon name={ICONS[kind]} size="large" color="primary" />
        </View>
        <View style={styles.titles}>
          <Text role="heading" variant="bodyStrong">
            {t(`csv.${kind}.title`)}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {itemCount > 0 ? t(`csv.${kind}.count`, { count: itemCount }) : t(`csv.${kind}.empty`)}
          </Text>
        </View>
      </View>
      <Text variant="subtitle">{t(`csv.${kind}.description`)}</Text>
      <Button
        label={t(`csv.${kind}.export`)}
        icon="share-outline"
        isBusy={busyKind === kind}
        isDisabled={itemCount === 0 || busyKind !== undefined}
        onPress={onExport}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { gap: SPACE.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  badge: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.card,
    backgroundColor: palette.primaryContainer,
  },
  titles: { flex: 1 },
}));
