import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../testing/index.js';
import { callerFor, listOperations, sampleRequest, send } from '../testing/walk/operations.js';
import { rememberData } from '../testing/walk/storedData.js';
import { createWorld } from '../testing/walk/world.js';

const SEED = Number(process.env.FUZZ_SEED ?? 20_270_106);
const RANDOM_TRIES_PER_ROUTE = Number(process.env.FUZZ_TRIES ?? 10);
const TIMEOUT = { timeout: 600_000 };
const JSON_TYPE = { 'content-type': 'application/json' };

const BROKEN_BODIES = [
  '{"name": ',
  '"text"',
  '{"__proto__": {"role": "admin"}}',
  `{"name": ${'['.repeat(20_000)}${']'.repeat(20_000)}}`,
].map((text) => Buffer.from(text));

const oddValue = fc.oneof(
  fc.constantFrom('', ' ', '\ud800', "'; drop table orders; --", '%_\\', '=1+1', '٠١٢', 'ﷺ'.repeat(120)),
  fc.constantFrom(
    'constructor',
    '__proto__',
    'toString',
    'null',
    '-1',
    '1e400',
    '0.0000000001',
    '999999999.999',
  ),
  fc.constantFrom('0000-00-00', '2027-02-30', '9999-12-31', 'x'.repeat(5000)),
  fc.constantFrom(0, -1, 0.5, 2 ** 31, 1e12, Number.MAX_SAFE_INTEGER, -Number.MAX_SAFE_INTEGER, 1e308),
  fc.constantFrom(null, undefined, true, [], {}, [null], [[]]),
  fc.string({ unit: 'binary', maxLength: 20 }),
  fc.jsonValue({ maxDepth: 2, noUnicodeString: false }).map((value) => JSON.parse(JSON.stringify(value))),
);

let server, operations, world, data;

beforeAll(async () => {
  server = await startTestServer({ env: { ALLOW_PRIVATE_HOSTS: 'true' } });
  operations = await listOperations(server);
  world = await createWorld(server);
  data = await rememberData(server);
});
afterAll(() => server.close());

const sendChanged = (operation, change) =>
  send(callerFor(server, operation, world), operation, sampleRequest(server, operation, world.ids, change));

const describeTry = (operation, { place, value }, { status }) =>
  `${operation.name} answered ${status} to ${place.join('.')} = ${JSON.stringify(value)?.slice(0, 60)}`;

/** Values that this place's own schema rules out. */
function forbiddenValues({ place, type, schema, declared }) {
  const hasOneType =
    (declared.anyOf ?? declared.oneOf ?? []).filter((option) => option.type !== 'null').length < 2;
  if (!type || !hasOneType) return [];
  return [
    ...(place[0] === 'body' ? [type === 'array' || type === 'object' ? 7 : { $gt: '' }] : []),
    ...(schema.enum || schema.pattern ? ['no such\nvalue'] : []),
    ...(schema.maxLength ? ['x'.repeat(schema.maxLength + 1)] : []),
    ...(type === 'integer' ? [1.5, 1e300] : []),
  ];
}

const isProperRefusal = ({ status, body }) =>
  status >= 400 && status < 500 && typeof body.code === 'string' && typeof body.message === 'string';

test('what a schema rules out is refused in the one error shape, and changes nothing', TIMEOUT, async () => {
  const faults = [];
  for (const operation of operations) {
    for (const field of operation.places) {
      for (const value of forbiddenValues(field)) {
        const change = { place: field.place, value };
        const answer = await sendChanged(operation, change);
        if (!isProperRefusal(answer)) faults.push(describeTry(operation, change, answer));
      }
    }
    for (const body of operation.schema.properties.body ? BROKEN_BODIES : []) {
      const request = { ...sampleRequest(server, operation, world.ids), body };
      const answer = await send(callerFor(server, operation, world), operation, request, JSON_TYPE);
      if (!isProperRefusal(answer))
        faults.push(describeTry(operation, { place: ['body'], value: `${body}` }, answer));
    }
    for (const { table } of await data.undoChanges()) faults.push(`${operation.name} changed ${table}`);
  }
  expect(faults).toEqual([]);
});

test('odd values never cause a 500, and those that are refused change nothing', TIMEOUT, async () => {
  const faults = [];
  for (const [index, operation] of operations.filter(({ places }) => places.length > 0).entries()) {
    const places = operation.places.map(({ place }) => place);
    const random = fc.record({ place: fc.constantFrom(...places), value: oddValue });
    const changes = [
      // PostgreSQL cannot hold NUL, so every text must be checked for it.
      ...operation.places
        .filter(({ type }) => type === 'string')
        .map(({ place }) => ({ place, value: 'a\0b' })),
      ...fc.sample(random, { seed: SEED + index, numRuns: RANDOM_TRIES_PER_ROUTE }),
    ];
    const refused = [];
    for (const change of changes) {
      const answer = await sendChanged(operation, change);
      if (answer.status >= 500) faults.push(describeTry(operation, change, answer));
      else if (answer.status >= 400) refused.push(change);
      else if (operation.method !== 'GET') await data.undoChanges();
    }
    // Undoing an accepted request would also hide what a refused one before it wrote, so these go again.
    if (operation.method !== 'GET') for (const change of refused) await sendChanged(operation, change);
    for (const { table } of await data.undoChanges()) faults.push(`${operation.name} changed ${table}`);
  }
  expect(faults).toEqual([]);
});
