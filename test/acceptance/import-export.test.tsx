import { screen } from 'expo-router/testing-library';

import { buildData, buildTodo } from '@dev/builders';
import { advanceTime, launchApp, press, TODAY } from '@test/launch-app';
import { buildLoopContents, readLoopFixture, zipContents } from '@test/loop-archives';
import { readStoredData } from '@test/stored-data';

const LOOP_EXPORT = zipContents(readLoopFixture('2.3.1'));

/** These actions let a few frames render before they finish. */
async function pressAndWait(label: string) {
  await press(label);
  await advanceTime(500);
}

async function chooseLoopFile(content: Uint8Array) {
  const services = await launchApp({ path: '/loop-import' });
  services.files.setPickedFile('Loop Habits CSV.zip', content);
  await pressAndWait('Choose file');
  return services;
}

describe('Import from Loop', () => {
  test('the preview lists a habit with its entry count and what is approximated', async () => {
    await chooseLoopFile(LOOP_EXPORT);

    expect(screen.getByText('Journal')).toBeOnTheScreen();
    expect(screen.getByText('5 entries')).toBeOnTheScreen();
    expect(screen.getByText(/^“At most” target/)).toBeOnTheScreen();
    expect(screen.getByText(/doesn’t export reminders/)).toBeOnTheScreen();
  });

  test('the preview stores nothing', async () => {
    const services = await chooseLoopFile(LOOP_EXPORT);

    expect((await readStoredData(services.storage))?.routines ?? []).toEqual([]);
  });

  test('Import stores the routines', async () => {
    const services = await chooseLoopFile(LOOP_EXPORT);

    await pressAndWait('Import');

    expect(screen.getByText('Import complete')).toBeOnTheScreen();
    expect((await readStoredData(services.storage))?.routines).toHaveLength(4);
  });

  test('a failed save keeps the preview, and can be tried again', async () => {
    const services = await chooseLoopFile(LOOP_EXPORT);
    services.storage.setFault({ callIndex: 0, kind: 'reject' });
    await pressAndWait('Import');
    expect(screen.getByText(/^Couldn’t import/)).toBeOnTheScreen();

    await pressAndWait('Import');

    expect(screen.getByText('Import complete')).toBeOnTheScreen();
  });

  test('an unreadable row is named with its file and value', async () => {
    await chooseLoopFile(zipContents(buildLoopContents([{ checkmarks: ['2026-03-08,MAYBE,'] }])));

    expect(screen.getByText(/^Row 2 of 001\/Checkmarks.csv has “MAYBE”/)).toBeOnTheScreen();
  });

  test('cancelling the picker leaves the instructions', async () => {
    await launchApp({ path: '/loop-import' });

    await pressAndWait('Choose file');

    expect(screen.getByLabelText('Choose file')).toBeEnabled();
  });
});

describe('Export as CSV', () => {
  test('Export todos opens the share sheet with a dated file', async () => {
    const data = buildData({ todos: [buildTodo({ date: TODAY })] });
    const services = await launchApp({ data, path: '/csv-export' });

    await pressAndWait('Export todos');

    expect(services.files.sharedFiles).toMatchObject([
      { name: 'dayleaf-todos-2026-03-10.csv', mimeType: 'text/csv' },
    ]);
  });

  test('an empty app has nothing to export', async () => {
    await launchApp({ path: '/csv-export' });

    expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
  });
});
