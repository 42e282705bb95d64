import { FigureTiles } from '@/components/history/FigureTiles';
import { useTextTools } from '@/components/use-text-tools';
import type { TextTools } from '@/i18n/describe-schedule';
import type { History } from '@/lib/domain/history';
import type { Routine } from '@/lib/domain/routine-schema';
import { countConsecutiveWeeksMet } from '@/lib/domain/routine-statistics';
import { getBestStreak, getCurrentStreak } from '@/lib/domain/streaks';
import { getQuotaProgress } from '@/lib/domain/weekly-quota';

const MINUTES_PER_HOUR = 60;

type RoutineFiguresProps = { routine: Routine; history: History; totalProgress: number };

/** Returns "45 min" under an hour, and otherwise hours with at most one decimal. */
function formatTotalTime(minutes: number, { t, formatter }: TextTools): string {
  if (minutes < MINUTES_PER_HOUR) return formatter.formatDuration(minutes);
  return t('format.hours', { hours: formatter.formatNumber(minutes / MINUTES_PER_HOUR) });
}

export function RoutineFigures({ routine, history, totalProgress }: RoutineFiguresProps) {
  const tools = useTextTools();
  const { t } = tools;
  const { formatNumber } = tools.formatter;
  const { trackingType, unit } = routine;
  const quota = getQuotaProgress(routine, history.today, history.records);

  return (
    <>
      <FigureTiles
        figures={[
          {
            label: t('stats.currentStreak'),
            value: formatNumber(getCurrentStreak(history, routine)),
            hasFlame: true,
          },
          { label: t('stats.bestStreak'), value: formatNumber(getBestStreak(history, routine)) },
          {
            label: unit
              ? t('stats.routine.totalInUnit', { unit })
              : t(`stats.routine.total.${trackingType}`),
            value:
              trackingType === 'duration'
                ? formatTotalTime(totalProgress, tools)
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
