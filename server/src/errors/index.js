import { accountErrors } from './accounts.js';
import { appointmentErrors } from './appointments.js';
import { clinicErrors } from './clinic.js';
import { commonErrors } from './common.js';
import { letterErrors } from './letters.js';
import { monitoringErrors } from './monitoring.js';
import { passwordErrors } from './passwords.js';
import { questionnaireErrors } from './questionnaires.js';
import { recoveryErrors } from './recovery.js';
import { selfManagementErrors } from './self-management.js';

/** The error catalogue: every refusal that the API can answer with. Codes are stable. */
export const errors = {
  ...accountErrors,
  ...appointmentErrors,
  ...clinicErrors,
  ...commonErrors,
  ...letterErrors,
  ...monitoringErrors,
  ...passwordErrors,
  ...questionnaireErrors,
  ...recoveryErrors,
  ...selfManagementErrors,
};
