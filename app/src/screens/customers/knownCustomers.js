import { customerSearchKey, customerSearchWords } from '@cloud-pos/core/customers';

const queued = (pending, type) => pending.filter((command) => command.type === type).map(({ data }) => data);

export function distinct(rows, keyOf = (row) => row.id) {
  const seen = new Set();
  return rows.filter((row) => !seen.has(keyOf(row)) && seen.add(keyOf(row)));
}

export function matchesSearch(customer, typed) {
  const key = customerSearchKey(customer);
  return customerSearchWords(typed).every((word) => key.includes(word));
}

/** The customers that a till can find without the server: those it has queued, and those on its orders. */
export function customersOnTill({ orders, pending }, typed) {
  const onOrders = Object.values(orders).flatMap(({ customer }) => (customer?.name ? customer : []));
  return [...queued(pending, 'customer.create'), ...onOrders].filter((customer) =>
    matchesSearch(customer, typed),
  );
}

export const queuedAddresses = ({ pending }, customerId) =>
  queued(pending, 'address.create').filter((address) => address.customerId === customerId);

export const addressesOnOrders = ({ orders }, customerId) =>
  Object.values(orders).flatMap(({ customer, address }) => (customer?.id === customerId && address) || []);
