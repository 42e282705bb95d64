import { defineMessages } from '@/i18n/define-messages';

export const shortcuts = defineMessages({
  en: { addTodo: 'Add todo', today: 'Today', stats: 'Stats' },
  ko: { addTodo: '할 일 추가', today: '오늘', stats: '통계' },
  ja: { addTodo: 'ToDoを追加', today: '今日', stats: '統計' },
});
