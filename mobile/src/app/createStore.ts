import { configureStore, Tuple, type Store } from '@reduxjs/toolkit';
import createSagaMiddleware, { type SagaMonitor, type Task } from 'redux-saga';

import { clockMiddleware } from '@/features/clock/clockMiddleware';

import { rootReducer, type RootState } from './rootReducer';
import { rootSaga } from './rootSaga';
import type { Services } from './Services';

export type AppStore = Store<RootState>;

export interface Runtime {
  store: AppStore;
  rootTask: Task;
}

/** Creates the store and starts its sagas. Neither needs React, so both run with the screen off. */
export function createStore(services: Services, sagaMonitor?: SagaMonitor): Runtime {
  const sagaMiddleware = createSagaMiddleware({ sagaMonitor });
  const store = configureStore({
    reducer: rootReducer,
    middleware: () => new Tuple(clockMiddleware, sagaMiddleware),
    // The sign-in action carries the password.
    devTools: false,
  });
  return { store, rootTask: sagaMiddleware.run(rootSaga, services) };
}
