import { deleteExpiredLogins } from './logins.js';
import { createAuthRoutes } from './routes.js';

export const authFeature = { createRoutes: createAuthRoutes, jobs: [deleteExpiredLogins] };
