import { randomUUID } from 'node:crypto';
import { planHas, PLANS, roleHas } from '@cloud-pos/core/access';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../testing/index.js';
import { callerFor, idNameOf, listOperations, sampleRequest, send } from '../testing/walk/operations.js';
import { rememberData } from '../testing/walk/storedData.js';
import { createWorld } from '../testing/walk/world.js';
import { guardRoutes } from './rules.js';

const WALK_TIMEOUT_MS = 300_000;
const PUBLIC_ROUTES = [
  'GET /events',
  'GET /health',
  'GET /images/{id}',
  'GET /openapi.json',
  'POST /auth/login',
  'POST /auth/signup',
  'POST /hooks/{address}',
];
// An approval is for an order that may still be in the till's queue, so its id cannot be checked.
const UNCHECKED_IDS = ['POST /auth/approvals body.orderId'];

let server, operations, guarded, world, stranger, data;

beforeAll(async () => {
  server = await startTestServer({ env: { ALLOW_PRIVATE_HOSTS: 'true' } });
  operations = await listOperations(server);
  guarded = operations.filter(({ rule }) => !rule?.public);
  world = await createWorld(server);
  stranger = await createWorld(server);
  data = await rememberData(server);
});
afterAll(() => server.close());

const walk = (title, findFaults) =>
  test(title, { timeout: WALK_TIMEOUT_MS }, async () => {
    const faults = [];
    await findFaults((...words) => faults.push(words.join(' ')));
    expect(faults).toEqual([]);
  });

const idPlacesOf = (operation) =>
  operation.places.flatMap(({ place }) => {
    const idName = idNameOf(operation, place);
    return idName ? { place, idName, label: `${operation.name} ${place.join('.')}` } : [];
  });

/** Sends one request, and takes back whatever it changed. */
async function attempt(client, operation, ids, change) {
  const { status, body } = await send(client, operation, sampleRequest(server, operation, ids, change));
  const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
  return {
    status,
    code: body.code,
    text,
    changes: operation.method === 'GET' ? [] : await data.undoChanges(),
  };
}

function expectedRefusal({ callers, right, feature }, { kind, role }, plan) {
  if (kind === 'releasedTerminal' && !callers.includes(kind)) return 401;
  const lacksRight = right && role && !roleHas(role, right);
  const lacksPlan = !planHas(plan, feature) || (kind === 'apiKey' && !planHas(plan, 'api'));
  return !callers.includes(kind) || lacksRight || lacksPlan ? 403 : null;
}

test('every route declares its rule and says what it does, and only the expected ones are public', () => {
  expect(operations.filter(({ rule, summary }) => !rule || !summary).map(({ name }) => name)).toEqual([]);
  const open = operations.filter(({ rule }) => rule.public).map(({ name }) => name);
  expect(open.sort()).toEqual(PUBLIC_ROUTES);
});

test.each([undefined, {}, { right: 'orders.tkae' }, { callers: ['anyone'] }])(
  'a route with the rule %j stops the server from starting',
  (rule) =>
    expect(() => guardRoutes(server.app.runtime)({ method: 'GET', url: '/x', rule })).toThrow('needs a rule'),
);

walk('every guarded route refuses a missing or made-up token', async (fault) => {
  for (const operation of guarded) {
    for (const token of [undefined, `owner_${randomUUID()}`]) {
      const { status } = await send(
        server.client(token),
        operation,
        sampleRequest(server, operation, world.ids),
      );
      if (status !== 401) fault(operation.name, 'answered', status);
    }
  }
  for (const { table } of await data.undoChanges()) fault('changed', table);
});

for (const plan of Object.keys(PLANS)) {
  walk(`on ${plan}, each role and kind of token gets through exactly where the rule says`, async (fault) => {
    for (const caller of world.callers) {
      await server.setPlan(world.accountId, plan);
      const signOutLast = guarded.toSorted(
        (a, b) => (a.path === '/auth/logout') - (b.path === '/auth/logout'),
      );
      for (const operation of signOutLast) {
        // Unknown ids and an empty body get past the rule and no further.
        const request = {
          ...sampleRequest(server, operation, {}),
          body: operation.method === 'GET' ? undefined : [],
        };
        const { status } = await send(caller.client, operation, request);
        const refusal = status === 401 || status === 403 ? status : null;
        if (status >= 500 || refusal !== expectedRefusal(operation.rule, caller, plan)) {
          fault(operation.name, 'answered', caller.name, status);
        }
      }
      await data.undoChanges();
    }
  });
}

