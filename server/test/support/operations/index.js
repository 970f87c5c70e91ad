import { createSamplePdf } from '../../../dev/sample-pdf.js';
import { listOperations, loadContract } from '../../../src/http/contract.js';
import { ACCOUNT_OPERATIONS } from './account-operations.js';
import { CARE_OPERATIONS } from './care-operations.js';
import { PLAN_OPERATIONS } from './plan-operations.js';

export const CONTRACT = loadContract();

/**
 * One valid request for each operationId, with who may send it. `allowed` is stated here and never read from `x-access`.
 * - `body`, `params` and `query` can hold placeholders such as `{patient.id}`, which fixtures.js resolves. A path
 *   parameter `letterId` defaults to `{letter.id}`.
 * - `listedId`, for a list across a team, is a record that only that team's clinicians may find in it.
 */
export const OPERATION_TABLE = { ...ACCOUNT_OPERATIONS, ...CARE_OPERATIONS, ...PLAN_OPERATIONS };

/** The contract's operations, each with its row of the table. */
export const OPERATIONS = listOperations(CONTRACT).map((operation) => {
  const { operationId } = operation.definition;

  return { ...operation, ...OPERATION_TABLE[operationId], operationId };
});

export const findOperation = (operationId) => OPERATIONS.find((operation) => operation.operationId === operationId);

/** Creates the records that the operation needs and returns its valid `{ body, headers, params, query }`. */
export async function buildRequest(fixtures, { body, hasPdfBody, params, path, query = {} }) {
  const defaultParams = [...path.matchAll(/{(\w+)Id}/g)].map(([, name]) => [`${name}Id`, `{${name}.id}`]);
  const request = await fixtures.resolve({ body, params: { ...Object.fromEntries(defaultParams), ...params }, query });

  return hasPdfBody
    ? { ...request, body: await createSamplePdf(), headers: { 'Content-Type': 'application/pdf' } }
    : request;
}

/** Values of `params` and `query` are sent without encoding. An array in `query` repeats its parameter. */
export function sendRequest(caller, { method, path }, { body, headers, params, query }) {
  const pairs = Object.entries(query).flatMap(([name, values]) => [values].flat().map((value) => `${name}=${value}`));

  return caller.api[method](
    `${path.replace(/{(\w+)}/g, (_match, name) => params[name])}?${pairs.join('&')}`,
    body,
    headers,
  );
}

/** Sends the operation's valid request as the fixture `callerName`. */
export async function callOperation(fixtures, operation, callerName) {
  return sendRequest(await fixtures.get(callerName), operation, await buildRequest(fixtures, operation));
}
