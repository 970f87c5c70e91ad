import { CONTRACT } from './index.js';

function dereference(node) {
  return node.$ref
    ? node.$ref
        .split('/')
        .slice(1)
        .reduce((parent, key) => parent[key], CONTRACT)
    : node;
}

function listNestedInputs(reference, path, value) {
  const schema = dereference(reference);
  const childSchemas = { ...schema.properties };

  if (schema.items) {
    (value ?? [null]).forEach((_item, index) => (childSchemas[index] = schema.items));
  } else if (schema.additionalProperties) {
    Object.keys(value ?? {}).forEach((key) => (childSchemas[key] = schema.additionalProperties));
  }
  return [
    { isId: schema === CONTRACT.components.schemas.Id, path, schema },
    ...Object.entries(childSchemas).flatMap(([key, child]) =>
      listNestedInputs(child, [...path, schema.items ? Number(key) : key], value?.[key]),
    ),
  ];
}

export function listParameters({ definition, path }) {
  return [CONTRACT.paths[path], definition].flatMap(({ parameters = [] }) => parameters.map(dereference));
}

export const getBodySchema = ({ definition }) => definition.requestBody?.content['application/json']?.schema;

/**
 * Every parameter and body field that the contract declares, as `{ isId, path, schema }`. `path` starts with `params`,
 * `query` or `body`. The items of an array and the keys of a map are those of `body`.
 */
export function listInputs(operation, body) {
  const bodySchema = getBodySchema(operation);

  return [
    ...listParameters(operation).flatMap(({ in: location, name, schema }) =>
      listNestedInputs(schema, [location === 'path' ? 'params' : location, name]),
    ),
    ...(bodySchema ? listNestedInputs(bodySchema, ['body'], body) : []),
  ];
}

/** A copy of `parent` with `value` at the path. */
export function replaceInput(parent, [key, ...childPath], value) {
  const copy = typeof key === 'number' ? [...(parent ?? [])] : { ...parent };

  copy[key] = childPath.length > 0 ? replaceInput(copy[key], childPath, value) : value;
  return copy;
}
