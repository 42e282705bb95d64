import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/Caption';
import { IconButton } from '@/components/IconButton';
import { ProgressEntrySheet } from '@/components/occurrence/ProgressEntrySheet';
import { getStateKey, StateChip } from '@/components/occurrence/StateChip';
import { useLiveRecord, useOccurrence } from '@/components/occurrence/use-occurrence';
import { SwipeRow, type SwipeAction } from '@/components/SwipeRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getTapCommand, isCommandAllowed } from '@/lib/domain/occurrence-commands';
import type { Occurrence } from '@/lib/domain/occurrences';
import type { RecordKey } from '@/lib/domain/record-schema';
import { getCompletionRatio, isRecordResolved } from '@/lib/domain/records';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { runCommand } from '@/store/occurrences';
import { selectGoal, selectToday } from '@/store/selectors';
import { SPACE, useGoalColors } from '@/theme';

import { MARK_SIZE, OccurrenceMark } from './OccurrenceMark';
import { useOccurrenceCaption } from './use-occurrence-caption';

export const ROW_TEXT_INSET = SPACE.md + MARK_SIZE + SPACE.md;

const SWIPE_COMMANDS = [
  { type: 'skip', icon: 'play-skip-forward-outline' },
  { type: 'reset', icon: 'refresh-outline' },
] as const;

const TAP_HINT_KEYS = {
  complete: 'common.done',
  increment: 'occurrence.addOne',
  startTimer: 'occurrence.start',
  pauseTimer: 'occurrence.pause',
} as const;

export function OccurrenceRow(key: RecordKey) {
  const occurrence = useOccurrence(key);
  const goal = useAppSelector((state) => selectGoal(state, occurrence?.routine.goalId));
  return occurrence && goal ? <RowContent occurrence={occurrence} goalColor={goal.color} /> : null;
}

function RowContent({ occurrence, goalColor }: { occurrence: Occurrence; goalColor: string }) {
  const { routine, date, schedule } = occurrence;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const goalColors = useGoalColors(goalColor);
  const live = useLiveRecord(occurrence);
  const captionParts = useOccurrenceCaption(occurrence, live, goalColors.accent);
  const [isEnteringProgress, setIsEnteringProgress] = useState(false);

  const key = { routineId: routine.id, date };
  const tapCommand = getTapCommand(occurrence, today);
  const openSheet = () => router.push({ pathname: '/occurrence', params: key });
  const entryAction = isCommandAllowed(occurrence, 'setProgress', today)
    ? { label: t('occurrence.enterProgress'), onPress: () => setIsEnteringProgress(true) }
    : undefined;
  const swipeActions = SWIPE_COMMANDS.filter(({ type }) =>
    isCommandAllowed(occurrence, type, today),
  ).map(({ type, icon }): SwipeAction => ({
    icon,
    label: t(`occurrence.${type}`),
    onPress: () => dispatch(runCommand(key, { type })),
  }));
  const accessibilityTexts = captionParts.flatMap((part) => part.accessibilityText ?? []);

  return (
    <SwipeRow actions={swipeActions}>
      <View style={styles.row}>
        <Touchable
          label={[routine.title, ...accessibilityTexts, t(getStateKey(occurrence))].join(', ')}
          accessibilityHint={tapCommand && t(TAP_HINT_KEYS[tapCommand])}
          actions={entryAction ? [...swipeActions, entryAction] : swipeActions}
          onPress={tapCommand ? () => dispatch(runCommand(key, { type: tapCommand })) : openSheet}
          onLongPress={entryAction?.onPress ?? openSheet}
          style={styles.content}
        >
          <OccurrenceMark
            // Another day's mark appears at once; only a change within a day is animated.
            key={date}
            state={occurrence.state}
            tapCommand={tapCommand}
            ratio={getCompletionRatio(live.liveRecord, schedule)}
            goalColors={goalColors}
          />
          <View style={styles.body}>
            <View style={styles.texts}>
              <Text
                variant="bodyStrong"
                color={isRecordResolved(occurrence.record) ? 'onSurfaceVariant' : 'onSurface'}
                numberOfLines={3}
              >
                {routine.title}
              </Text>
              <Caption parts={captionParts} />
            </View>
            <StateChip occurrence={occurrence} goalColors={goalColors} />
          </View>
        </Touchable>
        <IconButton
          variant="plain"
          icon="ellipsis-vertical"
          label={t('today.details', { title: routine.title })}
          onPress={openSheet}
        />
      </View>
      {isEnteringProgress && (
        <ProgressEntrySheet occurrence={occurrence} onClose={() => setIsEnteringProgress(false)} />
      )}
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 62,
    paddingLeft: SPACE.md,
    paddingVertical: 10,
  },
  // The chip moves under the text when the two do not fit side by side.
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 108 },
});
