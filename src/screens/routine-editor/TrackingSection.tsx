import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { DateTimeRow } from '@/components/DateTimeRow';
import { FormSection } from '@/components/form/FormSection';
import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { DEFAULT_REMINDER_TIME } from '@/lib/domain/limits';
import { TRACKING_TYPES, type TrackingType } from '@/lib/domain/routine-schema';
import { SPACE } from '@/theme';

import { NumberRow } from './NumberRow';
import { useRoutineField } from './routine-form';
import { TextRow } from './TextRow';

export function TrackingSection({ isNew }: { isNew: boolean }) {
  const { t } = useTranslation();
  const trackingType = useRoutineField('trackingType');
  const startTime = useRoutineField('startTime');
  const isReminderEnabled = useRoutineField('reminderEnabled').value;
  const [isTimePrefilled, setIsTimePrefilled] = useState(isNew);

  function changeTrackingType(type: TrackingType) {
    trackingType.onChange(type);
    // Only a fixed-time routine is given a start time that the user did not choose.
    if (isTimePrefilled && !isReminderEnabled) {
      startTime.onChange(type === 'fixed_time' ? DEFAULT_REMINDER_TIME : null);
    }
  }

  function changeStartTime(time: string | null) {
    setIsTimePrefilled(false);
    startTime.onChange(time);
  }

  return (
    <FormSection>
      <SectionHeader title={t('routines.trackBy')} />
      <RowGroup
        header={
          <View style={styles.types}>
            <SegmentedControl
              label={t('routines.trackBy')}
              options={TRACKING_TYPES.map((value) => ({
                value,
                label: t(`routines.tracking.${value}`),
              }))}
              value={trackingType.value}
              onChange={changeTrackingType}
            />
          </View>
        }
      >
        {trackingType.value === 'duration' && (
          <NumberRow
            name="targetMinutes"
            icon="timer-outline"
            label={t('routines.target')}
            step={5}
            getUnit={() => t('routines.minuteUnit')}
          />
        )}
        {trackingType.value === 'count' && (
          <NumberRow name="targetCount" icon="flag-outline" label={t('routines.target')} />
        )}
        {trackingType.value === 'count' && (
          <TextRow
            name="unit"
            icon="pricetag-outline"
            label={t('routines.unit')}
            placeholder={t('routines.unitPlaceholder')}
          />
        )}
        <DateTimeRow
          mode="time"
          icon="time-outline"
          label={t('routines.startTime')}
          value={startTime.value}
          emptyText={t('routines.anyTime')}
          onChange={changeStartTime}
          // A reminder needs a time to fire at.
          onClear={isReminderEnabled ? undefined : () => changeStartTime(null)}
        />
      </RowGroup>
    </FormSection>
  );
}

const styles = StyleSheet.create({
  types: { padding: SPACE.md, paddingBottom: SPACE.xs },
});
