import { createPatientRoutes } from './routes.js';

export const patientsFeature = { createRoutes: createPatientRoutes };
