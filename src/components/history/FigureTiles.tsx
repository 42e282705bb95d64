import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SPACE } from '@/theme';

/** The rest of the row's width is left for the gaps. */
const TILES_WIDTH_PERCENT = 93;

type Figure = { label: string; value: string; hasFlame?: boolean };

/** Tiles of equal width. A tile widens, and the row wraps, when its text needs the room. */
export function FigureTiles({ figures }: { figures: Figure[] }) {
  const minWidth = `${TILES_WIDTH_PERCENT / figures.length}%` as const;
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, hasFlame }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}, ${value}`}
          style={[styles.tile, { minWidth }]}
        >
          <Card style={styles.card}>
            <View style={styles.value}>
              <Text variant="figure">{value}</Text>
              {hasFlame && <Icon name="flame" size="small" color="warning" />}
            </View>
            <Text variant="caption" color="onSurfaceVariant" scale="heading">
              {label}
            </Text>
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: { flexGrow: 1, maxWidth: '100%' },
  card: { flexGrow: 1, padding: SPACE.md },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
