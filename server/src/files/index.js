import { deleteAbandonedFiles } from './queries.js';
import { createFileRoutes } from './routes.js';

export const filesFeature = { createRoutes: createFileRoutes, jobs: [deleteAbandonedFiles] };
