import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { freePort, startService } from '../../scripts/lib/processes.js';
import { inProject } from '../../scripts/lib/steps.js';
import { startStandInPrinter } from '../../stand-ins/printer/printer.js';

export const pairingCodeIn = (text) => /\d+-\d{4}-\d{4}/.exec(text)?.[0];

/** The real `cloud-pos bridge`, as a child process. `stop` and `start` keep its port and its pairing. */
export async function startBridgeCommand() {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'cloud-pos-bridge-'));
  const args = [inProject('server/cli/main.js'), 'bridge', '--port', String(await freePort())];
  let service;
  const bridge = {
    code: () => pairingCodeIn(service.output()),
    stop: () => service.stop(),
    async start() {
      const env = { ...process.env, DATA_DIR: dataDir };
      service = await startService(process.execPath, args, { env, isReady: pairingCodeIn });
    },
    async close() {
      await service.stop('SIGKILL');
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
  await bridge.start();
  return bridge;
}

/** A stand-in printer that is listed in the shop's branch. Its `record` is that listing. */
export async function addPrinter(shop, fields) {
  const printer = await startStandInPrinter(fields);
  const { ip, port } = printer;
  printer.record = await shop.owner.post('/printers', { branchId: shop.branch.id, ...fields, ip, port });
  return printer;
}

export async function openPrinterSettings(till) {
  await till.tab('common.tab.Manage').click();
  await till.tab('manage.tab.branch').click();
  await till.button('manage.section.printers').click();
}

/** As a manager, from the printer settings. */
export async function pairBridge(till, code) {
  till.allowAddress(`http://127.0.0.1:${code.split('-')[0]}`);
  await till.button('printers.bridge.pair').click();
  await till.field('printers.bridge.code').fill(code);
  await till.button('printers.bridge.confirm').click();
  await till.text('printers.bridge.states.ready').waitFor();
}

/** A manager's till, paired with the bridge and showing the board. */
export async function openPrintingTill(stage, shop, code, options) {
  const till = await stage.openTill(shop, { role: 'manager', ...options });
  await openPrinterSettings(till);
  await pairBridge(till, code);
  await till.tab('common.tab.Orders').click();
  return till;
}
