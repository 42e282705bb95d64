import { FigureTiles } from '@/components/history/FigureTiles';
import { useTextTools } from '@/components/use-text-tools';
import type { Formatter } from '@/i18n/formatter';
import type { History } from '@/lib/domain/history';
import type { Routine } from '@/lib/domain/routine-schema';
import { countConsecutiveWeeksMet } from '@/lib/domain/routine-statistics';
import { getBestStreak, getCurrentStreak } from '@/lib/domain/streaks';
import { getQuotaProgress } from '@/lib/domain/weekly-quota';

const MINUTES_PER_HOUR = 60;
const MAX_EXACT_MINUTES = 10 * MINUTES_PER_HOUR;

type RoutineFiguresProps = { routine: Routine; history: History; totalProgress: number };

/** Returns "1 h 45 min" under `MAX_EXACT_MINUTES`, and whole hours from there on. */
function formatTotalTime(minutes: number, formatter: Formatter): string {
  if (minutes < MAX_EXACT_MINUTES) return formatter.formatDuration(minutes);
  return formatter.formatDuration(minutes - (minutes % MINUTES_PER_HOUR));
}

export function RoutineFigures({ routine, history, totalProgress }: RoutineFiguresProps) {
  const { t, formatter } = useTextTools();
  const { formatNumber } = formatter;
  const { trackingType, unit } = routine;
  const quota = getQuotaProgress(routine, history.today, history.records);
  const currentStreak = getCurrentStreak(history, routine);

  return (
    <>
      <FigureTiles
        figures={[
          {
            label: t('stats.currentStreak'),
            value: formatNumber(currentStreak),
            hasFlame: currentStreak > 0,
          },
          { label: t('stats.bestStreak'), value: formatNumber(getBestStreak(history, routine)) },
          {
            label: unit
              ? t('stats.routine.totalInUnit', { unit })
              : t(`stats.routine.total.${trackingType}`),
            value:
              trackingType === 'duration'
                ? formatTotalTime(totalProgress, formatter)
                : formatNumber(totalProgress),
          },
        ]}
      />
      {quota && (
        <FigureTiles
          figures={[
            {
              label: t('stats.current.week'),
              value: `${quota.resolvedCount}/${quota.timesPerWeek}`,
            },
            {
              label: t('stats.routine.weeksMet'),
              value: formatNumber(countConsecutiveWeeksMet(history, routine)),
            },
          ]}
        />
      )}
    </>
  );
}
