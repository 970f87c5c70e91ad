import { runCommand } from '../src/commands/run-command.js';
import { prepareDevDatabase } from './dev-database.js';
import { getDevDatabaseUrl } from './postgres.js';

await runCommand(() => prepareDevDatabase(getDevDatabaseUrl()));
