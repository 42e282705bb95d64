import { defineMessages } from '@/i18n/define-messages';

export const goals = defineMessages({
  en: {
    add: 'Add goal',
    addRoutine: 'Add routine',
    goalCount_one: '{{count}} goal',
    goalCount_other: '{{count}} goals',
    routineCount_one: '{{count}} routine',
    routineCount_other: '{{count}} routines',
    thisWeek: 'this week',
    archivedCount: 'Archived ({{goalCount}})',
    archivedNotice:
      'This goal is archived. Its routines aren’t scheduled, and its history is kept.',
    unarchive: 'Unarchive',
    routines: 'Routines',
    deletedRoutines: 'Deleted routines',
    noRoutines: {
      title: 'No routines yet',
      message: 'Start with one small, repeatable step.',
    },
    empty: {
      title: 'Create your first goal',
      message: 'A goal keeps related routines together.',
    },
    allArchived: {
      title: 'No active goals',
      message: 'Add a goal, or unarchive one.',
    },
    status: {
      startsOn: 'Starts {{date}}',
      endedOn: 'Ended {{date}}',
      deletedOn: 'Deleted {{date}}',
    },
  },
  ko: {
    add: '목표 추가',
    addRoutine: '루틴 추가',
    goalCount_other: '목표 {{count}}개',
    routineCount_other: '루틴 {{count}}개',
    thisWeek: '이번 주',
    archivedCount: '보관함 ({{goalCount}})',
    archivedNotice: '보관한 목표예요. 루틴은 멈추고 기록은 그대로 남아요.',
    unarchive: '보관 해제',
    routines: '루틴',
    deletedRoutines: '삭제한 루틴',
    noRoutines: {
      title: '아직 루틴이 없어요',
      message: '작은 일 하나부터 시작해 보세요.',
    },
    empty: {
      title: '첫 목표를 만들어 보세요',
      message: '루틴을 목표별로 모을 수 있어요.',
    },
    allArchived: {
      title: '진행 중인 목표가 없어요',
      message: '새로 만들거나 보관을 해제해 보세요.',
    },
    status: {
      startsOn: '{{date}} 시작',
      endedOn: '{{date}} 종료',
      deletedOn: '{{date}} 삭제',
    },
  },
  ja: {
    add: '目標を追加',
    addRoutine: 'ルーティンを追加',
    goalCount_other: '目標{{count}}件',
    routineCount_other: 'ルーティン{{count}}件',
    thisWeek: '今週',
    archivedCount: 'アーカイブ（{{goalCount}}）',
    archivedNotice: 'アーカイブ済みの目標です。ルーティンは予定に入らず、記録はそのまま残ります。',
    unarchive: 'アーカイブを解除',
    routines: 'ルーティン',
    deletedRoutines: '削除したルーティン',
    noRoutines: {
      title: 'ルーティンはまだありません',
      message: '小さなことから始めましょう。',
    },
    empty: {
      title: '最初の目標を作りましょう',
      message: 'ルーティンを目標ごとにまとめられます。',
    },
    allArchived: {
      title: '進行中の目標はありません',
      message: '新しく作るか、アーカイブを解除しましょう。',
    },
    status: {
      startsOn: '{{date}}に開始',
      endedOn: '{{date}}に終了',
      deletedOn: '{{date}}に削除',
    },
  },
});
