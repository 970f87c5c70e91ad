import { createPatientTeamRoutes } from './patient-team-routes.js';
import { createTeamRoutes } from './routes.js';

export const teamsFeature = {
  createRoutes: (context) => ({ ...createTeamRoutes(context), ...createPatientTeamRoutes(context) }),
};
