import { recordRoutes } from '../records/recordRoutes.js';
import { branches, brands } from './branches.js';
import { drivers, printers, rates, stockItems, tables } from './equipment.js';

export function routes(app) {
  for (const kind of [brands, branches, tables, rates, drivers, printers, stockItems])
    recordRoutes(app, kind);
}
