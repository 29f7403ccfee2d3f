import { id, text } from '@cloud-pos/core/fields';
import { addressSchema, customerSchema } from '@cloud-pos/core/records/customers';
import * as z from 'zod';
import { pageQuery } from '../http/paging.js';
import { balancesOf, pointEntries } from '../loyalty/points.js';
import { addAddress, addressesOf, deleteAddress, updateAddress } from './addresses.js';
import {
  createCustomer,
  homeBranch,
  readPhone,
  requireCustomer,
  updateCustomer,
  withCustomer,
} from './customers.js';
import { deleteCustomer } from './erase.js';
import { searchCustomers } from './search.js';

export const statuses = { phone_invalid: 400, phone_taken: 409, customer_has_open_order: 409 };

const atBranch = { branchId: id.optional() };
const withId = { id: id.optional() };

async function customerDetail(customerId, branchId) {
  const customer = await requireCustomer(customerId);
  const currency = (await homeBranch(branchId))?.currency ?? null;
  const balances = await balancesOf(customer.id);
  const points = balances.find((balance) => balance.currency === currency)?.points ?? 0;
  return { ...customer, addresses: await addressesOf(customer.id), currency, points, balances };
}

/** The body with its phone number in E.164, read in the country of its branch or else the caller's. */
async function customerIn({ caller, body: { branchId = caller.branchId, ...customer } }) {
  return customer.phone ? { ...customer, phone: await readPhone(customer.phone, branchId) } : customer;
}

export function routes(app) {
  const described = (summary, schema) => ({
    rule: { right: 'customers.manage' },
    schema: { summary, ...schema },
  });

  app.get(
    '/customers',
    described('List customers, or search by name, phone or email', {
      querystring: pageQuery.extend({ q: text(120).optional() }),
    }),
    ({ caller, query }) => searchCustomers(query, caller.branchId),
  );

  app.post(
    '/customers',
    described('Add a customer', { body: customerSchema.extend({ ...withId, ...atBranch }) }),
    async (request) => createCustomer(await customerIn(request)),
  );

  app.get(
    '/customers/:id',
    described("A customer with their addresses, and their points in a branch's currency", {
      querystring: z.object(atBranch),
    }),
    ({ caller, params, query }) => customerDetail(params.id, query.branchId ?? caller.branchId),
  );

  app.patch(
    '/customers/:id',
    described('Change a customer', { body: customerSchema.partial().extend(atBranch) }),
    async (request) => updateCustomer(request.params.id, await customerIn(request)),
  );

  app.delete(
    '/customers/:id',
    described("Erase a customer's personal details, and keep their sales"),
    ({ params }) => deleteCustomer(params.id),
  );

  app.get(
    '/customers/:id/points',
    described("A customer's loyalty entries, newest first", { querystring: pageQuery }),
    async ({ params, query }) => pointEntries((await requireCustomer(params.id)).id, query),
  );

  app.get(
    '/customers/:id/addresses',
    described("A customer's addresses, newest first"),
    async ({ params }) => ({
      data: await addressesOf((await requireCustomer(params.id)).id),
      next: null,
    }),
  );

  app.post(
    '/customers/:id/addresses',
    described('Add an address', { body: addressSchema.extend(withId) }),
    ({ params, body }) => withCustomer(params.id, (customer) => addAddress(customer.id, body)),
  );

  app.patch(
    '/customers/:id/addresses/:addressId',
    described('Change an address', { body: addressSchema.partial() }),
    ({ params, body }) =>
      withCustomer(params.id, (customer) => updateAddress(customer.id, params.addressId, body)),
  );

  app.delete('/customers/:id/addresses/:addressId', described('Delete an address'), ({ params }) =>
    withCustomer(params.id, (customer) => deleteAddress(customer.id, params.addressId)),
  );
}
