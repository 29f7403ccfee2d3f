import { id, text } from '@cloud-pos/core/fields';
import * as z from 'zod';
import { pageQuery } from '../http/paging.js';
import { archiveRecord, createRecord, getRecord, listRecords, updateRecord } from './store.js';

/** Any of the fields, without their defaults: one that is left out keeps its stored value. */
function changesSchema({ shape }) {
  const optional = (field) => (field instanceof z.ZodDefault ? field.unwrap() : field).optional();
  return z.object(Object.fromEntries(Object.entries(shape).map(([name, field]) => [name, optional(field)])));
}

function listSchema({ parent, filters = [] }) {
  const idFilters = [parent ?? [], filters].flat().map((name) => [name, id.optional()]);
  return pageQuery.extend({ q: text(120).optional(), ...Object.fromEntries(idFilters) });
}

/** List, read, create, change and archive at `kind.path`, under the rules `kind.read` and `kind.write`. */
export function recordRoutes(app, kind) {
  const { path, noun, read, write } = kind;
  const createSchema = (kind.createSchema ?? kind.schema).safeExtend({ id: id.optional() });

  app.get(
    path,
    { rule: read, schema: { summary: `List ${noun} records`, querystring: listSchema(kind) } },
    ({ caller, query }) => listRecords(kind, caller, query),
  );
  app.post(
    path,
    { rule: write, schema: { summary: `Add one ${noun}`, body: createSchema } },
    ({ caller, body }) => createRecord(kind, caller, body),
  );
  app.get(`${path}/:id`, { rule: read, schema: { summary: `Read one ${noun}` } }, ({ caller, params }) =>
    getRecord(kind, caller, params.id),
  );
  app.patch(
    `${path}/:id`,
    { rule: write, schema: { summary: `Change one ${noun}`, body: changesSchema(kind.schema) } },
    ({ caller, params, body }) => updateRecord(kind, caller, params.id, body),
  );
  app.delete(
    `${path}/:id`,
    { rule: write, schema: { summary: `Archive one ${noun}` } },
    ({ caller, params }) => archiveRecord(kind, caller, params.id),
  );
}
