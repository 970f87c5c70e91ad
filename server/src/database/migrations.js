import { runner } from 'node-pg-migrate';
import { join } from 'node:path';

export function runMigrations(databaseUrl) {
  return runner({
    advisoryLockMode: 'wait',
    databaseUrl,
    dir: join(import.meta.dirname, '../../migrations'),
    direction: 'up',
    log: () => {},
    migrationsTable: 'migrations',
    singleTransaction: true,
  });
}
