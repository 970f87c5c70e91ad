import { sql } from '../database/sql.js';

/**
 * Returns null when the password was changed or the user revoked since `passwordHash` was read. Otherwise such a change
 * waits for this transaction, and so also ends the login that it starts.
 */
export function lockCredentials(transaction, { id, passwordHash }) {
  return transaction.queryRow(
    sql`SELECT id FROM users WHERE id = ${id} AND password_hash = ${passwordHash} AND status = 'active' FOR SHARE`,
  );
}
