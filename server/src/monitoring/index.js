import { createAssignmentRoutes } from './assignment-routes.js';
import { createReadingRoutes } from './reading-routes.js';

export const monitoringFeature = {
  createRoutes: (context) => ({ ...createAssignmentRoutes(context), ...createReadingRoutes(context) }),
};
