import { WebSocketServer } from 'ws';

import { createConnectionRegistry } from './connection-registry.js';
import { CLOSE_CODES, createConnection } from './connection.js';

const MAX_FRAME_BYTES = 64 * 1024;
const PING_INTERVAL_MS = 25_000;
const CLOSE_TIMEOUT_MS = 2_000;

export function attachSocketServer(httpServer, context, listeners) {
  const registry = createConnectionRegistry();
  const connections = new Map();
  const unresponsiveSockets = new WeakSet();
  const server = new WebSocketServer({
    closeTimeout: CLOSE_TIMEOUT_MS,
    maxPayload: MAX_FRAME_BYTES,
    noServer: true,
    path: '/api/v1/realtime',
  });

  function acceptSocket(socket) {
    const connection = createConnection(socket, { context, listeners, registry });

    connections.set(socket, connection);
    connection.closedPromise.then(() => connections.delete(socket));
    socket.on('pong', () => unresponsiveSockets.delete(socket));
  }

  // The protocol ping detects a dead client; the ping frame lets the app, which cannot see it, detect a dead server.
  function pingSockets() {
    for (const [socket, connection] of connections) {
      if (unresponsiveSockets.has(socket)) {
        socket.terminate();
      } else if (connection.actor) {
        unresponsiveSockets.add(socket);
        socket.ping();
        connection.send({ type: 'ping' });
      }
    }
  }

  function closeAllSockets() {
    connections.forEach((connection) => connection.close(CLOSE_CODES.restart));
  }

  function deliverMessage(message) {
    const text = JSON.stringify(message.event);

    for (const connection of registry.findRecipients(message)) {
      if (message.close) {
        connection.close(CLOSE_CODES.unauthenticated);
      } else {
        connection.sendText(text);
      }
    }
  }

  const pingTimer = setInterval(pingSockets, PING_INTERVAL_MS);

  httpServer.on('upgrade', (request, socket, head) => server.handleUpgrade(request, socket, head, acceptSocket));
  context.events.on('message', deliverMessage);
  // Reconnecting makes each client authenticate and refetch, which recovers missed events and missed revocations.
  context.events.on('gap', closeAllSockets);

  return {
    async close() {
      clearInterval(pingTimer);
      server.close();
      closeAllSockets();
      await Promise.all([...connections.values()].map((connection) => connection.closedPromise));
    },
  };
}
