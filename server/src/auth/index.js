import { deleteExpiredLogins } from './logins.js';
import { createAuthRoutes } from './routes.js';
import { deleteExpiredCounters } from './throttle.js';

export const authFeature = { createRoutes: createAuthRoutes, jobs: [deleteExpiredCounters, deleteExpiredLogins] };
