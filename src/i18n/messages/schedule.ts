import { defineMessages } from '@/i18n/define-messages';

export const schedule = defineMessages({
  en: {
    reminder: 'Reminder',
    remindMe: 'Remind me',
    onTime: 'At start time',
    before: '{{duration}} before',
    daily: 'Every day',
    weeklyQuota_one: 'Once a week',
    weeklyQuota_other: '{{count}} times a week',
    interval_one: 'Every day',
    interval_other: 'Every {{count}} days',
    monthly: 'Monthly on day {{day}}',
    state: {
      waiting: 'Waiting',
      in_progress: 'In progress',
      done: 'Done',
      skipped: 'Skipped',
    },
  },
  ko: {
    reminder: '알림',
    remindMe: '알림 시점',
    onTime: '정시',
    before: '{{duration}} 전',
    daily: '매일',
    weeklyQuota_other: '주 {{count}}회',
    interval_other: '{{count}}일마다',
    monthly: '매월 {{day}}일',
    state: {
      waiting: '대기',
      in_progress: '진행 중',
      done: '완료',
      skipped: '건너뜀',
    },
  },
  ja: {
    reminder: '通知',
    remindMe: '通知のタイミング',
    onTime: '開始時刻',
    before: '{{duration}}前',
    daily: '毎日',
    weeklyQuota_other: '週{{count}}回',
    interval_other: '{{count}}日ごと',
    monthly: '毎月{{day}}日',
    state: {
      waiting: '未着手',
      in_progress: '進行中',
      done: '完了',
      skipped: 'スキップ',
    },
  },
});
