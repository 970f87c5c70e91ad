import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';

import { buildConnectionOptions } from '../database/database.js';
import { sql } from '../database/sql.js';

const CHANNEL = 'nearwell_events';
const MAX_NOTIFY_PAYLOAD_BYTES = 7_900;
const BATCH_INTERVAL_MS = 10;
const HEARTBEAT_INTERVAL_MS = 10_000;
const RECONNECT_DELAY_MS = 500;
// Tells the other instances that this one has failed to send them a message.
const GAP_MESSAGE = { isGap: true };

function buildNotifyStatement(instanceId, messages) {
  const payload = JSON.stringify(messages);

  return Buffer.byteLength(payload) <= MAX_NOTIFY_PAYLOAD_BYTES
    ? sql`SELECT pg_notify(${CHANNEL}, ${instanceId + payload})`
    : sql`WITH message AS (INSERT INTO realtime_messages (payload) VALUES (${payload}) RETURNING id)
        SELECT pg_notify(${CHANNEL}, ${instanceId}::text || id) FROM message`;
}

/**
 * Carries messages, in order, to the other server instances through LISTEN and NOTIFY. It has its own connection, so a
 * busy pool does not delay it. `onGap` is called whenever this instance may have missed a message.
 */
export function createNotifyChannel({ database, databaseUrl, logger, onGap, onMessage }) {
  const instanceId = randomUUID();
  let client = null;
  let heartbeatTimer;
  let reconnectTimer;
  let isStopped = false;
  let hasDroppedMessages = false;
  let pendingMessages = [];
  let sendPromise = Promise.resolve();
  let receivePromise = Promise.resolve();

  async function connect() {
    const newClient = new pg.Client(buildConnectionOptions(databaseUrl));

    newClient.on('error', (error) => disconnect(newClient, error));
    newClient.on('notification', handleNotification);
    try {
      await newClient.connect();
      await newClient.query(`LISTEN ${CHANNEL}`);
    } catch (error) {
      newClient.end();
      throw error;
    }
    if (isStopped) {
      await newClient.end();
      return;
    }
    client = newClient;
    heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    if (hasDroppedMessages) {
      hasDroppedMessages = false;
      send(GAP_MESSAGE);
    }
  }

  function disconnect(failedClient, error) {
    if (failedClient === client) {
      logger.warn({ error }, 'realtime connection failed');
      clearInterval(heartbeatTimer);
      client = null;
      failedClient.end();
      onGap();
      scheduleReconnect();
    }
  }

  function scheduleReconnect() {
    if (!isStopped) {
      reconnectTimer = setTimeout(() => connect().catch(scheduleReconnect), RECONNECT_DELAY_MS);
    }
  }

  /** Resolves to whether the statement succeeded. A failure replaces the connection. */
  async function runStatement({ text, values }) {
    const currentClient = client;

    try {
      await currentClient?.query(text, values);
      return currentClient !== null;
    } catch (error) {
      disconnect(currentClient, error);
      return false;
    }
  }

  // The first message after an idle period leaves at once; under load, one NOTIFY carries an interval's messages.
  async function sendPendingMessages() {
    const statement = buildNotifyStatement(instanceId, pendingMessages);

    pendingMessages = [];
    if (!(await runStatement(statement))) {
      hasDroppedMessages = true;
    }
    await delay(BATCH_INTERVAL_MS);
  }

  function send(message) {
    if (pendingMessages.push(message) === 1) {
      sendPromise = sendPromise.then(sendPendingMessages);
    }
  }

  // A listening connection sends nothing, so without this it would not notice a failed network.
  function sendHeartbeat() {
    sendPromise = sendPromise.then(() => runStatement(sql`SELECT 1`));
  }

  // `body` is a JSON array of messages, or the id of the realtime_messages row that holds one.
  async function receiveBody(body) {
    const payload = body.startsWith('[')
      ? body
      : (await database.queryRow(sql`SELECT payload FROM realtime_messages WHERE id = ${body}`)).payload;

    JSON.parse(payload).forEach((message) => (message.isGap ? onGap() : onMessage(message)));
  }

  function handleNotification({ payload }) {
    if (!payload.startsWith(instanceId)) {
      receivePromise = receivePromise
        .then(() => receiveBody(payload.slice(instanceId.length)))
        .catch((error) => {
          logger.warn({ error }, 'realtime message could not be read');
          onGap();
        });
    }
  }

  return {
    isConnected: () => client !== null,
    send,
    start: connect,
    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      clearInterval(heartbeatTimer);
      await Promise.all([sendPromise, receivePromise]);
      await client?.end();
    },
  };
}

export async function deleteOldRealtimeMessages({ database }) {
  await database.queryRow(sql`DELETE FROM realtime_messages WHERE created_at < now() - interval '1 minute'`);
}
