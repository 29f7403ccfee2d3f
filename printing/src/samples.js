import { applyCommand } from '@cloud-pos/core/orders/apply';
import { cashCommand } from '@cloud-pos/core/orders/cash';
import { COMMAND_VERSION } from '@cloud-pos/core/orders/model';

export const SAMPLE_SHOP = {
  brand: { name: 'Sample Kitchen', nameAr: 'المطبخ التجريبي' },
  branch: {
    name: 'Salmiya',
    address: 'Block 4, Street 12',
    taxNumber: '300-123-456',
    currency: 'KWD',
    timezone: 'Asia/Kuwait',
    stations: [{ name: 'Grill', nameAr: 'الشواية', output: 'both' }],
  },
};

const VAT = { name: 'VAT', percent: '5', inclusive: false };

export const sampleLine = (id, name, nameAr, unitPrice, extra) => ({
  id,
  itemId: id,
  name,
  nameAr,
  unitPrice,
  qty: 1,
  modifiers: [],
  note: null,
  held: false,
  tax: VAT,
  station: 'Grill',
  output: 'both',
  ...extra,
});

const LINES = [
  sampleLine('shawarma', 'Chicken shawarma', 'شاورما دجاج', 1250, {
    qty: 2,
    modifiers: [
      { modifierId: 'cheese', name: 'Extra cheese', nameAr: 'جبنة إضافية', priceDelta: 250 },
      { modifierId: 'onion', name: 'No onion', nameAr: 'بدون بصل', priceDelta: 0 },
    ],
  }),
  sampleLine('grill', 'Mixed grill for two (with bread)', 'مشاوي مشكّلة لشخصين (مع الخبز)', 4500),
  sampleLine('cola', 'Cola 330 ml', null, 350),
];

/** Applies `{type, data}` to a sample order, with the rules of a real one. */
export function advanceSample(order, { type, data }, at = order.updatedAt) {
  const command = {
    id: `command${order?.version ?? 0}${order?.tickets.length ?? 0}`,
    type,
    v: COMMAND_VERSION,
    at,
    orderId: 'sample',
    terminalId: 'till',
    staffId: 'staff',
    approvedBy: 'manager',
    baseVersion: order?.version ?? 0,
    data,
  };
  return { ...applyCommand((id) => (id === 'sample' ? order : undefined), command).orders[0], number: 42 };
}

export function sampleOrder(at, { lines = LINES, ...details } = {}) {
  const rules = { serviceChargePercent: '0', deliveryFee: 0, cashStep: 0, discountLimitPercent: '100' };
  const header = {
    branchId: 'branch',
    currency: 'KWD',
    rules,
    type: 'dineIn',
    table: { id: 'table', label: 'T3' },
  };
  const opened = advanceSample(undefined, { type: 'order.open', data: { ...header, ...details } }, at);
  return advanceSample(opened, { type: 'line.add', data: { lines } });
}

export const paySample = (order, tender) => advanceSample(order, cashCommand(order, 'payment', tender));
