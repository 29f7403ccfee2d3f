import { randomUUID } from 'node:crypto';
import { addressOnOrder, customerOnOrder, customerSearchKey } from '@cloud-pos/core/customers';
import { parsePhone } from '@cloud-pos/core/phone';
import { refuse, refuseField } from '@cloud-pos/core/refusal';
import { db, lock, transaction } from '../db/index.js';
import { isUniqueViolation } from '../db/outage.js';
import { now } from '../runtime.js';
import { findAddress, rememberAddress } from './addresses.js';

export const CUSTOMER_COLUMNS = ['id', 'name', 'phone', 'email', 'createdAt'];
const MAX_PHONE_ON_ORDER = 32;

const selectCustomers = () => db().selectFrom('customers').select(CUSTOMER_COLUMNS);
const refusePhoneTaken = () => refuseField('phone', 'phone_taken', 'Another customer has this phone number.');

/**
 * Two tills that add one phone number offline make two ids. The later one becomes an alias of the first,
 * so that orders holding either id belong to one customer. This subquery gives the first, from either.
 */
export const mainIdOf = (id) =>
  db()
    .selectFrom('customers')
    .select((eb) => eb.fn.coalesce('mergedInto', 'id').as('id'))
    .where('id', '=', id);

/** A subquery of every id that a customer's orders may hold. */
export const idsOfCustomer = (id) =>
  mainIdOf(id).unionAll(db().selectFrom('customers').select('id').where('mergedInto', '=', mainIdOf(id)));

const selectCustomer = (id) =>
  selectCustomers().where('id', '=', mainIdOf(id)).where('archivedAt', 'is', null);
const orRefuse = (customer) => customer ?? refuse('customer_not_found', 'There is no such customer.');

export const requireCustomer = async (id) => orRefuse(await selectCustomer(id).executeTakeFirst());

/** Holds the customer, if there is one, against being deleted until the transaction ends. */
export const holdCustomer = (id) => lock(selectCustomer(id)).executeTakeFirst();

export const withCustomer = (id, work) => transaction(async () => work(orRefuse(await holdCustomer(id))));

/** The branch whose country and currency apply: the given one, or else the account's first. */
export const homeBranch = (branchId) =>
  db()
    .selectFrom('branches')
    .select(['currency', 'phoneCountry'])
    .$if(branchId, (query) => query.where('id', '=', branchId))
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();

const phoneOrNull = async (typed, branchId) => parsePhone(typed, (await homeBranch(branchId))?.phoneCountry);

export const readPhone = async (typed, branchId) =>
  (await phoneOrNull(typed, branchId)) ??
  refuseField(
    'phone',
    'phone_invalid',
    'This is no phone number. For another country, start with + and its code.',
  );

/** Gives undefined where the id or the phone number is taken. */
const insertRow = (row) =>
  db()
    .insertInto('customers')
    .values({ createdAt: now(), ...row })
    .onConflict((conflict) => conflict.doNothing())
    .returning(CUSTOMER_COLUMNS)
    .executeTakeFirst();

const insertCustomer = (customer) => insertRow({ ...customer, search: customerSearchKey(customer) });

const findByPhone = (phone) => selectCustomers().where('phone', '=', phone).executeTakeFirst();

export async function findByTypedPhone(typed, branchId) {
  const phone = await phoneOrNull(typed, branchId);
  return phone && findByPhone(phone);
}

/** The new customer, or else whoever has the phone number already. */
const insertOrFind = async (customer) => (await insertCustomer(customer)) ?? findByPhone(customer.phone);

export async function createCustomer({ id = randomUUID(), name, phone, email = null }) {
  const created = await insertCustomer({ id, name, phone, email });
  if (created) return created;
  const stored = await selectCustomers().where('id', '=', id).executeTakeFirst();
  if (!stored) refusePhoneTaken();
  const isRepeat = stored.name === name && stored.phone === phone && stored.email === email;
  return isRepeat ? stored : refuse('id_conflict', 'This id belongs to another customer.');
}

/** For a till, which cannot know offline that the number is taken. */
export async function createOrMerge({ id, name, phone, email = null, createdAt }) {
  const holder = await insertOrFind({ id, name, phone, email, createdAt });
  if (holder && holder.id !== id) await insertRow({ id, name: '', mergedInto: holder.id, createdAt });
}

export const updateCustomer = (id, changes) =>
  withCustomer(id, (stored) => {
    const { name, phone, email } = { ...stored, ...changes };
    return db()
      .updateTable('customers')
      .set({ name, phone, email, search: customerSearchKey({ name, phone, email }) })
      .where('id', '=', stored.id)
      .returning(CUSTOMER_COLUMNS)
      .executeTakeFirst()
      .catch((error) => (isUniqueViolation(error) ? refusePhoneTaken() : Promise.reject(error)));
  });

/** `{customer, address}` as an order carries them. */
export async function customerForOrder(customerId, addressId) {
  const customer = await requireCustomer(customerId);
  const address = addressId ? addressOnOrder(await findAddress(customer.id, addressId)) : null;
  return { customer: customerOnOrder(customer), address };
}

/** `{customer, address}` for an order from outside. A phone number that cannot be read stays as it was sent. */
export async function findOrCreateCustomer({ name, phone: typed, email = null, address }, branchId) {
  if (!name && !typed && !address) return { customer: null, address: null };
  const phone = typed ? await phoneOrNull(typed, branchId) : null;
  return transaction(async () => {
    const stored = await insertOrFind({
      id: randomUUID(),
      name: name || phone || typed || address.line.slice(0, 120),
      phone,
      email,
    });
    return {
      customer: customerOnOrder({ ...stored, phone: phone ?? typed?.slice(0, MAX_PHONE_ON_ORDER) ?? null }),
      address: address ? addressOnOrder(await rememberAddress(stored.id, address)) : null,
    };
  });
}
