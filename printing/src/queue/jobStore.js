// Hours of a busy till. A ticket whose key has been forgotten is old by then, so staff are asked about it.
const REMEMBERED_KEYS = 1500;
// A printer may be dead for weeks with nobody clearing its jobs, and the record is written whole.
const MAX_OLD_JOBS = 300;

function withoutOldest(jobs) {
  const dropped = new Set(jobs.filter((job) => job.cause === 'old').slice(0, -MAX_OLD_JOBS));
  return jobs.filter((job) => !dropped.has(job));
}

/**
 * The jobs, and the keys that they were added under, in one stored record so that both change together.
 * `storage` is `{read(), write(record)}`. A change shows at once, and its promise resolves when it is stored.
 */
export async function openJobStore(storage, onChange) {
  const stored = await storage.read();
  let jobs = stored?.jobs ?? [];
  const keys = new Set(stored?.keys);
  let closed = false;
  let lastWrite = Promise.resolve();
  let nextWrite = null;

  function save(changedJobs) {
    if (closed) return Promise.resolve();
    jobs = changedJobs;
    onChange();
    const write = () => {
      nextWrite = null;
      return storage.write({ jobs, keys: [...keys] });
    };
    nextWrite ??= lastWrite = lastWrite.then(write, write);
    return nextWrite;
  }

  return {
    jobs: () => jobs,
    find: (id) => jobs.find((job) => job.id === id),
    knows: (key) => keys.has(key),

    add(newJobs, key) {
      if (keys.has(key)) return Promise.resolve();
      if (key) keys.add(key);
      if (keys.size > REMEMBERED_KEYS) keys.delete(keys.values().next().value);
      return save([...withoutOldest(jobs), ...newJobs.map((job) => ({ ...job, state: 'waiting' }))]);
    },
    update: (ids, changesFor) =>
      save(jobs.map((job) => (ids.includes(job.id) ? { ...job, ...changesFor(job) } : job))),
    remove: (ids) => save(jobs.filter((job) => !ids.includes(job.id))),
    close() {
      closed = true;
    },
  };
}
