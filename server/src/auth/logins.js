import { includeIf, sql } from '../database/sql.js';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../time.js';
import { generateToken, hashToken } from './secrets.js';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
export const REFRESH_TOKEN_LIFETIME_MS = { clinician: 12 * HOUR_MS, patient: 30 * DAY_MS };

async function issueTokens(database, { generation, loginId, now, role }) {
  const tokens = { accessToken: generateToken(), refreshToken: generateToken() };
  const refreshExpiresAt = addMilliseconds(now, REFRESH_TOKEN_LIFETIME_MS[role]);

  await database.queryRow(sql`
    WITH extended_login AS (UPDATE logins SET expires_at = ${refreshExpiresAt} WHERE id = ${loginId})
    INSERT INTO login_tokens
      (access_token_hash, refresh_token_hash, login_id, generation, access_expires_at, refresh_expires_at)
    VALUES (${hashToken(tokens.accessToken)}, ${hashToken(tokens.refreshToken)}, ${loginId}, ${generation},
      ${addMilliseconds(now, ACCESS_TOKEN_LIFETIME_MS)}, ${refreshExpiresAt})`);

  return tokens;
}

export async function startLogin(transaction, user, now) {
  const login = await transaction.queryRow(
    sql`INSERT INTO logins (user_id, expires_at) VALUES (${user.id}, ${now}) RETURNING id`,
  );

  return issueTokens(transaction, { generation: 0, loginId: login.id, now, role: user.role });
}

/** Selects one JSON column, `actor`, or no row when the token is expired or its user is not active. */
export function buildActorSelect(accessToken, now) {
  return sql`
    SELECT json_build_object('id', users.id, 'role', users.role, 'displayName', users.display_name,
      'isAdmin', users.is_admin, 'teamIds', users.team_ids, 'loginId', logins.id) AS actor
    FROM login_tokens
    JOIN logins ON logins.id = login_tokens.login_id
    JOIN users ON users.id = logins.user_id
    WHERE access_token_hash = ${hashToken(accessToken)} AND access_expires_at > ${now} AND users.status = 'active'`;
}

/** Returns the active user that an access token belongs to, or null. */
export async function findActor(database, accessToken, now) {
  return (await database.queryRow(buildActorSelect(accessToken, now)))?.actor ?? null;
}

/** Returns `{ id, teamIds }` for each of these logins that has not ended. */
export function listCurrentLogins(database, loginIds, now) {
  return database.queryRows(sql`
    SELECT logins.id, users.team_ids FROM logins JOIN users ON users.id = logins.user_id
    WHERE logins.id = ANY (${loginIds}) AND logins.expires_at > ${now} AND users.status = 'active'`);
}

/** Locks the login's row when called in a transaction. */
export function findRefreshToken(database, refreshToken, now) {
  return database.queryRow(sql`
    SELECT login_id, generation, used_generation, users.id AS user_id, users.role
    FROM login_tokens
    JOIN logins ON logins.id = login_tokens.login_id
    JOIN users ON users.id = logins.user_id
    WHERE refresh_token_hash = ${hashToken(refreshToken)} AND refresh_expires_at > ${now} AND users.status = 'active'
    FOR UPDATE OF logins`);
}

/** A refresh token stays valid until its successor is used, because the response with the successor may be lost. */
export function isSuperseded(storedToken) {
  return storedToken.generation < storedToken.usedGeneration;
}

export async function rotateTokens(transaction, { generation, loginId, role }, now) {
  await transaction.queryRow(sql`UPDATE logins SET used_generation = ${generation} WHERE id = ${loginId}`);

  return issueTokens(transaction, { generation: generation + 1, loginId, now, role });
}

/** After the commit, close the login's sockets with `events.closeSockets`. */
export async function endLogin(database, loginId) {
  await database.queryRow(sql`DELETE FROM logins WHERE id = ${loginId}`);
}

/** After the commit, close the user's sockets with `events.closeSockets`. */
export async function endUserLogins(database, { exceptLoginId, userId }) {
  await database.queryRow(
    sql`DELETE FROM logins WHERE user_id = ${userId} ${includeIf(exceptLoginId, sql`AND id <> ${exceptLoginId}`)}`,
  );
}

export async function deleteExpiredLogins({ clock, database, events }) {
  const now = clock.now();
  const logins = await database.queryRows(sql`DELETE FROM logins WHERE expires_at <= ${now} RETURNING id, user_id`);

  logins.forEach((login) => events.closeSockets({ loginId: login.id, userId: login.userId }));
  await database.queryRow(sql`DELETE FROM login_tokens WHERE refresh_expires_at <= ${now}`);
}
