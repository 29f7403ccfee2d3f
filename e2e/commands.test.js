import { expect, onTestFinished, test } from 'vitest';
import { startService } from '../scripts/lib/processes.js';
import { startServer } from '../scripts/lib/server.js';
import { inProject } from '../scripts/lib/steps.js';

test.each(['SIGTERM', 'SIGINT'])(
  'npm start serves without rebuilding, and %s sent to npm ends it',
  async (signal) => {
    const server = await startServer();
    onTestFinished(server.remove);
    await server.stop();

    const isReady = (output) => output.includes(server.url);
    const npm = await startService('npm', ['start'], { env: server.env, cwd: inProject(), isReady });
    onTestFinished(() => npm.stop());
    expect(npm.output()).not.toMatch(/Installing|Preparing|Building/);
    expect(await (await fetch(server.url)).text()).toContain('<script');

    expect(await npm.stop(signal)).toBe(0);
    await expect(fetch(server.url)).rejects.toThrow('fetch failed');
  },
);
