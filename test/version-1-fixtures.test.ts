import { createFakeStorage } from '@dev/fakes/storage';

import { parseBackupData, readFixture } from './backup-files';
import { readStoredData } from './stored-data';
import { VERSION_1_DATA, VERSION_1_DEVICE_STATE } from './version-1-data';

// Users hold files and phones in these formats, so every later release must pass these tests.

test('a backup file written by version 1 restores', () => {
  expect(parseBackupData(readFixture('version-1.routy'))).toEqual(VERSION_1_DATA);
});

test('the keys stored by version 1 load', async () => {
  const valueByKey: Record<string, string> = JSON.parse(readFixture('version-1-storage.json'));

  const data = await readStoredData(createFakeStorage(Object.entries(valueByKey)));

  expect(data).toEqual({ ...VERSION_1_DATA, device: VERSION_1_DEVICE_STATE });
});
