import { createDeviceRoutes } from './device-routes.js';
import { createLetterRoutes } from './routes.js';
import { createSendRoutes } from './send-routes.js';

export const lettersFeature = {
  createRoutes: (context) => ({
    ...createDeviceRoutes(context),
    ...createLetterRoutes(context),
    ...createSendRoutes(context),
  }),
};
