import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import { isDatabaseOutage } from './outage.js';

/** A group takes in no more members after this long, so that its first one is not kept waiting. */
const MAX_GROUP_MS = 20;
const [MARK, UNDO, RELEASE] = ['savepoint', 'rollback to', 'release'].map((verb) =>
  CompiledQuery.raw(`${verb} member`),
);

/** Returns how to answer the member once the group has committed. Its failure undoes only its own writes. */
async function runMember(handle, { run, resolve, reject }) {
  await handle.executeQuery(MARK);
  const answer = await run(handle).then(
    (result) => () => resolve(result),
    async (error) => {
      if (isDatabaseOutage(error)) throw error;
      await handle.executeQuery(UNDO);
      return () => reject(error);
    },
  );
  await handle.executeQuery(RELEASE);
  return answer;
}

/**
 * SQLite has one writer, which stands still while the disk syncs. So transactions that arrive together run one
 * after another and share a commit. None is answered, and nothing reads their writes, before that commit.
 * Returns `join(run)`, which resolves to what `run(handle)` gave.
 */
export function createCommitGroups(startTransaction) {
  const waiting = [];
  let isDraining = false;

  async function commitGroup() {
    const members = [waiting.shift()];
    async function runMembers(handle) {
      if (waiting.length === 0) {
        const result = await members[0].run(handle);
        return [() => members[0].resolve(result)];
      }
      const fullAtMs = performance.now() + MAX_GROUP_MS;
      const answers = [await runMember(handle, members[0])];
      while (waiting.length > 0 && performance.now() < fullAtMs) {
        members.push(waiting.shift());
        answers.push(await runMember(handle, members.at(-1)));
      }
      return answers;
    }
    try {
      for (const answer of await startTransaction().execute(runMembers)) answer();
    } catch (error) {
      for (const { reject } of members) reject(error);
    }
  }

  async function drain() {
    isDraining = true;
    while (waiting.length > 0) {
      // One turn of the event loop reads the requests that came in meanwhile.
      await nextTurn();
      await commitGroup();
    }
    isDraining = false;
  }

  return (run) =>
    new Promise((resolve, reject) => {
      waiting.push({ run, resolve, reject });
      if (!isDraining) drain();
    });
}
