import { refuse } from '@cloud-pos/core/refusal';
import { buildServer } from '../app.js';
import { hasPinsUnderAnotherKey } from '../auth/pins.js';
import { lockDataFolder } from '../db/folderLock.js';

const SHUTDOWN_DEADLINE_MS = 8000;

async function listen(app, { host, port, logLevel }) {
  // The command prints the address itself, in plain words.
  app.log.level = 'silent';
  try {
    return await app.listen({ host, port });
  } catch (error) {
    if (error.code === 'EADDRINUSE') refuse('port_taken', `Port ${port} is in use. Set PORT to another one.`);
    refuse('listen_failed', `Cannot listen on ${host}:${port} (${error.code}). Check HOST and PORT.`);
  } finally {
    app.log.level = logLevel;
  }
}

/**
 * Starts the server and its jobs. On Ctrl-C or SIGTERM it finishes the requests in hand, then exits.
 * `setUp({app, url})` may call the API, and `/health` answers 503 until it is done.
 */
export async function serve(config, { setUp, beforeExit } = {}) {
  const unlock = await lockDataFolder(config);
  const app = await buildServer({ config });
  app.runtime.isStarting = true;
  const url = await listen(app, config);
  app.jobs.start();
  if (await app.run(hasPinsUnderAnotherKey)) {
    app.log.warn(
      'Some PINs were saved under another SECRET_KEY. Put that key back, or set those PINs again.',
    );
  }

  let isClosing = false;
  async function shutDown() {
    // npm passes on the Ctrl-C that the terminal has already sent.
    if (isClosing) return;
    isClosing = true;
    // Whatever is cut off here is uncommitted, and its terminal sends it again.
    setTimeout(() => process.exit(0), SHUTDOWN_DEADLINE_MS);
    await app.close();
    await beforeExit?.();
    unlock();
    process.exit(0);
  }
  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);
  await setUp?.({ app, url });
  app.runtime.isStarting = false;
  return { app, url };
}
