import { getLocalDate } from '@/lib/domain/time-zone';
import { NewerSchemaError } from '@/lib/storage/stored-format';

import type { AppThunk } from '.';
import { dataReplaced } from './data-reducer';
import { environmentChanged, loadStatusChanged } from './session-slice';
import { hasSnapshots } from './snapshots';

/** Reads the date, the time zone and the locale from the device. */
export function refreshEnvironment(): AppThunk {
  return (dispatch, _getState, { services: { clock, device } }) => {
    const timeZone = clock.getTimeZone();
    const today = getLocalDate(clock.getInstant(), timeZone);
    dispatch(environmentChanged({ today, timeZone, locale: device.getLocale() }));
  };
}

/** Loads everything from storage, unless that is done. The recovery screen may call it again. */
export function loadData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    try {
      dispatch(refreshEnvironment());
      if (getState().session.loadStatus === 'ready') return;
      dispatch(dataReplaced(await persistence.load(() => dispatch(hasSnapshots()))));
      dispatch(loadStatusChanged('ready'));
    } catch (error) {
      dispatch(
        loadStatusChanged(error instanceof NewerSchemaError ? 'newerVersion' : 'unreadable'),
      );
    }
  };
}
