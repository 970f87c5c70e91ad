import { errors } from '../errors/index.js';
import { empty, join, sql } from './sql.js';

function decodeCursor(cursor, keyLength) {
  try {
    const key = JSON.parse(Buffer.from(cursor, 'base64url').toString());

    if (
      Array.isArray(key) &&
      key.length === keyLength &&
      key.every((part) => ['number', 'string'].includes(typeof part))
    ) {
      return key;
    }
  } catch {
    // Reported below with every other malformed cursor.
  }
  throw errors.requestInvalid('query parameter cursor is not a nextCursor of this list');
}

/**
 * Keyset pagination. `columns` are the sort key, unique together.
 * Returns `condition` (starts with AND) and `orderAndLimit`; pass the resulting rows to `buildPage`.
 */
export function buildKeyset({ columns, isDescending = false }, { cursor, limit }) {
  const operator = isDescending ? sql`<` : sql`>`;
  const direction = isDescending ? sql`DESC` : sql`ASC`;

  return {
    condition: cursor ? sql`AND (${join(columns)}) ${operator} (${join(decodeCursor(cursor, columns.length))})` : empty,
    orderAndLimit: sql`ORDER BY ${join(columns.map((column) => sql`${column} ${direction}`))} LIMIT ${limit + 1}`,
  };
}

export function encodeCursor(key) {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

/** `getKey(row)` returns the row's values of the keyset's `columns`. */
export function buildPage(rows, { limit }, getKey) {
  const items = rows.slice(0, limit);

  return { items, nextCursor: rows.length > limit ? encodeCursor(getKey(items.at(-1))) : null };
}

/**
 * Returns a page as JSON text built by PostgreSQL, which spares a long list the parsing and serialising of each row.
 * `rows` is a SELECT that ends with the keyset's `orderAndLimit`. `itemColumns` (aliased in camelCase) and
 * `keyColumns` are selected from its result, which is named `tableAlias`.
 */
export async function queryPageJson(database, { itemColumns, keyColumns, rows, tableAlias }, { limit }) {
  const { itemsJson, lastKey } = await database.queryRow(sql`
    WITH page AS (${rows})
    SELECT
      (SELECT coalesce(string_agg(row_to_json(item)::text, ','), '')
        FROM (SELECT ${itemColumns} FROM page AS ${tableAlias} LIMIT ${limit}) AS item) AS items_json,
      (SELECT json_build_array(${join(keyColumns)})
        FROM (SELECT * FROM page OFFSET ${limit - 1} LIMIT 1) AS ${tableAlias}
        WHERE (SELECT count(*) FROM page) > ${limit}) AS last_key`);

  return `{"items":[${itemsJson}],"nextCursor":${JSON.stringify(lastKey && encodeCursor(lastKey))}}`;
}
