import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTextTools } from '@/components/use-text-tools';
import type { LocalDate } from '@/lib/domain/dates';
import type { DayNote } from '@/lib/domain/routine-statistics';
import { SPACE } from '@/theme';

const INITIAL_NOTE_COUNT = 3;
const NOTE_PAGE_SIZE = 20;

type DayNotesProps = { routineId: string; notes: DayNote[]; today: LocalDate };

export function DayNotes({ routineId, notes, today }: DayNotesProps) {
  const { t, formatter } = useTextTools();
  const [visibleCount, setVisibleCount] = useState(INITIAL_NOTE_COUNT);
  if (notes.length === 0) return null;

  return (
    <View>
      <SectionHeader
        title={t('stats.routine.notes')}
        detail={formatter.formatNumber(notes.length)}
      />
      <RowGroup dividerInset={SPACE.lg}>
        {notes.slice(0, visibleCount).map(({ date, note }) => {
          const dateText = formatter.formatRelativeDate(date, today);
          return (
            <Touchable
              key={date}
              label={`${dateText}, ${note}`}
              onPress={() => router.push({ pathname: '/occurrence', params: { routineId, date } })}
              style={styles.note}
            >
              <Text variant="captionStrong" color="onSurfaceVariant">
                {dateText}
              </Text>
              <Text variant="subtitle" numberOfLines={4}>
                {note}
              </Text>
            </Touchable>
          );
        })}
        {notes.length > visibleCount && (
          <ListRow
            icon="chevron-down"
            tone="action"
            label={t('stats.routine.moreNotes')}
            onPress={() => setVisibleCount(visibleCount + NOTE_PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: 2, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
