import { raw } from 'sql-template-tag';

import { join, sql } from '../../src/database/sql.js';

/** A value for each table of records that changes whenever a row is inserted, updated or deleted. */
export async function getTableVersions({ database }) {
  const tables = await database.queryRows(sql`
    SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'
      AND tablename NOT IN ('attempt_counters', 'realtime_messages') ORDER BY name`);
  const columns = tables.map(({ name }) => sql`(SELECT sum(xmin::text::bigint) FROM ${raw(name)}) AS ${raw(name)}`);

  return database.queryRow(sql`SELECT ${join(columns)}`);
}
