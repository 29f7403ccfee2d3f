import { sum } from '@cloud-pos/core/money';
import { billedLines, isReceived } from '@cloud-pos/core/orders/model';
import { banner, centered, compose, gap, pair, row, rule, SIZE, text } from './blocks.js';

const SMALL = { size: SIZE.small };
const STRONG = { size: SIZE.large, bold: true };
const QTY_EM = 1.2;

export const sellerBlocks = (seller, { words, name }) => [
  centered(name(seller), { size: 40, bold: true }),
  seller.branchName !== seller.name && centered(seller.branchName),
  centered(seller.address, SMALL),
  seller.taxNumber && centered(`${words.taxNumber}: ${seller.taxNumber}`, SMALL),
  gap(),
];

const heading = ({ seller, order, label, reprint }, title, atMs, wording) => {
  const { words, dateTime } = wording;
  return [
    sellerBlocks(seller, wording),
    reprint && banner(words.reprint),
    centered(title, { bold: true }),
    rule(),
    pair(words.order, label, STRONG),
    pair(words[order.type], order.table ? `${words.table} ${order.table.label}` : ' '),
    pair(words.date, dateTime(atMs)),
    pair(words.reference, order.externalRef),
    pair(words.customer, order.customer?.name),
  ];
};

const destination = ({ address, customer, pickupAt, vehicleNote }, { words, dateTime }) => [
  address && [
    pair(words.phone, customer?.phone),
    text([address.line, address.area, address.notes].filter(Boolean).join('\n'), { bold: true }),
  ],
  pickupAt && pair(words.pickupAt, dateTime(pickupAt)),
  text(vehicleNote),
];

const itemRow = (qty, name, amount) =>
  row([
    { text: String(qty), minEm: QTY_EM },
    { text: name, grow: true },
    { text: amount, align: 'end' },
  ]);

const detailRow = (label, amount = '') =>
  row(
    [
      { text: '', minEm: (QTY_EM * SIZE.body) / SIZE.small },
      { text: label, grow: true },
      { text: amount, align: 'end' },
    ],
    SMALL,
  );

/** The amounts down the side add up to the subtotal. */
const lineBlocks = (line, { words, name, amount }) => [
  itemRow(line.qty, name(line), amount(line.unitPrice * line.qty)),
  line.modifiers.map((modifier) =>
    detailRow(name(modifier), modifier.priceDelta ? amount(modifier.priceDelta * line.qty) : ''),
  ),
  line.lineDiscount > 0 && detailRow(words.discount, amount(-line.lineDiscount)),
];

function totals(order, { words, name, amount }) {
  const unlessZero = (label, minor) => minor && pair(label, amount(minor));
  const taxRows = (inclusive) =>
    order.taxes
      .filter((tax) => tax.inclusive === inclusive)
      .map((tax) => [
        row([
          { text: [tax.name, inclusive && `(${words.included})`].filter(Boolean).join(' '), grow: true },
          { text: `${tax.percent}%` },
          { text: amount(tax.amount), align: 'end', minEm: 3.2 },
        ]),
        text(`${words.taxable} ${amount(inclusive ? tax.taxable - tax.amount : tax.taxable)}`, SMALL),
      ]);
  const discountName = order.promotion?.name ? name(order.promotion) : words.discount;
  return [
    pair(words.subtotal, amount(order.subtotal)),
    unlessZero(discountName, order.pointsDiscount - order.discountTotal),
    unlessZero(words.pointsRedeemed, -order.pointsDiscount),
    unlessZero(words.serviceCharge, order.serviceCharge),
    unlessZero(words.deliveryFee, order.deliveryFee),
    taxRows(false),
    unlessZero(words.rounding, order.rounding),
    rule('solid'),
    pair(words.total, `${amount(order.total)} ${order.currency}`, STRONG),
    taxRows(true),
  ];
}

function tenderBlocks(tender, baseCurrency, { words, amount }) {
  const state = { pending: words.pending, failed: words.failed }[tender.status];
  return [
    pair(state ? `${words[tender.method]} (${state})` : words[tender.method], amount(tender.amountBase)),
    tender.currency !== baseCurrency &&
      text(`${amount(tender.amount, tender.currency)} ${tender.currency} × ${tender.rate}`, SMALL),
  ];
}

function settlement(order, wording) {
  const { words, amount } = wording;
  const taken = order.payments.filter(isReceived);
  const change = sum(taken, (payment) => payment.change);
  const refunded = sum(order.refunds, (refund) => refund.amount);
  return [
    taken.length > 0 && rule(),
    taken.map((payment) => tenderBlocks(payment, order.currency, wording)),
    change && pair(words.change, amount(change), { bold: true }),
    taken.length > 0 && order.due > 0 && pair(words.due, amount(order.due), STRONG),
    refunded && pair(words.refunded, amount(-refunded), { bold: true }),
    order.refundDue && pair(words.refundDue, amount(order.refundDue), { bold: true }),
  ];
}

const saleBody = (order, wording) => [
  destination(order, wording),
  rule(),
  billedLines(order).map((line) => lineBlocks(line, wording)),
  rule(),
  totals(order, wording),
  settlement(order, wording),
];

export function receiptBlocks(document, wording) {
  const { seller, order } = document;
  const { words } = wording;
  const title = seller.taxNumber ? words.taxReceipt : words.receipt;
  return compose(
    heading(document, title, order.paidAt ?? order.createdAt, wording),
    order.voidedAt && banner(words.voided),
    saleBody(order, wording),
    (order.pointsEarned || order.pointsRedeemed) && rule(),
    order.pointsRedeemed && pair(words.pointsRedeemed, String(order.pointsRedeemed)),
    order.pointsEarned && pair(words.pointsEarned, String(order.pointsEarned)),
    gap(16),
    centered(words.thanks),
  );
}

export const billBlocks = (document, wording) =>
  compose(
    heading(document, wording.words.bill, document.at, wording),
    saleBody(document.order, wording),
    gap(16),
    centered(wording.words.billNote, SMALL),
  );

export function refundBlocks(document, wording) {
  const { order, refund } = document;
  const { words, name, amount } = wording;
  const lineOf = (lineId) => order.lines.find((line) => line.id === lineId);
  const tax = sum(refund.lines, (line) => line.tax);
  return compose(
    heading(document, words.refund, refund.createdAt, wording),
    refund.lines.length > 0 && rule(),
    refund.lines.map((line) => itemRow(line.qty, name(lineOf(line.lineId)), amount(line.amount))),
    refund.rounding && pair(words.rounding, amount(refund.rounding)),
    rule('solid'),
    pair(words.refunded, `${amount(refund.amount)} ${order.currency}`, STRONG),
    tax && pair(words.taxRefunded, amount(tax), SMALL),
    rule(),
    refund.tenders.map((tender) => tenderBlocks(tender, order.currency, wording)),
    refund.reason && [gap(), text(words.reason, SMALL), text(refund.reason)],
  );
}
