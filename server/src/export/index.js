import { createExportRoutes } from './routes.js';

export const exportFeature = { createRoutes: createExportRoutes };
