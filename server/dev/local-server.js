import { createLogger } from '../src/logger.js';
import { startServer } from '../src/server.js';
import { createApiClients } from './api-client.js';
import { createDevConfig } from './dev-config.js';
import { createFakeClock } from './fake-clock.js';
import { createFakeMailer } from './fake-mailer.js';
import { createUserFactory } from './user-factory.js';

/** The real server on a free loopback port, with a fake clock and mailer, a user factory and an anonymous `api`. */
export async function startLocalServer(databaseUrl, options = {}) {
  const { environment, logger = createLogger({ level: 'error' }), mailer = createFakeMailer() } = options;
  const clock = createFakeClock();
  const config = createDevConfig({ DATABASE_URL: databaseUrl, PORT: '0', ...environment });
  const server = await startServer({ clock, config, logger, mailer });
  const url = `http://127.0.0.1:${server.port}`;

  return {
    ...server,
    ...createApiClients(url),
    ...createUserFactory(server.context, url),
    clock,
    database: server.context.database,
    databaseUrl,
    mailer,
    url,
  };
}
