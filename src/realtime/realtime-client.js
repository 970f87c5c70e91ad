import { computeBackoffDelay } from '../domain/backoff';

const IDLE_TIMEOUT_MS = 60_000;
const CONNECT_TIMEOUT_MS = 15_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

function parseFrame(data) {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

/** Keeps one authenticated WebSocket open. Subscribers get every frame, including `authenticated` on each connect. */
export function createRealtimeClient({ apiBaseUrl, getAccessToken, network, onStatusChange }) {
  const url = `${apiBaseUrl.replace(/^http/, 'ws')}/api/v1/realtime`;
  const listeners = new Set();
  // The current connection attempt, `{ socket, isAuthenticated }`. Callbacks of an earlier one are ignored.
  let attempt = null;
  let isStarted = false;
  let failureCount = 0;
  let lastFrameAt = null;
  let rejectedToken;
  let timer;

  function setTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeAttempt() {
    const socket = attempt?.socket;

    attempt = null;
    clearTimeout(timer);
    socket?.close();
  }

  function scheduleReconnect() {
    closeAttempt();
    failureCount += 1;
    onStatusChange({ lastLiveAt: lastFrameAt, status: 'disconnected' });
    setTimer(connect, computeBackoffDelay(failureCount));
  }

  function handleFrame(frame) {
    lastFrameAt = Date.now();
    setTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
    if (frame.type === 'authenticated') {
      attempt.isAuthenticated = true;
      failureCount = 0;
      onStatusChange({ lastLiveAt: lastFrameAt, status: 'live' });
    }
    [...listeners].forEach((listener) => listener(frame));
  }

  function openSocket(currentAttempt, accessToken) {
    const socket = network.createSocket(url);

    currentAttempt.socket = socket;
    socket.onopen = () => socket.send(JSON.stringify({ accessToken, type: 'authenticate' }));
    // `close` follows every error.
    socket.onerror = () => {};
    socket.onmessage = ({ data }) => {
      const frame = parseFrame(data);

      if (currentAttempt === attempt && frame?.type) {
        handleFrame(frame);
      }
    };
    socket.onclose = ({ code }) => {
      if (currentAttempt !== attempt) {
        return;
      }

      // A rejected token is refreshed without backoff the first time, so that a revoked user is signed out at once.
      const shouldRefreshNow = code === UNAUTHENTICATED_CLOSE_CODE && failureCount === 0;

      rejectedToken = code === UNAUTHENTICATED_CLOSE_CODE ? accessToken : undefined;
      scheduleReconnect();
      if (shouldRefreshNow) {
        connect();
      }
    };
  }

  async function connect() {
    const currentAttempt = { isAuthenticated: false, socket: null };

    attempt = currentAttempt;
    setTimer(scheduleReconnect, CONNECT_TIMEOUT_MS);
    try {
      const accessToken = await getAccessToken(rejectedToken);

      if (currentAttempt === attempt) {
        openSocket(currentAttempt, accessToken);
      }
    } catch {
      if (currentAttempt === attempt) {
        scheduleReconnect();
      }
    }
  }

  return {
    /** Cuts a backoff short. */
    connectNow() {
      if (isStarted && !attempt) {
        connect();
      }
    },

    /** Replaces a socket that may have died without closing, as after a change of network. */
    reconnect() {
      if (isStarted) {
        failureCount = 0;
        scheduleReconnect();
        connect();
      }
    },

    /** Returns false, and drops the frame, while the socket is not authenticated. */
    send(frame) {
      if (!attempt?.isAuthenticated) {
        return false;
      }
      attempt.socket.send(JSON.stringify(frame));
      return true;
    },

    start() {
      isStarted = true;
      failureCount = 0;
      lastFrameAt = null;
      onStatusChange({ lastLiveAt: null, status: 'connecting' });
      connect();
    },

    stop() {
      isStarted = false;
      closeAttempt();
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
