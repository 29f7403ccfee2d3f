import { randomUUID } from 'node:crypto';
import { openManage, recordCard } from '../support/office.js';

/** A list, and the form of the record whose card holds `text`. */
const listAndForm = (tab, section, text, docs) => [
  {
    name: `manage-${section}`,
    role: 'admin',
    docs,
    async show(till) {
      await openManage(till, tab, section);
      await recordCard(till, text).last().waitFor();
    },
  },
  {
    name: `manage-${section}-form`,
    role: 'admin',
    async show(till) {
      await openManage(till, tab, section);
      await recordCard(till, text).last().click();
      await till.button('common.save').waitFor();
    },
  },
];

export default [
  ...listAndForm('menu', 'items', /Beef shawarma|شاورما لحم/, { 'en-1280x800': 'menu-manager.png' }),
  ...listAndForm('menu', 'categories', /Position 0|الترتيب 0/),
  ...listAndForm('menu', 'modifiers', /Large|كبير/),
  ...listAndForm('menu', 'promotions', /10%/),
  ...listAndForm('branch', 'tables', /T3/),
  ...listAndForm('branch', 'rates', /USD/),
  ...listAndForm('settings', 'branches', /KWD/),
  ...listAndForm('settings', 'brands', /Sharq/),
  ...listAndForm('settings', 'staff', /Dispatcher/),
  ...listAndForm('settings', 'terminals', /· A/),
  ...listAndForm('settings', 'taxes', /5%/),
  {
    name: 'manage-account',
    role: 'admin',
    async show(till) {
      await openManage(till, 'settings', 'account');
      await till.button('settings.account.change.password').waitFor();
    },
  },
  {
    name: 'manage-audit',
    async show(till, { demo: { owner, branch } }) {
      const { items } = await owner.get(`/branches/${branch.id}/menu`);
      const lines = [{ itemId: items.find(({ name }) => name === 'Fries').id, qty: 2 }];
      const { id } = await owner.post('/orders', { branchId: branch.id, type: 'takeaway', lines });
      await owner.post(`/orders/${id}/send`);
      await owner.post(`/orders/${id}/void`, { id: randomUUID(), reason: 'Guest left', made: true });
      await openManage(till, 'audit');
      await recordCard(till, 'Guest left').first().waitFor();
    },
  },
];
