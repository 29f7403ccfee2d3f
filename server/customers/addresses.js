import { randomUUID } from 'node:crypto';
import { refuse } from '@cloud-pos/core/refusal';
import { foldForSearch } from '@cloud-pos/core/text';
import { db } from '../db/index.js';
import { now } from '../runtime.js';

const MAX_ADDRESSES = 100;
const DETAILS = ['label', 'line', 'area', 'notes'];
const COLUMNS = ['id', 'customerId', ...DETAILS];

const orRefuse = (address) => address ?? refuse('address_not_found', 'The customer has no such address.');
const detailsOf = (address) => Object.fromEntries(DETAILS.map((field) => [field, address[field] || null]));

/** Newest first. */
export const addressesOf = (customerId) =>
  db()
    .selectFrom('addresses')
    .select(COLUMNS)
    .where('customerId', '=', customerId)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();

export const findAddress = async (customerId, id) =>
  orRefuse((await addressesOf(customerId)).find((address) => address.id === id));

export async function addAddress(customerId, { id = randomUUID(), ...address }) {
  const details = detailsOf(address);
  const known = await addressesOf(customerId);
  const repeated = known.find(
    (old) => old.id === id && DETAILS.every((field) => old[field] === details[field]),
  );
  if (repeated) return repeated;
  if (known.length >= MAX_ADDRESSES) {
    refuse('too_many_addresses', `A customer can have ${MAX_ADDRESSES} addresses. Delete one first.`);
  }
  const added = await db()
    .insertInto('addresses')
    .values({ id, customerId, ...details, createdAt: now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning(COLUMNS)
    .executeTakeFirst();
  return added ?? refuse('id_conflict', 'This id belongs to another address.');
}

/** The address with an id: that of the same place if the customer has it, or else a new one. */
export async function rememberAddress(customerId, address) {
  const placeOf = ({ line, area }) => foldForSearch(`${line} ${area ?? ''}`);
  const known = await addressesOf(customerId);
  const same = known.find((old) => placeOf(old) === placeOf(address));
  if (same) return { ...address, id: same.id };
  if (known.length >= MAX_ADDRESSES) return { ...address, id: randomUUID() };
  return addAddress(customerId, detailsOf(address));
}

export async function updateAddress(customerId, id, changes) {
  const details = detailsOf({ ...(await findAddress(customerId, id)), ...changes });
  await db().updateTable('addresses').set(details).where('id', '=', id).execute();
  return { id, customerId, ...details };
}

export async function deleteAddress(customerId, id) {
  await findAddress(customerId, id);
  await db().deleteFrom('addresses').where('id', '=', id).execute();
  return { id };
}
