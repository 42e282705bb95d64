import { readFileSync } from 'node:fs';

import notices from './licenses.json';

test('every dependency has a notice; scripts/generate-licenses.ts adds a missing one', () => {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

  const names = notices.map((notice) => notice.name);

  expect(Object.keys(dependencies).filter((name) => !names.includes(name))).toEqual([]);
});
