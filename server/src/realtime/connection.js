import { randomUUID } from 'node:crypto';

import { findActor } from '../auth/logins.js';

export const CLOSE_CODES = { internalError: 1011, malformedFrame: 1008, restart: 1012, unauthenticated: 4401 };

const AUTHENTICATION_TIMEOUT_MS = 5_000;
const MAX_BUFFERED_BYTES = 1_000_000;
const MAX_PENDING_FRAME_COUNT = 200;

function parseFrame(data) {
  try {
    const frame = JSON.parse(data);

    return typeof frame.type === 'string' ? frame : null;
  } catch {
    return null;
  }
}

/**
 * Authenticates one socket, then passes its frames in order to `listeners`. A listener is
 * `{ frameHandlers: { [type]: async (connection, frame) }, onClose?: async (connection) }`.
 */
export function createConnection(socket, { context, listeners, registry }) {
  const { clock, database, logger } = context;
  const authenticationTimer = setTimeout(() => socket.close(CLOSE_CODES.unauthenticated), AUTHENTICATION_TIMEOUT_MS);
  const connection = { actor: null, close: (code) => socket.close(code), id: randomUUID(), send, sendText };
  let taskPromise = Promise.resolve();
  let pendingTaskCount = 0;

  function sendText(text) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      socket.terminate();
    } else {
      socket.send(text);
    }
  }

  function send(frame) {
    sendText(JSON.stringify(frame));
  }

  // A revocation that arrives during the query finds no connection to close, so the query is repeated.
  async function findCurrentActor(accessToken) {
    let actor;
    let revocationCount;

    do {
      revocationCount = registry.getRevocationCount();
      actor = await findActor(database, accessToken, clock.now());
    } while (actor && revocationCount !== registry.getRevocationCount() && socket.readyState === socket.OPEN);
    return actor;
  }

  async function authenticate(frame) {
    const hasToken = frame.type === 'authenticate' && typeof frame.accessToken === 'string';
    const actor = hasToken && (await findCurrentActor(frame.accessToken));

    clearTimeout(authenticationTimer);
    if (!actor || socket.readyState !== socket.OPEN) {
      socket.close(CLOSE_CODES.unauthenticated);
      return;
    }
    connection.actor = actor;
    registry.add(connection);
    send({ type: 'authenticated' });
  }

  async function handleFrame(frame) {
    if (!connection.actor) {
      await authenticate(frame);
      return;
    }

    const listener = listeners.find(({ frameHandlers }) => Object.hasOwn(frameHandlers, frame.type));

    await listener?.frameHandlers[frame.type](connection, frame);
  }

  async function handleClose() {
    if (connection.actor) {
      registry.remove(connection);
      await Promise.all(listeners.map((listener) => listener.onClose?.(connection)));
    }
  }

  function enqueueTask(task) {
    pendingTaskCount += 1;
    taskPromise = taskPromise
      .then(task)
      .catch((error) => {
        logger.error({ error, userId: connection.actor?.id }, 'socket task failed');
        socket.close(CLOSE_CODES.internalError);
      })
      .finally(() => {
        pendingTaskCount -= 1;
      });
    return taskPromise;
  }

  socket.on('message', (data) => {
    const frame = parseFrame(data);

    if (!frame || pendingTaskCount > MAX_PENDING_FRAME_COUNT) {
      socket.close(CLOSE_CODES.malformedFrame);
    } else if (socket.readyState === socket.OPEN) {
      enqueueTask(() => handleFrame(frame));
    }
  });
  socket.on('error', (error) => logger.warn({ error }, 'socket failed'));

  const closedPromise = new Promise((resolve) => {
    socket.on('close', () => {
      clearTimeout(authenticationTimer);
      resolve(enqueueTask(handleClose));
    });
  });

  return Object.assign(connection, { closedPromise });
}
