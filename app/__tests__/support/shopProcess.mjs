// Jest cannot load the server's modules, so the server and a stand-in printer are run from this process.
import { startServer } from '../../../scripts/lib/server.js';
import { createRestaurant } from '../../../server/testing/restaurant.js';
import { startStandInPrinter } from '../../../stand-ins/printer/printer.js';

const server = await startServer();
const printer = await startStandInPrinter();
let shop;

const calls = {
  async openShop() {
    shop = await createRestaurant(server);
    return { url: server.url, email: shop.email, password: shop.password, pins: shop.pins };
  },
  addBarPrinter: () =>
    shop.owner.post('/printers', {
      branchId: shop.branch.id,
      name: 'Bar',
      ip: printer.ip,
      port: printer.port,
      role: 'kitchen',
      station: 'Bar',
    }),
  orders: async () => (await shop.owner.get(`/orders?branchId=${shop.branch.id}`)).data,
  pages: () => printer.pages.map(({ width, data }) => ({ width, inked: data.some(Boolean) })),
  killServer: () => server.kill(),
  startServer: () => server.start(),
};

process.on('message', async ({ id, name }) => process.send({ id, result: await calls[name]() }));
process.on('disconnect', () => Promise.all([server.remove(), printer.close()]));
process.send({ id: 'ready' });
