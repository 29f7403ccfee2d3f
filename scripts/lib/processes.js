import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

const READY_TIMEOUT_MS = 90_000;
const POLL_MS = 10;
const KEPT_OUTPUT_CHARS = 50_000;

const running = new Set();
process.on('exit', () => running.forEach((child) => child.kill()));

export async function freePort() {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Starts a server process and resolves once `isReady` says so. It fails with the process's own output. */
export async function startService(program, args, { isReady, ...options }) {
  const child = spawn(program, args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  running.add(child);
  let output = '';
  const keep = (text) => (output = (output + text).slice(-KEPT_OUTPUT_CHARS));
  child.stdout.setEncoding('utf8').on('data', keep);
  child.stderr.setEncoding('utf8').on('data', keep);
  child.on('error', (error) => keep(error.message));
  const exited = new Promise((resolve) => child.on('close', resolve)).finally(() => running.delete(child));

  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return exited;
  };

  const deadline = Date.now() + READY_TIMEOUT_MS;
  while (!(await isReady(output))) {
    if (!running.has(child) || Date.now() > deadline) {
      await stop('SIGKILL');
      throw new Error(`${[program, ...args].join(' ')} did not start:\n${output}`);
    }
    await delay(POLL_MS);
  }
  return { pid: child.pid, output: () => output, stop };
}
