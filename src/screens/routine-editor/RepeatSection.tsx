import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { DateTimeRow } from '@/components/DateTimeRow';
import { OptionRow } from '@/components/OptionRow';
import { FormSection } from '@/components/form/FormSection';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useTextTools } from '@/components/use-text-tools';
import { REPEAT_TYPES, scheduleSchema, type Routine } from '@/lib/domain/routine-schema';
import { listNextScheduledDates } from '@/lib/domain/schedule';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { SPACE } from '@/theme';

import { NumberRow } from './NumberRow';
import { toRoutineDraft, useRoutineField, type RoutineValues } from './routine-form';
import { WeekdayField } from './WeekdayField';

const NEXT_DATE_COUNT = 3;

type RepeatSectionProps = { routine: Routine | undefined };

export function RepeatSection({ routine }: RepeatSectionProps) {
  const { t } = useTranslation();
  const repeatType = useRoutineField('repeatType');
  const startDate = useRoutineField('startDate');
  const endDate = useRoutineField('endDate');
  const options = REPEAT_TYPES.map((value) => ({
    value,
    label: t(`routines.repeatType.${value}`),
    description: t(`routines.repeatHint.${value}`),
  }));

  return (
    <FormSection>
      <RepeatHeader routine={routine} />
      <RowGroup>
        <View>
          <OptionRow
            icon="repeat"
            label={t('routines.repeats')}
            options={options}
            value={repeatType.value}
            onChange={repeatType.onChange}
          />
          {repeatType.value === 'weekdays' && <WeekdayField />}
        </View>
        {repeatType.value === 'weekly_quota' && (
          <NumberRow
            name="timesPerWeek"
            icon="apps-outline"
            label={t('routines.timesPerWeek')}
            getUnit={(count) => t('routines.timeUnit', { count })}
          />
        )}
        {repeatType.value === 'interval' && (
          <NumberRow
            name="intervalDays"
            icon="swap-horizontal"
            label={t('routines.intervalDays')}
            getUnit={(count) => t('routines.dayUnit', { count })}
          />
        )}
        {repeatType.value === 'monthly' && (
          <NumberRow
            name="monthDay"
            icon="calendar-number-outline"
            label={t('routines.monthDay')}
          />
        )}
        <DateTimeRow
          mode="date"
          icon="calendar-outline"
          label={t('routines.starts')}
          {...startDate}
        />
        <DateTimeRow
          mode="date"
          icon="calendar-clear-outline"
          label={t('routines.ends')}
          emptyText={t('routines.never')}
          {...endDate}
          onClear={() => endDate.onChange(null)}
        />
      </RowGroup>
      {routine && (
        <Text variant="caption" color="onSurfaceVariant" style={styles.hint}>
          {t('routines.historyHint')}
        </Text>
      )}
    </FormSection>
  );
}

/** Shows the next due dates of the schedule as it stands in the form. */
function RepeatHeader({ routine }: RepeatSectionProps) {
  const { t, formatter } = useTextTools();
  const today = useAppSelector(selectToday);
  const values = useWatch() as RoutineValues;
  const schedule = scheduleSchema.safeParse(toRoutineDraft(values)).data;
  // A weekly quota has no fixed dates.
  if (!schedule || schedule.repeatType === 'weekly_quota')
    return <SectionHeader title={t('routines.repeat')} />;

  const history = { ...schedule, revisions: [], inactiveRanges: routine?.inactiveRanges ?? [] };
  const dates = listNextScheduledDates(history, today, NEXT_DATE_COUNT)
    .map((date) => formatter.formatNearDate(date, 'short', today))
    .join(t('format.listSeparator'));
  return (
    <SectionHeader
      title={t('routines.repeat')}
      detail={dates ? t('routines.next', { dates }) : t('routines.noNextDate')}
    />
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.sm },
});
