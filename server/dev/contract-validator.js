import Ajv from 'ajv';
import addFormats from 'ajv-formats';

import { listOperations, loadContract } from '../src/http/contract.js';

const contract = loadContract();
const ajv = addFormats(new Ajv({ strict: false, validateSchema: false })).addSchema(contract, 'contract');
const operations = listOperations(contract).map((operation) => ({
  ...operation,
  pattern: new RegExp(`^${operation.path.replace(/{\w+}/g, '[^/]+')}$`),
}));

function getSchemaPointer({ definition, method, path }, status) {
  if (status >= 400) {
    return '/components/schemas/Error';
  }
  if (!definition.responses[status]) {
    throw new Error(`${definition.operationId} answered ${status}, which openapi.yaml does not declare`);
  }
  return `/paths/${encodeURIComponent(path.replaceAll('/', '~1'))}/${method}/responses/${status}/content/application~1json/schema`;
}

/** Throws when a JSON response does not match its operation in openapi.yaml. */
export function validateResponse({ method, path }, { body, status, type }) {
  const operation = operations.find((entry) => entry.method === method && entry.pattern.test(path.split('?')[0]));

  if (operation && type === 'application/json') {
    const validate = ajv.getSchema(`contract#${getSchemaPointer(operation, status)}`);

    if (!validate(body)) {
      throw new Error(`${method} ${path} answered ${status} outside openapi.yaml: ${JSON.stringify(validate.errors)}`);
    }
  }
}
