import { createEventInvalidator } from './realtime/event-invalidator';
import { createRealtimeClient } from './realtime/realtime-client';
import { createHttpClient } from './session/http-client';
import { createSession } from './session/session';
import { refetchAll } from './store/api/api';
import { selectClockOffset } from './store/clock-slice';
import { connectivityChanged, realtimeStatusChanged, selectIsOffline } from './store/connection-slice';
import { createStore } from './store/create-store';
import { selectUser } from './store/session-slice';
import { createLetterCache } from './sync/letter-cache';
import { createOfflineQueue } from './sync/offline-queue';
import { createResourceCache } from './sync/resource-cache';

/** Calls `listener` with each new value of `selector`. */
function observeStore(store, selector, listener) {
  let previousValue = selector(store.getState());

  return store.subscribe(() => {
    const value = selector(store.getState());

    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  });
}

/** Connects the store, session, offline queue and WebSocket of one running app to its device services. */
export function createRuntime(services) {
  const { apiBaseUrl, appState, network, persistence } = services;
  const { storage } = persistence;
  const { cache, store } = createStore({ sendRequest: (request) => session.sendRequest(request), storage });
  const { dispatch } = store;
  const sendHttpRequest = createHttpClient({ apiBaseUrl, dispatch, network });
  const session = createSession({ cache, persistence, sendHttpRequest, store });
  const queue = createOfflineQueue({ cache, sendRequest: session.sendRequest, storage, store });
  const letterCache = createLetterCache({ files: services.files, session, storage, store });
  const resourceCache = createResourceCache({ session, storage, store });
  const realtime = createRealtimeClient({
    apiBaseUrl,
    getAccessToken: session.getAccessToken,
    network,
    onStatusChange: (status) => dispatch(realtimeStatusChanged(status)),
  });

  function synchronize() {
    if (selectUser(store.getState())) {
      realtime.connectNow();
      queue.sendPendingItems();
      dispatch(refetchAll());
    }
  }

  function stopUserTasks() {
    queue.stop();
    realtime.stop();
  }

  function handleUserChange(userId) {
    stopUserTasks();
    if (userId) {
      queue.start(userId);
      realtime.start();
    }
  }

  function handleConnectivityHint(isConnected) {
    dispatch(connectivityChanged(isConnected));
    if (isConnected) {
      realtime.reconnect();
      synchronize();
    }
  }

  /** Returns the function that stops the runtime. */
  function start() {
    const unsubscribeFunctions = [
      observeStore(store, (state) => selectUser(state)?.id, handleUserChange),
      // Only the socket restarts here: refetching could itself toggle `isOffline` without end.
      observeStore(store, selectIsOffline, (isOffline) => !isOffline && realtime.connectNow()),
      letterCache.start(),
      resourceCache.start(),
      network.subscribe(handleConnectivityHint),
      appState.subscribe((state) => (state === 'active' ? synchronize() : cache.flush())),
      realtime.subscribe((frame) => frame.type === 'authenticated' && synchronize()),
      realtime.subscribe(createEventInvalidator(store)),
    ];

    session.start();

    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      stopUserTasks();
    };
  }

  /** The server's time in milliseconds. */
  const getNow = () => Date.now() + selectClockOffset(store.getState());

  return { getNow, letterCache, queue, realtime, resourceCache, services, session, start, store };
}
