import { randomUUID } from 'node:crypto';
import { refuse, refuseField } from '@cloud-pos/core/refusal';
import { lockAccount } from '../accounts/accounts.js';
import { keyedFingerprint } from '../auth/secrets.js';
import { db, transaction } from '../db/index.js';
import { parseInput } from '../http/errors.js';
import { fetchPage } from '../http/paging.js';
import { announceMenuChange } from '../menu/version.js';
import { now } from '../runtime.js';
import { checkReferences } from './references.js';
import { matchingSearch, searchTextOf, sortKeyOf } from './search.js';

// A kind of record is described by an object, and these functions do the rest. Its optional parts:
//   parent                   'branchId' or 'brandId': the list's filter
//   fixed, json, booleans    fields that cannot change, and fields stored as JSON text or as 0/1
//   hidden                   columns that are never sent
//   reach(query, caller)     narrows a select to the rows this caller may see
//   references(record)       the ids that it holds, as a list of reference()
//   prepare(record, context) checks further and returns what to store; context is {caller, stored}
//   beforeArchive(record, context)
//   present(record, caller)  what to send
//   searchTexts(record), sortText(record)
//   menus(record, stored)    the branches whose menu shows it, as a match on their columns

const INTERNAL_COLUMNS = ['accountId', 'search', 'sortKey', 'requestHash'];

export function decodeRow({ json = [], booleans = [] }, row) {
  const record = { ...row };
  for (const field of json) record[field] = JSON.parse(row[field]);
  for (const field of booleans) record[field] = Boolean(row[field]);
  return record;
}

function encodeRecord({ json = [], searchTexts, sortText }, record) {
  const row = {
    ...record,
    search: searchTextOf(...(searchTexts?.(record) ?? [record.name, record.nameAr])),
    sortKey: sortKeyOf(sortText?.(record) ?? record.name),
    updatedAt: now(),
  };
  for (const field of json) row[field] = record[field] === null ? null : JSON.stringify(record[field]);
  return row;
}

function present(kind, caller, row) {
  const record = decodeRow(kind, row);
  const shown = kind.present?.(record, caller) ?? record;
  for (const column of [...INTERNAL_COLUMNS, ...(kind.hidden ?? [])]) delete shown[column];
  return shown;
}

function visibleRows(kind, caller) {
  const rows = db().selectFrom(kind.table).selectAll();
  return kind.reach?.(rows, caller) ?? rows;
}

async function findRow(kind, caller, id) {
  const row = await visibleRows(kind, caller).where('id', '=', id).executeTakeFirst();
  return row ?? refuse('not_found', `There is no such ${kind.noun}.`);
}

// Terminals hear of the change when it commits. This comes before the write because a sale also locks
// its branch before anything else.
const touchMenus = (kind, record, stored) => kind.menus && announceMenuChange(kind.menus(record, stored));

async function rowToStore(kind, input, { caller, stored }) {
  if (kind.references) await checkReferences(kind.references(input), stored ? kind.references(stored) : []);
  const record = (await kind.prepare?.(input, { caller, stored })) ?? input;
  await touchMenus(kind, record, stored);
  return encodeRecord(kind, record);
}

/** One writer per account at a time, so that checks for duplicates and references cannot be raced. */
const exclusively = (work) =>
  transaction(async () => {
    await lockAccount();
    return work();
  });

const updateRow = (kind, id, values) =>
  db().updateTable(kind.table).set(values).where('id', '=', id).returningAll().executeTakeFirst();

export const getRecord = async (kind, caller, id) => present(kind, caller, await findRow(kind, caller, id));

export async function listRecords(kind, caller, { q, limit, cursor, ...filters }) {
  const rows = matchingSearch(visibleRows(kind, caller), q)
    .where('archivedAt', 'is', null)
    .where((eb) => eb.and(filters));
  const { data, next } = await fetchPage(rows, { limit, cursor }, { sortKey: 'text', id: 'text' });
  return { data: data.map((row) => present(kind, caller, row)), next };
}

export function createRecord(kind, caller, { id = randomUUID(), ...fields }) {
  const input = { ...parseInput(kind.createSchema ?? kind.schema, fields), id };
  const requestHash = keyedFingerprint(JSON.stringify(input));
  return exclusively(async () => {
    const earlier = await db()
      .selectFrom(kind.table)
      .select('requestHash')
      .where('id', '=', id)
      .executeTakeFirst();
    if (earlier?.requestHash === requestHash) return getRecord(kind, caller, id);
    if (earlier) refuse('id_conflict', `Another ${kind.noun} was made with this id.`);
    const row = { ...(await rowToStore(kind, input, { caller })), requestHash, createdAt: now() };
    return present(
      kind,
      caller,
      await db().insertInto(kind.table).values(row).returningAll().executeTakeFirst(),
    );
  });
}

export const updateRecord = (kind, caller, id, changes) =>
  exclusively(async () => {
    const stored = decodeRow(kind, await findRow(kind, caller, id));
    if (stored.archivedAt) refuse('not_found', `This ${kind.noun} was removed.`);
    const input = { ...parseInput(kind.schema, { ...stored, ...changes }), id };
    const moved = [kind.parent, ...(kind.fixed ?? [])].find(
      (field) => field in input && input[field] !== stored[field],
    );
    if (moved) refuseField(moved, 'field_fixed', `A ${kind.noun}'s ${moved} cannot be changed.`);
    return present(
      kind,
      caller,
      await updateRow(kind, id, await rowToStore(kind, input, { caller, stored })),
    );
  });

/** An archived record leaves lists and menus, and stays readable for the history that names it. */
export const archiveRecord = (kind, caller, id) =>
  exclusively(async () => {
    const row = await findRow(kind, caller, id);
    if (row.archivedAt) return present(kind, caller, row);
    const stored = decodeRow(kind, row);
    await kind.beforeArchive?.(stored, { caller });
    await touchMenus(kind, stored);
    return present(kind, caller, await updateRow(kind, id, { archivedAt: now(), updatedAt: now() }));
  });
