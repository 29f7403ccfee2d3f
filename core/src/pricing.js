import { fractionOf, percentInside, percentOf, spread, sum } from './money.js';

/** A line's price before any discount. Modifiers may subtract, but never below zero. */
export const grossOf = ({ unitPrice, modifiers = [], qty }) =>
  Math.max(0, unitPrice + sum(modifiers, (modifier) => modifier.priceDelta)) * qty;

function cheapestFree({ buyQty, getQty }, offers) {
  let freeUnits = Math.floor(sum(offers, (offer) => offer.qty) / (buyQty + getQty)) * getQty;
  const cheapestFirst = [...offers].sort((a, b) => a.total / a.qty - b.total / b.qty);
  return sum(cheapestFirst, ({ total, qty }) => {
    const units = Math.min(freeUnits, qty);
    freeUnits -= units;
    return fractionOf(total, units, qty);
  });
}

const PROMOTION_AMOUNTS = {
  percent: ({ value }, eligibleTotal) => percentOf(eligibleTotal, value),
  fixed: ({ value }) => Number(value),
  buyXgetY: (promotion, _, offers) => cheapestFree(promotion, offers),
};

function promotionShares(promotion, lines, totals) {
  if (!promotion) return totals.map(() => 0);
  const itemIds = promotion.itemIds?.length ? new Set(promotion.itemIds) : null;
  const covers = (line) => !itemIds || itemIds.has(line.itemId);
  const weights = lines.map((line, index) => (covers(line) ? totals[index] : 0));
  const offers = lines.flatMap((line, index) =>
    covers(line) ? { qty: line.qty, total: totals[index] } : [],
  );
  const eligibleTotal = sum(weights);
  const amount = PROMOTION_AMOUNTS[promotion.kind](promotion, eligibleTotal, offers);
  return spread(Math.min(Math.max(amount, 0), eligibleTotal), weights);
}

/** Rounds once per rate, then shares each rate's tax among its lines. */
function taxByRate(lines, taxables) {
  const rates = new Map();
  lines.forEach(({ tax }, index) => {
    if (!tax) return;
    const key = `${Number(tax.percent)} ${Boolean(tax.inclusive)}`;
    if (!rates.has(key)) rates.set(key, { tax, indexes: [] });
    rates.get(key).indexes.push(index);
  });
  const lineTaxes = lines.map(() => 0);
  const taxes = [...rates.values()].map(({ tax: { name = '', percent, inclusive = false }, indexes }) => {
    const weights = indexes.map((index) => taxables[index]);
    const taxable = sum(weights);
    const amount = (inclusive ? percentInside : percentOf)(taxable, percent);
    spread(amount, weights).forEach((share, position) => (lineTaxes[indexes[position]] = share));
    return { name, percent, inclusive, taxable, amount };
  });
  return { taxes, lineTaxes };
}

/**
 * The one place where totals are worked out: line discounts, one promotion, points, charges, then tax.
 * Each line gets its share of every order-level amount, and the shares add up to the totals exactly.
 */
export function priceOrder({
  lines,
  promotion,
  pointsValue = 0,
  serviceChargePercent = '0',
  deliveryFee = 0,
}) {
  const grosses = lines.map(grossOf);
  const totals = lines.map((line, index) => Math.max(0, grosses[index] - (line.lineDiscount ?? 0)));
  const subtotal = sum(totals);

  const promoted = promotionShares(promotion, lines, totals);
  const afterPromotion = totals.map((total, index) => total - promoted[index]);
  const pointsDiscount = Math.min(pointsValue, sum(afterPromotion));
  const nets = spread(pointsDiscount, afterPromotion).map((share, index) => afterPromotion[index] - share);

  const services = spread(percentOf(sum(nets), serviceChargePercent), nets);
  const deliveries = spread(lines.length ? deliveryFee : 0, nets);
  const taxables = nets.map((net, index) => net + services[index]);
  const { taxes, lineTaxes } = taxByRate(lines, taxables);

  const pricedLines = lines.map((line, index) => ({
    lineDiscount: grosses[index] - totals[index],
    total: totals[index],
    share: {
      discount: totals[index] - nets[index],
      net: nets[index],
      service: services[index],
      delivery: deliveries[index],
      tax: lineTaxes[index],
      payable: taxables[index] + deliveries[index] + (line.tax?.inclusive ? 0 : lineTaxes[index]),
    },
  }));
  return {
    lines: pricedLines,
    subtotal,
    discountTotal: subtotal - sum(nets),
    pointsDiscount,
    serviceCharge: sum(services),
    deliveryFee: sum(deliveries),
    taxes,
    taxTotal: sum(lineTaxes),
    total: sum(pricedLines, (line) => line.share.payable),
  };
}
