import { generateCode, hashPassword, hashToken, normalizeCode, verifyPassword } from '../auth/secrets.js';
import { sql } from '../database/sql.js';
import { errors } from '../errors/index.js';
import { addMilliseconds, DAY_MS } from '../time.js';

const INVITATION_LIFETIME_MS = 14 * DAY_MS;
const CODE_LENGTH = 8;
const TEMPORARY_PASSWORD_LENGTH = 12;

export async function revokeOpenInvitation(database, userId, now) {
  await database.queryRow(
    sql`UPDATE invitations SET revoked_at = ${now} WHERE user_id = ${userId} AND used_at IS NULL AND revoked_at IS NULL`,
  );
}

/** Replaces the user's open invitation. The result is the only copy of the code and temporary password. */
export async function issueInvitation(transaction, { createdBy, now, userId }) {
  const code = generateCode(CODE_LENGTH);
  const temporaryPassword = generateCode(TEMPORARY_PASSWORD_LENGTH);

  await revokeOpenInvitation(transaction, userId, now);

  const { expiresAt, id } = await transaction.queryRow(sql`
    INSERT INTO invitations (user_id, code_hash, temporary_password_hash, created_by, expires_at)
    VALUES (${userId}, ${hashToken(code)}, ${await hashPassword(temporaryPassword)}, ${createdBy},
      ${addMilliseconds(now, INVITATION_LIFETIME_MS)})
    RETURNING id, expires_at`);

  return { code, expiresAt, id, temporaryPassword };
}

export async function verifyInvitation(database, { code, temporaryPassword }, now) {
  const invitation = await database.queryRow(sql`
    SELECT invitations.id, user_id, users.role, temporary_password_hash,
      used_at IS NULL AND revoked_at IS NULL AND expires_at > ${now} AS is_open
    FROM invitations JOIN users ON users.id = invitations.user_id
    WHERE code_hash = ${hashToken(normalizeCode(code))}`);

  if (invitation && !invitation.isOpen) {
    throw errors.invitationInvalid('the invitation is expired, used or revoked');
  }
  if (!(await verifyPassword(invitation?.temporaryPasswordHash, normalizeCode(temporaryPassword)))) {
    throw errors.invitationIncorrect('code and temporaryPassword do not match an invitation');
  }
  return invitation;
}

/** Throws when a concurrent request used or revoked the invitation after it was verified. */
export async function consumeInvitation(transaction, invitationId, now) {
  const consumedInvitation = await transaction.queryRow(sql`
    UPDATE invitations SET used_at = ${now}
    WHERE id = ${invitationId} AND used_at IS NULL AND revoked_at IS NULL RETURNING id`);

  if (!consumedInvitation) {
    throw errors.invitationInvalid('the invitation is used or revoked');
  }
}
