import { defineMessages } from '@/i18n/define-messages';

export const validation = defineMessages({
  en: {
    required: 'This can’t be empty.',
    tooLong: 'Use {{max, number}} characters or fewer.',
    outOfRange: 'Enter a whole number from {{min, number}} to {{max, number}}.',
    noWeekday: 'Choose at least one day.',
    endBeforeStart: 'The end can’t be before the start.',
    dateOutOfRange: 'Use a date from 2000 to 2100.',
    notAscending: 'The dates are out of order.',
    summary_one: 'Check the marked field.',
    summary_other: 'Check the {{count}} marked fields.',
    invalid: 'This value isn’t valid.',
  },
  ko: {
    required: '내용을 입력해 주세요.',
    tooLong: '{{max, number}}자 이내로 입력해 주세요.',
    outOfRange: '{{min, number}}~{{max, number}} 사이의 정수를 입력해 주세요.',
    noWeekday: '요일을 하나 이상 선택해 주세요.',
    endBeforeStart: '종료일은 시작일보다 빠를 수 없어요.',
    dateOutOfRange: '2000년부터 2100년 사이의 날짜여야 해요.',
    notAscending: '날짜 순서가 맞지 않아요.',
    summary_other: '표시된 항목 {{count}}개를 확인해 주세요.',
    invalid: '올바른 값이 아니에요.',
  },
  ja: {
    required: '入力してください。',
    tooLong: '{{max, number}}文字以内で入力してください。',
    outOfRange: '{{min, number}}〜{{max, number}}の整数を入力してください。',
    noWeekday: '曜日を1つ以上選んでください。',
    endBeforeStart: '終了日は開始日以降にしてください。',
    dateOutOfRange: '2000年から2100年の日付にしてください。',
    notAscending: '日付の順序が正しくありません。',
    summary_other: '{{count}}件の入力内容を確認してください。',
    invalid: '値が正しくありません。',
  },
});
