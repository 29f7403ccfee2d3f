import { randomUUID } from 'node:crypto';
import { PINS } from '../../demo/staff.js';
import { PASSWORD } from '../restaurant.js';

// A request is `{params, query, body}`, and a place in it is a list of keys such as ['body', 'lines', 0, 'qty'].

const ID_ALIASES = { releaseTerminalId: 'terminalId', backupPrinterId: 'printerId' };
const STRING_CANDIDATES = ['sample', '1', '2027-01-05', '9876'];

/** What a schema cannot say: values that pass the checks behind it. */
const valuesByName = (server) => ({
  currency: 'KWD',
  timezone: 'UTC',
  phone: '+96550009999',
  email: 'new@example.com',
  ip: '127.0.0.1',
  ...{
    password: PASSWORD,
    currentPassword: PASSWORD,
    newPassword: PASSWORD,
    secret: PASSWORD,
    url: server.url,
  },
});
const BODY_EXTRAS = {
  'POST /promotions': { value: '5' },
  'POST /rates': { currency: 'EUR' },
  'POST /auth/pin': { pin: PINS.cashier },
  'POST /auth/approvals': { pin: PINS.manager },
};

const camelCase = (text) => text.replace(/-(\w)/g, (_, letter) => letter.toUpperCase());
const singular = (word) =>
  word
    .replace(/ies$/, 'y')
    .replace(/(ch|ss)es$/, '$1')
    .replace(/(?<!s)s$/, '');
const firstOption = (schema) => (schema.anyOf ?? schema.oneOf)?.map(firstOption)[0] ?? schema;
const typeOf = (schema) => [schema.type].flat()[0];

function parametersSchema({ parameters = [] }, location) {
  const own = parameters.filter((parameter) => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(own.map(({ name, schema }) => [name, schema])),
    required: own.filter(({ required }) => required).map(({ name }) => name),
  };
}

function placesIn(declared, place) {
  const schema = firstOption(declared);
  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  const inner = children.flatMap(([key, child]) => placesIn(child, [...place, key]));
  return place.length > 1 ? [{ place, declared, schema, type: typeOf(schema) }, ...inner] : inner;
}

/** Every route in the server's OpenAPI document, with its rule and every place in its request. */
export async function listOperations(server) {
  const { paths } = await server.client().get('/openapi.json');
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => {
      const body = operation.requestBody?.content['application/json']?.schema;
      const properties = {
        params: parametersSchema(operation, 'path'),
        query: parametersSchema(operation, 'query'),
        ...(body && { body }),
      };
      const schema = { type: 'object', properties, required: Object.keys(properties) };
      return {
        path,
        schema,
        method: method.toUpperCase(),
        name: `${method.toUpperCase()} ${path}`,
        rule: operation['x-rule'],
        summary: operation.summary,
        places: placesIn(schema, []),
      };
    }),
  );
}

/** The kind of record that a place names, such as 'orderId'. A body's own `id` is a new one. */
export function idNameOf({ path }, place) {
  const key = place.at(-1) === 0 ? place.at(-2) : place.at(-1);
  const resource = (before) => `${singular(camelCase(before.split('/').at(-2)))}Id`;
  if (key === 'id' && place[0] === 'params') return resource(path.slice(0, path.indexOf('{id}')));
  if (key === 'ids' && place.at(-1) === 0) return resource(path);
  const name = place.at(-1) === 0 ? singular(String(key)) : key;
  return /.Id$/.test(name) && name !== 'deviceId' ? (ID_ALIASES[name] ?? name) : undefined;
}

function sampleText({ pattern, minLength = 0, maxLength = Infinity }) {
  const fits = (text) =>
    new RegExp(pattern ?? '').test(text) && text.length >= minLength && text.length <= maxLength;
  return STRING_CANDIDATES.find(fits) ?? 'sample';
}

/**
 * The smallest request that the route's schemas accept, naming the records in `ids`.
 * `change` is `{place, value}`: that place is added, with whatever it needs around it, and holds that value.
 */
export function sampleRequest(server, operation, ids, change) {
  const leadsToChange = (place) => change && place.every((key, depth) => change.place[depth] === key);

  function sample(declared, place) {
    if (leadsToChange(place) && place.length === change.place.length) return change.value;
    const schema = firstOption(declared);
    const key = place.at(-1);
    if (schema.items) return [sample(schema.items, [...place, 0])];
    if (typeOf(schema) === 'object') {
      const extras = place.join() === 'body' ? BODY_EXTRAS[operation.name] : undefined;
      const isWanted = (name) => schema.required?.includes(name) || leadsToChange([...place, name]);
      const entries = Object.entries(schema.properties ?? {})
        .filter(([name]) => isWanted(name) && (!extras?.[name] || leadsToChange([...place, name])))
        .map(([name, child]) => [name, sample(child, [...place, name])]);
      return { ...extras, ...Object.fromEntries(entries) };
    }
    if (schema.enum || 'const' in schema) return schema.enum?.[0] ?? schema.const;
    if (idNameOf(operation, place) || key === 'id') return ids[idNameOf(operation, place)] ?? randomUUID();
    if (typeOf(schema) === 'boolean') return false;
    if (['integer', 'number'].includes(typeOf(schema))) return Math.max(schema.minimum ?? 1, 1);
    return valuesByName(server)[key] ?? sampleText(schema);
  }

  return sample(operation.schema, []);
}

const escaped = (value) =>
  encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));

export function send(client, { method, path }, { params, query, body }, headers) {
  const address = path.replace(/\{(\w+)\}/g, (_, name) => escaped(params[name]));
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  const search = given.map(([name, value]) => `${name}=${escaped(value)}`).join('&');
  return client.request(method, search ? `${address}?${search}` : address, body, headers);
}

/** The most entitled caller that the route admits. */
export const callerFor = (server, { rule }, { callers }) =>
  rule.public ? server.client() : callers.find(({ kind }) => rule.callers.includes(kind)).client;
