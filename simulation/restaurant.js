import path from 'node:path';
import { writeBackup } from '../server/backup/snapshotFile.js';
import { createRestaurant, startTestServer } from '../server/testing/index.js';

/** 08:00 in Kuwait. */
export const OPENING_MS = Date.UTC(2030, 0, 7, 5);
export const SETTINGS = { SECRET_KEY: 'simulation'.repeat(4), LOG_LEVEL: 'silent' };

const ROLES = ['manager', 'cashier', 'cashier', 'cashier', 'kitchen'];

/** Sets a restaurant up through the routes, once. Each seed starts from a copy of its database. */
export async function prepareRestaurant(folder) {
  const server = await startTestServer({ env: SETTINGS });
  server.clock.set(OPENING_MS - 3_600_000);
  const shop = await createRestaurant(server, { branch: { serviceChargePercent: '10', cashStep: 5 } });
  const terminals = [];
  for (const role of ROLES) {
    const terminal = terminals.length === 0 ? shop.terminal : await shop.pairTerminal();
    const { id, letter, token } = terminal;
    terminals.push({ id, letter, token, role, staffId: (await terminal.signIn(role)).id });
  }
  const databaseFile = path.join(folder, 'restaurant.sqlite');
  await writeBackup(server.config, databaseFile);
  await server.close();
  const { accountId, items, rate, pins } = shop;
  return {
    databaseFile,
    accountId,
    branchId: shop.branch.id,
    ownerToken: shop.owner.token,
    terminals,
    items,
    rate,
    pins,
  };
}
