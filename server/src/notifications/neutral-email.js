import { sql } from '../database/sql.js';

const EMAIL_KINDS = {
  appointment: { settingColumn: sql`notifies_appointments`, subject: 'You have an appointment update' },
  letter: { settingColumn: sql`notifies_letters`, subject: 'You have a new letter' },
};

async function deliverEmail({ database, mailer }, patientId, { settingColumn, subject }) {
  const recipient = await database.queryRow(
    sql`SELECT email FROM users WHERE id = ${patientId} AND status = 'active' AND ${settingColumn}`,
  );

  if (recipient) {
    const text = `${subject}. Open the Nearwell app to see it.\n\nYou can turn these emails off in Settings.\n`;

    await mailer.sendMail({ subject, text, to: recipient.email });
  }
}

/**
 * Emails an active patient one sentence without health data, unless they turned that kind off. Call it after the
 * commit. It returns at once, and a failure is only logged.
 * @param {'appointment' | 'letter'} kind
 */
export function sendNeutralEmail(context, patientId, kind) {
  deliverEmail(context, patientId, EMAIL_KINDS[kind]).catch((error) =>
    context.logger.warn({ error, kind, patientId }, 'neutral email failed'),
  );
}
