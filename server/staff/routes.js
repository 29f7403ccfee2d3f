import { recordRoutes } from '../records/recordRoutes.js';
import { staff } from './staff.js';

export const statuses = { pin_taken: 409 };

export const routes = (app) => recordRoutes(app, staff);
