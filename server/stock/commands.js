import { id } from '@cloud-pos/core/fields';
import * as z from 'zod';
import { setSoldOut } from './soldOut.js';

export const commands = {
  'item.soldOut': {
    schema: z.object({ itemId: id, soldOut: z.boolean() }),
    right: 'menu.soldOut',
    apply: ({ data }, { branchId }) => setSoldOut(branchId, data.itemId, data.soldOut),
  },
};
