import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';

export const contract = parse(readFileSync(join(__dirname, '../../server/openapi.yaml'), 'utf8'));

/** The smallest value that a schema of openapi.yaml allows: no items, null where nullable, and zero counts. */
export function buildEmptyValue(schema) {
  if (schema.$ref) {
    return buildEmptyValue(contract.components.schemas[schema.$ref.split('/').at(-1)]);
  }
  if (schema.nullable) {
    return null;
  }
  if (schema.type === 'object') {
    return Object.fromEntries((schema.required ?? []).map((name) => [name, buildEmptyValue(schema.properties[name])]));
  }
  return schema.enum?.[0] ?? { array: [], boolean: false, integer: 0, number: 0, string: '' }[schema.type];
}
