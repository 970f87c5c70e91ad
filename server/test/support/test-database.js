import { randomBytes } from 'node:crypto';

import {
  createDatabaseIfMissing,
  getDatabaseName,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/postgres.js';
import { runMigrations } from '../../src/database/migrations.js';

export function generateTestDatabaseUrl() {
  return replaceDatabaseName(getDevDatabaseUrl(), `nearwell_test_${randomBytes(6).toString('hex')}`);
}

/** Creates a migrated database with a random name, or a copy of `templateUrl`'s, and returns its URL. */
export async function createTestDatabase(templateUrl) {
  const databaseUrl = generateTestDatabaseUrl();

  await createDatabaseIfMissing(databaseUrl, templateUrl && getDatabaseName(templateUrl));
  if (!templateUrl) {
    await runMigrations(databaseUrl);
  }
  return databaseUrl;
}
