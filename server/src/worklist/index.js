import { createWorklistRoutes } from './routes.js';

export const worklistFeature = { createRoutes: createWorklistRoutes };
