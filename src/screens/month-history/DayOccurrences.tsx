import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { DayMarkShape } from '@/components/history/DayMarkShape';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useTextTools } from '@/components/use-text-tools';
import { describeProgress } from '@/i18n/describe-schedule';
import type { LocalDate } from '@/lib/domain/dates';
import { getDayMark } from '@/lib/domain/day-marks';
import type { History } from '@/lib/domain/history';
import { listOccurrences } from '@/lib/domain/occurrences';

type DayOccurrencesProps = { history: History; date: LocalDate; color: string };

export function DayOccurrences({ history, date, color }: DayOccurrencesProps) {
  const tools = useTextTools();
  return (
    <View>
      <SectionHeader title={tools.formatter.formatNearDate(date, 'full', history.today)} />
      <RowGroup>
        {listOccurrences(history.routines, date, history.records).map((occurrence) => {
          const { routine, record, schedule } = occurrence;
          const mark = getDayMark({ ...history, routines: [routine] }, date);
          return (
            <ListRow
              key={routine.id}
              leading={<DayMarkShape mark={mark} color={color} style={styles.mark} />}
              label={routine.title}
              description={describeProgress(record, schedule, tools)}
              value={tools.t(`stats.mark.${mark.type}`)}
              onPress={() =>
                router.push({ pathname: '/occurrence', params: { routineId: routine.id, date } })
              }
            />
          );
        })}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ mark: { width: 20, height: 20, borderRadius: 6 } });
