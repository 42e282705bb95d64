import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { NotificationBanner } from '@/components/NotificationBanner';
import { SectionHeader } from '@/components/SectionHeader';
import { useClockValue } from '@/components/use-clock-value';
import { useTextTools } from '@/components/use-text-tools';
import { MINUTE_MS, shiftDate, type LocalDate } from '@/lib/domain/dates';
import { countOpenOccurrences } from '@/lib/domain/occurrences';
import { getInstant } from '@/lib/domain/time-zone';
import { findRunningRecord } from '@/lib/domain/timer';
import { useAppSelector } from '@/store/hooks';
import { selectTimeZone, selectToday } from '@/store/selectors';
import { SPACE } from '@/theme';

import { OccurrenceRow } from './OccurrenceRow';
import { useDayTotals } from './use-day-totals';

const LATE_ENTRY_END_TIME = '04:00';

type DayNoticesProps = { onSelect: (date: LocalDate) => void };

/** What needs attention today, above the routines. */
export function DayNotices({ onSelect }: DayNoticesProps) {
  return (
    <View style={styles.notices}>
      <NotificationBanner />
      <LateEntryBanner onSelect={onSelect} />
      <TimerOfOtherDay />
    </View>
  );
}

function LateEntryBanner({ onSelect }: DayNoticesProps) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  const yesterday = shiftDate(today, -1);
  const openCount = countOpenOccurrences(useDayTotals(yesterday));
  const endInstant = getInstant(today, LATE_ENTRY_END_TIME, timeZone);
  const isLateNight = useClockValue((now) => now < endInstant, MINUTE_MS);
  if (!isLateNight || openCount === 0) return null;

  return (
    <Banner
      icon="moon-outline"
      message={t('today.lateEntry', { count: openCount })}
      action={{ label: t('today.openYesterday'), onPress: () => onSelect(yesterday) }}
    />
  );
}

function TimerOfOtherDay() {
  const { t, formatter } = useTextTools();
  const today = useAppSelector(selectToday);
  const record = useAppSelector((state) => findRunningRecord(state.data.records));
  if (!record || record.date === today) return null;

  return (
    <View>
      <SectionHeader
        title={t('today.stillRunning')}
        detail={formatter.formatRelativeDate(record.date, today)}
      />
      <Card>
        <OccurrenceRow routineId={record.routineId} date={record.date} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: SPACE.sm } });
