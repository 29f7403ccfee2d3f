import * as z from 'zod';
import { name } from '../fields.js';
import { gatewaySchema } from './gateway.js';

export const WEBHOOK_SOURCES = ['aggregator', 'callCentre'];
export const API_KEY_ACCESS = ['read', 'write'];

export const webhookSchema = z.object({ name, source: z.enum(WEBHOOK_SOURCES) });
export const erpSchema = gatewaySchema.pick({ url: true, secret: true });

/** A key outlives every sign-in, so making one takes the owner's password. */
export const apiKeySchema = z.object({
  name,
  access: z.enum(API_KEY_ACCESS),
  password: z.string('required').min(1, 'required').max(1000, 'too_long'),
});
