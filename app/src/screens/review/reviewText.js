import { isCurrency } from '@cloud-pos/core/money';
import { joinParts } from '../../components/orders/orderText';
import { moneyText } from '../payment/moneyText';

/** Entries that only tell of a difference: the sale stands, and no money is owed. */
export const NOTE_REASONS = ['price_changed', 'rate_changed', 'promotion_changed', 'terms_changed'];
/** Entries that close by themselves once the money has been dealt with on the order. */
export const MONEY_REASONS = [
  'overpaid',
  'paid_after_void',
  'payment_unconfirmed',
  'refund_unconfirmed',
  'refund_failed',
];

// A refused command is kept as it came, so nothing about its data can be relied on.
const money = (amount, currency) =>
  Number.isInteger(amount) && isCurrency(currency) ? moneyText(amount, currency) : '';
const words = (value) => (typeof value === 'string' ? value : '');

function contentsOf(data, { t, currency, nameOf }) {
  const lines = Array.isArray(data.lines) ? data.lines.filter((line) => words(line?.name)) : [];
  return joinParts([
    money(data.amount ?? data.openingFloat, data.currency ?? currency),
    data.change > 0 && t('review.changeGiven', { amount: money(data.change, currency) }),
    ...lines.map((line) => `${Number(line.qty)} ${nameOf({ name: line.name, nameAr: words(line.nameAr) })}`),
    ...[data.name, data.phone, data.line, data.reason, data.reference, data.table?.label].map(words),
  ]);
}

function changeText({ type, data }, context) {
  const { t, i18n } = context;
  const isKnown = /^\w+\.\w+$/.test(words(type)) && i18n.exists(`sync.changes.${type}`);
  const name = isKnown ? t(`sync.changes.${type}`) : t('review.unknownChange');
  return [name, contentsOf(data ?? {}, context)].filter(Boolean).join(': ');
}

function noteText({ reason, detail }, { t, currency, nameOf }) {
  const isGone = detail.price === null || detail.current === null;
  const values = {
    ...detail,
    name: detail.name && nameOf(detail),
    amount: money(detail.amount, detail.currency ?? currency),
    charged: money(detail.charged, currency),
    price: money(detail.price, currency),
  };
  if (reason === 'price_changed' && detail.price === detail.charged)
    return t('review.taxChanged', { replace: values });
  if (isGone) return t(`review.gone.${reason}`, { replace: values });
  return t(`review.explain.${reason}`, { replace: values });
}

/** `{sentences, changes}`: what happened, each thing said once, and the changes that were set aside. */
export function describeEntries(entries, context) {
  const { t } = context;
  const refused = entries.filter(({ detail }) => detail.command);
  const [first] = refused;
  const cause =
    first?.reason === 'command_refused' &&
    t(`errors.${first.detail.code}`, { defaultValue: first.detail.message });
  const sentences = [
    first && [t(`review.explain.${first.reason}`), cause].filter(Boolean).join(' '),
    refused.some(({ detail }) => detail.command.type === 'payment.cash') && t('review.cashIsCounted'),
    ...entries.filter(({ detail }) => !detail.command).map((entry) => noteText(entry, context)),
  ];
  return {
    sentences: [...new Set(sentences.filter(Boolean))],
    changes: refused.map(({ id, detail }) => ({ id, text: changeText(detail.command, context) })),
  };
}

function kindOf({ reason, detail }) {
  if (detail.command) return 'refused';
  return NOTE_REASONS.includes(reason) ? 'note' : reason;
}

/** One card for each order and kind of trouble, so that a refused sale reads as one thing. */
export function groupEntries(entries) {
  const groups = new Map();
  for (const entry of entries) {
    const id = `${entry.orderId ?? entry.id} ${kindOf(entry)} ${entry.resolvedAt}`;
    if (!groups.has(id)) groups.set(id, { id, entries: [] });
    groups.get(id).entries.push(entry);
  }
  for (const group of groups.values()) group.entries.sort((a, b) => a.position - b.position);
  return [...groups.values()];
}
