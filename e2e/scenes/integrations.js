import { deliver } from '../../server/integrations/testing/platform.js';
import { openManage } from '../support/office.js';

const scene = (name, panel, show) => ({
  name,
  role: 'admin',
  async show(till, stage) {
    await openManage(till, 'integrations');
    await till.button(`integrations.panel.${panel}`).click();
    await show(till, stage);
  },
});

export default [
  {
    name: 'webhooks',
    role: 'admin',
    async show(till, { server, demo }) {
      const order = {
        externalRef: 'P-1',
        branchId: demo.branch.id,
        type: 'pickup',
        lines: [{ itemId: 'gone', qty: 1 }],
      };
      await deliver(server, { ...demo.webhook, path: new URL(demo.webhook.url).pathname }, order);
      await openManage(till, 'integrations');
      await till.text('integrations.failing').waitFor();
    },
  },
  scene('webhook-address', 'webhooks', async (till) => {
    await till.text('integrations.failing').click();
    await till.field('integrations.webhook.url').waitFor();
  }),
  scene('erp', 'erp', (till) => till.button('integrations.erp.syncNow').waitFor()),
  scene('api-key', 'keys', async (till, { demo }) => {
    await till.button('integrations.key.add').click();
    await till.field('common.name').fill('Warehouse');
    await till.field('integrations.key.password').fill(demo.password);
    await till.button('common.save').click();
    await till.field('integrations.key.value').waitFor();
  }),
];
