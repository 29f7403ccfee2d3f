import { leaveEditor, ringItem, sendOrder, startOrder } from '../support/ordering.js';
import { openPrinterSettings, pairBridge, pairingCodeIn } from '../support/printers.js';

const standIns = async ({ demo }) => (await fetch(`${demo.printersUrl}/printers`)).json();

async function setMode(stage, name, mode) {
  const index = (await standIns(stage)).data.findIndex((printer) => printer.name === name);
  const request = {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ mode }),
  };
  await fetch(`${stage.demo.printersUrl}/printers/${index}`, request);
}

async function pairWithDemo(till, stage) {
  await openPrinterSettings(till);
  await pairBridge(till, pairingCodeIn((await standIns(stage)).note));
}

export default [
  {
    name: 'printers',
    async show(till, stage) {
      await pairWithDemo(till, stage);
      await till.button('printers.testPage').first().waitFor();
    },
  },
  {
    name: 'printer-form',
    async show(till) {
      await openPrinterSettings(till);
      await till.text('Cup labels').click();
      await till.field('printers.fields.ip').waitFor();
    },
  },
  {
    name: 'print-bridge',
    async show(till) {
      await openPrinterSettings(till);
      await till.button('printers.bridge.pair').click();
      await till.field('printers.bridge.code').waitFor();
    },
  },
  {
    name: 'print-queue',
    docs: { 'en-1280x800': 'print-queue.png' },
    async show(till, stage) {
      await pairWithDemo(till, stage);
      await setMode(stage, 'Kitchen', 'paperOut');
      await setMode(stage, 'Bar', 'dropping');
      const { items } = await stage.demo.owner.get(`/branches/${stage.demo.branch.id}/menu`);
      await till.tab('common.tab.Orders').click();
      await startOrder(till);
      for (const name of ['Shish tawook', 'Karak tea']) {
        const item = items.find((each) => each.name === name);
        const localName = till.language === 'ar' ? item.nameAr : item.name;
        await till.field('editor.search').fill(localName);
        await ringItem(till, localName);
      }
      await sendOrder(till);
      await leaveEditor(till);
      await till.button('printing.mark', { number: 2 }).click();
      await till.button('printing.release.uncertain').waitFor();
    },
  },
];
