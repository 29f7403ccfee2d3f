import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';
// The headless shell opens a page with a quarter of the full browser's processor time.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome', 'chrome'];

const pathFolders = () => process.env.PATH.split(path.delimiter);

function findIn(folders, name) {
  const file = process.platform === 'win32' ? `${name}.exe` : name;
  return folders.map((folder) => path.join(folder, file)).find(existsSync);
}

export const findOnPath = (name) => findIn(pathFolders(), name);

export const findChromium = () => process.env.CHROMIUM_PATH || CHROMIUM_NAMES.map(findOnPath).find(Boolean);

/** The folder of PostgreSQL's server programs, which Debian keeps off the PATH. */
export function findPostgresFolder() {
  if (process.env.POSTGRES_BIN) return process.env.POSTGRES_BIN;
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES).sort((a, b) => b - a) : [];
  const debianFolders = versions.map((version) => path.join(DEBIAN_POSTGRES, version, 'bin'));
  const initdb = findIn([...debianFolders, ...pathFolders()], 'initdb');
  return initdb && path.dirname(initdb);
}
