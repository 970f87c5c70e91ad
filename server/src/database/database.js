import pg from 'pg';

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

function mapRows({ fields, rows }) {
  const keys = fields.map((field) => toCamelCase(field.name));

  return rows.map((values) => {
    const row = {};
    keys.forEach((key, index) => {
      row[key] = values[index];
    });
    return row;
  });
}

/**
 * Runs statements built with the `sql` tag as prepared statements and returns rows with camelCase keys.
 * A transaction has the same `queryRows` and `queryRow`, so a query function accepts either.
 */
export function createDatabase({ databaseUrl, logger }) {
  const statementNames = new Map();
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5_000,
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
    let rollbackError;

    try {
      await client.query('BEGIN');
      const result = await callback(createExecutor(client));
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch((cause) => {
        rollbackError = cause;
      });
      throw error;
    } finally {
      client.release(rollbackError);
    }
  }

  return { ...createExecutor(pool), close: () => pool.end(), pool, runTransaction };
}
