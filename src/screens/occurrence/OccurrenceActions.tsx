import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ProgressEntrySheet } from '@/components/occurrence/ProgressEntrySheet';
import { isCommandAllowed } from '@/lib/domain/occurrence-commands';
import type { Occurrence } from '@/lib/domain/occurrences';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { runCommand } from '@/store/occurrences';
import { selectToday } from '@/store/selectors';
import { SPACE, type GoalColors } from '@/theme';

const BUTTONS = [
  { type: 'skip', labelKey: 'occurrence.skip', icon: undefined },
  { type: 'startTimer', labelKey: 'occurrence.start', icon: 'play' },
  { type: 'pauseTimer', labelKey: 'occurrence.pause', icon: 'pause' },
  { type: 'increment', labelKey: 'occurrence.addOne', icon: undefined },
  { type: 'complete', labelKey: 'common.done', icon: undefined },
] as const;

type OccurrenceActionsProps = { occurrence: Occurrence; goalColors: GoalColors };

export function OccurrenceActions({ occurrence, goalColors }: OccurrenceActionsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const [isEnteringProgress, setIsEnteringProgress] = useState(false);

  const key = { routineId: occurrence.routine.id, date: occurrence.date };
  const buttons = BUTTONS.filter(({ type }) => isCommandAllowed(occurrence, type, today));
  const mainButton = buttons.find(({ type }) => type !== 'skip');

  return (
    <View style={styles.actions}>
      <View style={styles.row}>
        {buttons.map((button) => (
          <Button
            key={button.type}
            label={t(button.labelKey)}
            icon={button.icon}
            variant={button === mainButton ? 'filled' : 'tonal'}
            goalColors={goalColors}
            onPress={() => dispatch(runCommand(key, { type: button.type }))}
            style={button === mainButton ? styles.mainButton : styles.button}
          />
        ))}
      </View>
      <View style={[styles.row, styles.secondaryRow]}>
        {isCommandAllowed(occurrence, 'setProgress', today) && (
          <Button
            variant="text"
            icon="keypad-outline"
            label={t('occurrence.enterProgress')}
            goalColors={goalColors}
            onPress={() => setIsEnteringProgress(true)}
          />
        )}
        {isCommandAllowed(occurrence, 'reset', today) && (
          <Button
            variant="text"
            icon="refresh-outline"
            label={t('occurrence.reset')}
            goalColors={goalColors}
            onPress={() => dispatch(runCommand(key, { type: 'reset' }))}
          />
        )}
      </View>
      {isEnteringProgress && (
        <ProgressEntrySheet occurrence={occurrence} onClose={() => setIsEnteringProgress(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACE.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  secondaryRow: { justifyContent: 'center', columnGap: SPACE.xl, rowGap: 0 },
  button: { flexGrow: 1, paddingHorizontal: SPACE.md },
  mainButton: { flexGrow: 4, paddingHorizontal: SPACE.md },
});
