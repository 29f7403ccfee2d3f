import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { inProject, run, step } from './steps.js';

const SOURCE_FOLDERS = ['app', 'core/src', 'sync/src', 'printing/src'];
const NOT_SOURCE = /^(\..*|node_modules|dist|android|ios|__tests__|.*\.test\.js|.*\.log)$/;
const STAMP = inProject('app/dist/.sources');

function sourceFiles(folder) {
  return readdirSync(inProject(folder), { withFileTypes: true })
    .filter((entry) => !NOT_SOURCE.test(entry.name))
    .flatMap((entry) => {
      const file = path.join(folder, entry.name);
      return entry.isDirectory() ? sourceFiles(file) : file;
    });
}

function hashSources() {
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', ...SOURCE_FOLDERS.flatMap(sourceFiles)].sort()) {
    hash.update(file).update(readFileSync(inProject(file)));
  }
  return hash.digest('hex');
}

/** Builds app/dist unless it was built from exactly these sources. */
export async function ensureWebBuild() {
  const sources = hashSources();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return;
  await step('Building the app (up to 2 minutes the first time)', () =>
    run('npm', ['run', 'build:web'], { cwd: inProject('app'), env: { NODE_ENV: 'production' } }),
  );
  writeFileSync(STAMP, sources);
}
