// A slow or failing SMTP server must not delay or fail the request.
function sendInBackground({ logger, mailer }, user, message) {
  mailer
    .sendMail({ ...message, to: user.email })
    .catch((error) => logger.warn({ error, userId: user.id }, 'password email failed'));
}

export function sendResetCode(context, user, code) {
  sendInBackground(context, user, {
    subject: 'Your Nearwell password reset code',
    text: `Enter this code in Nearwell to set a new password:

Reset code: ${code.match(/.{4}/g).join('-')}

It works once, for 60 minutes, and replaces any earlier code. Your care team will never ask you for it.

If you did not ask for it, you can ignore this email. Your password has not changed.
`,
  });
}

export function sendPasswordChangedNotice(context, user) {
  sendInBackground(context, user, {
    subject: 'Your Nearwell password has been changed',
    text: `Your Nearwell password has just been changed, and your other devices have been signed out.

If this was not you, choose "Forgot your password?" on the sign-in screen, and tell your care team.
`,
  });
}
