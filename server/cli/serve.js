import { refuse } from '@cloud-pos/core/refusal';
import { buildServer } from '../app.js';
import { lockDataFolder } from '../db/folderLock.js';

async function listen(app, { host, port }) {
  try {
    return await app.listen({ host, port, listenTextResolver: () => 'Listening' });
  } catch (error) {
    if (error.code === 'EADDRINUSE') refuse('port_taken', `Port ${port} is in use. Set PORT to another one.`);
    refuse('listen_failed', `Cannot listen on ${host}:${port} (${error.code}). Check HOST and PORT.`);
  }
}

/** Starts the server with its jobs, and closes it cleanly on Ctrl-C or SIGTERM. */
export async function serve(config, { beforeExit } = {}) {
  const unlock = await lockDataFolder(config);
  const app = await buildServer({ config });
  const url = await listen(app, config);
  app.jobs.start();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      await app.close();
      await beforeExit?.();
      unlock();
      process.exit(0);
    });
  }
  return { app, url };
}
