import compression from 'compression';
import express from 'express';
import { join, resolve } from 'node:path';

/** Serves the built clinician view. Every screen has an address, so any other path gets index.html. */
export function createWebRouter(webBuildDirectory) {
  const root = resolve(webBuildDirectory);
  const router = express.Router();

  router.use(compression());
  router.use('/assets', express.static(join(root, 'assets'), { fallthrough: false, immutable: true, maxAge: '1y' }));
  router.use(express.static(root));
  router.get('/{*path}', (_request, response) => response.sendFile('index.html', { root }));

  return router;
}
