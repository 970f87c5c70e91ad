import { deleteExpiredResets } from './queries.js';
import { createPasswordRoutes } from './routes.js';

export const passwordsFeature = { createRoutes: createPasswordRoutes, jobs: [deleteExpiredResets] };
