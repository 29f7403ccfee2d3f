import { controlsOf } from '../support/device.js';
import { leaveEditor, ringItem, sendOrder, startOrder } from '../support/ordering.js';
import { cutConnection, offlineBanner } from '../support/sync.js';

async function orderOffline(till) {
  const [tea, fries] = till.language === 'ar' ? ['شاي كرك', 'بطاطا مقلية'] : ['Karak tea', 'Fries'];
  await startOrder(till);
  await cutConnection(till);
  await ringItem(till, tea);
  await leaveEditor(till);
  await startOrder(till);
  await ringItem(till, fries);
  await sendOrder(till);
  await offlineBanner(till, 2).waitFor();
}

export default [
  { name: 'offline', role: 'cashier', show: orderOffline },
  {
    name: 'changes-waiting',
    role: 'cashier',
    docs: { 'en-1280x800': 'changes-waiting.png' },
    async show(till) {
      await orderOffline(till);
      await offlineBanner(till, 2).click();
      await till.text(/-2$/).last().waitFor();
    },
  },
  {
    name: 'open-elsewhere',
    role: 'cashier',
    async show(till, stage) {
      const other = controlsOf(await till.context.newPage(), till.language);
      await other.page.goto(stage.server.url);
      await other.text('sync.elsewhere').waitFor();
      await till.page.reload();
      await till.text('sync.elsewhere').waitFor();
    },
  },
];
