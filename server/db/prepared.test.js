import { setTimeout } from 'node:timers/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../testing/index.js';
import { acrossAccounts, afterCommit, db, savepoint, together, transaction } from './index.js';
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

const insertQuietly = prepared((row) => db().insertInto('terminalSignIns').values(row));
const staffOf = async (terminalId) => (await signInsOn({ terminalId })).map(({ staffId }) => staffId).sort();
const signIn = (staffId) => insertQuietly({ terminalId: 't', staffId, signedInAt: 0 });

test('a failed write that nothing waited for fails its transaction, with its own error', () =>
  server.run(async () => {
    let isHeard = false;
    const failing = transaction(async () => {
      afterCommit(() => (isHeard = true));
      for (const staffId of ['a', 'a', 'b']) await signIn(staffId);
    });
    await expect(failing).rejects.toThrow(/unique/i);
    expect([isHeard, await staffOf('t')]).toEqual([false, []]);
  }, 'unawaited'));

test('inside a savepoint, such a write fails only that part', () =>
  server.run(async () => {
    await transaction(async () => {
      await signIn('a');
      await expect(savepoint(() => signIn('b').then(() => signIn('a')))).rejects.toThrow(/unique/i);
      await signIn('c');
    });
    expect(await staffOf('t')).toEqual(['a', 'c']);
  }, 'partly'));

test('queries sent together run in order, and none outlives the failure of another', () =>
  server.run(async () => {
    const [, seen] = await transaction(() => together(signIn('a'), staffOf('t')));
    expect(seen).toEqual(['a']);

    const failing = transaction(() => {
      const slow = setTimeout(20).then(() => signIn('late'));
      return together(Promise.reject(new Error('stop')), slow);
    });
    await expect(failing).rejects.toThrow('stop');
    await setTimeout(40);
    expect(await staffOf('t')).toEqual(['a']);
  }, 'together'));
