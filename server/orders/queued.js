import { isDeepStrictEqual } from 'node:util';
import { branchTerms, buildLine, findExchange, runningPromotions } from '@cloud-pos/core/menu';
import { sameDecimal } from '@cloud-pos/core/money';
import { QUEUED_ORDER_COMMANDS } from '@cloud-pos/core/orders/schemas';
import { grossOf } from '@cloud-pos/core/pricing';
import { Refusal, refuse } from '@cloud-pos/core/refusal';
import { parseInput } from '../http/errors.js';

/** The line as the menu has it now, or null if the item or that choice of modifiers is no longer offered. */
function currentLine(menu, line) {
  try {
    return buildLine(menu, { ...line, modifierIds: line.modifiers.map(({ modifierId }) => modifierId) });
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

const taxKey = (tax) => (tax ? `${Number(tax.percent)} ${tax.inclusive}` : 'none');

function priceDoubts(menu, line) {
  const current = currentLine(menu, line);
  const charged = grossOf({ ...line, qty: 1 });
  const price = current && grossOf({ ...current, qty: 1 });
  if (price === charged && taxKey(current.tax) === taxKey(line.tax)) return [];
  return [{ reason: 'price_changed', detail: { name: line.name, nameAr: line.nameAr, charged, price } }];
}

const termsOf = ({ kind, value, buyQty, getQty, itemIds }) => ({ kind, value, buyQty, getQty, itemIds });

// What the guest saw stands. Each check only says where that differs from the menu, for a manager to see.
const DOUBTS = {
  'order.open': ({ data }, { branch }) => {
    const { branchId, currency, rules } = branchTerms(branch);
    if (data.branchId !== branchId) refuse('forbidden', 'The order names another branch.');
    if (data.currency !== currency) refuse('currency_unknown', `This branch sells in ${currency}.`);
    return isDeepStrictEqual(data.rules, rules) ? [] : [{ reason: 'terms_changed', detail: data.rules }];
  },
  'line.add': ({ data }, { menu }) => data.lines.flatMap((line) => priceDoubts(menu, line)),
  'line.edit': async ({ data: { lineId, modifiers }, orderId }, work) => {
    if (!modifiers) return [];
    const movedTo = (await work.order(orderId))?.movedLines[lineId];
    const line = (await work.order(movedTo ?? orderId))?.lines.find(({ id }) => id === lineId);
    return line ? priceDoubts(work.menu, { ...line, modifiers }) : [];
  },
  'order.promotion': ({ data: { promotion }, at }, { menu }) => {
    if (!promotion) return [];
    const current = runningPromotions(menu, at).find(({ id }) => id === promotion.id);
    if (current && isDeepStrictEqual(termsOf(current), termsOf(promotion))) return [];
    return [{ reason: 'promotion_changed', detail: { name: promotion.name, nameAr: promotion.nameAr } }];
  },
  'payment.cash': ({ data: { currency, rate } }, { menu }) => {
    const current = findExchange(menu, currency)?.rate ?? null;
    return current && sameDecimal(current, rate)
      ? []
      : [{ reason: 'rate_changed', detail: { currency, rate, current } }];
  },
};

/** Returns the command with checked data and no manager's rights, and the reasons to review it. */
export async function checkQueued(queued, work) {
  if (!Object.hasOwn(QUEUED_ORDER_COMMANDS, queued.type)) {
    refuse('command_unknown', `A terminal cannot queue ${queued.type}.`);
  }
  const command = {
    ...queued,
    approvedBy: undefined,
    baseVersion: queued.baseVersion ?? 0,
    data: parseInput(QUEUED_ORDER_COMMANDS[queued.type], queued.data ?? {}),
  };
  if (!command.orderId) refuse('order_not_found', 'The command names no order.');
  return { command, doubts: (await DOUBTS[command.type]?.(command, work)) ?? [] };
}
