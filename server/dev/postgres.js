import { userInfo } from 'node:os';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/nearwell_dev';

/** DATABASE_URL, or the local default, as the operating-system user unless the URL names a role. */
export function getDevDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);

  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

export function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl, databaseName) {
  return Object.assign(new URL(databaseUrl), { pathname: `/${databaseName}` }).href;
}

export async function runStatement(databaseUrl, text, values) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 3_000 });

  await client.connect().catch((error) => {
    const { host, username } = new URL(databaseUrl);

    throw new Error(
      `Cannot connect to PostgreSQL at ${host} as role ${username} (${error.message || error.code}).\n` +
        'Start PostgreSQL, or set DATABASE_URL=postgres://role:password@host:5432/nearwell_dev ' +
        'with a role that can create databases.',
    );
  });
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Runs a statement in the maintenance database of the same PostgreSQL server. */
function runMaintenanceStatement(databaseUrl, text, values) {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), text, values);
}

export async function createDatabaseIfMissing(databaseUrl, templateName = 'template0') {
  const name = getDatabaseName(databaseUrl);
  const rows = await runMaintenanceStatement(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [name]);

  if (rows.length === 0) {
    await runMaintenanceStatement(
      databaseUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl) {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));

  await runMaintenanceStatement(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
