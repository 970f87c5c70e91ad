import { runCommand } from './commands/run-command.js';
import { loadConfig } from './config.js';
import { verifyDatabase } from './database/migrations.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mailer.js';
import { startServer, stopOnSignal } from './server.js';
import { systemClock } from './time.js';

await runCommand(async () => {
  const config = loadConfig(process.env);
  const logger = createLogger();

  await verifyDatabase(config.databaseUrl);
  stopOnSignal(await startServer({ clock: systemClock, config, logger, mailer: createSmtpMailer(config) }));
});
