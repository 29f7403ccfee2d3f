import { expect, test } from 'vitest';
import { deleteRecord, fillIn, recordCard, saveForm } from './support/office.js';
import { useStage } from './support/useStage.js';

const stage = useStage();

async function openCustomers(shop) {
  const till = await stage.openTill(shop);
  await till.tab('common.tab.Customers').click();
  return till;
}

test('a cashier adds a customer and an address, finds them, sees their orders and points, and deletes them', async () => {
  const shop = await stage.createShop();
  const till = await openCustomers(shop);
  await till.text('customers.empty').waitFor();
  await till.button('customers.add').click();
  await fillIn(till, { 'common.name': 'مكتبة الأمل', 'customers.phone': '123' });
  await till.button('common.save').click();
  await till.text('errors.phone_invalid').waitFor();
  await fillIn(till, { 'customers.phone': '٥٠٠٠ ١٢٣٤' });
  await saveForm(till);

  await till.tab('customers.part.addresses').click();
  await till.text('customers.address.empty').waitFor();
  await till.button('customers.address.add').click();
  await fillIn(till, { 'customers.address.line': 'Street 12', 'customers.address.area': 'Salmiya' });
  await saveForm(till);
  await recordCard(till, 'Street 12').waitFor();
  await till.button('common.close').click();

  const [customer] = (await shop.owner.get('/customers')).data;
  expect(customer.phone).toBe('+96550001234');
  const sale = await shop.owner.post('/orders', {
    ...{ branchId: shop.branch.id, type: 'takeaway', customerId: customer.id },
    lines: [{ itemId: shop.items.water.id, qty: 19 }],
    payments: [{ amount: 5000 }],
  });
  await till.field('customers.search').fill('gym');
  await till.text('common.noMatches').waitFor();
  await till.field('customers.search').fill('مكتبه الامل');
  await recordCard(till, 'مكتبة الأمل').click();
  await till.text('customers.points.balance', { count: 4, currency: 'KWD' }).waitFor();
  await recordCard(till, '4.750 KWD').waitFor();

  await till.button('common.edit').click();
  await deleteRecord(till);
  await till.text('common.noMatches').waitFor();
  expect(await shop.owner.get(`/orders/${sale.id}`)).toMatchObject({
    total: 4750,
    customer: { name: '', phone: null },
  });
});

test('typed text survives a stray close and a failed save, and a list that cannot load offers a retry', async () => {
  const shop = await stage.createShop();
  const till = await openCustomers(shop);
  await till.text('customers.empty').waitFor();
  await till.button('customers.add').click();
  await fillIn(till, { 'common.name': 'Corner Gym', 'customers.phone': '50001234' });
  await till.button('common.close').click();
  await till.heading('records.discard.title').waitFor();
  await till.button('common.cancel').last().click();

  await till.setOffline(true);
  await till.button('common.save').click();
  await till.text('errors.offline').waitFor();
  expect(await till.field('common.name').inputValue()).toBe('Corner Gym');
  await till.setOffline(false);
  await saveForm(till);
  await till.button('common.close').click();

  await till.setOffline(true);
  await till.field('customers.search').fill('corner');
  await till.text('common.loadFailed').waitFor();
  await till.setOffline(false);
  await till.button('common.retry').click();
  await recordCard(till, 'Corner Gym').waitFor();
});

test('a long list loads its further pages as it is scrolled', async () => {
  const shop = await stage.createShop();
  for (let number = 100; number < 230; number += 1) {
    await shop.owner.post('/customers', { name: `Office ${number}`, phone: `50000${number}` });
  }
  const till = await openCustomers(shop);
  await recordCard(till, 'Office 100').hover();
  const scrollToLast = async () => {
    await till.page.mouse.wheel(0, 600);
    return recordCard(till, 'Office 229').count();
  };
  await expect.poll(scrollToLast).toBe(1);
});
