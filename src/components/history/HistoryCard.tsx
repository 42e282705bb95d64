import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useTextTools } from '@/components/use-text-tools';
import { describeTotals } from '@/i18n/describe-totals';
import { getMonthKey, type MonthKey } from '@/lib/domain/dates';
import type { History } from '@/lib/domain/history';
import type { Totals } from '@/lib/domain/occurrences';
import { useAppSelector } from '@/store/hooks';
import { selectWeekStart } from '@/store/selectors';
import { SPACE } from '@/theme';

import { DayMarkLegend } from './DayMarkLegend';
import { Heatmap } from './Heatmap';

type HistoryCardProps = {
  history: History;
  /** Whose month page a tap opens. */
  owner: { goalId: string } | { routineId: string };
  /** The goal's stored colour. */
  color: string;
  /** Shown under the title. */
  totals?: Totals;
};

export function HistoryCard({ history, owner, color, totals }: HistoryCardProps) {
  const tools = useTextTools();
  const weekStart = useAppSelector(selectWeekStart);

  function openMonth(month: MonthKey) {
    router.push({ pathname: '/month-history', params: { ...owner, month } });
  }

  return (
    <Card isPadded style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="section">
            {tools.t('stats.history')}
          </Text>
          {totals && (
            <Text variant="caption" color="onSurfaceVariant">
              {describeTotals(totals, tools)}
            </Text>
          )}
        </View>
        <View style={styles.button}>
          <IconButton
            variant="plain"
            icon="calendar-outline"
            label={tools.t('stats.openCalendar')}
            onPress={() => openMonth(getMonthKey(history.today))}
          />
        </View>
      </View>
      <Heatmap history={history} color={color} weekStart={weekStart} onMonthPress={openMonth} />
      <DayMarkLegend color={color} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  titles: { flex: 1, gap: 2 },
  button: { margin: -SPACE.md },
});
