import { createAssignmentRoutes } from './assignment-routes.js';
import { createLibraryRoutes } from './library-routes.js';

export const resourcesFeature = {
  createRoutes: (context) => ({ ...createLibraryRoutes(context), ...createAssignmentRoutes(context) }),
};
