import { moveDrawerCash, openCashSession } from '../support/cash.js';
import { openManage, recordCard } from '../support/office.js';

const LAMB = /Lamb shanks|موزات غنم/;

async function openReports(till) {
  await till.tab('common.tab.Reports').click();
  await till.heading('reports.list.topItems').waitFor();
}

async function openStock(till) {
  await openManage(till, 'inventory');
  await recordCard(till, LAMB).waitFor();
}

async function fillDrawer(till) {
  await openManage(till, 'cash');
  await openCashSession(till, '25');
  await moveDrawerCash(till, 'payOut', '1.5', 'Ice');
  await till.text('Ice').waitFor();
}

async function countDrawer(till) {
  await fillDrawer(till);
  await till.button('cash.close').click();
  await till.field('cash.countedIn', { currency: 'KWD' }).fill('23.25');
}

export default [
  { name: 'reports', docs: { 'en-1280x800': 'reports.png' }, show: openReports },
  {
    name: 'reports-rankings',
    async show(till) {
      await openReports(till);
      await till.heading('reports.list.topStaffByOrders').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'journal',
    role: 'admin',
    async show(till) {
      await openManage(till, 'journal');
      await till.text('common.total').first().waitFor();
    },
  },
  { name: 'inventory', show: openStock },
  {
    name: 'inventory-movements',
    async show(till) {
      await openStock(till);
      await recordCard(till, LAMB).click();
      await till.text('inventory.kind.adjust').waitFor();
    },
  },
  { name: 'cash-drawer', role: 'cashier', show: fillDrawer },
  { name: 'cash-count', role: 'cashier', show: countDrawer },
  {
    name: 'cash-sessions',
    async show(till) {
      await countDrawer(till);
      await till.button('cash.confirmClose').click();
      await till.button('cash.print').waitFor();
      await till.button('common.close').click();
      await till.button('cash.view.sessions').click();
      await till.text('cash.figure.variance').first().waitFor();
    },
  },
];
