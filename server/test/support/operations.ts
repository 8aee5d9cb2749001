import {randomUUID} from 'node:crypto';
import document from '../../openapi.json' with {type: 'json'};
import {createEmail} from './clients.ts';

/** Every operation of openapi.json, so that a test over this list covers a new route by itself. */
export const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    ...operation,
    path,
    method,
    access: operation['x-access'],
  })),
);

export const businessOperations = operations.filter(({access}) => access === 'member' || access === 'owner');

/** Values for the properties whose schema alone gives no valid example. */
const EXAMPLE_FACTORIES = {
  id: randomUUID,
  email: createEmail,
  phone: () => '+447700900123',
  taxId: () => 'GB123456789',
  currency: () => 'GBP',
  timeZone: () => 'Europe/London',
  locale: () => 'en-GB',
  cursor: () => undefined,
};
const FORMAT_EXAMPLES = {date: '2025-03-01', 'date-time': '2025-03-01T00:00:00.000Z'};

function createExample(schema, name, ids) {
  if (name in EXAMPLE_FACTORIES) return EXAMPLE_FACTORIES[name]();
  if (schema.$ref) return createExample(document.components.schemas[schema.$ref.split('/').pop()], name, ids);
  if (schema.type === 'array') return [createExample(schema.items, name, ids)];
  if (/Ids?$/.test(name)) return getRecordId(ids, name);
  const alternatives = schema.anyOf ?? schema.allOf;
  if (alternatives) return createExample(alternatives[0], name, ids);
  if (schema.enum) return schema.enum[0];
  if (schema.properties) return createExampleObject(Object.entries(schema.properties), ids);
  return {integer: 1, boolean: false, string: FORMAT_EXAMPLES[schema.format] ?? '1'}[schema.type];
}

function createExampleObject(properties, ids) {
  return Object.fromEntries(properties.map(([name, schema]) => [name, createExample(schema, name, ids)]));
}

function getRecordId(ids, name) {
  if (!ids[name]) throw new Error(`createPopulatedBusiness has no id for "${name}"`);
  return ids[name];
}

/** A valid request that sets every parameter and property, and refers to the records in `ids`. */
export function createExampleRequest({path, parameters = [], requestBody}, ids) {
  const params = [...path.matchAll(/([\w-]+)\/\{(\w+)\}/g)].map(([, segment, name]) => [
    name,
    name === 'n' ? 1 : getRecordId(ids, segment),
  ]);
  const queryParameters = parameters.filter(parameter => parameter.in === 'query');
  return {
    params: Object.fromEntries(params),
    query: createExampleObject(
      queryParameters.map(({name, schema}) => [name, schema]),
      ids,
    ),
    body: requestBody && createExample(requestBody.content['application/json'].schema, 'body', ids),
  };
}

export function sendRequest(client, {method, path}, {params, query, body}) {
  const url = path.replace(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(params[name]));
  return client[method](url, method === 'get' ? query : body);
}

/** The path, such as ['body', 'lines', '0', 'productId'], and the value of each leaf of a request. */
export function listLeaves(value, path = []) {
  if (typeof value !== 'object') return path.length > 1 ? [{path, value}] : [];
  return Object.entries(value).flatMap(([key, child]) => listLeaves(child, [...path, key]));
}

export function replaceLeaf(request, path, value) {
  const copy = structuredClone(request);
  path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] = value;
  return copy;
}
