import { runCommand } from '../src/commands/run-command.js';
import { createLogger } from '../src/logger.js';
import { startServer, stopOnSignal } from '../src/server.js';
import { systemClock } from '../src/time.js';
import { createDevConfig } from './dev-config.js';
import { prepareDevDatabase } from './dev-database.js';
import { createFakeMailer } from './fake-mailer.js';
import { getDevDatabaseUrl } from './postgres.js';

function printEmail({ subject, text, to }) {
  console.log(`\nEmail to ${to}: ${subject}\n${text}`);
}

await runCommand(async () => {
  const config = createDevConfig({ ...process.env, DATABASE_URL: getDevDatabaseUrl() });
  const logins = await prepareDevDatabase(config.databaseUrl);
  const logger = createLogger({ level: 'warn' });
  const mailer = createFakeMailer({ onSend: printEmail });
  const server = await startServer({ clock: systemClock, config, logger, mailer });

  stopOnSignal(server);
  console.log(`API: http://${config.host}:${server.port}/api/v1\n\nTest logins:`);
  logins.forEach(({ description, secret, username }) => console.log(`  ${description}: ${username}  ${secret}`));
});
