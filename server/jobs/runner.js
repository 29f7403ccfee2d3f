import { acrossAccounts, db } from '../db/index.js';
import { now, withRuntime } from '../runtime.js';

const TICK_MS = 1000;
const LEASE_MS = 60_000;

const updateRun = (name, values) =>
  acrossAccounts(() => db().updateTable('jobRuns').set(values).where('name', '=', name).execute());

/** Takes the job's lease if it is due and no other process holds it. */
function claim({ name, everyMs }) {
  const lease = { dueAt: now() + everyMs, leasedUntil: now() + LEASE_MS };
  const takeIfFree = (conflict) =>
    conflict
      .column('name')
      .doUpdateSet(lease)
      .where('jobRuns.dueAt', '<=', now())
      .where('jobRuns.leasedUntil', '<=', now());
  return acrossAccounts(() =>
    db()
      .insertInto('jobRuns')
      .values({ name, ...lease })
      .onConflict(takeIfFree)
      .returning('name')
      .executeTakeFirst(),
  );
}

/** Runs `jobs`, each `{name, everyMs, run}`, in one process at a time. */
export function createJobRunner(runtime, jobs) {
  const running = new Map();
  const report = (name) => (error) => runtime.log.error({ err: error, job: name }, 'A job failed');
  let timer;

  async function runLeased(job) {
    if (!(await claim(job))) return;
    const renew = () => updateRun(job.name, { leasedUntil: now() + LEASE_MS }).catch(report(job.name));
    const renewal = setInterval(renew, LEASE_MS / 3);
    try {
      await job.run();
    } finally {
      clearInterval(renewal);
      await updateRun(job.name, { leasedUntil: 0 });
    }
  }

  async function runDueJobs() {
    const runs = await acrossAccounts(() => db().selectFrom('jobRuns').selectAll().execute());
    const isDue = ({ name }) => !runs.some((run) => run.name === name && run.dueAt > now());
    for (const job of jobs.filter((each) => isDue(each) && !running.has(each.name))) {
      const finished = runLeased(job)
        .catch(report(job.name))
        .finally(() => running.delete(job.name));
      running.set(job.name, finished);
    }
    await Promise.all(running.values());
  }

  const runDue = () => withRuntime(runtime, runDueJobs);
  return {
    runDue,
    /** Runs one job now, due or not, and lets its error through. */
    runNow: (name) => withRuntime(runtime, () => jobs.find((job) => job.name === name).run()),
    start() {
      timer = setInterval(() => runDue().catch(report('scheduler')), TICK_MS);
    },
    async stop() {
      clearInterval(timer);
      await Promise.all(running.values());
    },
  };
}
