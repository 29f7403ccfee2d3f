import { networkInterfaces } from 'node:os';
import { loadConfig } from '../../config.js';

function reachLines({ host }, url) {
  if (['127.0.0.1', 'localhost', '::1'].includes(host)) {
    return ["Only this computer can reach it. To serve the shop's network, start with HOST=0.0.0.0."];
  }
  if (!['0.0.0.0', '::'].includes(host)) return [];
  return Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `Other devices can use http://${address}:${new URL(url).port}`);
}

async function start() {
  const config = loadConfig();
  const { serve } = await import('../serve.js');
  const { url } = await serve(config);
  const storage = config.databaseUrl ? 'PostgreSQL' : config.dataDir;
  console.log(
    [`Cloud POS is running at ${url}`, `Data is in ${storage}`, ...reachLines(config, url)].join('\n'),
  );
}

export function register(program) {
  program.command('start').description('serve the API and the app').action(start);
}
