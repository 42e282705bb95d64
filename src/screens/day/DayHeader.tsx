import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { DayCell } from '@/components/DayCell';
import { IconButton } from '@/components/IconButton';
import { PageHeader } from '@/components/PageHeader';
import { useTextTools } from '@/components/use-text-tools';
import { WeekSelector } from '@/components/WeekSelector';
import { countDaysBetween, shiftDate, type LocalDate } from '@/lib/domain/dates';
import { countExpectedOccurrences, getCompletionRate } from '@/lib/domain/occurrences';
import { useAppSelector } from '@/store/hooks';
import { selectToday, selectWeekStart } from '@/store/selectors';
import { SPACE } from '@/theme';

import { useDayTotals } from './use-day-totals';

type DayHeaderProps = { date: LocalDate; onSelect: (date: LocalDate) => void };

export function DayHeader({ date, onSelect }: DayHeaderProps) {
  const { t, formatter } = useTextTools();
  const today = useAppSelector(selectToday);
  const weekStart = useAppSelector(selectWeekStart);
  const isToday = date === today;
  const isAdjacent = Math.abs(countDaysBetween(today, date)) === 1;
  const isOtherYear = formatter.formatDate(date, 'year') !== formatter.formatDate(today, 'year');
  const dayName = isAdjacent
    ? formatter.formatRelativeDate(date, today)
    : formatter.formatDate(date, 'weekday');
  const otherDaySubtitle = isOtherYear
    ? `${dayName} · ${formatter.formatDate(date, 'year')}`
    : dayName;

  return (
    <>
      <PageHeader
        title={isToday ? t('common.today') : formatter.formatDate(date, 'short')}
        subtitle={isToday ? formatter.formatDate(date, 'full') : otherDaySubtitle}
      >
        {!isToday && (
          <Button
            label={t('common.today')}
            variant="tonal"
            shape="pill"
            onPress={() => onSelect(today)}
            style={styles.todayButton}
          />
        )}
        <IconButton
          icon="chevron-back"
          label={t('today.previousDay')}
          onPress={() => onSelect(shiftDate(date, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label={t('today.nextDay')}
          onPress={() => onSelect(shiftDate(date, 1))}
        />
      </PageHeader>
      <WeekSelector
        selectedDate={date}
        weekStart={weekStart}
        onSelect={onSelect}
        renderDay={(weekDate) => (
          <RingDayCell date={weekDate} isSelected={weekDate === date} onSelect={onSelect} />
        )}
      />
    </>
  );
}

function RingDayCell({ date, isSelected, onSelect }: DayHeaderProps & { isSelected: boolean }) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const totals = useDayTotals(date);
  const rate = date <= today ? getCompletionRate(totals) : undefined;
  const counts = { doneCount: totals.doneCount, totalCount: countExpectedOccurrences(totals) };

  return (
    <DayCell
      date={date}
      showsWeekday
      isSelected={isSelected}
      isToday={date === today}
      ringRatio={rate}
      status={rate === undefined ? undefined : t('today.progress', counts)}
      onPress={onSelect}
    />
  );
}

const styles = StyleSheet.create({
  todayButton: { marginRight: 3, paddingHorizontal: SPACE.md },
});
