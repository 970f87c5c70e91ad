import { sql } from '../database/sql.js';

/** Replaces the active user's reset code and returns the user, or null for any other email. */
export function saveReset(database, { codeHash, email, expiresAt }) {
  return database.queryRow(sql`
    INSERT INTO password_resets (user_id, code_hash, email, password_hash, expires_at)
    SELECT id, ${codeHash}, email, password_hash, ${expiresAt} FROM users WHERE email = ${email} AND status = 'active'
    ON CONFLICT (user_id) DO UPDATE SET code_hash = excluded.code_hash, email = excluded.email,
      password_hash = excluded.password_hash, expires_at = excluded.expires_at
    RETURNING user_id AS id, email`);
}

export function findReset(database, email, now) {
  return database.queryRow(sql`
    SELECT users.id, password_hash, code_hash
    FROM users JOIN password_resets USING (email, password_hash)
    WHERE user_id = users.id AND email = ${email} AND status = 'active' AND expires_at > ${now}`);
}

export function findPasswordHash(database, userId) {
  return database.queryRow(sql`SELECT id, password_hash FROM users WHERE id = ${userId}`);
}

/** Returns the user, or null when a concurrent request has already replaced `passwordHash`. */
export function replacePasswordHash(transaction, { id, passwordHash }, newPasswordHash) {
  return transaction.queryRow(sql`
    WITH deleted_reset AS (DELETE FROM password_resets WHERE user_id = ${id})
    UPDATE users SET password_hash = ${newPasswordHash}
    WHERE id = ${id} AND password_hash = ${passwordHash} AND status = 'active'
    RETURNING id, email`);
}

export async function deleteExpiredResets({ clock, database }) {
  await database.queryRow(sql`DELETE FROM password_resets WHERE expires_at <= ${clock.now()}`);
}
