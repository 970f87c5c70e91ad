import { randomUUID } from 'node:crypto';
import pg from 'pg';

import { sql } from '../database/sql.js';

const CHANNEL = 'nearwell_events';
const MAX_NOTIFY_PAYLOAD_BYTES = 7_900;
const RECONNECT_DELAY_MS = 500;

/**
 * Carries messages, in order, to the other server instances through LISTEN and NOTIFY. Messages sent while a NOTIFY is
 * in flight share the next one. `onGap` is called after a period in which messages may have been missed.
 */
export function createNotifyChannel({ database, databaseUrl, logger, onGap, onMessage }) {
  const instanceId = randomUUID();
  let listener;
  let reconnectTimer;
  let isStopped = false;
  let pendingMessages = [];
  let sendPromise = Promise.resolve();
  let receivePromise = Promise.resolve();

  async function notifyPendingMessages() {
    const payload = JSON.stringify(pendingMessages);

    pendingMessages = [];
    await database.queryRow(
      Buffer.byteLength(payload) <= MAX_NOTIFY_PAYLOAD_BYTES
        ? sql`SELECT pg_notify(${CHANNEL}, ${instanceId + payload})`
        : sql`WITH message AS (INSERT INTO realtime_messages (payload) VALUES (${payload}) RETURNING id)
            SELECT pg_notify(${CHANNEL}, ${instanceId}::text || id) FROM message`,
    );
  }

  // `body` is a JSON array of messages, or the id of the realtime_messages row that holds one.
  async function receiveBody(body) {
    const payload = body.startsWith('[')
      ? body
      : (await database.queryRow(sql`SELECT payload FROM realtime_messages WHERE id = ${body}`)).payload;

    JSON.parse(payload).forEach(onMessage);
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

  async function listen() {
    const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5_000, keepAlive: true });

    listener = client;
    client.on('error', (error) => logger.warn({ error }, 'realtime listener failed'));
    client.on('notification', handleNotification);
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
    client.once('end', scheduleReconnect);
  }

  function scheduleReconnect() {
    if (!isStopped) {
      reconnectTimer = setTimeout(() => listen().then(onGap, scheduleReconnect), RECONNECT_DELAY_MS);
    }
  }

  return {
    send(message) {
      if (pendingMessages.push(message) === 1) {
        sendPromise = sendPromise.then(notifyPendingMessages).catch((error) => logger.warn({ error }, 'NOTIFY failed'));
      }
    },
    start: listen,
    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      await Promise.all([sendPromise, receivePromise, listener.end()]);
    },
  };
}

export async function deleteOldRealtimeMessages({ database }) {
  await database.queryRow(sql`DELETE FROM realtime_messages WHERE created_at < now() - interval '1 minute'`);
}
