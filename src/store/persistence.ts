import type { UnknownAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { i18n } from '@/i18n';
import { createEmptyData, type AppData } from '@/lib/domain/app-data';
import type { Services } from '@/lib/services';
import { createCommitQueue } from '@/lib/storage/commit-queue';
import { createRepository } from '@/lib/storage/repository';

import { dataReplaced } from './data-reducer';
import { toastShown } from './toast-slice';

export type Persistence = {
  load(hasSnapshots: () => Promise<boolean>): Promise<AppData>;
  /** Stores the data in the store. On failure it rolls the store back and resolves to false. */
  requestCommit(): Promise<boolean>;
};

type StoreAccess = { getData: () => AppData; dispatch: (action: UnknownAction) => unknown };

/** Connects the store to the repository. */
export function createPersistence(services: Services, store: StoreAccess): Persistence {
  const repository = createRepository(services.storage, services.createId);
  let committedData = createEmptyData(services.device.getLocale().weekStart);

  const { requestCommit } = createCommitQueue({
    async commit() {
      const data = store.getData();
      await repository.commit(data);
      committedData = data;
    },
    rollBack() {
      // A failure of the device's own bookkeeping undoes nothing that the user did.
      const { device } = committedData;
      const losesUserChange = !shallowEqual({ ...store.getData(), device }, committedData);
      store.dispatch(dataReplaced(committedData));
      if (losesUserChange) {
        store.dispatch(toastShown({ message: i18n.t('common.saveFailed'), isError: true }));
      }
    },
  });

  return {
    async load(hasSnapshots) {
      committedData = (await repository.load(hasSnapshots)) ?? committedData;
      return committedData;
    },
    requestCommit,
  };
}
