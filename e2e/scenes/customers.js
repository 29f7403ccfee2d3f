import { recordCard } from '../support/office.js';

const OFFICE = 'Office on Block 4';

async function showList(till) {
  await till.tab('common.tab.Customers').click();
  await recordCard(till, OFFICE).waitFor();
}

export default [
  { name: 'customers', show: showList },
  {
    name: 'customer-profile',
    async show(till, { demo: { owner, branch } }) {
      const { items } = await owner.get(`/branches/${branch.id}/menu`);
      const [{ id: customerId }] = (await owner.get('/customers?q=office')).data;
      await owner.post('/orders', {
        ...{ branchId: branch.id, type: 'takeaway', customerId, payments: [{ amount: 100_000 }] },
        lines: [{ itemId: items.find(({ name }) => name === 'Water').id, qty: 48 }],
      });
      await showList(till);
      await recordCard(till, OFFICE).click();
      await recordCard(till, 'KWD').first().waitFor();
    },
  },
  {
    name: 'customer-form',
    async show(till) {
      await showList(till);
      await till.button('customers.add').click();
      await till.field('customers.phone').fill('12');
      await till.button('common.save').click();
      await till.text('errors.required').waitFor();
    },
  },
];
