import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 20_000;

export function createSmtpMailer({ mailFrom, smtpUrl }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    sendMail: ({ subject, text, to }) => transport.sendMail({ from: mailFrom, to: { address: to }, subject, text }),
  };
}
