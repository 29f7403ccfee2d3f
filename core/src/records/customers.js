import * as z from 'zod';
import { id, name, optionalText, text } from '../fields.js';
import { email } from './auth.js';
import { orNull } from './shared.js';

/** As people type it. The branch's country turns it into E.164. */
export const typedPhone = text(40).min(1, 'required');

export const customerSchema = z.object({ name, phone: typedPhone, email: orNull(email).unwrap().optional() });

export const addressSchema = z.object({
  label: optionalText(120),
  line: text(500).min(1, 'required'),
  area: optionalText(120),
  notes: optionalText(500),
});

export const queuedCustomerSchema = customerSchema.extend({ id });
export const queuedAddressSchema = addressSchema.extend({ id, customerId: id });
