import type { NotificationContent } from '@/lib/domain/notification-plan';
import type { Language } from '@/lib/domain/settings-schema';

import { i18n } from '.';
import { describeNotification } from './describe-notification';
import { createFormatter } from './formatter';

const reminder = { kind: 'reminder', title: 'Walk' } as const;

test.each<[Language, string, NotificationContent]>([
  ['en', '7:00 AM', { ...reminder, time: '07:00', target: {} }],
  ['en', 'Due today', reminder],
  ['en', 'Wed, Mar 11 · 12:10 AM', { ...reminder, time: '00:10', laterDate: '2026-03-11' }],
  [
    'en',
    '7:00 AM · Target: 1 h 30 min',
    { ...reminder, time: '07:00', target: { targetMinutes: 90 } },
  ],
  [
    'ko',
    '오전 7:00 · 목표 8잔',
    { ...reminder, time: '07:00', target: { targetCount: 8, unit: '잔' } },
  ],
  ['ja', '午前7:00 · 目標 30分', { ...reminder, time: '07:00', target: { targetMinutes: 30 } }],
])('a reminder in %s reads "%s"', (language, expectedBody, content) => {
  const tools = { t: i18n.getFixedT(language), formatter: createFormatter(language, false) };

  expect(describeNotification(content, tools)).toEqual({ title: 'Walk', body: expectedBody });
});