test.each([
  [
    'a cashier edits menus',
    /^(POST|PATCH|DELETE) \/(items|categories|modifier-groups|promotions)/,
    'cashier',
  ],
  [
    'a manager edits staff, branches or taxes',
    /^(POST|PATCH|DELETE) \/(staff|brands|tax-rates|terminals)/,
    'manager',
  ],
  ['the kitchen takes money or sees customers', /^\w+ \/(payments|customers)/, 'kitchen'],
  ['Starter shows inventory', /^\w+ \/stock/, 'owner', 'starter'],
])('no rule says that %s', (_, routes, callerName, plan = 'enterprise') => {
  const caller = world.callers.find(({ name }) => name === callerName);
  const named = guarded.filter(({ name }) => routes.test(name));
  expect(named).not.toEqual([]);
  expect(named.filter(({ rule }) => !expectedRefusal(rule, caller, plan)).map(({ name }) => name)).toEqual(
    [],
  );
});

walk(
  "the walk's own requests get past validation, so that the refusals below mean something",
  async (fault) => {
    for (const operation of guarded.filter((each) => idPlacesOf(each).length > 0)) {
      for (const { idName, label } of idPlacesOf(operation)) {
        if (!world.ids[idName]) fault(label, 'needs a', idName, 'in testing/walk/world.js');
      }
      const { status, text } = await attempt(callerFor(server, operation, world), operation, world.ids);
      if (status <= 404 && status >= 400) fault(operation.name, 'answered', text);
      if (status >= 500) fault(operation.name, 'failed');
    }
  },
);

/** Tries `foreignIds` in each place, and in all at once. They must get no further than ids that do not exist. */
async function tryForeignIds(client, operation, foreignIds, fault) {
  const foreign = Object.values(foreignIds);
  const places = idPlacesOf(operation).filter(
    ({ idName, label }) => foreignIds[idName] && !UNCHECKED_IDS.includes(label),
  );
  const tries = [
    { label: `${operation.name} with its own ids`, ids: world.ids, sent: [] },
    ...places.map(({ place, idName, label }) => ({
      label,
      ids: world.ids,
      sent: [foreignIds[idName]],
      change: { place, value: foreignIds[idName] },
    })),
  ];
  if (places.length > 1) {
    const sent = places.map(({ idName }) => foreignIds[idName]);
    tries.push({ label: `${operation.name} with every id`, ids: { ...world.ids, ...foreignIds }, sent });
  }
  for (const { label, ids, sent, change } of tries) {
    const { status, text, changes } = await attempt(client, operation, ids, change);
    if (status >= 500) fault(label, 'failed');
    if (status < 400 && change?.place[0] === 'params') fault(label, 'was accepted');
    if (foreign.some((id) => text.includes(id) && !sent.includes(id))) fault(label, 'revealed a record');
    if (status < 400 && sent.some((id) => text.includes(id))) fault(label, 'answered with the record');
    const touched = changes.find((row) => foreign.some((id) => row.text.includes(id)));
    if (touched) fault(label, 'wrote to', touched.table);
  }
}

walk("another account's ids are of no use in a path, query or body", async (fault) => {
  const foreignIds = { ...stranger.ids, accountId: stranger.accountId };
  for (const operation of guarded)
    await tryForeignIds(callerFor(server, operation, world), operation, foreignIds, fault);
});

walk('a branch is closed to staff and terminals that are not assigned to it', async (fault) => {
  for (const operation of guarded) {
    const admitted = world.callers.find(
      (caller) => caller.role !== 'admin' && !expectedRefusal(operation.rule, caller, 'enterprise'),
    );
    if (admitted) await tryForeignIds(admitted.client, operation, world.otherBranchIds, fault);
  }
});
