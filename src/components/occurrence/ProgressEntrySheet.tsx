import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Stepper } from '@/components/Stepper';
import { describeIssue } from '@/i18n/describe-issue';
import { RANGES } from '@/lib/domain/limits';
import type { Occurrence } from '@/lib/domain/occurrences';
import { recordSchema } from '@/lib/domain/record-schema';
import { getProgress } from '@/lib/domain/records';
import { useAppDispatch } from '@/store/hooks';
import { runCommand } from '@/store/occurrences';

import { useLiveRecord } from './use-occurrence';

type ProgressEntryProps = { occurrence: Occurrence; onClose: () => void };

/** Asks for the day's count or minutes. It is open for as long as it is mounted. */
export function ProgressEntrySheet({ occurrence, onClose }: ProgressEntryProps) {
  const { routine, date, schedule } = occurrence;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { liveRecord } = useLiveRecord(occurrence);
  const [progress, setProgress] = useState(Math.floor(getProgress(liveRecord, schedule)));
  const [error, setError] = useState<string>();
  const isDuration = schedule.trackingType === 'duration';
  const label = isDuration ? t('occurrence.minutesLabel') : t('occurrence.countLabel');

  function saveProgress() {
    const issue = recordSchema.shape.progressCount.safeParse(progress).error?.issues[0];
    if (issue) return setError(describeIssue(issue, t));
    onClose();
    void dispatch(runCommand({ routineId: routine.id, date }, { type: 'setProgress', progress }));
  }

  const stepper = (
    <Stepper
      label={label}
      value={progress}
      range={RANGES.progress}
      step={isDuration ? 5 : 1}
      autoFocus
      onChange={setProgress}
    />
  );
  return (
    <BottomSheet title={routine.title} isOpen onClose={onClose}>
      <Card>
        <ListRow
          label={schedule.unit ? `${label} (${schedule.unit})` : label}
          control={stepper}
          error={error}
        />
      </Card>
      <Button label={t('common.save')} onPress={saveProgress} />
    </BottomSheet>
  );
}
