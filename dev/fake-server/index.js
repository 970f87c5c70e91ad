import express from 'express';
import { middleware as createValidator } from 'express-openapi-validator';
import { createServer } from 'node:http';

import { buildEmptyValue, contract } from './contract';
import { buildError, HANDLERS } from './handlers';
import { attachFakeSockets } from './sockets';
import { addAssignment, addUser, createTables } from './tables';

export { failures } from './failures';

function buildDefaultResult({ responses }) {
  const schema = responses[200]?.content?.['application/json']?.schema;

  return schema ? { body: buildEmptyValue(schema) } : { status: 204 };
}

const createState = () => ({ failureQueues: {}, handlers: { ...HANDLERS }, requests: [], tables: createTables() });

/**
 * A stand-in for the API in the app's tests. Requests and responses are validated against openapi.yaml. An operation
 * without a handler answers with the empty value of its schema.
 */
export async function startFakeServer() {
  const app = express();
  const httpServer = createServer(app);
  const contractViolations = [];
  let state = createState();

  function handleOperation(request, response) {
    const { failureQueues, handlers, requests, tables } = state;
    const { pathParams: params, schema: operation } = request.openapi;
    const { operationId } = operation;
    const userId = tables.userIdsByAccessToken.get(request.headers.authorization?.split(' ')[1]);
    const input = { body: request.body, params, user: tables.users.find(({ id }) => id === userId) };
    const runHandler = () => handlers[operationId]?.(tables, input) ?? buildDefaultResult(operation);
    const sendResult = ({ body, status = 200 }) =>
      body ? response.status(status).json(body) : response.status(status).end();

    requests.push({ ...input, operationId });
    if (operation['x-access'] !== 'public' && !input.user) {
      sendResult(buildError(401, 'unauthenticated'));
    } else if (failureQueues[operationId]?.length > 0) {
      failureQueues[operationId].shift()({ response, runHandler, sendResult });
    } else {
      sendResult(runHandler());
    }
  }

  app.use((_request, response, next) => {
    response.set('Server-Time', new Date(Date.now() + (state.clockOffsetMs ?? 0)).toISOString());
    next();
  });
  app.use(express.json());
  app.use(
    createValidator({
      apiSpec: JSON.parse(JSON.stringify(contract)),
      fileUploader: false,
      validateApiSpec: false,
      validateResponses: true,
      validateSecurity: false,
    }),
  );
  app.use(handleOperation);
  app.use((error, request, response, _next) => {
    if (error.errors) {
      contractViolations.push(`${request.method} ${request.path}: ${error.message}`);
    }
    response.destroy();
  });

  const sockets = attachFakeSockets(httpServer, () => state.tables);

  await new Promise((resolve) => httpServer.listen(0, '127.0.0.1', resolve));

  return {
    ...sockets,
    addAssignment: (patient, fields) => addAssignment(state.tables, patient, fields),
    addUser: (fields) => addUser(state.tables, fields),
    clearFailures() {
      state.failureQueues = {};
    },
    contractViolations,
    expireAccessTokens: () => state.tables.userIdsByAccessToken.clear(),
    expireRefreshTokens: () => state.tables.userIdsByRefreshToken.clear(),
    /** The next requests of the operation get these failures, in order. */
    failNext(operationId, ...scriptedFailures) {
      state.failureQueues[operationId] = [...(state.failureQueues[operationId] ?? []), ...scriptedFailures];
    },
    listReadings: (patient) => state.tables.readings.filter((reading) => reading.patientId === patient.id),
    listRequests: (operationId) => state.requests.filter((request) => request.operationId === operationId),
    reset() {
      sockets.dropSockets();
      state = createState();
    },
    setClockOffset(offsetMs) {
      state.clockOffsetMs = offsetMs;
    },
    setHandler(operationId, handler) {
      state.handlers[operationId] = handler;
    },
    stop() {
      sockets.dropSockets();
      httpServer.closeAllConnections();
      return new Promise((resolve) => httpServer.close(resolve));
    },
    url: `http://127.0.0.1:${httpServer.address().port}`,
  };
}
