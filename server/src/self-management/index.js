import { createDiaryRoutes } from './diary-routes.js';
import { createGoalRoutes } from './goal-routes.js';

export const selfManagementFeature = {
  createRoutes: (context) => ({ ...createGoalRoutes(context), ...createDiaryRoutes(context) }),
};
