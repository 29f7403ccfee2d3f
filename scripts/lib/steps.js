import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const PROGRESS_EVERY_MS = 15_000;
const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const inProject = (...parts) => path.join(ROOT, ...parts);

export const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

/** Runs a program to its end. Its output is shown live with `show`, and otherwise only if it fails. */
export function run(program, args, { show = false, env, cwd = ROOT } = {}) {
  const options = {
    cwd,
    env: { ...process.env, ...QUIET_EXPO, ...env },
    stdio: show ? 'inherit' : ['ignore', 'pipe', 'pipe'],
  };
  // npm is a batch file on Windows, which only a shell can start.
  const child =
    process.platform === 'win32' && program === 'npm'
      ? spawn(['npm', ...args.map((arg) => `"${arg}"`)].join(' '), { ...options, shell: true })
      : spawn(program, args, options);
  let output = '';
  child.stdout?.setEncoding('utf8').on('data', (text) => (output += text));
  child.stderr?.setEncoding('utf8').on('data', (text) => (output += text));
  return new Promise((resolve, reject) => {
    child.on('error', reject);
    child.on('close', (code) =>
      code === 0 ? resolve(output) : reject(new Error(`${output}\n"${program} ${args.join(' ')}" failed.`)),
    );
  });
}

/** Runs a program that one of the project's packages provides. */
export const runTool = (args, options) => run('npm', ['exec', '--no', '--', ...args], options);

/** Announces slow work, and shows that it is still going. Progress goes to stderr, so `npm pack` stays parsable. */
export async function step(title, work) {
  const startedMs = Date.now();
  const report = (state) =>
    console.error(`${title}: ${state} ${Math.round((Date.now() - startedMs) / 1000)} s`);
  console.error(`${title}...`);
  const ticker = setInterval(() => report('still working after'), PROGRESS_EVERY_MS);
  try {
    const result = await work();
    report('done in');
    return result;
  } finally {
    clearInterval(ticker);
  }
}

export function exitWith(error) {
  console.error(error.message);
  process.exit(1);
}
