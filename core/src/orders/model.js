export const ORDER_TYPES = ['dineIn', 'takeaway', 'driveThru', 'pickup', 'delivery'];
export const ORDER_SOURCES = ['pos', 'callCentre', 'aggregator'];
export const ORDER_STATUSES = ['open', 'sent', 'ready', 'completed', 'paid', 'voided'];
/** In the order that a dish passes through them. */
export const KITCHEN_STATUSES = ['pending', 'preparing', 'ready', 'served'];
export const DELIVERY_STATUSES = ['pending', 'assigned', 'pickedUp', 'delivered', 'failed'];

export const COMMAND_VERSION = 1;
export const MAX_QTY = 999;
export const MAX_LINES = 500;
export const MAX_PAYMENTS = 200;
export const POINTS_PER_UNIT = 100;

export const kitchenRank = (status) => KITCHEN_STATUSES.indexOf(status);
export const isClosed = (order) => order.paidAt !== null || order.voidedAt !== null;
export const isReceived = (payment) => payment.status === 'captured' || payment.status === 'refunded';
export const isCooked = (line) => kitchenRank(line.kitchenStatus) >= kitchenRank('ready');

/** The lines on the bill. */
export const billedLines = (order) => order.lines.filter((line) => line.voidedAt === null);
/** How many of a line the guest still wants. */
export const wantedQty = (line) => (line.voidedAt === null ? line.qty - line.refundedQty : 0);
export const wantedLines = (order) => order.lines.filter((line) => wantedQty(line) > 0);
export const unsentLines = (order) =>
  order.lines.filter((line) => line.sentAt === null && line.voidedAt === null);

export const newOrder = (id, { at, staffId, terminalId }, header) => ({
  id,
  branchId: header.branchId,
  terminalId: terminalId ?? null,
  staffId: staffId ?? null,
  number: null,
  businessDay: null,
  reference: header.reference ?? null,
  usesReference: false,
  type: header.type,
  source: header.source ?? 'pos',
  integrationId: header.integrationId ?? null,
  externalRef: header.externalRef ?? null,
  currency: header.currency,
  rules: header.rules,
  table: null,
  customer: null,
  address: null,
  vehicleNote: null,
  pickupAt: null,
  note: null,
  billRequested: false,
  delivery: null,
  promotion: null,
  pointsRedeemed: 0,
  pointsEarned: 0,
  lines: [],
  tickets: [],
  payments: [],
  refunds: [],
  notes: [],
  // Where things went, so that a terminal which has not heard yet still reaches them.
  movedLines: {},
  removedLines: {},
  followUps: {},
  mergedInto: null,
  splitFrom: null,
  paidAt: null,
  voidedAt: null,
  voidReason: null,
  discarded: false,
  closed: null,
  // The latest change by each of the last two authors: enough to tell any terminal whether it missed one.
  lastChanges: [],
  handedOverAt: null,
  ticketsClearAt: null,
  createdAt: at,
  updatedAt: at,
  version: 1,
  // `derive` fills these in. A field that a copy gained later would give each order its own slow layout in V8.
  subtotal: 0,
  discountTotal: 0,
  pointsDiscount: 0,
  serviceCharge: 0,
  deliveryFee: 0,
  taxes: [],
  taxTotal: 0,
  total: 0,
  rounding: 0,
  paid: 0,
  pendingAmount: 0,
  refunded: 0,
  due: 0,
  refundDue: 0,
  kitchenStatus: 'open',
  status: 'open',
  tableId: null,
  customerId: null,
  addressId: null,
});

export const newLine = (line, { terminalId }) =>
  Object.assign({}, line, {
    addedBy: terminalId ?? null,
    edited: null,
    discount: null,
    sentAt: null,
    kitchenStatus: 'pending',
    bumpedAt: null,
    voidedAt: null,
    refundedQty: 0,
    lineDiscount: 0,
    total: 0,
    share: null,
  });

/** The other orders that a command on this one may reach. */
export const linkedOrderIds = (order) => [
  ...new Set(
    [...Object.values(order.movedLines), ...Object.values(order.followUps), order.mergedInto ?? []].flat(),
  ),
];
