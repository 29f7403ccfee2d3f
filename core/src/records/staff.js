import * as z from 'zod';
import { ROLES } from '../access.js';
import { name } from '../fields.js';
import { pin } from './auth.js';
import { blame, idList, orNull } from './shared.js';

const staffWith = (pinField) =>
  z
    .object({ name, role: z.enum(ROLES, 'required'), pin: pinField, branchIds: idList(1000).default([]) })
    .refine(
      ({ role, branchIds }) => role === 'admin' || branchIds.length > 0,
      blame('branchIds', 'required'),
    );

export const newStaffSchema = staffWith(pin);

/** For editing, where an empty PIN keeps the one they have. */
export const staffSchema = staffWith(orNull(pin));
