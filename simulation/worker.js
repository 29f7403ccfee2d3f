import crypto from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { inspect } from 'node:util';
import { simulateDay } from './day.js';
import { createRandom } from './random.js';
import { prepareRestaurant } from './restaurant.js';

// The ids that the server makes come from the seed too, since some lists are sorted by them.
let serverRandom = createRandom('restaurant');
crypto.randomUUID = () => serverRandom.id();
syncBuiltinESMExports();

const folder = mkdtempSync(path.join(tmpdir(), 'cloud-pos-simulation-'));
process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
const restaurant = await prepareRestaurant(folder);

function describe(error) {
  if (error.operator !== 'deepStrictEqual') return error.stack;
  const show = (value) => inspect(value, { depth: 6, maxArrayLength: 5 });
  return `${error.message}\nfound: ${show(error.actual)}\nexpected: ${show(error.expected)}`;
}

process.on('message', async (seed) => {
  serverRandom = createRandom(`server ${seed}`);
  const result = await simulateDay(restaurant, createRandom(seed)).catch((error) => ({
    failure: describe(error),
  }));
  process.send({ seed, ...result });
});
process.send({ ready: true });
