import { createUserRoutes } from './routes.js';

export const usersFeature = { createRoutes: createUserRoutes };
