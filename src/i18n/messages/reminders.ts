import { defineMessages } from '@/i18n/define-messages';

export const reminders = defineMessages({
  en: {
    channelName: 'Reminders and timers',
    dueToday: 'Due today',
    target: 'Target: {{amount}}',
    timerEnd: 'You reached {{duration}}. The timer runs on until you pause it.',
    renewal: {
      title: 'Keep your reminders coming',
      body: 'Open Dayleaf so it can schedule the next ones.',
    },
    actions: { complete: 'Done', increment: '+1', snooze: 'Snooze 10 min', skip: 'Skip' },
    results: {
      complete: 'Done: {{title}}',
      increment: '+1: {{title}}',
      snooze: 'Snoozed for 10 minutes: {{title}}',
      skip: 'Skipped: {{title}}',
    },
    banner: 'Notifications are off, so reminders won’t arrive.',
    allow: 'Allow',
    settings: {
      title: 'Notifications',
      status: { granted: 'Allowed', denied: 'Off', undetermined: 'Not set' },
      explanation: {
        granted:
          'Dayleaf reminds you of routines and todos, and tells you when a timer reaches its target.',
        denied:
          'Your reminders are saved, but they won’t arrive until you turn on notifications for Dayleaf in your phone’s settings.',
        undetermined:
          'Allow notifications to be reminded of routines and todos, and to hear when a timer reaches its target.',
      },
      allow: 'Allow notifications',
      system: 'Open phone settings',
      exactAlarms: 'On-time reminders',
      exactAlarmsHint:
        'Allow Dayleaf under “Alarms & reminders”, or Android may deliver them up to an hour late.',
    },
  },
  ko: {
    channelName: '알림 및 타이머',
    dueToday: '오늘 할 일이에요',
    target: '목표 {{amount}}',
    timerEnd: '목표 {{duration}} 달성! 일시정지할 때까지 타이머는 계속돼요.',
    renewal: {
      title: '알림을 계속 받으세요',
      body: 'Dayleaf를 열면 다음 알림이 예약돼요.',
    },
    actions: { complete: '완료', increment: '+1', snooze: '10분 뒤 알림', skip: '건너뛰기' },
    results: {
      complete: '완료: {{title}}',
      increment: '+1: {{title}}',
      snooze: '10분 뒤에 다시 알려 드릴게요: {{title}}',
      skip: '건너뜀: {{title}}',
    },
    banner: '알림이 꺼져 있어 제때 알려 드릴 수 없어요.',
    allow: '허용하기',
    settings: {
      title: '알림',
      status: { granted: '허용됨', denied: '꺼짐', undetermined: '설정 안 함' },
      explanation: {
        granted: '루틴과 할 일 시간이 되거나 타이머가 목표에 도달하면 알려 드려요.',
        denied: '알림 시간은 저장되어 있어요. 휴대폰 설정에서 Dayleaf 알림을 켜면 받을 수 있어요.',
        undetermined:
          '알림을 허용하면 루틴과 할 일 시간이 되거나 타이머가 목표에 도달할 때 알려 드려요.',
      },
      allow: '알림 허용하기',
      system: '휴대폰 설정 열기',
      exactAlarms: '정확한 시간에 알림',
      exactAlarmsHint:
        '‘알람 및 리마인더’에서 Dayleaf를 허용하지 않으면 알림이 최대 1시간 늦을 수 있어요.',
    },
  },
  ja: {
    channelName: '通知とタイマー',
    dueToday: '今日のToDoです',
    target: '目標 {{amount}}',
    timerEnd: '目標の{{duration}}を達成しました。一時停止するまでタイマーは続きます。',
    renewal: {
      title: '通知を続けましょう',
      body: 'Dayleafを開くと、この先の通知が予約されます。',
    },
    actions: { complete: '完了', increment: '+1', snooze: '10分後に再通知', skip: 'スキップ' },
    results: {
      complete: '「{{title}}」を完了しました',
      increment: '「{{title}}」を+1しました',
      snooze: '「{{title}}」を10分後に再通知します',
      skip: '「{{title}}」をスキップしました',
    },
    banner: '端末の設定で通知がオフのため、お知らせできません。',
    allow: '許可する',
    settings: {
      title: '通知',
      status: { granted: '許可済み', denied: 'オフ', undetermined: '未設定' },
      explanation: {
        granted: 'ルーティンやToDoの時間と、タイマーの目標達成をお知らせします。',
        denied:
          '通知の設定は保存されています。端末の設定でDayleafの通知をオンにすると届くようになります。',
        undetermined:
          '通知を許可すると、ルーティンやToDoの時間と、タイマーの目標達成をお知らせします。',
      },
      allow: '通知を許可',
      system: '端末の設定を開く',
      exactAlarms: '時間どおりに通知',
      exactAlarmsHint:
        '「アラームとリマインダー」でDayleafを許可しないと、通知が最大1時間遅れることがあります。',
    },
  },
});
