import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { RowGroup } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useTextTools } from '@/components/use-text-tools';
import { describeDoneCount } from '@/i18n/describe-totals';
import type { LocalDate } from '@/lib/domain/dates';
import {
  countExpectedOccurrences,
  countOpenOccurrences,
  getCompletionRate,
  type Totals,
} from '@/lib/domain/occurrences';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { skipRemaining } from '@/store/occurrences';
import { selectCurrentStreak } from '@/store/streak-selectors';
import { GUTTER, SPACE } from '@/theme';

import { useDayTotals } from './use-day-totals';

export function DaySummary({ date }: { date: LocalDate }) {
  const totals = useDayTotals(date);

  return (
    <View style={styles.summary}>
      <DoneCount totals={totals} />
      <ProgressBar ratio={getCompletionRate(totals) ?? 0} style={styles.bar} />
      <CurrentStreak />
      <DayMenu date={date} canSkip={countOpenOccurrences(totals) > 0} />
    </View>
  );
}

function DoneCount({ totals }: { totals: Totals }) {
  const tools = useTextTools();
  const { t } = tools;
  const counts = { doneCount: totals.doneCount, totalCount: countExpectedOccurrences(totals) };
  const isAllDone = counts.doneCount === counts.totalCount;

  if (counts.totalCount === 0) {
    return (
      <Text variant="subtitle" color="onSurfaceVariant" scale="heading">
        {describeDoneCount(totals, tools)}
      </Text>
    );
  }
  return (
    <View accessible aria-label={t('today.progress', counts)} style={styles.figure}>
      {isAllDone && <Icon name="leaf" size="small" color="primary" />}
      <Text variant="section" color="primary" scale="heading">
        {isAllDone ? t('today.allDone') : `${counts.doneCount} / ${counts.totalCount}`}
      </Text>
      {!isAllDone && (
        <Text variant="subtitle" color="onSurfaceVariant" scale="heading">
          {t('today.doneSuffix')}
        </Text>
      )}
    </View>
  );
}

function CurrentStreak() {
  const { t } = useTranslation();
  const streak = useAppSelector(selectCurrentStreak);
  return (
    <View accessible aria-label={t('today.streak', { count: streak })} style={styles.figure}>
      <Icon
        name={streak > 0 ? 'flame' : 'flame-outline'}
        size="small"
        color={streak > 0 ? 'warning' : 'onSurfaceVariant'}
      />
      <Text variant="section" scale="heading">
        {streak}
      </Text>
    </View>
  );
}

function DayMenu({ date, canSkip }: { date: LocalDate; canSkip: boolean }) {
  const { t, formatter } = useTextTools();
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);

  function closeAndRun(action: () => unknown) {
    setIsOpen(false);
    action();
  }

  return (
    <>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={t('today.dayMenu')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title={formatter.formatDate(date, 'full')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <RowGroup>
          {canSkip && (
            <ListRow
              icon="play-skip-forward-outline"
              tone="action"
              label={t('today.skipRemaining')}
              description={t('today.skipRemainingHint')}
              onPress={() => closeAndRun(() => dispatch(skipRemaining(date)))}
            />
          )}
          <ListRow
            icon="pause-circle-outline"
            label={t('pause.title')}
            description={t('today.pauseHint')}
            onPress={() => closeAndRun(() => router.push('/pause'))}
          />
        </RowGroup>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER + SPACE.xs,
    paddingRight: GUTTER - 3,
  },
  figure: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  bar: { flex: 1, marginHorizontal: SPACE.md },
});
