import { defineMessages } from '@/i18n/define-messages';

export const backup = defineMessages({
  en: {
    entities: { goals: 'Goals', routines: 'Routines', records: 'Records', todos: 'Todos' },
    counts: {
      goals_one: '{{count, number}} goal',
      goals_other: '{{count, number}} goals',
      routines_one: '{{count, number}} routine',
      routines_other: '{{count, number}} routines',
      records_one: '{{count, number}} record',
      records_other: '{{count, number}} records',
      todos_one: '{{count, number}} todo',
      todos_other: '{{count, number}} todos',
    },
    dateAndTime: '{{date}}, {{time}}',
    percent: '{{percent}}%',
    snapshotFailed:
      'Couldn’t make a safety backup, so nothing was changed. Free up some storage and try again.',
    commitFailed: 'Couldn’t save, so nothing was changed. Free up some storage and try again.',
    export: {
      title: 'Export backup',
      share: 'Share',
      saveToDirectory: 'Save to a folder',
      saved: 'Saved to “{{name}}”',
      failed: 'Couldn’t export the backup. Check your storage and try again.',
      suggestion: 'No backup has been exported from this phone in the last {{dayCount}} days.',
      now: 'Export now',
    },
    restore: {
      title: 'Import backup',
      sheetTitle: 'Restore a backup',
      checking: 'Checking the backup…',
      exportedAt: 'Backup date: {{instant}}',
      current: 'Now',
      incoming: 'Backup',
      comparison: '{{label}}: {{current}} now, {{incoming}} in the backup',
      warning:
        'This replaces everything in Dayleaf. What you have now is kept in Automatic backups, so you can go back.',
      recoveryWarning: 'This replaces the data that can’t be opened. Your automatic backups stay.',
      replace: 'Replace',
      restoring: 'Restoring…',
      done: 'Backup restored',
      refused: "This backup can't be read",
      unchanged: 'Nothing was changed.',
      chooseAnother: 'Choose another file',
    },
    snapshots: {
      title: 'Automatic backups',
      introduction:
        'These are kept inside the app and are deleted with it. Export a backup to keep a copy somewhere else.',
      daily: 'Daily backups',
      safety: 'Before a restore, import or deletion',
      limit: 'Last {{limit}}',
      emptyTitle: 'No automatic backups yet',
      emptyMessage: 'Once you add a goal or a todo, Dayleaf backs up every day you open it.',
      listFailed: 'Couldn’t load the automatic backups.',
      copy: 'Daily copy to a folder',
      directory: 'Folder',
      copyFailed: 'The daily copy couldn’t be saved to “{{name}}”.',
      chooseDirectory: 'Choose a folder',
    },
    reset: {
      title: 'Reset all data',
      warning:
        'This deletes everything below, your reminders and all automatic backups. It can’t be undone.',
      exportFirst: 'Export a backup first',
      prompt: 'Type {{word}} to confirm',
      placeholder: 'Type here',
      confirm: 'Delete everything',
      done: 'All data was deleted',
      snapshotsRemain: 'Your data was deleted, but some automatic backups remain. Try again.',
    },
    recovery: {
      unreadable: {
        title: 'Your data can’t be opened',
        message:
          'Dayleaf has left it untouched. Try again or restart the app. If that doesn’t help, restore a backup.',
      },
      newerVersion: {
        title: 'Dayleaf needs an update',
        message:
          'Your data was saved by a newer version. Nothing has been deleted. Update the app to open it.',
      },
      retryFailed: 'Your data still can’t be opened.',
      chooseFile: 'Choose a backup file',
      startEmpty: 'Start empty',
      startEmptyTitle: 'Start with no data?',
      startEmptyMessage:
        'The data that can’t be opened will be deleted. Your automatic backups stay until newer ones replace them.',
    },
  },
  ko: {
    entities: { goals: '목표', routines: '루틴', records: '기록', todos: '할 일' },
    counts: {
      goals_other: '목표 {{count, number}}',
      routines_other: '루틴 {{count, number}}',
      records_other: '기록 {{count, number}}',
      todos_other: '할 일 {{count, number}}',
    },
    dateAndTime: '{{date}} {{time}}',
    percent: '{{percent}}%',
    snapshotFailed:
      '안전 백업을 만들지 못해 아무것도 바꾸지 않았어요. 저장 공간을 확보한 뒤 다시 시도해 주세요.',
    commitFailed:
      '저장하지 못해 아무것도 바꾸지 않았어요. 저장 공간을 확보한 뒤 다시 시도해 주세요.',
    export: {
      title: '백업 내보내기',
      share: '공유',
      saveToDirectory: '폴더에 저장',
      saved: '‘{{name}}’ 폴더에 저장했어요',
      failed: '백업을 내보내지 못했어요. 저장 공간을 확인한 뒤 다시 시도해 주세요.',
      suggestion: '최근 {{dayCount}}일간 내보낸 백업이 없어요.',
      now: '지금 내보내기',
    },
    restore: {
      title: '백업 가져오기',
      sheetTitle: '백업 복원',
      checking: '백업을 확인하고 있어요…',
      exportedAt: '{{instant}} 백업',
      current: '현재',
      incoming: '백업',
      comparison: '{{label}}: 현재 {{current}}개, 백업 {{incoming}}개',
      warning:
        'Dayleaf의 모든 데이터가 이 백업으로 바뀌어요. 지금 데이터는 자동 백업에 보관되어 되돌릴 수 있어요.',
      recoveryWarning: '열 수 없는 데이터가 이 백업으로 바뀌어요. 자동 백업은 그대로 남아요.',
      replace: '덮어쓰기',
      restoring: '복원 중…',
      done: '백업을 복원했어요',
      refused: '이 백업을 읽을 수 없어요',
      unchanged: '데이터는 바뀌지 않았어요.',
      chooseAnother: '다른 파일 선택',
    },
    snapshots: {
      title: '자동 백업',
      introduction:
        '자동 백업은 앱 안에 보관되어 앱을 삭제하면 함께 사라져요. 다른 곳에 보관하려면 백업을 내보내 주세요.',
      daily: '일일 백업',
      safety: '복원·가져오기·삭제 전',
      limit: '최근 {{limit}}개',
      emptyTitle: '아직 자동 백업이 없어요',
      emptyMessage: '목표나 할 일을 추가하면 앱을 여는 날마다 백업을 만들어요.',
      listFailed: '자동 백업 목록을 불러오지 못했어요.',
      copy: '폴더에 매일 복사',
      directory: '폴더',
      copyFailed: '‘{{name}}’ 폴더에 백업을 복사하지 못했어요.',
      chooseDirectory: '폴더 선택',
    },
    reset: {
      title: '모든 데이터 초기화',
      warning: '아래 데이터와 알림, 자동 백업이 모두 삭제돼요. 되돌릴 수 없어요.',
      exportFirst: '먼저 백업 내보내기',
      prompt: '확인을 위해 {{word}}을 입력해 주세요',
      placeholder: '여기에 입력',
      confirm: '모두 삭제',
      done: '모든 데이터를 삭제했어요',
      snapshotsRemain: '데이터는 삭제했지만 자동 백업이 일부 남아 있어요. 다시 시도해 주세요.',
    },
    recovery: {
      unreadable: {
        title: '데이터를 열 수 없어요',
        message:
          '데이터는 그대로 남아 있어요. 다시 시도하거나 앱을 다시 실행해 보세요. 그래도 안 되면 백업을 복원해 주세요.',
      },
      newerVersion: {
        title: '업데이트가 필요해요',
        message:
          '상위 버전의 앱에서 저장한 데이터예요. 삭제된 데이터는 없으니 앱을 업데이트해 주세요.',
      },
      retryFailed: '여전히 데이터를 열 수 없어요.',
      chooseFile: '백업 파일 선택',
      startEmpty: '빈 상태로 시작',
      startEmptyTitle: '데이터 없이 시작할까요?',
      startEmptyMessage:
        '열 수 없는 데이터는 삭제돼요. 자동 백업은 새 백업으로 바뀔 때까지 남아요.',
    },
  },
  ja: {
    entities: { goals: '目標', routines: 'ルーティン', records: '記録', todos: 'ToDo' },
    counts: {
      goals_other: '目標 {{count, number}}',
      routines_other: 'ルーティン {{count, number}}',
      records_other: '記録 {{count, number}}',
      todos_other: 'ToDo {{count, number}}',
    },
    dateAndTime: '{{date}} {{time}}',
    percent: '{{percent}}%',
    snapshotFailed:
      '事前のバックアップを作成できなかったため、何も変更していません。空き容量を確保して、もう一度お試しください。',
    commitFailed:
      '保存できなかったため、何も変更していません。空き容量を確保して、もう一度お試しください。',
    export: {
      title: 'バックアップを書き出す',
      share: '共有',
      saveToDirectory: 'フォルダに保存',
      saved: '「{{name}}」に保存しました',
      failed: 'バックアップを書き出せませんでした。空き容量を確認して、もう一度お試しください。',
      suggestion: '過去{{dayCount}}日間、この端末からバックアップを書き出していません。',
      now: '今すぐ書き出す',
    },
    restore: {
      title: 'バックアップを読み込む',
      sheetTitle: 'バックアップから復元',
      checking: 'バックアップを確認しています…',
      exportedAt: '{{instant}}のバックアップ',
      current: '現在',
      incoming: '復元後',
      comparison: '{{label}}：現在{{current}}件、復元後{{incoming}}件',
      warning:
        'Dayleafのデータをすべて置き換えます。現在のデータは自動バックアップに残るので、元に戻せます。',
      recoveryWarning:
        '開けないデータをこのバックアップで置き換えます。自動バックアップは残ります。',
      replace: '置き換える',
      restoring: '復元しています…',
      done: 'バックアップから復元しました',
      refused: 'このバックアップは読み込めません',
      unchanged: 'データは変更されていません。',
      chooseAnother: '別のファイルを選ぶ',
    },
    snapshots: {
      title: '自動バックアップ',
      introduction:
        '自動バックアップはアプリ内に保存され、アプリを削除すると消えます。ほかの場所に残すには、バックアップを書き出してください。',
      daily: '毎日のバックアップ',
      safety: '復元・取り込み・削除の前',
      limit: '最新{{limit}}件',
      emptyTitle: '自動バックアップはまだありません',
      emptyMessage: '目標やToDoを追加すると、アプリを開いた日に自動で作成されます。',
      listFailed: '自動バックアップの一覧を読み込めませんでした。',
      copy: '毎日フォルダにコピー',
      directory: 'フォルダ',
      copyFailed: '「{{name}}」にバックアップをコピーできませんでした。',
      chooseDirectory: 'フォルダを選ぶ',
    },
    reset: {
      title: 'すべてのデータをリセット',
      warning: '以下のデータと通知、自動バックアップをすべて削除します。元には戻せません。',
      exportFirst: '先にバックアップを書き出す',
      prompt: '確認のため「{{word}}」と入力してください',
      placeholder: 'ここに入力',
      confirm: 'すべて削除',
      done: 'すべてのデータを削除しました',
      snapshotsRemain:
        'データは削除しましたが、自動バックアップが一部残っています。もう一度お試しください。',
    },
    recovery: {
      unreadable: {
        title: 'データを開けません',
        message:
          'データはそのまま残っています。再試行するか、アプリを再起動してください。解決しない場合はバックアップから復元できます。',
      },
      newerVersion: {
        title: 'アップデートが必要です',
        message:
          '新しいバージョンで保存されたデータです。データは削除されていません。アプリをアップデートしてください。',
      },
      retryFailed: 'まだデータを開けません。',
      chooseFile: 'バックアップファイルを選ぶ',
      startEmpty: '空の状態で始める',
      startEmptyTitle: 'データなしで始めますか？',
      startEmptyMessage:
        '開けないデータは削除されます。自動バックアップは、新しいものに置き換わるまで残ります。',
    },
  },
});
