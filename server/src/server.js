import { once } from 'node:events';

import { createApp } from './app.js';
import { createDatabase } from './database/database.js';
import { FEATURES } from './features.js';
import { createHttpServer } from './http/http-server.js';
import { startJobScheduler } from './job-scheduler.js';
import { createEventBus } from './realtime/event-bus.js';
import { attachSocketServer } from './realtime/socket-server.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Starts HTTP, WebSockets and periodic jobs. `context` is what every route, job and frame handler receives. */
export async function startServer({ clock, config, logger, mailer }) {
  const database = createDatabase({ databaseUrl: config.databaseUrl, logger });
  const events = createEventBus({ database, databaseUrl: config.databaseUrl, logger });
  const context = { clock, config, database, events, logger, mailer };

  await events.start();

  const httpServer = createHttpServer(createApp(context));
  const socketListeners = FEATURES.flatMap((feature) => feature.createSocketListener?.(context) ?? []);
  const socketServer = attachSocketServer(httpServer, context, socketListeners);

  httpServer.listen(config.port, config.host);
  await once(httpServer, 'listening');

  const { port } = httpServer.address();
  const jobs = FEATURES.flatMap((feature) => feature.jobs ?? []);
  const jobScheduler = startJobScheduler(jobs, context);

  logger.info({ host: config.host, port }, 'server started');

  async function stop() {
    const forceCloseTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    // `close` ends only the connections that are idle now; one with a request in flight would then stay open.
    const idleCheckTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);

    httpServer.close();
    await Promise.all([once(httpServer, 'close'), socketServer.close(), jobScheduler.stop()]);
    clearTimeout(forceCloseTimer);
    clearInterval(idleCheckTimer);
    await events.stop();
    await database.close();
    logger.info('server stopped');
  }

  return { context, port, runJobs: jobScheduler.runJobs, stop };
}

export function stopOnSignal(server) {
  let stopPromise;

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopPromise ??= server.stop().then(() => process.exit(0));
    });
  }
}
