import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/lib/services';

import { reduceData } from './data-reducer';
import { notificationSlice } from './notification-slice';
import { createPersistence, type Persistence } from './persistence';
import { sessionSlice } from './session-slice';
import { toastSlice } from './toast-slice';

const rootReducer = combineReducers({
  data: reduceData,
  notifications: notificationSlice.reducer,
  session: sessionSlice.reducer,
  toast: toastSlice.reducer,
});

type ThunkExtra = { services: Services; persistence: Persistence };

export type RootState = ReturnType<typeof rootReducer>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];

export function createAppStore(services: Services) {
  const persistence: Persistence = createPersistence(services, {
    getData: () => store.getState().data,
    dispatch: (action) => store.dispatch(action),
  });
  const extraArgument: ThunkExtra = { services, persistence };

  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // These development checks walk the whole state, which is ten years of records, per action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
