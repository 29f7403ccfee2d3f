import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { Command, InvalidArgumentError } from 'commander';

function wholeNumber(text) {
  if (!/^[1-9]\d{0,8}$/.test(text)) throw new InvalidArgumentError('It must be a whole number above zero.');
  return Number(text);
}

const options = new Command('npm run simulate --')
  .description('Play random days on five terminals and the server, under faults, and check the books.')
  .option('--seeds <count>', 'how many days to play', wholeNumber, 25)
  .option('--from <seed>', 'the first seed', wholeNumber, 1)
  .option('--workers <count>', 'how many processes to use', wholeNumber, availableParallelism())
  .parse()
  .opts();

const endSeed = options.from + options.seeds;
const failedSeeds = [];
const totals = {};
let nextSeed = options.from;
let played = 0;

function record({ seed, failure, counts = {}, digest }) {
  played += 1;
  for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
  if (failure) {
    // The first in full; the rest are usually the same fault.
    console.log(`Seed ${seed} failed: ${failedSeeds.length === 0 ? failure : failure.split('\n')[0]}`);
    failedSeeds.push(seed);
  } else if (options.seeds === 1) console.log(`Seed ${seed} ended in state ${digest}`);
  if (played % 100 === 0) console.log(`${played} of ${options.seeds} seeds played`);
}

const runWorker = () =>
  new Promise((resolve) => {
    const env = { ...process.env, TEST_DATABASE_URL: '' };
    const worker = fork(new URL('worker.js', import.meta.url), { env });
    let playing = null;
    worker.on('message', (result) => {
      if (!result.ready) record(result);
      playing = nextSeed < endSeed ? nextSeed++ : null;
      if (playing) worker.send(playing);
      else worker.disconnect();
    });
    worker.on('exit', (code) => {
      if (playing) record({ seed: playing, failure: `its process ended with code ${code}` });
      resolve();
    });
  });

const startedAt = performance.now();
await Promise.all(Array.from({ length: Math.min(options.workers, options.seeds) }, runWorker));
const seconds = ((performance.now() - startedAt) / 1000).toFixed(1);

for (const name of Object.keys(totals).sort()) console.log(`${String(totals[name]).padStart(8)}  ${name}`);
if (failedSeeds.length > 0) {
  const first = Math.min(...failedSeeds);
  console.log(
    `FAILED: ${failedSeeds.length} of ${played} seeds. Replay with: npm run simulate -- --seeds 1 --from ${first}`,
  );
} else if (played < options.seeds)
  console.log(`FAILED: only ${played} of ${options.seeds} seeds could be played.`);
else console.log(`PASSED: ${played} seeds, 0 failures, in ${seconds} s.`);
process.exitCode = failedSeeds.length === 0 && played === options.seeds ? 0 : 1;
