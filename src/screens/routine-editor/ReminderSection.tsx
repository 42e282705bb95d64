import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { DateTimeDialog } from '@/components/DateTimeDialog';
import { DateTimeRow } from '@/components/DateTimeRow';
import { ReminderOffsetRow } from '@/components/form/ReminderOffsetRow';
import { ListRow } from '@/components/ListRow';
import { NotificationBanner } from '@/components/NotificationBanner';
import { Switch } from '@/components/Switch';
import { useFormatter } from '@/i18n/use-formatter';
import { DEFAULT_REMINDER_TIME, MAX_REMINDER_TIME_COUNT } from '@/lib/domain/limits';
import { useAppDispatch } from '@/store/hooks';
import { requestPermissionIfUndetermined } from '@/store/notification-permission';

import { useRoutineField } from './routine-form';

export function ReminderSection() {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const dispatch = useAppDispatch();
  const reminder = useRoutineField('reminderEnabled');
  const offset = useRoutineField('reminderOffsetMin');
  const startTime = useRoutineField('startTime');
  const { value: extraTimes, onChange: setExtraTimes } = useRoutineField('extraReminderTimes');
  const hasExtraTimes = useRoutineField('trackingType').value === 'count' && reminder.value;
  const [isAddingTime, setIsAddingTime] = useState(false);
  const firstTime = startTime.value ?? DEFAULT_REMINDER_TIME;

  function toggleReminder(isEnabled: boolean) {
    reminder.onChange(isEnabled);
    if (!isEnabled) return;
    startTime.onChange(firstTime);
    void dispatch(requestPermissionIfUndetermined());
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="notifications-outline"
          label={t('schedule.reminder')}
          value={reminder.value ? formatTime(firstTime) : undefined}
          control={
            <Switch
              label={t('schedule.reminder')}
              value={reminder.value}
              onChange={toggleReminder}
            />
          }
        />
        {hasExtraTimes &&
          extraTimes.map((time, index) => (
            <DateTimeRow
              key={index}
              mode="time"
              icon="time-outline"
              label={t('routines.extraTime', { number: index + 2 })}
              value={time}
              onChange={(nextTime) =>
                setExtraTimes(
                  extraTimes.map((other, otherIndex) => (otherIndex === index ? nextTime : other)),
                )
              }
              onClear={() =>
                setExtraTimes(extraTimes.filter((_, otherIndex) => otherIndex !== index))
              }
            />
          ))}
        {hasExtraTimes && extraTimes.length + 1 < MAX_REMINDER_TIME_COUNT && (
          <ListRow
            icon="add"
            tone="action"
            label={t('routines.addTime')}
            onPress={() => setIsAddingTime(true)}
          />
        )}
        {reminder.value && (
          <ReminderOffsetRow offsetMin={offset.value} onChange={offset.onChange} />
        )}
      </RowGroup>
      {reminder.value && <NotificationBanner isNeeded />}
      {isAddingTime && (
        <DateTimeDialog
          title={t('routines.addTime')}
          mode="time"
          initialValue={extraTimes.at(-1) ?? firstTime}
          onConfirm={(time) => setExtraTimes([...extraTimes, time].sort())}
          onClose={() => setIsAddingTime(false)}
        />
      )}
    </>
  );
}
