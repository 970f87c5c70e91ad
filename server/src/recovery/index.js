import { createPlanRoutes } from './plan-routes.js';
import { createTemplateRoutes } from './template-routes.js';

export const recoveryFeature = {
  createRoutes: (context) => ({ ...createTemplateRoutes(context), ...createPlanRoutes(context) }),
};
