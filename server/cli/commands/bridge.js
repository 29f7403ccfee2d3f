import { refuse } from '@cloud-pos/core/refusal';
import { loadConfig } from '../../config.js';

function parsePort(text) {
  const port = Number(text);
  const isUsable = /^\d+$/.test(text) && (port === 0 || (port >= 1024 && port <= 65_535));
  return isUsable ? port : refuse('setting_invalid', '--port must be a whole number from 1024 to 65535.');
}

export function register(program) {
  program
    .command('bridge')
    .description("let the app in this computer's browser reach the branch's printers")
    .option('--port <port>', 'the port on 127.0.0.1', parsePort, 9123)
    .action(async ({ port }) => {
      const { startBridge } = await import('../bridge/service.js');
      const onPaired = (origin, code) => console.log(`Paired with ${origin}. To pair afresh, enter ${code}`);
      const bridge = await startBridge({ port, dataDir: loadConfig().dataDir, onPaired });
      console.log(`The print bridge is running on 127.0.0.1:${bridge.port}. Leave this window open.`);
      if (bridge.pairedOrigin()) onPaired(bridge.pairedOrigin(), bridge.pairingCode());
      else
        console.log(
          `In the app, open Manage > Branch setup > Printers and enter the code ${bridge.pairingCode()}`,
        );
      // A job that is on its way to a printer is finished first.
      for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, bridge.close);
    });
}
