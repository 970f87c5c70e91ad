import { appointmentsFeature } from './appointments/index.js';
import { auditFeature } from './audit/index.js';
import { authFeature } from './auth/index.js';
import { clinicFeature } from './clinic/index.js';
import { exportFeature } from './export/index.js';
import { filesFeature } from './files/index.js';
import { healthFeature } from './health/index.js';
import { lettersFeature } from './letters/index.js';
import { monitoringFeature } from './monitoring/index.js';
import { passwordsFeature } from './passwords/index.js';
import { patientsFeature } from './patients/index.js';
import { questionnairesFeature } from './questionnaires/index.js';
import { realtimeFeature } from './realtime/index.js';
import { recoveryFeature } from './recovery/index.js';
import { resourcesFeature } from './resources/index.js';
import { selfManagementFeature } from './self-management/index.js';
import { teamsFeature } from './teams/index.js';
import { usersFeature } from './users/index.js';
import { worklistFeature } from './worklist/index.js';

/**
 * A feature has any of `createRoutes(context)` (handlers by operationId), `jobs` (run every minute) and
 * `createSocketListener(context)` (handlers of inbound WebSocket frames).
 */
export const FEATURES = [
  appointmentsFeature,
  auditFeature,
  authFeature,
  clinicFeature,
  exportFeature,
  filesFeature,
  healthFeature,
  lettersFeature,
  monitoringFeature,
  passwordsFeature,
  patientsFeature,
  questionnairesFeature,
  realtimeFeature,
  recoveryFeature,
  resourcesFeature,
  selfManagementFeature,
  teamsFeature,
  usersFeature,
  worklistFeature,
];
