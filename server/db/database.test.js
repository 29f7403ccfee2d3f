import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../testing/index.js';
import {
  acrossAccounts,
  afterCommit,
  db,
  inAccount,
  isPostgres,
  lock,
  savepoint,
  transaction,
} from './index.js';

let server;
let accountCount = 0;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const signIn = (staffId, signedInAt = 0) => ({ terminalId: 't', staffId, signedInAt });
const insert = (rows) => db().insertInto('terminalSignIns').values(rows).execute();
const signIns = () => db().selectFrom('terminalSignIns').select(['staffId', 'signedInAt']).orderBy('staffId');

/** Runs `work` in a new account, beside another whose rows have the very same keys. */
async function besideNeighbour(work) {
  const [mine, theirs] = [`a${(accountCount += 1)}`, `b${accountCount}`];
  await server.run(() => insert([signIn('x', 100), signIn('only-theirs', 200)]), theirs);
  await server.run(async () => {
    await insert(signIn('x', 1));
    await work();
  }, mine);
  expect(await server.run(() => signIns().execute(), theirs)).toEqual([
    { staffId: 'only-theirs', signedInAt: 200 },
    { staffId: 'x', signedInAt: 100 },
  ]);
}

describe('account scoping', () => {
  const own = [{ signedInAt: 1 }];

  test.each([
    ['a select', () => db().selectFrom('terminalSignIns').select('signedInAt')],
    [
      'a raw "or"',
      () =>
        db()
          .selectFrom('terminalSignIns')
          .select('signedInAt')
          .where(sql`signed_in_at = 1 or 1 = 1`),
    ],
    [
      'an inner join',
      () =>
        db()
          .selectFrom('terminalSignIns as a')
          .innerJoin('terminalSignIns as b', 'b.terminalId', 'a.terminalId')
          .select('b.signedInAt'),
    ],
    [
      'a left join',
      () =>
        db()
          .selectFrom('terminalSignIns as a')
          .leftJoin('terminalSignIns as b', 'b.staffId', 'a.staffId')
          .select('b.signedInAt'),
    ],
    [
      'a subquery',
      () =>
        db().selectNoFrom((eb) =>
          eb.selectFrom('terminalSignIns').select(eb.fn.sum('signedInAt').as('total')).as('signedInAt'),
        ),
    ],
    [
      'a common table expression',
      () =>
        db()
          .with('recent', (inner) => inner.selectFrom('terminalSignIns').select('signedInAt'))
          .selectFrom('recent')
          .selectAll(),
    ],
    [
      'a union',
      () => {
        const times = db().selectFrom('terminalSignIns').select('signedInAt');
        return times.union(times);
      },
    ],
    ['an update', () => db().updateTable('terminalSignIns').set({ terminalId: 'u' }).returning('signedInAt')],
    ['a delete', () => db().deleteFrom('terminalSignIns').returning('signedInAt')],
    [
      'an upsert',
      () =>
        db()
          .insertInto('terminalSignIns')
          .values(signIn('only-theirs', 1))
          .onConflict((conflict) =>
            conflict.columns(['terminalId', 'staffId']).doUpdateSet({ signedInAt: 9 }),
          )
          .returning('signedInAt'),
    ],
    [
      'an insert from a select',
      () =>
        db()
          .insertInto('terminalSignIns')
          .columns(['terminalId', 'staffId', 'signedInAt'])
          .expression(db().selectFrom('terminalSignIns').select(['staffId', 'terminalId', 'signedInAt']))
          .returning('signedInAt'),
    ],
  ])('%s touches only its own account', (_, query) =>
    besideNeighbour(async () => expect(await query().execute()).toEqual(own)),
  );

  test('what cannot be scoped is refused', async () => {
    await expect(server.run(() => signIns().execute())).rejects.toThrow('no account');
    await besideNeighbour(async () => {
      await expect(sql`delete from terminal_sign_ins`.execute(db())).rejects.toThrow('Raw SQL');
      await expect(insert({ ...signIn('y'), accountId: 'b1' })).rejects.toThrow('Leave accountId out');
      const rawTable = db().selectFrom(sql`terminal_sign_ins`.as('t'));
      await expect(rawTable.selectAll().execute()).rejects.toThrow('raw table');
    });
  });

  test('requests that interleave keep their own accounts', async () => {
    const accounts = Array.from({ length: 20 }, (_, index) => `parallel${index}`);
    const seen = await server.run(() =>
      Promise.all(
        accounts.map((id) => inAccount(id, () => insert(signIn(id)).then(() => signIns().execute()))),
      ),
    );
    expect(seen).toEqual(accounts.map((staffId) => [{ staffId, signedInAt: 0 }]));
  });
});

