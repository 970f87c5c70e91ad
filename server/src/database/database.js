import pg from 'pg';

import { ApiError } from '../errors/api-error.js';

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

// Values arrive in their API form: dates as YYYY-MM-DD (never through a time zone) and instants as ISO strings.
const TYPE_PARSERS = {
  [DATE]: (text) => text,
  [INT8]: Number,
  [NUMERIC]: Number,
  [TIMESTAMPTZ]: (text) => parseTimestamp(text).toISOString(),
};

const MAX_PREPARED_STATEMENT_COUNT = 500;

const toCamelCase = (name) => name.replace(/_([a-z0-9])/g, (_match, letter) => letter.toUpperCase());
const keysByColumnName = new Map();

function getRowKey({ name }) {
  if (!keysByColumnName.has(name)) {
    keysByColumnName.set(name, toCamelCase(name));
  }
  return keysByColumnName.get(name);
}

function mapRows({ fields, rows }) {
  const keys = fields.map(getRowKey);

  return rows.map((values) => {
    const row = {};
    keys.forEach((key, index) => {
      row[key] = values[index];
    });
    return row;
  });
}

/** Resolves to the error when the connection has failed. */
function rollBack(client) {
  return client.query('ROLLBACK').then(
    () => undefined,
    (error) => error,
  );
}

/**
 * PostgreSQL cancels a slow statement first; `query_timeout` covers a connection that has stopped answering. Both are
 * below the app's request timeout of 15 s. JIT compilation costs more than it saves on statements this short.
 */
export function buildConnectionOptions(databaseUrl) {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5_000,
    idle_in_transaction_session_timeout: 15_000,
    options: '-c jit=off',
    query_timeout: 10_000,
    statement_timeout: 8_000,
  };
}

/**
 * Runs statements built with the `sql` tag as prepared statements and returns rows with camelCase keys.
 * A transaction has the same `queryRows` and `queryRow`, so a query function accepts either.
 */
export function createDatabase({ databaseUrl, logger }) {
  const statementNames = new Map();
  const pool = new pg.Pool({
    ...buildConnectionOptions(databaseUrl),
    types: { getTypeParser: (oid, format) => TYPE_PARSERS[oid] ?? pg.types.getTypeParser(oid, format) },
  });

  // A connection error on a checked-out client rejects its query; without a listener it would also end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', (error) => logger.warn({ error }, 'idle database connection failed'));

  function getStatementName(text) {
    if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENT_COUNT) {
      statementNames.set(text, `statement_${statementNames.size}`);
    }
    return statementNames.get(text);
  }

  function createExecutor(client) {
    async function queryRows({ text, values }) {
      return mapRows(await client.query({ name: getStatementName(text), rowMode: 'array', text, values }));
    }

    return { queryRow: async (statement) => (await queryRows(statement))[0] ?? null, queryRows };
  }

  async function runTransaction(callback) {
    const client = await pool.connect();
    let connectionError;

    try {
      await client.query('BEGIN');
      const result = await callback(createExecutor(client));

      // PostgreSQL answers COMMIT with ROLLBACK, and no error, when the callback has caught a failed statement.
      if ((await client.query('COMMIT')).command !== 'COMMIT') {
        throw new Error('COMMIT was answered with ROLLBACK because a statement of the transaction failed');
      }
      return result;
    } catch (error) {
      // After anything but a refusal the connection may be hung, so it is closed, which also rolls back.
      connectionError = error instanceof ApiError ? await rollBack(client) : error;
      throw error;
    } finally {
      client.release(connectionError);
    }
  }

  return { ...createExecutor(pool), close: () => pool.end(), pool, runTransaction };
}
