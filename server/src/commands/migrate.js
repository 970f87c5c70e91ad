import { loadDatabaseUrl } from '../config.js';
import { runMigrations } from '../database/migrations.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const appliedMigrations = await runMigrations(loadDatabaseUrl(process.env));

  console.log(`Applied ${appliedMigrations.length} migrations`);
});
