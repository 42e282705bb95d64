import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import type { DayMark } from '@/lib/domain/day-marks';
import { SPACE } from '@/theme';

import { DayMarkShape } from './DayMarkShape';

const MARKS: DayMark[] = [
  { type: 'done' },
  { type: 'partial', ratio: 0.6 },
  { type: 'skipped' },
  { type: 'missed' },
];

export function DayMarkLegend({ color }: { color: string }) {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {MARKS.map((mark) => (
        <View key={mark.type} style={styles.entry}>
          <DayMarkShape mark={mark} color={color} style={styles.shape} />
          <Text variant="label" color="onSurfaceVariant" scale="heading">
            {t(`stats.mark.${mark.type}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  shape: { width: 11, height: 11, borderRadius: 3 },
});
