import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../testing/index.js';
import { acrossAccounts, db } from './index.js';
import { prepared, preparedForRows } from './prepared.js';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const insert = preparedForRows((rows) =>
  db().insertInto('terminalSignIns').values(rows).returning('staffId'),
);
const signInsOn = prepared(({ terminalId }) =>
  db().selectFrom('terminalSignIns').select('staffId').where('terminalId', '=', terminalId),
);
const signIns = (count) =>
  Array.from({ length: count }, (_, index) => ({
    terminalId: 't',
    staffId: `staff${index}`,
    signedInAt: index,
  }));

test('a query compiled for one account is scoped to whichever account runs it', async () => {
  expect(await server.run(() => insert(signIns(120)), 'first')).toHaveLength(120);
  await server.run(() => insert(signIns(20)), 'second');
  const countFor = async (accountId) =>
    (await server.run(() => signInsOn({ terminalId: 't' }), accountId)).length;
  expect([await countFor('first'), await countFor('second'), await countFor('third')]).toEqual([120, 20, 0]);
});

test('it refuses to run without one account', async () => {
  const read = () => signInsOn({ terminalId: 't' });
  await expect(server.run(read)).rejects.toThrow('no account');
  await expect(server.run(() => acrossAccounts(read))).rejects.toThrow('no account');
});
