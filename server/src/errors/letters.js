import { defineError } from './api-error.js';

export const letterErrors = {
  fileIncomplete: defineError(422, 'file_incomplete', 'This PDF is damaged or incomplete. Save it again and retry.'),
  fileNotPdf: defineError(422, 'file_not_pdf', 'This file is not a PDF. Save it as a PDF and try again.'),
  fileTooLarge: defineError(413, 'file_too_large', 'This file is too large. Choose a PDF of up to 10 MB.'),
  fileUnavailable: defineError(422, 'file_unavailable', 'The PDF is no longer available. Please attach it again.'),
  letterAlreadySent: defineError(
    409,
    'letter_already_sent',
    'An earlier version of this letter was sent. Check the Letters tab before you send this one as well.',
  ),
  letterRecipientRevoked: defineError(
    409,
    'letter_recipient_revoked',
    'This patient no longer has access to Nearwell, so they could not read a letter.',
  ),
  letterWithdrawn: defineError(410, 'letter_withdrawn', 'Your care team has withdrawn this letter.'),
};
