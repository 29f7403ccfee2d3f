import * as documents from '../documents/index.js';
import { advanceSample, paySample, SAMPLE_SHOP, sampleLine, sampleOrder } from '../samples.js';

export const AT = Date.UTC(2027, 0, 6, 10, 5);

export const printerRecord = (fields) => ({
  id: 'counter',
  name: 'Counter',
  ip: '192.168.1.50',
  port: 9100,
  role: 'receipt',
  station: null,
  widthDots: 576,
  language: null,
  protocol: 'escpos',
  labelWidthMm: 50,
  labelHeightMm: 30,
  drawer: false,
  buzzer: 'off',
  backupPrinterId: null,
  ...fields,
});

const apply = (order, ...commands) =>
  commands.reduce((state, command) => advanceSample(state, command), order);

export function lastTicket(order) {
  const ticket = order.tickets.at(-1);
  return { order, ticket, lines: order.lines.filter((line) => ticket.lineIds.includes(line.id)) };
}

/** One of each kind of document, with as much on it as the kind can hold. */
export function everyDocument(language) {
  const shop = SAMPLE_SHOP;
  const rules = { serviceChargePercent: '10', deliveryFee: 0, cashStep: 0, discountLimitPercent: '100' };
  const customer = { id: 'office', name: 'Office on Block 4', phone: '+96550001234' };
  const water = { tax: { name: 'Excise', percent: '10', inclusive: true }, station: null };
  const note = language === 'ar' ? 'حساسية من السمسم، اتصل 5000 1234' : 'Sesame allergy, call 5000 1234';
  const promotion = { id: 'lunch', name: 'Lunch offer', nameAr: 'عرض الغداء', kind: 'percent', value: '10' };
  const open = apply(
    sampleOrder(AT, { rules, customer }),
    { type: 'line.add', data: { lines: [sampleLine('water', 'Sparkling water', 'مياه غازية', 550, water)] } },
    { type: 'line.edit', data: { lineId: 'shawarma', note } },
    { type: 'line.discount', data: { lineId: 'grill', discount: { kind: 'amount', value: 500 } } },
    { type: 'order.promotion', data: { promotion } },
    { type: 'order.send', data: { lineIds: ['shawarma', 'grill', 'cola', 'water'] } },
  );
  const paid = paySample(open, { amount: 3000, currency: 'USD', rate: '0.307' });
  const refunded = apply(paid, {
    type: 'refund.create',
    data: { refundId: 'refund', lines: [{ lineId: 'shawarma', qty: 1 }], reason: 'Served cold' },
  });
  const added = apply(
    open,
    { type: 'line.add', data: { lines: [sampleLine('tea', 'Mint tea', 'شاي بالنعناع', 400)] } },
    { type: 'order.send', data: { lineIds: ['tea'] } },
  );
  const voided = apply(open, {
    type: 'line.void',
    data: { lineId: 'grill', reason: 'Changed mind', made: false },
  });
  const drawer = {
    openingFloat: 50_000,
    sales: 182_500,
    change: 31_250,
    refunds: 4500,
    payIns: 0,
    payOuts: 2000,
  };
  const summary = {
    terminalName: 'Front till',
    staffName: 'Cashier',
    openedAt: AT - 8 * 3_600_000,
    closedAt: AT,
    currencies: [
      { currency: 'KWD', ...drawer, expected: 194_750, counted: 194_500, variance: -250 },
      { currency: 'USD', openingFloat: 0, sales: 3000, expected: 3000, counted: 3000, variance: 0 },
    ],
  };
  const delivery = sampleOrder(AT, {
    type: 'delivery',
    table: null,
    customer,
    rules: { ...rules, deliveryFee: 500 },
    address: {
      id: 'address',
      label: 'Office',
      line: 'قطعة 4، شارع 12، مبنى 7',
      area: 'السالمية',
      notes: null,
    },
  });
  return {
    receipt: documents.receiptDocument(shop, language, paid),
    reprint: documents.receiptDocument(shop, language, paySample(delivery), { reprint: true }),
    bill: documents.billDocument(shop, language, open, AT),
    refund: documents.refundDocument(shop, language, refunded, refunded.refunds[0]),
    ticket: documents.ticketDocument(shop, language, lastTicket(open)),
    added: { ...documents.ticketDocument(shop, language, lastTicket(added)), reprint: true },
    cancel: documents.ticketDocument(shop, language, lastTicket(voided)),
    label: documents.labelDocuments(shop, language, lastTicket(open))[0],
    cash: documents.cashSummaryDocument(shop, language, summary),
    test: documents.testPageDocument(shop, language, printerRecord(), AT),
  };
}

/** How many dots two pages differ by. */
export function dotsApart(first, second) {
  if (first.data.length !== second.data.length) return Infinity;
  const bitCount = (byte) => byte.toString(2).replaceAll('0', '').length;
  return first.data.reduce((count, byte, at) => count + bitCount(byte ^ second.data[at]), 0);
}
