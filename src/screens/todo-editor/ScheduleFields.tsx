import { useController, useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { DateTimeRow } from '@/components/DateTimeRow';
import { ReminderOffsetRow } from '@/components/form/ReminderOffsetRow';
import { ListRow } from '@/components/ListRow';
import { NotificationBanner } from '@/components/NotificationBanner';
import { Switch } from '@/components/Switch';
import { useClockValue } from '@/components/use-clock-value';
import { useTextTools } from '@/components/use-text-tools';
import { MINUTE_MS } from '@/lib/domain/dates';
import { DEFAULT_REMINDER_TIME } from '@/lib/domain/limits';
import { getReminderInstant } from '@/lib/domain/reminder-time';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { requestPermissionIfUndetermined } from '@/store/notification-permission';
import { selectTimeZone } from '@/store/selectors';

import type { TodoFormValues } from './todo-form';

function useTodoField<Name extends keyof TodoFormValues>(name: Name) {
  return useController<TodoFormValues, Name>({ name }).field;
}

/** The date, the time and the reminder of the surrounding form, with the reminder's warnings. */
export function ScheduleFields() {
  const { t, formatter } = useTextTools();
  const dispatch = useAppDispatch();
  const timeZone = useAppSelector(selectTimeZone);
  const date = useTodoField('date');
  const time = useTodoField('time');
  const reminder = useTodoField('reminderEnabled');
  const offset = useTodoField('reminderOffsetMin');
  const isDone = useWatch<TodoFormValues, 'done'>({ name: 'done' });

  const fireAt = time.value
    ? getReminderInstant(date.value, time.value, offset.value, timeZone)
    : getReminderInstant(date.value, DEFAULT_REMINDER_TIME, 0, timeZone);
  const hasPassed = useClockValue((now) => fireAt <= now, MINUTE_MS);
  const isReminderPast = reminder.value && !isDone && hasPassed;
  const defaultTimeText = t('todos.editor.reminderAt', {
    time: formatter.formatTime(DEFAULT_REMINDER_TIME),
  });

  function handleReminderChange(isEnabled: boolean) {
    reminder.onChange(isEnabled);
    if (isEnabled) void dispatch(requestPermissionIfUndetermined());
  }

  return (
    <>
      <RowGroup>
        <DateTimeRow
          mode="date"
          icon="calendar-outline"
          label={t('todos.editor.date')}
          value={date.value}
          onChange={date.onChange}
        />
        <DateTimeRow
          mode="time"
          icon="time-outline"
          label={t('todos.editor.time')}
          value={time.value}
          onChange={time.onChange}
          onClear={() => time.onChange(null)}
        />
        <ListRow
          icon="notifications-outline"
          label={t('todos.editor.reminder')}
          description={reminder.value && !time.value ? defaultTimeText : undefined}
          control={
            <Switch
              label={t('todos.editor.reminder')}
              value={reminder.value}
              onChange={handleReminderChange}
            />
          }
        />
        {reminder.value && time.value !== null && (
          <ReminderOffsetRow offsetMin={offset.value} onChange={offset.onChange} />
        )}
      </RowGroup>
      {isReminderPast && (
        <Banner tone="warning" icon="time-outline" message={t('todos.editor.reminderInPast')} />
      )}
      {reminder.value && <NotificationBanner isNeeded />}
    </>
  );
}
