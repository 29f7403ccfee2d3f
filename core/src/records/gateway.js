import * as z from 'zod';
import { text } from '../fields.js';
import { sum } from '../money.js';
import { asciiDigits } from '../text.js';

export const DEFAULT_GATEWAY_TIMEOUT_SECONDS = 10;
const MAX_GATEWAY_TIMEOUT_SECONDS = 20;

/** An empty `secret` keeps the stored one. It travels in a header, so it is plain ASCII. */
export const gatewaySchema = z.object({
  url: text(500).min(1, 'required'),
  secret: text(500)
    .regex(/^[!-~]*$/, 'secret_invalid')
    .optional(),
  timeoutSeconds: z
    .int('timeout_range')
    .min(1, 'timeout_range')
    .max(MAX_GATEWAY_TIMEOUT_SECONDS, 'timeout_range')
    .default(DEFAULT_GATEWAY_TIMEOUT_SECONDS),
});

function passesLuhnCheck(digits) {
  const weighted = [...digits].reverse().map((digit, index) => Number(digit) * (1 + (index % 2)));
  return sum(weighted, (value) => (value > 9 ? value - 9 : value)) % 10 === 0;
}

function isCardNumber(typed) {
  const digits = asciiDigits(typed).replace(/[\s-]/g, '');
  return /^[2-6]\d{14,15}$/.test(digits) && passesLuhnCheck(digits);
}

/** What a card machine's slip or a platform calls the payment. A card number typed by mistake is refused. */
export const slipReference = text(60).refine((typed) => !isCardNumber(typed), 'card_number_refused');
