import express from 'express';

import { FEATURES } from './features.js';
import { createApiRouter } from './http/api-router.js';
import { createErrorHandler } from './http/error-handler.js';
import { createSecurityHeaders } from './http/security-headers.js';
import { createWebRouter } from './http/web-router.js';

export function createApp(context) {
  const { config } = context;
  const handlers = Object.assign({}, ...FEATURES.map((feature) => feature.createRoutes?.(context)));
  const app = express();

  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);
  app.use(createSecurityHeaders(config));
  app.use('/api/v1', createApiRouter(context, handlers));
  if (config.webBuildDirectory) {
    app.use(createWebRouter(config.webBuildDirectory));
  }
  app.use(createErrorHandler(context));

  return app;
}
