import { runner } from 'node-pg-migrate';
import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import pg from 'pg';

import { buildConnectionOptions } from './database.js';

const MIGRATIONS_DIRECTORY = join(import.meta.dirname, '../../migrations');

export function runMigrations(databaseUrl) {
  return runner({
    advisoryLockMode: 'wait',
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    log: () => {},
    migrationsTable: 'migrations',
    singleTransaction: true,
  });
}

async function listAppliedMigrations(databaseUrl) {
  const client = new pg.Client(buildConnectionOptions(databaseUrl));

  await client.connect().catch((error) => {
    throw new Error(`Cannot connect to the database at DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    const [{ hasTable }] = (await client.query(`SELECT to_regclass('migrations') IS NOT NULL AS "hasTable"`)).rows;

    return hasTable ? (await client.query('SELECT name FROM migrations')).rows.map((row) => row.name) : [];
  } finally {
    await client.end();
  }
}

/** Throws when the database is unreachable or lacks a migration. A newer schema is allowed, for a rolling upgrade. */
export async function verifyDatabase(databaseUrl) {
  const appliedNames = await listAppliedMigrations(databaseUrl);
  const pendingNames = (await readdir(MIGRATIONS_DIRECTORY))
    .filter((fileName) => fileName.endsWith('.sql'))
    .map((fileName) => basename(fileName, '.sql'))
    .filter((name) => !appliedNames.includes(name));

  if (pendingNames.length > 0) {
    throw new Error(`The database has pending migrations: ${pendingNames.join(', ')}. Run "npm run migrate" first.`);
  }
}
