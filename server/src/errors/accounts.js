import { defineError, defineFieldError } from './api-error.js';

export const accountErrors = {
  credentialsIncorrect: defineError(401, 'credentials_incorrect', 'Check your email and password'),
  emailTaken: defineFieldError(409, 'email_taken', 'email', 'Someone already uses this email address'),
  identifierTaken: defineFieldError(
    409,
    'identifier_taken',
    'patientIdentifier',
    'A patient with this NHS number already has an account',
  ),
  invitationIncorrect: defineError(401, 'invitation_incorrect', 'Check the code and temporary password'),
  invitationInvalid: defineError(
    410,
    'invitation_invalid',
    'Invitation no longer valid – ask your care team to resend',
  ),
  lastAdmin: defineError(409, 'last_admin', 'A team needs at least one admin. Make someone else an admin first.'),
  patientOnWeb: defineError(403, 'patient_on_web', 'This page is for care teams. Please use the app on your phone.'),
  refreshRefused: defineError(401, 'refresh_refused', 'Please sign in again.'),
  teamUnstaffed: defineFieldError(409, 'team_unstaffed', 'teamId', 'Nobody in this team has set up Nearwell yet'),
  userAlreadyActive: defineError(409, 'user_already_active', 'This person has already set up their account.'),
};
