// npm start and npm run demo. The command runs in this process, so signals and the exit code are its own.
import { ensureProduct } from './lib/setup.js';
import { exitWith } from './lib/steps.js';

await ensureProduct().catch(exitWith);
await import('../server/cli/main.js');
