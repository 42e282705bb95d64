import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { CORNER, createThemedStyles, SPACE } from '@/theme';

const INSTRUCTIONS = ['export', 'save', 'choose'] as const;

export function ExportInstructions() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card isPadded style={styles.list}>
      {INSTRUCTIONS.map((instruction, index) => (
        <View key={instruction} style={styles.item}>
          <View style={styles.number}>
            <Text variant="captionStrong" color="primary" scale="fixed">
              {index + 1}
            </Text>
          </View>
          <Text variant="subtitle" style={styles.text}>
            {t(`loop.start.${instruction}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  list: { gap: SPACE.lg },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
    backgroundColor: palette.primaryContainer,
  },
  text: { flex: 1 },
}));
