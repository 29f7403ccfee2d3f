import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ensureProduct, ensureTestPrograms } from './lib/setup.js';
import { exitWith, inProject, readJson, run, runTool } from './lib/steps.js';

const SIMULATION_SEEDS = '25';
const show = true;

const succeeds = (running) =>
  running.then(
    () => true,
    () => false,
  );

/** A command that counts as one test. */
async function check(running) {
  const passed = Number(await succeeds(running));
  return { passed, failed: 1 - passed, skipped: 0 };
}

/** A test runner's counts. Vitest and jest write the same JSON report. */
async function countTests(args, cwd) {
  const folder = mkdtempSync(path.join(tmpdir(), 'cloud-pos-report-'));
  const file = path.join(folder, 'report.json');
  const exitedWell = await succeeds(runTool([...args, `--outputFile=${file}`], { show, cwd }));
  const report = existsSync(file) ? readJson(file) : {};
  rmSync(folder, { recursive: true });
  const { numPassedTests: passed = 0, numFailedTests: failed = 0, numTotalTests: total = 0 } = report;
  // A file that cannot be loaded fails the run without failing any one test.
  return { passed, failed: exitedWell ? failed : Math.max(failed, 1), skipped: total - passed - failed };
}

const vitest = (project) => () =>
  countTests(['vitest', 'run', '--project', project, '--reporter=default', '--reporter=json']);

const STAGES = {
  eslint: () => check(runTool(['eslint', '--max-warnings=0', '.'], { show })),
  prettier: () => check(runTool(['prettier', '--check', '.'], { show })),
  knip: () => check(runTool(['knip'], { show })),
  unit: vitest('unit'),
  sqlite: vitest('sqlite'),
  postgres: vitest('postgres'),
  jest: () => countTests(['jest', '--json'], inProject('app')),
  simulation: () => check(run('npm', ['run', 'simulate', '--', '--seeds', SIMULATION_SEEDS], { show })),
  e2e: vitest('e2e'),
};

const summarise = ({ passed, failed, skipped }) =>
  `${passed} passed, ${failed} failed${skipped ? `, ${skipped} skipped` : ''}`;

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STAGES);
const unknown = chosen.find((name) => !Object.hasOwn(STAGES, name));
if (unknown)
  exitWith(new Error(`No stage is called "${unknown}". Choose from: ${Object.keys(STAGES).join(', ')}.`));

await ensureTestPrograms().then(ensureProduct).catch(exitWith);

const total = { passed: 0, failed: 0, skipped: 0 };
const lines = [];
for (const name of chosen) {
  console.log(`\n== ${name}`);
  const startedMs = Date.now();
  const counts = await STAGES[name]();
  if (process.env.CI && counts.skipped > 0) {
    console.log(`${counts.skipped} skipped tests count as failed, because CI is set.`);
    Object.assign(counts, { failed: counts.failed + counts.skipped, skipped: 0 });
  }
  for (const key of Object.keys(total)) total[key] += counts[key];
  lines.push(`${name.padEnd(12)}${summarise(counts)} (${Math.round((Date.now() - startedMs) / 1000)} s)`);
}

console.log(`\n${lines.join('\n')}\n\n${summarise(total)}`);
process.exitCode = total.failed > 0 ? 1 : 0;
