import { businessDayOf, localHourOf } from '@cloud-pos/core/businessDay';
import { fractionOf, sum } from '@cloud-pos/core/money';
import { billedLines, isReceived } from '@cloud-pos/core/orders/model';
import { returnedFrom } from '@cloud-pos/core/orders/refundPlan';

// A sale adds to these sums on the day it is paid, and a refund takes from them on the day it is given.
//   type, hour, staff   orders and their totals
//   tender              what each payment method paid of those totals
//   item                units, and their price after discounts
//   itemMonth           the same by month, which spares a long report a row per item and day
//   tax                 by percent
//   figure              what the totals are made of: sales, discounts, serviceCharge, deliveryFee,
//                       rounding, refundsBeforeTax; and refunds, as the guests got them

function addLine(add, line, qty, { net, tax }) {
  add('item', line.itemId, qty, net);
  add('itemMonth', line.itemId, qty, net);
  if (line.tax) add('tax', String(Number(line.tax.percent)), 0, tax);
}

function addOrderTotal(add, order, hour, count, amount) {
  add('type', order.type, count, amount);
  add('hour', String(hour), count, amount);
  add('staff', order.staffId ?? '', count, amount);
}

/** Tax that is inside the prices belongs neither to sales nor to the service charge. */
function addRevenue(add, { tax: rate, lineDiscount, share: { discount, net, service, tax } }) {
  const included = rate?.inclusive ? tax : 0;
  const inService = included && fractionOf(included, service, net + service);
  add('figure', 'sales', 0, net + discount + lineDiscount - (included - inService));
  add('figure', 'discounts', 0, discount + lineDiscount);
  add('figure', 'serviceCharge', 0, service - inService);
}

function addSale(add, { order }, hour) {
  addOrderTotal(add, order, hour, 1, order.total);
  for (const line of billedLines(order)) {
    addLine(add, line, line.qty, line.share);
    addRevenue(add, line);
  }
  add('figure', 'deliveryFee', 0, order.deliveryFee);
  add('figure', 'rounding', 0, order.rounding);
  // Money beyond the total is owed back to the guest, and is no sale.
  let left = order.total;
  for (const payment of order.payments.filter(isReceived)) {
    const amount = Math.min(left, payment.applied - returnedFrom(order, payment));
    left -= amount;
    add('tender', payment.method, Math.sign(amount), amount);
  }
}

function addRefund(add, { order, refund }, hour) {
  addOrderTotal(add, order, hour, 0, -refund.amount);
  for (const { lineId, qty, net, tax } of refund.lines) {
    const line = order.lines.find(({ id }) => id === lineId);
    addLine(add, line, -qty, { net: -net, tax: -tax });
  }
  add('figure', 'refunds', 1, refund.amount);
  add(
    'figure',
    'refundsBeforeTax',
    0,
    sum(refund.lines, ({ amount, tax }) => amount - tax),
  );
  add('figure', 'rounding', 0, -refund.rounding);
  for (const { method, amountBase } of refund.tenders) add('tender', method, 0, -amountBase);
}

/** A card refund that failed may be handed over in cash. The two entries cancel out when it was not. */
function moveRefundedTender(add, { order, tender }) {
  add('tender', order.payments.find(({ id }) => id === tender.paymentId).method, 0, tender.amountBase);
  add('tender', tender.method, 0, -tender.amountBase);
}

const ADDERS = { sale: addSale, refund: addRefund, 'refund.settled': moveRefundedTender };

/** The rows that these effects add to `salesTotals`, one per sum. */
export function tally(effects, branch) {
  const rows = new Map();
  for (const effect of effects) {
    if (!ADDERS[effect.type] || effect.refund?.kind === 'payment') continue;
    const day = businessDayOf(effect.command.at, branch);
    const add = (dimension, key, count, amount) => {
      const period = dimension === 'itemMonth' ? day.slice(0, 7) : day;
      const name = `${dimension} ${period} ${key}`;
      if (!rows.has(name))
        rows.set(name, { branchId: branch.id, dimension, period, key, count: 0, amount: 0 });
      rows.get(name).count += count;
      rows.get(name).amount += amount;
    };
    ADDERS[effect.type](add, effect, localHourOf(effect.command.at, branch));
  }
  return [...rows.values()].filter(({ count, amount }) => count !== 0 || amount !== 0);
}
