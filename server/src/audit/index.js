import { createAuditRoutes } from './routes.js';

export const auditFeature = { createRoutes: createAuditRoutes };
