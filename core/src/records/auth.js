import * as z from 'zod';
import { APPROVAL_ACTIONS } from '../access.js';
import { id, name, optionalText, text } from '../fields.js';
import { asciiDigits } from '../text.js';

export const email = text(254)
  .overwrite(asciiDigits)
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+$/, 'email_invalid');

export const pin = z
  .string('pin_format')
  .overwrite((typed) => asciiDigits(typed).trim())
  .regex(/^\d{4,6}$/, 'pin_format');

const typedPassword = z.string('required').min(1, 'required').max(200, 'too_long');
export const newPassword = z.string('required').min(8, 'password_short').max(200, 'too_long');

export const signupSchema = z.object({ businessName: optionalText(120), email, password: newPassword });
export const loginSchema = z.object({ email, password: typedPassword });
export const passwordChangeSchema = z.object({ currentPassword: typedPassword, newPassword });
export const ownerPinSchema = z.object({ pin, name: name.optional() });
export const pinSignInSchema = z.object({ terminalId: id, pin });
export const approvalSchema = z.object({ pin, action: z.enum(APPROVAL_ACTIONS), orderId: id });

export const pairingSchema = z.object({
  branchId: id,
  name,
  deviceId: text(200).min(1, 'required'),
  releaseTerminalId: id.optional(),
});
