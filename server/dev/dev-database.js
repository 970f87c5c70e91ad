import { runMigrations } from '../src/database/migrations.js';
import { createDatabaseIfMissing, getDatabaseName, runStatement } from './postgres.js';
import { loadSampleData } from './sample-data/index.js';

// Its presence marks a database that this entry point created; its one row marks the sample data as complete.
const MARKER_TABLE = 'dev_sample_data';

async function listTableNames(databaseUrl) {
  const rows = await runStatement(
    databaseUrl,
    "SELECT tablename FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')",
  );

  return rows.map((row) => row.tablename);
}

/** Creates, migrates and seeds the dev database as needed, and returns the test logins. */
export async function prepareDevDatabase(databaseUrl) {
  await createDatabaseIfMissing(databaseUrl);

  const tableNames = await listTableNames(databaseUrl);

  if (tableNames.length > 0 && !tableNames.includes(MARKER_TABLE)) {
    throw new Error(
      `Database ${getDatabaseName(databaseUrl)} holds data that \`npm run dev\` did not create, ` +
        'so no test login is added to it. Set DATABASE_URL to a new or empty database.',
    );
  }

  const [marker] = tableNames.length > 0 ? await runStatement(databaseUrl, `SELECT logins FROM ${MARKER_TABLE}`) : [];

  if (marker) {
    await runMigrations(databaseUrl);
    return marker.logins;
  }

  // Discards the partial data of an interrupted first run.
  await runStatement(databaseUrl, `DROP SCHEMA public CASCADE; CREATE SCHEMA public`);
  await runStatement(databaseUrl, `CREATE TABLE ${MARKER_TABLE} (logins json NOT NULL)`);
  await runMigrations(databaseUrl);

  const logins = await loadSampleData(databaseUrl);

  await runStatement(databaseUrl, `INSERT INTO ${MARKER_TABLE} VALUES ($1)`, [JSON.stringify(logins)]);
  return logins;
}
