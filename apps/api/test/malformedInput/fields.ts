import openApiDocument from '../../openapi.json';

function resolveSchema(schema) {
  const name = schema.$ref?.split('/').at(-1);
  return name ? openApiDocument.components.schemas[name] : schema;
}

function describeParameters({ parameters = [] }, location) {
  const entries = parameters
    .filter((parameter) => parameter.in === location)
    .map(({ name, schema }) => [name, schema]);
  return { properties: Object.fromEntries(entries) };
}

/** Each `schema` describes a whole request: `{ params, query, headers, body }`. */
export const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => {
    const [bodyType, media] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
    const properties = {
      params: describeParameters(operation, 'path'),
      query: describeParameters(operation, 'query'),
      headers: describeParameters(operation, 'header'),
      ...(media && { body: media.schema }),
    };
    return { operationId: operation.operationId, method, path, bodyType, schema: { properties } };
  }),
);

function matchesBranch({ required = [], properties = {}, type }, value) {
  return (
    type !== 'null' &&
    required.every((name) => value?.[name] !== undefined) &&
    Object.entries(properties).every(
      ([name, property]) =>
        value?.[name] === undefined || (property.enum?.includes(value[name]) ?? true),
    )
  );
}

/** Returns the member of a union that describes `value`, or else its first. */
function selectBranch(reference, value) {
  const schema = resolveSchema(reference);
  const branches = (schema.oneOf ?? schema.anyOf ?? schema.allOf)?.map(resolveSchema);
  return branches
    ? selectBranch(branches.find((branch) => matchesBranch(branch, value)) ?? branches[0], value)
    : schema;
}

function listChildSchemas({ properties, items, additionalProperties }, value) {
  if (value === undefined || value === null) {
    return [];
  }
  const elementSchema = items ?? additionalProperties;
  return elementSchema
    ? Object.keys(value).map((key) => [key, elementSchema])
    : Object.entries(properties ?? {});
}

/** Returns `{ path, schema }` for `value` and for every field within it, including omitted ones. */
export function listFields(reference, value, path = []) {
  const schema = selectBranch(reference, value);
  const children = listChildSchemas(schema, value).flatMap(([key, childSchema]) =>
    listFields(childSchema, value[key], [...path, key]),
  );
  return [{ path, schema }, ...children];
}

/** Returns a copy of `target` with `value` at `path`. */
export function replaceField(target, [key, ...remainingPath], value) {
  if (key === undefined) {
    return value;
  }
  const copy = Array.isArray(target) ? [...target] : { ...target };
  copy[key] = replaceField(target?.[key], remainingPath, value);
  return copy;
}