describe('transactions', () => {
  test('a failure undoes every write and skips the work after commit', () =>
    besideNeighbour(async () => {
      const heard = [];
      const failing = transaction(async () => {
        await transaction(() => insert(signIn('y')));
        afterCommit(() => heard.push('lost'));
        throw new Error('stop');
      });
      await expect(failing).rejects.toThrow('stop');
      await transaction(async () => afterCommit(() => heard.push('kept')));
      expect(heard).toEqual(['kept']);
      expect(await signIns().execute()).toHaveLength(1);
    }));

  test('a savepoint undoes only its own part, even after a database error', () =>
    besideNeighbour(async () => {
      await transaction(async () => {
        await insert(signIn('y'));
        const duplicate = savepoint(() => insert(signIn('z')).then(() => insert(signIn('x'))));
        await expect(duplicate).rejects.toThrow(/unique/i);
      });
      expect((await signIns().execute()).map(({ staffId }) => staffId)).toEqual(['x', 'y']);
    }));

  test('of transactions that arrive together, a failing one undoes only itself', () =>
    besideNeighbour(async () => {
      const heard = [];
      const add = (staffId, thenAlso) =>
        transaction(async () => {
          await insert(signIn(staffId));
          afterCommit(() => heard.push(staffId));
          if (thenAlso) await insert(signIn(thenAlso));
          return staffId;
        });
      const outcomes = await Promise.allSettled([add('a'), add('b', 'x'), add('c')]);
      expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
      expect(heard.sort()).toEqual(['a', 'c']);
      expect((await signIns().execute()).map(({ staffId }) => staffId)).toEqual(['a', 'c', 'x']);
    }));

  test('transactions that arrive together keep their own accounts', async () => {
    const accounts = ['together1', 'together2', 'together3'];
    const inEach = (work) => Promise.all(accounts.map((id) => server.run(() => work(id), id)));
    await inEach((id) => transaction(() => insert(signIn(id))));
    expect(await inEach(() => signIns().execute())).toEqual(
      accounts.map((staffId) => [{ staffId, signedInAt: 0 }]),
    );
  });

  test('an answer of success is never taken back by a later transaction that loses the disk', () =>
    besideNeighbour(async () => {
      const diskFull = Object.assign(new Error('full'), { code: 'SQLITE_FULL' });
      const outcomes = await Promise.allSettled([
        transaction(() => insert(signIn('y'))),
        transaction(() => insert(signIn('z')).then(() => Promise.reject(diskFull))),
      ]);
      const stored = (await signIns().execute()).map(({ staffId }) => staffId);
      expect(outcomes[1].reason).toBe(diskFull);
      expect(stored).toEqual(outcomes[0].status === 'fulfilled' ? ['x', 'y'] : ['x']);
    }));

  test('twenty racing read-modify-writes under a lock all count', () =>
    besideNeighbour(async () => {
      const increment = async () => {
        const { signedInAt } = await lock(signIns()).executeTakeFirst();
        await db()
          .updateTable('terminalSignIns')
          .set({ signedInAt: signedInAt + 1 })
          .execute();
      };
      await Promise.all(Array.from({ length: 20 }, () => transaction(increment)));
      expect(await signIns().execute()).toEqual([{ staffId: 'x', signedInAt: 21 }]);
    }));
});

test('large integers, sums and integer division are the same on both engines', () =>
  besideNeighbour(async () => {
    await insert(signIn('y', 2 ** 52));
    const row = await db()
      .selectFrom('terminalSignIns')
      .select((eb) => [eb.fn.sum('signedInAt').as('total'), eb(eb.fn.min('signedInAt'), '/', 2).as('half')])
      .executeTakeFirst();
    expect(row).toEqual({ total: 2 ** 52 + 1, half: 0 });
  }));

test('the database refuses text in an integer column', () =>
  besideNeighbour(() => expect(insert(signIn('y', 'soon'))).rejects.toThrow(/integer|bigint/i)));

if (!process.env.TEST_DATABASE_URL) {
  test('SQLite syncs every commit to disk', () =>
    server.run(async () => {
      const pragma = (name) => acrossAccounts(() => sql`pragma ${sql.raw(name)}`.execute(db()));
      expect(isPostgres()).toBe(false);
      expect((await pragma('synchronous')).rows).toEqual([{ synchronous: 2 }]);
      expect((await pragma('journal_mode')).rows).toEqual([{ journalMode: 'wal' }]);
    }));
}
