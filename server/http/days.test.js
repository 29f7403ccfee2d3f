import { afterAll, beforeAll, expect, test } from 'vitest';
import { createRestaurant, startTestServer } from '../testing/index.js';

let server;
let shop;
beforeAll(async () => {
  server = await startTestServer();
  shop = await createRestaurant(server);
});
afterAll(() => server.close());

const report = (from) => shop.owner.get(`/reports/sales?branchId=${shop.branch.id}&from=${from}&to=`);

test.each([
  '2020-01-25',
  '2020/1/25',
  '25/01/2020',
  encodeURIComponent('٢٠٢٠-٠١-٢٥'),
  '2020-01-25T12:00:00.000Z',
  '2020-01-26T01:30:00+03:00',
  String(Date.UTC(2020, 0, 25, 12)),
])('a report from %s starts on the business day 2020-01-25', async (from) => {
  expect((await report(from)).from).toBe('2020-01-25');
});

test.each([
  ['06/01/2020', 'day first or month first'],
  ['2020-02-30', 'must be a date'],
  ['20200125', 'must be a date'],
])('%s is refused with its cause', (from, words) => expect(report(from)).rejects.toThrow(words));
