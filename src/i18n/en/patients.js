export const patients = {
  patient: 'Patient',
  detailsAndAccess: 'Details and access',
  recordSections: 'Record sections',
  invite: 'Invite patient',
  searchLabel: 'Name, date of birth or NHS number',
  emptyTitle: 'No patients yet',
  emptyMessage: 'Invite a patient and they will appear here.',
  noMatchTitle: 'No patient matches',
  noMatchMessage: 'Check the spelling, or search by full date of birth or NHS number.',
  statuses: {
    active: 'Active',
    invited: 'Invited',
    revoked: 'Access revoked',
    expired: 'Invitation expired',
    emailFailed: 'Email not sent',
  },
  statusNotices: {
    invited: 'This patient has not set up Nearwell yet. They will see what you assign when they do.',
    revoked: 'This patient’s access has been revoked. Their record is kept.',
  },
};
