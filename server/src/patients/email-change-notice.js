const NOTICE_TEXT = `The email address of your Nearwell account has been changed by your care team.

If you were not expecting this, please contact them.
`;

/** Does not wait for SMTP. The notice names nobody, because the previous address may have been a stranger's. */
export function sendEmailChangeNotice({ logger, mailer }, previousEmail) {
  mailer
    .sendMail({ subject: 'Your Nearwell email address has changed', text: NOTICE_TEXT, to: previousEmail })
    .catch((error) => logger.warn({ error }, 'email change notice failed'));
}
