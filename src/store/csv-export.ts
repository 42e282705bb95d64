import { i18n } from '@/i18n';
import type { AppData } from '@/lib/domain/app-data';
import type { ChangeContext } from '@/lib/domain/change-set';
import { createHistoryCsv } from '@/lib/import-export/csv/history-csv';
import { createTodosCsv } from '@/lib/import-export/csv/todos-csv';

import type { AppThunk } from '.';
import { createChangeContext } from './save';
import { toastShown } from './toast-slice';

export type CsvKind = 'history' | 'todos';

function createCsv(kind: CsvKind, data: AppData, context: ChangeContext): string {
  const columns = i18n.t('csv.columns', { returnObjects: true });
  const statuses = {
    ...i18n.t('schedule.state', { returnObjects: true }),
    ...i18n.t('csv.statuses', { returnObjects: true }),
  };
  return kind === 'history'
    ? createHistoryCsv(data, { columns, statuses, minutesUnit: i18n.t('csv.minutes') }, context)
    : createTodosCsv(data.todos, { columns, statuses });
}

/** Opens the share sheet with the file, in the app's language. A failure shows an error toast. */
export function shareCsv(kind: CsvKind): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const context = createChangeContext(services);
    try {
      await services.files.shareFile({
        name: `dayleaf-${kind}-${context.today}.csv`,
        mimeType: 'text/csv',
        text: createCsv(kind, getState().data, context),
      });
    } catch {
      dispatch(toastShown({ message: i18n.t('csv.failed'), isError: true }));
    }
  };
}
