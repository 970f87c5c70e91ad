import { combineReducers, configureStore, createAction } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { api } from './api/api';
import { appointmentsReducer } from './appointments-slice';
import { clockReducer } from './clock-slice';
import { connectionReducer } from './connection-slice';
import { lettersReducer } from './letters-slice';
import { monitoringReducer } from './monitoring-slice';
import { questionnairesReducer } from './questionnaires-slice';
import { queueReducer } from './queue-slice';
import { recoveryReducer } from './recovery-slice';
import { resourcesReducer } from './resources-slice';
import { selfManagementReducer } from './self-management-slice';
import { sessionReducer } from './session-slice';

const CACHE_VERSION = 1;
const CACHE_WRITE_THROTTLE_MS = 200;

/** The patient's record, kept for offline use under `state.cache`. */
const CACHE_REDUCERS = {
  appointments: appointmentsReducer,
  letters: lettersReducer,
  monitoring: monitoringReducer,
  questionnaires: questionnairesReducer,
  recovery: recoveryReducer,
  resources: resourcesReducer,
  selfManagement: selfManagementReducer,
};

const cacheCleared = createAction('cache/cleared');

function createRootReducer(storage) {
  // Each slice has its own key, so a write encrypts one slice. `timeout: 0` waits for slow storage instead of
  // replacing it with defaults.
  const persist = (key, reducer) =>
    persistReducer({ key, storage, throttle: CACHE_WRITE_THROTTLE_MS, timeout: 0, version: CACHE_VERSION }, reducer);

  const cacheReducer = combineReducers(
    Object.fromEntries(
      Object.entries(CACHE_REDUCERS).map(([key, reducer]) => [
        key,
        persist(key, (state, action) => reducer(cacheCleared.match(action) ? undefined : state, action)),
      ]),
    ),
  );

  const reducer = combineReducers({
    [api.reducerPath]: api.reducer,
    cache: cacheReducer,
    clock: persist('clock', clockReducer),
    connection: connectionReducer,
    queue: queueReducer,
    session: sessionReducer,
  });

  return (state, action) => {
    const nextState = reducer(state, action);

    // Clinicians use the same endpoints, and their responses are never persisted.
    return nextState.session.user?.role === 'clinician' && nextState.cache !== state.cache
      ? { ...nextState, cache: state.cache }
      : nextState;
  };
}

export function createStore({ sendRequest, storage }) {
  const store = configureStore({
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        immutableCheck: false,
        serializableCheck: false,
        thunk: { extraArgument: { sendRequest } },
      }).concat(api.middleware),
    reducer: createRootReducer(storage),
  });
  let persistor;
  let loadPromise;

  const cache = {
    async clear() {
      store.dispatch(api.util.resetApiState());
      store.dispatch(cacheCleared());
      await cache.flush();
    },
    flush: async () => persistor?.flush(),
    load() {
      loadPromise ??= new Promise((resolve) => {
        persistor = persistStore(store, null, resolve);
      });
      return loadPromise;
    },
  };

  return { cache, store };
}
