import { i18n } from '.';
import { createFormatter } from './formatter';
import { MESSAGES } from './messages';

/** Maps each key, without its plural suffix, to the sorted names of its placeholders. */
function collectPlaceholders(messages: object, prefix = ''): Record<string, string[]> {
  const entries = Object.entries(messages).flatMap(([key, value]): [string, string[]][] => {
    if (typeof value !== 'string')
      return Object.entries(collectPlaceholders(value, `${prefix}${key}.`));
    // A date range names its year at the end in English, and at the start in Korean and Japanese.
    const names = [...value.matchAll(/{{(\w+)/g)].map((match) =>
      match[1]!.replace('startYear', 'endYear'),
    );
    return key.endsWith('_one') ? [] : [[prefix + key, [...new Set(names)].sort()]];
  });
  return Object.fromEntries(entries);
}

test.each(['ko', 'ja'] as const)(
  'every %s text has the placeholders of its English text',
  (language) => {
    for (const [feature, messages] of Object.entries(MESSAGES)) {
      expect(collectPlaceholders(messages[language], `${feature}.`)).toEqual(
        collectPlaceholders(messages.en, `${feature}.`),
      );
    }
  },
);

test('a Korean count of 1 stays Korean', () => {
  expect(i18n.getFixedT('ko')('schedule.weeklyQuota', { count: 1 })).toBe('주 1회');
});

test.each(['$t(common.save)', '{{title}}', '<b>&', '$&'])(
  'the title %s stays text inside a message',
  (title) => {
    expect(i18n.getFixedT('en')('occurrence.toast.complete', { title })).toBe(`“${title}” done`);
  },
);

test.each([
  ['en', 'Thursday, January 14', '6:05 PM'],
  ['ko', '1월 14일 목요일', '오후 6:05'],
  ['ja', '1月14日 木曜日', '午後6:05'],
] as const)('%s writes dates and 12-hour times in its own order', (language, date, time) => {
  const { formatDate, formatTime } = createFormatter(language, false);

  expect([formatDate('2027-01-14', 'full'), formatTime('18:05')]).toEqual([date, time]);
});

test('times follow the 24-hour setting of the device', () => {
  expect(createFormatter('en', true).formatTime('18:05')).toBe('18:05');
});

test('a date of another year names its year', () => {
  expect(createFormatter('en', true).formatRelativeDate('2026-12-20', '2027-01-14')).toBe(
    'Dec 20, 2026',
  );
});
