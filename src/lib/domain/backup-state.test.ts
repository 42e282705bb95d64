import { buildData, buildGoal, buildTodo } from '@dev/builders';

import type { AppData } from './app-data';
import { isExportDue } from './backup-state';

const createdAt = '2026-01-01T09:00:00.000Z';

function markExported(data: AppData, lastExportedOn: string): AppData {
  return { ...data, device: { ...data.device, backups: { lastExportedOn } } };
}

test('an empty app never needs an export', () => {
  expect(isExportDue(buildData(), '2030-01-01')).toBe(false);
});

test.each([
  ['goal', buildData({ goals: [buildGoal({ createdAt })] })],
  ['todo', buildData({ todos: [buildTodo({ date: '2026-06-01', createdAt })] })],
])('the first export is due 30 days after the first %s', (_entity, data) => {
  expect(isExportDue(data, '2026-01-30')).toBe(false);
  expect(isExportDue(data, '2026-01-31')).toBe(true);
});

test('the next export is due 30 days after the last one', () => {
  const data = markExported(buildData({ goals: [buildGoal({ createdAt })] }), '2026-03-01');

  expect(isExportDue(data, '2026-03-30')).toBe(false);
  expect(isExportDue(data, '2026-03-31')).toBe(true);
});
