import * as z from 'zod';
import { optionalText, stockQty } from '../fields.js';

const amount = stockQty.refine((qty) => Number(qty) > 0, 'qty_required');
const note = optionalText(200);

/** Receiving adds `qty` and waste takes it away. An adjustment gives the count on the shelf, as `onHand`. */
export const stockEntrySchemas = {
  receive: z.object({ kind: z.literal('receive'), qty: amount, note }),
  waste: z.object({ kind: z.literal('waste'), qty: amount, note }),
  adjust: z.object({ kind: z.literal('adjust'), onHand: stockQty, note }),
};
