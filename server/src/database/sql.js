import sql, { empty, join, raw } from 'sql-template-tag';

export { empty, join, sql };

const toColumn = (key) => raw(key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));

const listDefinedEntries = (values) => Object.entries(values).filter(([, value]) => value !== undefined);

/** `(column_a, column_b) VALUES ($1, $2)`. Keys become column names, so they must never come from a request. */
export function buildInsertValues(values) {
  const entries = listDefinedEntries(values);

  return sql`(${join(entries.map(([key]) => toColumn(key)))}) VALUES (${join(entries.map(([, value]) => value))})`;
}

/** `column_a = $1, column_b = $2` for each defined value. Keys must never come from a request. */
export function buildAssignments(values) {
  return join(listDefinedEntries(values).map(([key, value]) => sql`${toColumn(key)} = ${value}`));
}

/** Includes `fragment` only when `condition` is truthy. */
export function includeIf(condition, fragment) {
  return condition ? fragment : empty;
}

/** A timestamptz as the API's ISO string, for JSON built in SQL. An offset, unlike a zone name, needs no look-up. */
export function formatInstant(column) {
  return sql`to_char(${column} AT TIME ZONE INTERVAL '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
