import { buildKeyset, buildPage } from '../database/pagination.js';
import { join, sql } from '../database/sql.js';
import { addMilliseconds, HOUR_MS } from '../time.js';
import { PATIENT_SUMMARY } from '../users/queries.js';
import { computeMissingCutoffs, countLocalDaysSince } from './rules.js';
import { SOURCES } from './sources.js';

// A `scope` is `{ clinicTimeZone, now, teamIds }`.

const AUDIT_INTERVAL_MS = HOUR_MS;

const DETAILS_COLUMN = sql`CASE page.kind
  ${join(
    SOURCES.map(({ details, kind }) => sql`WHEN ${kind} THEN (${details})`),
    ' ',
  )} END`;

function buildTeamPatients({ clinicTimeZone, teamIds }) {
  return sql`
    SELECT id, status, terms_accepted_at, coalesce(time_zone, ${clinicTimeZone}) AS time_zone
    FROM users WHERE role = 'patient' AND team_ids && ${teamIds}`;
}

function buildEntrySelect(source) {
  return sql`
    SELECT id, patient_id, sorted_at, ${source.kind}::text AS kind, ${SOURCES.indexOf(source)}::integer AS kind_index,
      date_part('epoch', sorted_at) * ${source.isNewestFirst ? -1 : 1} AS sort_key
    FROM (${source.entries}) AS source`;
}

/** A WITH clause whose table `entries` has one row for each item of `sources`. */
async function buildEntriesClause(database, scope, sources) {
  const teamPatients = buildTeamPatients(scope);
  const zones = await database.queryRows(sql`SELECT DISTINCT time_zone FROM (${teamPatients}) AS team_patients`);
  const cutoffs = zones.map(({ timeZone }) => computeMissingCutoffs(timeZone, scope.now));

  return sql`
    WITH team_patients AS MATERIALIZED (${teamPatients}),
      cutoffs AS (
        SELECT * FROM json_to_recordset(${JSON.stringify(cutoffs)})
          AS cutoffs ("timeZone" text, cutoff timestamptz, "weeklyCutoff" timestamptz)),
      entries AS (${join(sources.map(buildEntrySelect), ' UNION ALL ')})`;
}

export async function countItems(database, scope) {
  const entriesClause = await buildEntriesClause(database, scope, SOURCES);
  const rows = await database.queryRows(sql`${entriesClause} SELECT kind, count(*) FROM entries GROUP BY kind`);

  return SOURCES.map(({ kind }) => ({ count: rows.find((row) => row.kind === kind)?.count ?? 0, kind }));
}

function buildItem({ details, id, kind, patient, sortedAt, timeZone }, now) {
  const missingDayCount = kind === 'missing_readings' ? countLocalDaysSince(sortedAt, timeZone, now) : undefined;

  return { ...details, id, kind, missingDayCount, patient };
}

export async function listItems(database, scope, query) {
  const sources = SOURCES.filter(({ kind }) => kind === (query.kind ?? kind));
  const keyset = buildKeyset({ columns: [sql`kind_index`, sql`sort_key`, sql`id`] }, query);
  const rows = await database.queryRows(sql`
    ${await buildEntriesClause(database, scope, sources)},
      page AS (SELECT * FROM entries WHERE true ${keyset.condition} ${keyset.orderAndLimit})
    SELECT page.*, ${DETAILS_COLUMN} AS details, ${PATIENT_SUMMARY} AS patient,
      coalesce(patients.time_zone, ${scope.clinicTimeZone}) AS time_zone
    FROM page JOIN users AS patients ON patients.id = page.patient_id
    ORDER BY kind_index, sort_key, page.id`);
  const page = buildPage(rows, query, (row) => [row.kindIndex, row.sortKey, row.id]);

  return { ...page, items: page.items.map((row) => buildItem(row, scope.now)) };
}

/** An open worklist refetches every minute, so a clinician's sight of one part of a record is audited once an hour. */
export async function auditListedItems(database, { actor, items, now }) {
  const actions = items.map((item) => `${SOURCES.find(({ kind }) => kind === item.kind).section}.listed`);

  await database.queryRow(sql`
    INSERT INTO audit_events (patient_id, actor_id, action, occurred_at)
    SELECT DISTINCT patient_id, ${actor.id}::uuid, action, ${now}::timestamptz
    FROM unnest(${items.map((item) => item.patient.id)}::uuid[], ${actions}::text[]) AS listed (patient_id, action)
    WHERE NOT EXISTS (
      SELECT FROM audit_events
      WHERE audit_events.action LIKE '%.listed' AND actor_id = ${actor.id}
        AND occurred_at > ${addMilliseconds(now, -AUDIT_INTERVAL_MS)}
        AND (audit_events.patient_id, audit_events.action) = (listed.patient_id, listed.action))`);
}
