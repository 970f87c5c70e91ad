import { errors } from '../errors/index.js';
import { empty, join, sql } from './sql.js';

function decodeCursor(cursor, keyLength) {
  try {
    const key = JSON.parse(Buffer.from(cursor, 'base64url').toString());

    if (key.length === keyLength && key.every((part) => ['number', 'string'].includes(typeof part))) {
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
