import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** A TCP proxy in front of PostgreSQL that can drop or stall connections. It is closed when the test ends. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const links = new Set();
  let isRefusing = false;
  let stalledByteCount = 0;

  const server = createServer((client) => {
    if (isRefusing) {
      client.destroy();
      return;
    }

    const upstream = connect(target.port || 5432, target.hostname);
    const link = { client, upstream };

    links.add(link);
    client.pipe(upstream).pipe(client);
    for (const socket of [client, upstream]) {
      socket.on('error', () => destroyLink(link)).on('close', () => destroyLink(link));
    }
  });

  function destroyLink(link) {
    links.delete(link);
    link.client.destroy();
    link.upstream.destroy();
  }

  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    links.forEach(destroyLink);
  });

  return {
    acceptConnections() {
      isRefusing = false;
    },
    databaseUrl: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    /** Ends every connection and refuses new ones. */
    dropConnections() {
      isRefusing = true;
      links.forEach(destroyLink);
    },
    getStalledByteCount: () => stalledByteCount,
    /** Discards what the open connections send without closing them, as a failed network does. */
    stallConnections() {
      for (const { client, upstream } of links) {
        client.unpipe(upstream);
        client.on('data', (chunk) => (stalledByteCount += chunk.length)).resume();
      }
    },
  };
}
