import { View } from 'react-native';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useTextTools } from '@/components/use-text-tools';
import { describePause } from '@/i18n/describe-pause';
import { canPauseRoutine, findPause } from '@/lib/domain/inactive-ranges';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { resumeRoutines } from '@/store/routines';
import { selectRoutines, selectToday } from '@/store/selectors';

export function PausedSection() {
  const tools = useTextTools();
  const { t } = tools;
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const pausedRoutines = useAppSelector(selectRoutines).flatMap((routine) => {
    const pause = canPauseRoutine(routine, today) && findPause(routine, today);
    return pause && pause.startDate <= today
      ? [{ id: routine.id, title: routine.title, pause }]
      : [];
  });
  if (pausedRoutines.length === 0) return null;

  const resumeAllButton = pausedRoutines.length > 1 && (
    <Button
      variant="text"
      label={t('pause.resumeAll')}
      onPress={() => dispatch(resumeRoutines(pausedRoutines.map(({ id }) => id)))}
    />
  );
  return (
    <View>
      <SectionHeader title={t('pause.paused')} action={resumeAllButton} />
      <RowGroup>
        {pausedRoutines.map(({ id, title, pause }) => (
          <ListRow
            key={id}
            icon="pause-circle-outline"
            label={title}
            description={describePause(pause, today, tools)}
            control={
              <Button
                variant="text"
                label={t('pause.resume')}
                onPress={() => dispatch(resumeRoutines([id]))}
              />
            }
          />
        ))}
      </RowGroup>
    </View>
  );
}
