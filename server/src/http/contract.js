import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';

export const CONTRACT_PATH = join(import.meta.dirname, '../../openapi.yaml');

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

export function loadContract() {
  return parse(readFileSync(CONTRACT_PATH, 'utf8'));
}

export function listOperations(contract) {
  return Object.entries(contract.paths).flatMap(([path, pathItem]) =>
    METHODS.filter((method) => method in pathItem).map((method) => ({ definition: pathItem[method], method, path })),
  );
}
