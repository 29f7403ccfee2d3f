import { expect, onTestFinished, test } from 'vitest';
import { deliver, documented } from '../server/integrations/testing/platform.js';
import { startStandInErp } from '../stand-ins/erp/erp.js';
import { fillIn, openManage, saveForm } from './support/office.js';
import { orderCard } from './support/ordering.js';
import { useStage } from './support/useStage.js';

const stage = useStage({ env: { ALLOW_PRIVATE_HOSTS: 'true' } });

async function openIntegrations(panel) {
  const shop = await stage.createShop();
  const till = await stage.openTill(shop, { role: 'admin' });
  await openManage(till, 'integrations');
  await till.button(`integrations.panel.${panel}`).click();
  return { shop, till };
}

test('acceptance 10: a webhook delivered twice makes one order, on the board, in Deliveries and in the kitchen', async () => {
  const { shop, till } = await openIntegrations('webhooks');
  await till.button('integrations.webhook.add').click();
  await fillIn(till, { 'common.name': 'Platform' });
  await saveForm(till);
  const platform = {
    path: new URL(await till.field('integrations.webhook.url').inputValue()).pathname,
    secret: await till.field('integrations.webhook.secret').inputValue(),
  };
  await till.button('common.done').click();
  await till.tab('common.tab.Orders').click();

  const order = documented('order', shop);
  const [first, second] = [
    await deliver(stage.server, platform, order),
    await deliver(stage.server, platform, order),
  ];
  expect(second.body.id).toBe(first.body.id);
  expect((await shop.owner.get(`/orders?branchId=${shop.branch.id}`)).data).toHaveLength(1);
  await orderCard(till, 'Delivery platform').waitFor();
  await till.tab('common.tab.Deliveries').click();
  await till.text('Salmiya, Street 12, Building 7').waitFor();
  await till.tab('common.tab.Kitchen').click();
  await till.text('2 Burger').waitFor();

  await deliver(stage.server, platform, {
    ...order,
    externalRef: 'P-2',
    lines: [{ itemId: 'gone', qty: 1 }],
  });
  await openManage(till, 'integrations');
  await till.text(/^lines\.0\.itemId/).waitFor();
});

test('the owner connects an ERP, sees it fail, and syncs now', async () => {
  const erp = await startStandInErp();
  onTestFinished(erp.close);
  const { shop, till } = await openIntegrations('erp');
  await shop.owner.post(`/stock-items/${shop.stock.patty.id}/movements`, { kind: 'receive', qty: '5' });
  erp.next('failed');
  await till.button('integrations.erp.connect').click();
  await fillIn(till, { 'integrations.erp.url': erp.url, 'integrations.erp.secret': erp.secret });
  await saveForm(till);
  await till.text('The ERP answered 500.').waitFor();
  await till.button('integrations.erp.syncNow').click();
  await till.text('integrations.erp.waiting', { movements: 0, sales: 0 }).waitFor();
  expect(erp.movements()).toMatchObject([{ kind: 'receive', qty: '5' }]);
});

test('the owner makes an API key and revokes it', async () => {
  const { shop, till } = await openIntegrations('keys');
  await till.button('integrations.key.add').click();
  await fillIn(till, { 'common.name': 'Partner', 'integrations.key.password': shop.password });
  await saveForm(till);
  const partner = stage.server.client(await till.field('integrations.key.value').inputValue());
  await till.button('common.done').click();
  expect((await partner.get('/branches')).data).toHaveLength(2);
  await till.button('integrations.key.revoke').click();
  await till.button('integrations.key.revoke').nth(1).click();
  await till.text('integrations.key.empty').waitFor();
  await expect(partner.get('/branches')).rejects.toMatchObject({ status: 401 });
});

test('below Enterprise the screens are hidden', async () => {
  const shop = await stage.createShop({ plan: 'professional' });
  const till = await stage.openTill(shop, { role: 'admin' });
  await openManage(till, 'settings');
  expect([
    await till.tab('manage.tab.integrations').count(),
    await till.tab('manage.tab.journal').count(),
  ]).toEqual([0, 0]);
});
