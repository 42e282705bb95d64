import { StyleSheet, View } from 'react-native';

import { Checkmark } from '@/components/Checkmark';
import { Icon } from '@/components/Icon';
import { StateChip } from '@/components/occurrence/StateChip';
import { useLiveRecord } from '@/components/occurrence/use-occurrence';
import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import { useTextTools } from '@/components/use-text-tools';
import { describeTarget } from '@/i18n/describe-schedule';
import type { Occurrence } from '@/lib/domain/occurrences';
import { getCompletionRatio, getProgress } from '@/lib/domain/records';
import { SPACE, type GoalColors } from '@/theme';

/** Returns "20:14", with as many minutes as there are. */
function formatStopwatch(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

type OccurrenceDialProps = { occurrence: Occurrence; goalColors: GoalColors };

/** The large ring with the day's progress. */
export function OccurrenceDial({ occurrence, goalColors }: OccurrenceDialProps) {
  const { routine, schedule, state } = occurrence;
  const tools = useTextTools();
  const { t, formatter } = tools;
  const { liveRecord, elapsedSeconds } = useLiveRecord(occurrence);
  const target = describeTarget(schedule, tools);
  const caption = target
    ? t('occurrence.ofTarget', { target })
    : routine.startTime && formatter.formatTime(routine.startTime);
  const figure =
    schedule.trackingType === 'duration'
      ? formatStopwatch(elapsedSeconds)
      : formatter.formatNumber(getProgress(liveRecord, schedule));

  return (
    <View accessible style={styles.dial}>
      <ProgressRing
        ratio={getCompletionRatio(liveRecord, schedule)}
        size={196}
        strokeWidth={12}
        color={goalColors.accent}
        trackColor={goalColors.track}
      >
        <View style={styles.center}>
          {target !== undefined && (
            <Text variant="timer" scale="fixed" isTabular numberOfLines={1} adjustsFontSizeToFit>
              {figure}
            </Text>
          )}
          {target === undefined && state === 'done' && (
            <Checkmark isDrawn size={48} color={goalColors.accent} />
          )}
          {target === undefined && state !== 'done' && (
            <Icon
              name={state === 'skipped' ? 'play-skip-forward-outline' : 'time-outline'}
              size="hero"
              color="onSurfaceVariant"
            />
          )}
          {caption !== undefined && (
            <Text
              variant="caption"
              color="onSurfaceVariant"
              scale="fixed"
              align="center"
              numberOfLines={2}
            >
              {caption}
            </Text>
          )}
          <View style={styles.chip}>
            <StateChip occurrence={occurrence} goalColors={goalColors} scale="fixed" />
          </View>
        </View>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', paddingVertical: SPACE.xs },
  center: { alignItems: 'center', width: 150, paddingTop: SPACE.xs },
  chip: { marginTop: SPACE.xs },
});
