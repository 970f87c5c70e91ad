import cookieParser from 'cookie-parser';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';

import { createAccessGuard, createViewAuditor } from '../access/middleware.js';
import { createUserRateLimiter } from '../access/rate-limit.js';
import { errors } from '../errors/index.js';
import { listOperations, loadContract } from './contract.js';
import { createRequestLogger } from './request-logger.js';

const JSON_BODY_LIMIT = '256kb';

const toExpressPath = (path) => path.replace(/{(\w+)}/g, ':$1');

// The validator treats a body whose Content-Type it cannot read as absent, which would discard an optional body.
function rejectUnparsedBody(request, _response, next) {
  if (request.is('json') === false && request.get('Content-Length') !== '0') {
    throw errors.requestInvalid('Content-Type must be application/json', { status: 415 });
  }
  next();
}

// Express leaves `body` undefined when a request has none, which the validator allows for an optional body.
function applyDefaultBody(request, _response, next) {
  request.body ??= {};
  next();
}

/**
 * Mounts one route per operation of openapi.yaml: access guard, validation, view audit, then the handler whose key in
 * `handlers` is the operationId. A handler is a middleware function or an array of them.
 */
export function createApiRouter(context, handlers) {
  const contract = loadContract();
  const operations = listOperations(contract);
  const router = express.Router();
  const guardContext = { ...context, limitUserRate: createUserRateLimiter(context.config) };
  const parseJson = express.json({ limit: JSON_BODY_LIMIT });
  const validateRequest = OpenApiValidator.middleware({
    ajvFormats: { mode: 'full' },
    apiSpec: structuredClone(contract),
    fileUploader: false,
    validateApiSpec: false,
    validateSecurity: false,
  });

  router.use(createRequestLogger(context.logger));
  router.use((_request, response, next) => {
    // Server-Time gives the app its clock offset and distinguishes an API response from a captive portal's.
    response.set({ 'Cache-Control': 'no-store', 'Server-Time': context.clock.now().toISOString() });
    next();
  });
  router.use('/auth', cookieParser());

  for (const { definition, method, path } of operations) {
    const handler = handlers[definition.operationId];

    if (!handler) {
      throw new Error(`operationId ${definition.operationId} has no handler`);
    }
    router[method](
      toExpressPath(path),
      createAccessGuard(guardContext, definition),
      parseJson,
      definition.requestBody?.content['application/json'] ? rejectUnparsedBody : [],
      validateRequest,
      applyDefaultBody,
      definition['x-audit'] ? createViewAuditor(context, definition['x-audit']) : [],
      handler,
    );
  }

  router.use((request) => {
    throw errors.notFound(`no operation matches ${request.method} ${request.path}`);
  });

  return router;
}
