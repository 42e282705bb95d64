import { getControl } from '../fixtures';
import { defineScene } from './scene';

defineScene('goal-editor', { path: '/goal-editor?id=health' });

defineScene('routine-editor', { path: '/routine-editor?id=walk', height: 1150 });

defineScene('routine-editor-errors', {
  path: '/routine-editor',
  height: 1150,
  createData: () => undefined,
  async prepare({ page, t }) {
    await getControl(page, t('routines.tracking.count')).click();
    await getControl(page, t('routines.target')).fill('0');
    await getControl(page, new RegExp(`^${t('routines.repeats')},`)).click();
    await getControl(page, t('routines.repeatType.weekdays')).click();
    await page.getByRole('checkbox', { checked: true }).click();
    await getControl(page, t('schedule.reminder')).click();
    await getControl(page, t('common.save')).click();
  },
});

defineScene('routine-editor-repeat', {
  path: '/routine-editor?id=swim',
  prepare: ({ page, t }) => getControl(page, new RegExp(`^${t('routines.repeats')},`)).click(),
});

defineScene('routine-editor-delete', {
  path: '/routine-editor?id=plants',
  prepare: ({ page, t }) => getControl(page, t('routines.delete')).click(),
});

defineScene('pause', { path: '/pause?routineId=walk' });

defineScene('not-found', { path: '/routine-editor?id=unknown' });

defineScene('routine-editor-date', {
  path: '/routine-editor?id=plants',
  prepare: ({ page, t }) => getControl(page, new RegExp(`^${t('routines.ends')},`)).click(),
});
