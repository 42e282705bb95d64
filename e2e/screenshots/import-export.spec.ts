import { listDates, shiftDate } from '@/lib/domain/dates';
import { buildLoopContents, type ArchiveContents } from '@test/loop-archives';

import { chooseLoopFile } from '../choose-loop-file';
import { getControl, getText, TODAY } from '../fixtures';
import { defineScene } from './scene';

type Scene = Parameters<typeof defineScene>[1];

const NUMERICAL = { Type: 'NUMERICAL', 'Target Type': 'AT_LEAST' };

function listCheckmarks(dayCount: number, value: string): string[] {
  return listDates(shiftDate(TODAY, -dayCount), shiftDate(TODAY, -1)).map(
    (date) => `${date},${value},`,
  );
}

const LOOP_CONTENTS = buildLoopContents([
  { Name: 'Meditate', checkmarks: listCheckmarks(1204, 'YES_MANUAL') },
  {
    ...NUMERICAL,
    Name: 'Push-ups',
    'Target Value': '30',
    Category: 'Fitness',
    checkmarks: listCheckmarks(412, '30000'),
  },
  {
    Name: 'Gym',
    FrequencyNumerator: 10,
    FrequencyDenominator: 30,
    Category: 'Fitness',
    checkmarks: listCheckmarks(96, 'YES_MANUAL'),
  },
  {
    ...NUMERICAL,
    Name: 'Coffee before noon and never more than two cups on any working day',
    'Target Type': 'AT_MOST',
    'Target Value': '2',
    checkmarks: listCheckmarks(58, '2000'),
  },
  { Name: 'Cold shower', 'Archived?': true, checkmarks: listCheckmarks(1, 'YES_MANUAL') },
]);

function createFileScene(contents: ArchiveContents, afterReading?: Scene['prepare']): Scene {
  return {
    path: '/loop-import',
    async prepare(tools) {
      await chooseLoopFile(tools.page, tools.t('loop.chooseFile'), contents);
      await afterReading?.(tools);
    },
  };
}

defineScene('loop-start', { path: '/loop-import' });

defineScene('loop-preview', {
  ...createFileScene(LOOP_CONTENTS, ({ page, t }) => getControl(page, t('loop.import')).waitFor()),
  height: 1000,
});

defineScene('loop-nothing-new', {
  ...createFileScene(buildLoopContents([{ Name: 'Stretch' }])),
  createData: (data) => ({
    ...data,
    routines: data.routines.map((routine) => ({ ...routine, loopName: 'Stretch' })),
  }),
});

defineScene(
  'loop-refused',
  createFileScene(buildLoopContents([{ checkmarks: ['01/02/2027,YES_MANUAL,'] }])),
);

defineScene(
  'loop-finished',
  createFileScene(LOOP_CONTENTS, async ({ page, t }) => {
    await getControl(page, t('loop.import')).click();
    await getText(page, t('loop.finished.title')).waitFor();
  }),
);

defineScene('csv-export', { path: '/csv-export' });
defineScene('csv-export-empty', { path: '/csv-export', createData: () => undefined });
