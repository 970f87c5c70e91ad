import { TEST_PASSWORD } from '../../../dev/user-factory.js';
import { NEW_PASSWORD } from '../accounts.js';
import {
  ANY_ADMIN,
  ANY_CLINICIAN,
  ANY_PATIENT,
  ANY_USER,
  PATIENT_AND_ADMIN,
  PATIENT_AND_TEAM,
  PUBLIC,
  TEAM,
  TEAM_ADMIN,
} from './callers.js';

const INVITATION = { code: '{invitee.invitation.code}', temporaryPassword: '{invitee.invitation.temporaryPassword}' };
const REFRESH_TOKEN = { refreshToken: '{patient.refreshToken}' };
const RECEIVING_TEAM = { teamId: '{receivingTeam.id}' };

export const ACCOUNT_OPERATIONS = {
  getHealth: { allowed: PUBLIC },
  verifyInvitation: { allowed: PUBLIC, body: INVITATION },
  activateAccount: { allowed: PUBLIC, body: { ...INVITATION, newPassword: NEW_PASSWORD, termsAccepted: true } },
  signIn: { allowed: PUBLIC, body: { email: '{patient.email}', password: TEST_PASSWORD } },
  refreshSession: { allowed: PUBLIC, body: REFRESH_TOKEN },
  signOut: { allowed: PUBLIC, body: REFRESH_TOKEN },
  requestPasswordReset: { allowed: PUBLIC, body: { email: '{patient.email}' } },
  resetPassword: {
    allowed: PUBLIC,
    body: { code: '{resetCode}', email: '{patient.email}', newPassword: NEW_PASSWORD },
  },

  getCurrentUser: { allowed: ANY_USER },
  updateCurrentUser: { allowed: ANY_USER, body: { phone: '07700 900123' } },
  changePassword: { allowed: ANY_USER, body: { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD } },
  verifyPassword: { allowed: ANY_USER, body: { password: TEST_PASSWORD } },
  registerDevice: { allowed: ANY_PATIENT, body: { platform: 'android', pushInterestId: 'interest-1' } },

  listPatients: { allowed: ANY_CLINICIAN, listedId: '{patient.id}' },
  invitePatient: {
    allowed: TEAM,
    body: {
      displayName: 'Wei Lin',
      dob: '1970-04-04',
      email: '{unused.email}',
      patientIdentifier: '{unused.patientIdentifier}',
      teamId: '{team.id}',
    },
  },
  getPatient: { allowed: PATIENT_AND_TEAM },
  updatePatient: { allowed: TEAM, body: { displayName: 'Margaret Lin' } },
  resendInvitation: { allowed: TEAM, params: { userId: '{invitee.user.id}' } },
  revokeUser: { allowed: TEAM, params: { userId: '{patient.id}' } },
  listAuditEvents: { allowed: PATIENT_AND_ADMIN },

  listTeams: { allowed: ANY_ADMIN },
  updateTeam: { allowed: TEAM_ADMIN, body: { name: 'Hillside care team' } },
  listTeamClinicians: { allowed: TEAM_ADMIN },
  inviteClinician: { allowed: TEAM_ADMIN, body: { displayName: 'Dr Tom Reed', email: '{unused.email}' } },
  updateClinician: { allowed: TEAM_ADMIN, body: { isAdmin: true }, params: { userId: '{colleague.id}' } },
  listPatientTeams: { allowed: PATIENT_AND_TEAM },
  addPatientToTeam: { allowed: TEAM_ADMIN, body: RECEIVING_TEAM },
  transferPatient: { allowed: TEAM_ADMIN, body: RECEIVING_TEAM },
};
