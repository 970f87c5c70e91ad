import { WebSocketServer } from 'ws';

import { listCurrentLogins } from '../auth/logins.js';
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

  // An instance can be killed between committing a revocation and publishing it.
  async function closeOutdatedSockets() {
    const authenticatedConnections = [...connections.values()].filter((connection) => connection.actor);
    const loginIds = authenticatedConnections.map(({ actor }) => actor.loginId);
    const logins = await listCurrentLogins(context.database, loginIds, context.clock.now());
    const teamIdsByLoginId = new Map(logins.map((login) => [login.id, login.teamIds]));

    authenticatedConnections
      .filter(({ actor }) => !actor.teamIds.every((teamId) => teamIdsByLoginId.get(actor.loginId)?.includes(teamId)))
      .forEach((connection) => connection.close(CLOSE_CODES.unauthenticated));
  }

  function deliverMessage(message) {
    const recipients = registry.findRecipients(message);

    if (message.close) {
      registry.countRevocation();
      recipients.forEach((connection) => connection.close(CLOSE_CODES.unauthenticated));
    } else {
      const text = JSON.stringify(message.event);

      recipients.forEach((connection) => connection.sendText(text));
    }
  }

  // A socket that could not receive other instances' events would look live and miss flags.
  function acceptUpgrade(request, socket, head) {
    server.handleUpgrade(request, socket, head, (webSocket) => {
      acceptSocket(webSocket);
      if (!context.events.isConnected()) {
        webSocket.close(CLOSE_CODES.restart);
      }
    });
  }

  const pingTimer = setInterval(() => {
    pingSockets();
    closeOutdatedSockets().catch((error) => context.logger.warn({ error }, 'socket logins could not be checked'));
  }, PING_INTERVAL_MS);

  httpServer.on('upgrade', acceptUpgrade);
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
