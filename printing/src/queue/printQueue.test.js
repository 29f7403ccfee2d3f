import { expect, test } from 'vitest';
import { openCounter } from '../testing/counter.js';
import { notSent, uncertain } from '../transports/outcomes.js';

const HOUR_MS = 3_600_000;
const idsOf = (counter) => counter.jobs.map((job) => job.id);

/** The bar has printed its cola, and the grill has failed on its burger. */
async function withFailedGrill(failure, options) {
  const counter = await openCounter(options);
  counter.transport.failures.set('grill', failure);
  counter.send('a', { burger: 'Grill', cola: 'Bar' });
  await counter.settled();
  return Object.assign(counter, { mend: () => counter.transport.failures.clear() });
}

test('the bar prints, the grill is down, Retry: the grill prints once and the bar not again', async () => {
  const counter = await withFailedGrill(notSent('unreachable'));
  expect(counter.faults.grill).toBe('unreachable');
  counter.mend();
  counter.queue.retry('grill');
  await counter.settled();
  expect([counter.paper('grill'), counter.paper('bar'), counter.jobs]).toEqual([
    ['new: burger'],
    ['new: cola'],
    [],
  ]);
  expect(counter.faults.grill).toBeUndefined();
});

test('the grill comes back after two hours: staff are asked before old tickets print', async () => {
  const counter = await withFailedGrill(notSent('unreachable'));
  counter.nowMs += 2 * HOUR_MS;
  counter.mend();
  counter.queue.retry('grill');
  counter.send('b', { kebab: 'Grill' });
  await counter.settled();
  expect(counter.paper('grill')).toEqual(['new: kebab']);
  expect(counter.jobs).toMatchObject([{ state: 'held', cause: 'old' }]);
  await counter.queue.release(idsOf(counter));
  await counter.settled();
  expect(counter.paper('grill')).toEqual(['new: kebab', 'new: burger']);
});

test('waiting jobs survive a restart, in order', async () => {
  const counter = await withFailedGrill(notSent('paper_out'));
  counter.send('b', { kebab: 'Grill' });
  await counter.settled();
  expect(counter.events.filter(({ type }) => type === 'fault')).toEqual([
    { type: 'fault', printerId: 'grill', cause: 'paper_out' },
  ]);
  counter.mend();
  await counter.restart();
  await counter.settled();
  expect(counter.paper('grill')).toEqual(['new: burger', 'new: kebab']);
});

test('an uncertain job is repeated only by a person, and marked as a reprint', async () => {
  const counter = await withFailedGrill(uncertain('interrupted'));
  counter.mend();
  counter.queue.retry('grill');
  await counter.restart();
  await counter.settled();
  expect(counter.paper('grill')).toEqual(['new: burger']);
  await counter.queue.release(idsOf(counter));
  await counter.settled();
  expect(counter.paper('grill')).toEqual(['new: burger', 'REPRINT new: burger']);
});

test('a job that was being sent when the till died is uncertain', async () => {
  const counter = await openCounter();
  const { print } = counter.transport;
  counter.transport.print = (job) => print(job).then(() => new Promise(() => {}));
  counter.send('a', { burger: 'Grill' });
  await counter.settled();
  counter.transport.print = print;
  await counter.restart();
  await counter.settled();
  expect(counter.paper('grill')).toEqual(['new: burger']);
  expect(counter.jobs).toMatchObject([{ state: 'held', mayHavePrinted: true }]);
});

test('a job can be sent to another printer', async () => {
  const counter = await withFailedGrill(notSent('cover_open'));
  await counter.queue.release(idsOf(counter), 'counter');
  counter.mend();
  await counter.settled();
  expect([counter.paper('counter'), counter.paper('grill')]).toEqual([['new: burger'], []]);
});

test('a job that is moved while its printer is being reached prints only on the new one', async () => {
  const counter = await openCounter();
  const { print } = counter.transport;
  let connect;
  const connected = new Promise((resolve) => (connect = resolve));
  counter.transport.print = (job) =>
    job.printer.id === 'grill' ? connected.then(() => print(job)) : print(job);
  counter.send('a', { burger: 'Grill' });
  await counter.settled();
  await counter.queue.release(idsOf(counter), 'counter');
  connect();
  await counter.settled();
  expect([counter.paper('counter'), counter.paper('grill')]).toEqual([['new: burger'], []]);
});

test('a discarded job stays discarded after a restart', async () => {
  const counter = await withFailedGrill(notSent('unreachable'));
  await counter.queue.discard(idsOf(counter));
  counter.mend();
  await counter.restart();
  await counter.settled();
  expect([counter.paper('grill'), counter.jobs]).toEqual([[], []]);
});

test('a backup takes what was not sent, but never what may have printed', async () => {
  const printers = { grill: { backupPrinterId: 'counter' } };
  const down = await withFailedGrill(notSent('paper_out'), { printers });
  expect([down.paper('counter'), down.jobs]).toEqual([['new: burger'], []]);
  const unsure = await withFailedGrill(uncertain('interrupted'), { printers });
  expect(unsure.paper('counter')).toEqual([]);
});

test('a printer that is busy for a moment is no failure', async () => {
  const counter = await withFailedGrill(notSent('unreachable'), { patienceMs: 2000 });
  expect(counter.faults.grill).toBeUndefined();
  counter.nowMs += 2000;
  counter.queue.retry('grill');
  await counter.settled();
  expect(counter.faults.grill).toBe('unreachable');
});

test('a document that cannot be drawn holds up no other', async () => {
  const counter = await openCounter();
  counter.encode = (document) => (document.label === 'a' ? Promise.reject(new Error('No font.')) : document);
  counter.send('a', { burger: 'Grill' });
  counter.send('b', { kebab: 'Grill' });
  await counter.settled();
  expect(counter.paper('grill')).toEqual(['new: kebab']);
  expect(counter.jobs).toMatchObject([{ state: 'held', cause: 'unprintable' }]);
});

test('old jobs that nobody clears do not pile up without end', async () => {
  const counter = await openCounter();
  const oldJob = (id) => ({ id, printerId: 'grill', document: {}, since: 0 });
  await counter.queue.add(Array.from({ length: 400 }, (_, index) => oldJob(index)));
  await counter.queue.add([oldJob('last')]);
  expect(idsOf(counter)).toEqual([...Array.from({ length: 300 }, (_, index) => 100 + index), 'last']);
});
