import { AsyncLocalStorage } from 'node:async_hooks';

// Each request, job and command runs in a context of {runtime, accountId, transaction}, so that no
// function can pick up another account's scope or step outside the transaction it was called in.
const storage = new AsyncLocalStorage();

export function currentContext() {
  const context = storage.getStore();
  if (!context) throw new Error('No server context here: wrap this callback in app.run() or withRuntime().');
  return context;
}

export const withContext = (changes, work, base = currentContext()) =>
  storage.run({ ...base, ...changes }, work);

/** A runtime is one server's `{config, clock, database, log}`. */
export const withRuntime = (runtime, work, accountId) =>
  storage.run({ runtime, accountId, transaction: null }, work);

export const runtime = () => currentContext().runtime;
export const now = () => runtime().clock.now();

/** Returns a getter for a value that each server makes once, such as a cache. */
export function perServer(create) {
  const values = new WeakMap();
  return () => {
    if (!values.has(runtime())) values.set(runtime(), create());
    return values.get(runtime());
  };
}
