import { setTimeout as delay } from 'node:timers/promises';

import { sql } from '../database/sql.js';

const EMAIL_WAIT_TIMEOUT_MS = 3_000;

const formatCode = (code) => code.match(/.{4}/g).join('-');

function buildEmailText({ code, expiresAt, temporaryPassword }, user, { clinicTimeZone, publicUrl }) {
  const expiryDate = new Date(expiresAt).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: clinicTimeZone });
  const location = user.role === 'patient' ? 'the Nearwell app on your phone' : publicUrl;

  return `Hello ${user.displayName},

Your care team has invited you to Nearwell.

Open ${location}, choose "I have an invitation" and enter:

Invite code: ${formatCode(code)}
Temporary password: ${formatCode(temporaryPassword)}

You can use them once, until ${expiryDate}. If you were not expecting this email, you can ignore it.
`;
}

async function sendEmail({ config, database, events, logger, mailer }, invitation, user) {
  const text = buildEmailText(invitation, user, config);
  let emailStatus = 'sent';

  try {
    await mailer.sendMail({ subject: 'Your invitation to Nearwell', text, to: user.email });
  } catch (error) {
    emailStatus = 'failed';
    logger.warn({ error, invitationId: invitation.id }, 'invitation email failed');
  }
  await database
    .queryRow(sql`UPDATE invitations SET email_status = ${emailStatus} WHERE id = ${invitation.id}`)
    .catch((error) => logger.warn({ error, invitationId: invitation.id }, 'email status update failed'));
  events.publishUserUpdate(user);

  return emailStatus;
}

/** Emails a committed invitation and returns its API form. A slow SMTP server leaves `emailStatus` as pending. */
export async function deliverInvitation(context, invitation, user) {
  const { code, expiresAt, temporaryPassword } = invitation;
  const emailStatus = await Promise.race([
    sendEmail(context, invitation, user),
    delay(EMAIL_WAIT_TIMEOUT_MS, 'pending', { ref: false }),
  ]);

  return { code, emailStatus, expiresAt, temporaryPassword };
}
