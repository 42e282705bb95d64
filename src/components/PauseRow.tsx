import { router } from 'expo-router';

import { describePause } from '@/i18n/describe-pause';
import { canPauseRoutine, findPause } from '@/lib/domain/inactive-ranges';
import type { Routine } from '@/lib/domain/routine-schema';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { resumeRoutines } from '@/store/routines';
import { selectToday } from '@/store/selectors';

import { Button } from './Button';
import { Card } from './Card';
import { ListRow } from './ListRow';
import { useTextTools } from './use-text-tools';

/** A card that pauses `routine`, or shows its pause and ends it. */
export function PauseRow({ routine }: { routine: Routine }) {
  const tools = useTextTools();
  const { t } = tools;
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const pause = findPause(routine, today);
  if (!canPauseRoutine(routine, today)) return null;

  return (
    <Card>
      {pause ? (
        <ListRow
          icon="pause-circle"
          label={describePause(pause, today, tools)}
          control={
            <Button
              variant="text"
              label={pause.startDate <= today ? t('pause.resume') : t('pause.cancelPause')}
              onPress={() => dispatch(resumeRoutines([routine.id]))}
            />
          }
        />
      ) : (
        <ListRow
          icon="pause-circle-outline"
          label={t('pause.pauseOne')}
          onPress={() => router.push({ pathname: '/pause', params: { routineId: routine.id } })}
        />
      )}
    </Card>
  );
}
