import { runCommand } from '../src/commands/run-command.js';
import { createLogger } from '../src/logger.js';
import { startServer, stopOnSignal } from '../src/server.js';
import { systemClock } from '../src/time.js';
import { createDevConfig } from './dev-config.js';
import { createFakeMailer } from './fake-mailer.js';
import { getDevDatabaseUrl } from './postgres.js';

function printEmail({ subject, text, to }) {
  console.log(`\nEmail to ${to}: ${subject}\n${text}`);
}

await runCommand(async () => {
  const config = createDevConfig({ ...process.env, DATABASE_URL: getDevDatabaseUrl() });
  const logger = createLogger({ level: 'warn' });
  const mailer = createFakeMailer({ onSend: printEmail });

  stopOnSignal(await startServer({ clock: systemClock, config, logger, mailer }));
});
