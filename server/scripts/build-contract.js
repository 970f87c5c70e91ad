// Writes openapi.yaml from src/http/openapi.yaml and the `paths` and `schemas` of every other src/*/openapi.yaml.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse, stringify } from 'yaml';

import { CONTRACT_PATH, listOperations } from '../src/http/contract.js';

const SOURCE_DIRECTORY = join(import.meta.dirname, '../src');
const BASE_FILE = join('http', 'openapi.yaml');
const HEADER = '# Generated from src/*/openapi.yaml by `npm run generate:api`. Edit those files.\n';

function readFragment(file) {
  return parse(readFileSync(join(SOURCE_DIRECTORY, file), 'utf8'));
}

function addEntries(target, entries, file) {
  for (const [key, value] of Object.entries(entries ?? {})) {
    if (key in target) {
      throw new Error(`${file} redefines ${key}`);
    }
    target[key] = value;
  }
}

const contract = readFragment(BASE_FILE);
const fragmentFiles = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((file) => file.endsWith('openapi.yaml') && file !== BASE_FILE)
  .sort();

for (const file of fragmentFiles) {
  const { paths, schemas } = readFragment(file);
  addEntries(contract.paths, paths, file);
  addEntries(contract.components.schemas, schemas, file);
}

for (const { definition } of listOperations(contract)) {
  definition.responses.default = { $ref: '#/components/responses/Error' };
}

writeFileSync(CONTRACT_PATH, HEADER + stringify(contract, { aliasDuplicateObjects: false, lineWidth: 120 }));
